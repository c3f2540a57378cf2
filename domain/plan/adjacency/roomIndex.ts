import { expandBounds, getPointBounds, type Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { createSpatialSearch } from '@/domain/geometry/spatialIndex';
import { findMinBy } from '@/domain/utils/findMinBy';
import { groupByKey } from '@/domain/utils/groupByKey';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { MAX_WALL_THICKNESS_MM } from '../limits';
import type { Plan, Room } from '../schema';
import { getRoomGeometry, isPointInRoom } from './roomGeometry';

const groupRoomsByLevel = memoizeByIdentity((rooms: Room[]) =>
  groupByKey(rooms, (room) => room.levelId),
);

const indexRoomsById = memoizeByIdentity(
  (rooms: Room[]) => new Map<string | null, Room>(rooms.map((room) => [room.id, room])),
);

const getRoomSearch = memoizeByIdentity((levelRooms: Room[]) =>
  createSpatialSearch(levelRooms, (room) => getRoomGeometry(room).bounds),
);

const getNearbySearch = memoizeByIdentity((rooms: Room[]) =>
  memoizeByIdentity((room: Room) => {
    const searchRooms = getRoomSearch(groupRoomsByLevel(rooms).get(room.levelId) ?? []);
    // The extra millimetre includes a gap of exactly the maximum despite floating-point error.
    const bounds = expandBounds(getRoomGeometry(room).bounds, MAX_WALL_THICKNESS_MM + 1);
    return searchRooms(bounds).filter((other) => other.id !== room.id);
  }),
);

export function findRoomById(plan: Plan, roomId: string | null): Room | null {
  return indexRoomsById(plan.rooms).get(roomId) ?? null;
}

export function getLevelRooms(plan: Plan, levelId: string): Room[] {
  return groupRoomsByLevel(plan.rooms).get(levelId) ?? [];
}

/** Returns the rooms of any kind whose bounds overlap the given bounds, in plan order. */
export function findRoomsInBounds(plan: Plan, levelId: string, bounds: Bounds): Room[] {
  return getRoomSearch(getLevelRooms(plan, levelId))(bounds);
}

/** Returns the other rooms whose bounds are within MAX_WALL_THICKNESS_MM of those of room. */
export function findNearbyRooms(plan: Plan, room: Room): Room[] {
  return getNearbySearch(plan.rooms)(room);
}

/** Returns the smallest closed room that contains point. */
export function findRoomAtPoint(plan: Plan, levelId: string, point: Point): Room | null {
  const rooms = findRoomsInBounds(plan, levelId, getPointBounds(point)).filter((room) =>
    isPointInRoom(point, room),
  );
  return findMinBy(rooms, (room) => room.areaMm2) ?? null;
}
