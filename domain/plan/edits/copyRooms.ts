import type { EditResult, IdFactory } from '../edit';
import { MAX_ROOM_COUNT } from '../limits';
import type { Plan, Room } from '../schema';

/**
 * Appends a copy of each room in copyFieldsByRoomId, with its openings and dimensions. A copy has
 * no capture. Notes are records of one location on site, so they are not copied.
 */
export function copyRooms(
  plan: Plan,
  copyFieldsByRoomId: Map<string | null, Pick<Room, 'id' | 'levelId' | 'name'>>,
  createId: IdFactory,
): EditResult {
  if (plan.rooms.length + copyFieldsByRoomId.size > MAX_ROOM_COUNT) {
    return { rejection: 'roomLimit' };
  }

  const rooms = plan.rooms.flatMap((room) => {
    const copy = copyFieldsByRoomId.get(room.id);
    return copy ? { ...room, ...copy, capture: null } : [];
  });
  const openings = plan.openings.flatMap((opening) => {
    const copy = copyFieldsByRoomId.get(opening.roomId);
    return copy ? { ...opening, id: createId(), roomId: copy.id } : [];
  });
  const dimensions = plan.dimensions.flatMap((dimension) => {
    const copy = copyFieldsByRoomId.get(dimension.roomId);
    return copy ? { ...dimension, id: createId(), roomId: copy.id, levelId: copy.levelId } : [];
  });
  return {
    ...plan,
    rooms: [...plan.rooms, ...rooms],
    openings: [...plan.openings, ...openings],
    dimensions: [...plan.dimensions, ...dimensions],
  };
}
