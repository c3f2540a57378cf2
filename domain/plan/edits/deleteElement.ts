import type { ElementRef } from '../elementRef';
import { applyChanges, removeRecords } from '../recordLists';
import type { Plan } from '../schema';
import { getCounterpart } from './openings';

/**
 * A room is deleted with its openings and dimensions; the notes that lie in it remain. An opening
 * is deleted with its counterpart.
 */
export function deleteElement(plan: Plan, { kind, id }: ElementRef): Plan {
  const hasId = (record: { id: string }): boolean => record.id === id;
  switch (kind) {
    case 'room':
      return applyChanges(plan, {
        rooms: removeRecords(plan.rooms, hasId),
        openings: removeRecords(plan.openings, ({ roomId }) => roomId === id),
        dimensions: removeRecords(plan.dimensions, ({ roomId }) => roomId === id),
      });
    case 'opening': {
      const counterpart = getCounterpart(plan, id);
      const openings = removeRecords(
        plan.openings,
        (opening) => hasId(opening) || opening === counterpart,
      );
      return { ...plan, openings };
    }
    case 'dimension':
      return applyChanges(plan, { dimensions: removeRecords(plan.dimensions, hasId) });
    case 'note':
      return applyChanges(plan, { notes: removeRecords(plan.notes, hasId) });
  }
}
