import { getOpeningConnections, getRoomOpenings } from '@/domain/plan/adjacency/openingConnections';
import { getRoomGroup } from '@/domain/plan/adjacency/roomContents';
import type { ElementRef } from '@/domain/plan/elementRef';
import { getRecord, mapRecords, removeRecords } from '@/domain/plan/recordLists';
import type { Opening, Plan } from '@/domain/plan/schema';

type PlanRecords = Pick<Plan, 'rooms' | 'dimensions' | 'openings' | 'notes'>;

export const NO_RECORDS: PlanRecords = { rooms: [], dimensions: [], openings: [], notes: [] };

function getRoomRecords(plan: Plan, roomId: string): PlanRecords {
  const { roomIds, noteIds } = getRoomGroup(plan, [roomId]);
  const rooms = plan.rooms.filter((room) => roomIds.has(room.id));
  return {
    rooms,
    dimensions: plan.dimensions.filter((dimension) => roomIds.has(dimension.roomId)),
    openings: rooms.flatMap((room) => getRoomOpenings(plan, room.id)),
    notes: plan.notes.filter((note) => noteIds.has(note.id)),
  };
}

function getDraggedRecords(plan: Plan, { kind, id }: ElementRef): PlanRecords {
  switch (kind) {
    case 'room':
      return getRoomRecords(plan, id);
    case 'opening':
      return getRoomRecords(plan, getRecord(plan.openings, id).roomId);
    case 'dimension':
      return { ...NO_RECORDS, dimensions: [getRecord(plan.dimensions, id)] };
    case 'note':
      return { ...NO_RECORDS, notes: [getRecord(plan.notes, id)] };
  }
}

function omitRecords<T>(records: T[], omittedRecords: T[]): T[] {
  const omittedSet = new Set(omittedRecords);
  return removeRecords(records, (record) => omittedSet.has(record));
}

/**
 * Separates the records that a drag of element can change from all others. Editing and drawing
 * `dragged` costs the same in any plan.
 */
export function splitPlan(plan: Plan, element: ElementRef): { dragged: Plan; rest: Plan } {
  const records = getDraggedRecords(plan, element);
  const duplicates = records.rooms
    .flatMap((room) => getOpeningConnections(plan, room))
    .map(({ opening, counterpart, isDuplicate }) => (isDuplicate ? opening : counterpart));
  // The hidden record of a shared door keeps its gap, but must not add a second leaf.
  const removeHiddenLeaf = (opening: Opening): Opening =>
    duplicates.includes(opening) ? { ...opening, swing: 'none' } : opening;
  return {
    dragged: { ...plan, ...records, openings: records.openings.map(removeHiddenLeaf) },
    rest: {
      ...plan,
      rooms: omitRecords(plan.rooms, records.rooms),
      dimensions: omitRecords(plan.dimensions, records.dimensions),
      openings: mapRecords(omitRecords(plan.openings, records.openings), removeHiddenLeaf),
      notes: omitRecords(plan.notes, records.notes),
    },
  };
}
