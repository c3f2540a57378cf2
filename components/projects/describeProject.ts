import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { joinDetails } from '@/domain/text/joinDetails';
import { formatCount } from '@/domain/units/formatCount';
import { formatDate } from '@/domain/units/formatDate';
import { formatArea } from '@/domain/units/formatQuantity';
import { isReadable, type ProjectListEntry } from '@/services/projects/projectSummary';
import { UNREADABLE_MESSAGES } from '@/store/errorMessages';

/** nowMs lags by up to a minute, and another device's clock may be slightly ahead. */
const CLOCK_TOLERANCE_MINUTES = 5;

function formatEditTime(updatedAt: string, nowMs: number): string {
  const ageMinutes = differenceInMinutes(nowMs, updatedAt);
  const ageDays = differenceInCalendarDays(nowMs, updatedAt);
  if (ageMinutes < -CLOCK_TOLERANCE_MINUTES || ageDays > 1) return formatDate(updatedAt);
  if (ageMinutes < 1) return 'just now';
  if (ageDays === 1 && ageMinutes >= 60) return 'yesterday';
  return formatDistanceStrict(updatedAt, nowMs, { addSuffix: true, roundingMethod: 'floor' });
}

/** Returns the lines below a project's name. */
export function describeProject(entry: ProjectListEntry, nowMs: number): string[] {
  if (!isReadable(entry)) return [UNREADABLE_MESSAGES[entry.reason]];
  const contents =
    entry.roomCount === 0
      ? 'No rooms yet'
      : joinDetails([formatArea(entry.areaMm2, entry.units), formatCount(entry.roomCount, 'room')]);
  return [contents, `Edited ${formatEditTime(entry.updatedAt, nowMs)}`];
}
