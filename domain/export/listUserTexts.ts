import type { Plan } from '@/domain/plan/schema';
import { getExportedLevels, type ExportOptions } from './exportOptions';

/** Returns all text typed by the user that an export with options draws, for loadTypesetter. */
export function listUserTexts(plan: Plan, options: ExportOptions): string[] {
  const { name, address, clientName, preparedBy } = plan.project;
  const isExported = ({ levelId }: { levelId: string }): boolean =>
    options.levelIds.includes(levelId);
  const notes = options.content.notes ? plan.notes.filter(isExported) : [];
  const measurements = options.content.roomSchedule ? plan.quickMeasurements : [];
  return [
    name,
    address,
    clientName,
    preparedBy,
    ...getExportedLevels(plan, options).map((level) => level.name),
    ...plan.rooms.filter(isExported).map((room) => room.name),
    ...notes.flatMap((note) => [note.text, note.assignee]),
    ...measurements.map((measurement) => measurement.label),
  ];
}
