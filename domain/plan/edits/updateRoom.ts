import { getRoomGroup } from '../adjacency/roomContents';
import { applyChanges, getRecord, mapRecords, updateRecord } from '../recordLists';
import type { Plan, Room } from '../schema';

type RoomChanges = Partial<Pick<Room, 'name' | 'fillColor' | 'kind' | 'ceilingHeightMm'>>;

export function updateRoom(plan: Plan, roomId: string, changes: RoomChanges): Plan {
  return applyChanges(plan, { rooms: updateRecord(plan.rooms, roomId, changes) });
}

/** Moves a room to another level, with its dimensions and the open chains and notes in it. */
export function setRoomLevel(plan: Plan, roomId: string, levelId: string): Plan {
  if (getRecord(plan.rooms, roomId).levelId === levelId) return plan;

  const { roomIds, noteIds } = getRoomGroup(plan, [roomId]);
  return {
    ...plan,
    rooms: mapRecords(plan.rooms, (room) => (roomIds.has(room.id) ? { ...room, levelId } : room)),
    dimensions: mapRecords(plan.dimensions, (dimension) =>
      roomIds.has(dimension.roomId) ? { ...dimension, levelId } : dimension,
    ),
    notes: mapRecords(plan.notes, (note) => (noteIds.has(note.id) ? { ...note, levelId } : note)),
  };
}
