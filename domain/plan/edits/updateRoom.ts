import type { Plan, Room } from '../schema';
import { applyChanges, getRecord, mapRecords, updateRecord } from './recordLists';
import { isNoteInRoom } from './transformRoom';

type RoomChanges = Partial<Pick<Room, 'name' | 'fillColor' | 'kind' | 'ceilingHeightMm'>>;

export function updateRoom(plan: Plan, roomId: string, changes: RoomChanges): Plan {
  return applyChanges(plan, { rooms: updateRecord(plan.rooms, roomId, changes) });
}

/** Moves a room to another level, with its dimensions and the notes that lie in it. */
export function setRoomLevel(plan: Plan, roomId: string, levelId: string): Plan {
  const room = getRecord(plan.rooms, roomId);
  if (room.levelId === levelId) return plan;
  return {
    ...plan,
    rooms: updateRecord(plan.rooms, roomId, { levelId }),
    dimensions: mapRecords(plan.dimensions, (dimension) =>
      dimension.roomId === roomId ? { ...dimension, levelId } : dimension,
    ),
    notes: mapRecords(plan.notes, (note) =>
      isNoteInRoom(plan, note, room) ? { ...note, levelId } : note,
    ),
  };
}
