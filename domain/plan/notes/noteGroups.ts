import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { groupByKey } from '@/domain/utils/groupByKey';
import type { Plan } from '../schema';
import { formatNoteLocation, getNoteEntries, type NoteEntry } from './noteEntries';
import { filterNoteEntries, type NoteFilter } from './noteFilter';

export type NoteGrouping = 'room' | 'day';

export interface NoteGroup {
  title: string;
  entries: NoteEntry[];
}

/** Groups are ordered by level, then by their first entry. */
function groupByRoom(plan: Plan, entries: NoteEntry[]): NoteGroup[] {
  const { levels } = plan.project;
  return [...groupByKey(entries, ({ room, level }) => room ?? level).values()]
    .sort(([a], [b]) => levels.indexOf(a.level) - levels.indexOf(b.level))
    .map((partition) => ({ title: formatNoteLocation(plan, partition[0]), entries: partition }));
}

/** Days are in the device's time zone, the latest first. */
function groupByDay(entries: NoteEntry[]): NoteGroup[] {
  return [...groupByKey(entries, ({ note }) => startOfDay(note.createdAt).getTime()).values()]
    .sort(([a], [b]) => Date.parse(b.note.createdAt) - Date.parse(a.note.createdAt))
    .map((partition) => ({
      title: format(partition[0].note.createdAt, 'EEEE d MMMM yyyy'),
      entries: partition,
    }));
}

/** The notes that match filter, as the list, the report and the CSV order them. */
export function listNoteGroups(
  plan: Plan,
  filter: NoteFilter,
  grouping: NoteGrouping,
): NoteGroup[] {
  const entries = filterNoteEntries(getNoteEntries(plan), filter);
  return grouping === 'room' ? groupByRoom(plan, entries) : groupByDay(entries);
}
