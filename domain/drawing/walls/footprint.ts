import { EndType, FillRule, inflatePaths, JoinType, union, type Paths64 } from 'clipper2-ts';
import { CLIPPER_UNITS_PER_MM } from '@/domain/geometry/clipperPaths';
import { getRoomCenter, getRoomClipperPath, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import { findNearbyRooms, getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { MAX_COORDINATE_MM, MAX_WALL_THICKNESS_MM } from '@/domain/plan/limits';
import type { Plan, Room } from '@/domain/plan/schema';
import { groupByKey } from '@/domain/utils/groupByKey';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';

/** Rooms that are inflated by this distance merge across any gap that is a shared wall. */
const CLOSING_RADIUS_MM = MAX_WALL_THICKNESS_MM / 2 + 0.2;
const MITER_LIMIT = 2;
/** The footprint is cached for each cell of a grid, so that an edit recomputes only a few cells. */
export const CELL_SIZE_MM = 8000;

function offsetPaths(paths: Paths64, distanceMm: number): Paths64 {
  const delta = distanceMm * CLIPPER_UNITS_PER_MM;
  return inflatePaths(paths, delta, JoinType.Miter, EndType.Polygon, MITER_LIMIT);
}

const inflateRoom = memoizeByIdentity((room: Room, distanceMm: number) =>
  offsetPaths([getRoomClipperPath(room)], distanceMm),
);

/** Returns the morphological closing of rooms, offset by thicknessMm. */
const closeRooms = memoizeByIdentity((_cacheKey: Room, rooms: Room[], thicknessMm: number) => {
  const radiusMm = Math.max(CLOSING_RADIUS_MM, thicknessMm);
  const inflatedPaths = rooms.flatMap((room) => inflateRoom(room, radiusMm));
  return offsetPaths(union(inflatedPaths, FillRule.NonZero), thicknessMm - radiusMm);
});

/** Returns the row-major index of the square of sizeMm that contains the center of room. */
export function getGridIndex(room: Room, sizeMm: number): number {
  const { x, y } = getRoomCenter(room);
  const columnCount = 2 * Math.ceil(MAX_COORDINATE_MM / sizeMm) + 1;
  return Math.floor(y / sizeMm) * columnCount + Math.floor(x / sizeMm);
}

const getCellIndex = memoizeByIdentity((room: Room) => getGridIndex(room, CELL_SIZE_MM));

const groupRoomsByCell = memoizeByIdentity((levelRooms: Room[]) =>
  groupByKey(levelRooms.filter(hasWalls), (room) => getCellIndex(room)),
);

/** A wall between two cells belongs to the one with the lower index. */
function getCellFootprint(plan: Plan, cellIndex: number, cellRooms: Room[]): Paths64 {
  const rooms = new Set(cellRooms);
  for (const room of cellRooms) {
    for (const neighbor of findNearbyRooms(plan, room)) {
      if (hasWalls(neighbor) && getCellIndex(neighbor) > cellIndex) rooms.add(neighbor);
    }
  }
  return closeRooms(cellRooms[0], [...rooms], plan.project.exteriorWallThicknessMm);
}

/**
 * Returns overlapping paths whose nonzero union covers rooms with their shared and exterior walls.
 * It may also cover other rooms of the level.
 */
export function getFootprint(plan: Plan, levelId: string, rooms: Room[]): Paths64 {
  const cellIndexes = new Set(rooms.map((room) => getCellIndex(room)));
  const roomsByCell = groupRoomsByCell(getLevelRooms(plan, levelId));
  return [...cellIndexes].flatMap((cellIndex) => {
    const cellRooms = roomsByCell.get(cellIndex);
    return cellRooms ? getCellFootprint(plan, cellIndex, cellRooms) : [];
  });
}
