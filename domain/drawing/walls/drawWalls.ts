import {
  doBoundsOverlap,
  expandBounds,
  getBoundsCenter,
  type Bounds,
} from '@/domain/geometry/bounds';
import { mergeBounds } from '@/domain/geometry/mergeBounds';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import { groupByKey } from '@/domain/plan/adjacency/groupByKey';
import { memoizeByIdentity } from '@/domain/plan/adjacency/memoizeByIdentity';
import { getRoomGeometry, hasFloor, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomsInBounds, getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import type { Plan, Room } from '@/domain/plan/schema';
import type { DrawingContext } from '../drawing';
import { getOpeningSymbols } from '../openings/openingSymbols';
import type { Contour, PathPrimitive } from '../primitives';
import { computeWallOutline, getWallInfluenceMm } from './wallOutline';

// Walls are computed and cached for groups of rooms, one group per grid cell.
/** With visibleBounds, cells are small so that an edit recomputes only the walls near it. */
const VIEWPORT_CELL_SIZE_MM = 6000;
/** Otherwise a cell is large enough for a building to have a single outline. */
const LEVEL_CELL_SIZE_MM = 60_000;

interface RoomGroup {
  rooms: Room[];
  bounds: Bounds;
}

function getRoomsBounds(rooms: Room[]): Bounds {
  return mergeBounds(rooms.map((room) => getRoomGeometry(room).bounds));
}

const groupRoomsByCell = memoizeByIdentity((levelRooms: Room[], isViewport: boolean) => {
  const walledRooms = levelRooms.filter(hasWalls);
  const cellSizeMm = isViewport ? VIEWPORT_CELL_SIZE_MM : LEVEL_CELL_SIZE_MM;
  const { minX, minY } = isViewport ? { minX: 0, minY: 0 } : getRoomsBounds(walledRooms);
  const cells = groupByKey(walledRooms, (room) => {
    const { x, y } = getBoundsCenter(getRoomGeometry(room).bounds);
    return `${Math.floor((x - minX) / cellSizeMm)} ${Math.floor((y - minY) / cellSizeMm)}`;
  });
  return [...cells.values()].map((rooms): RoomGroup => ({ rooms, bounds: getRoomsBounds(rooms) }));
});

const getWallOutline = memoizeByIdentity(
  (
    _firstRoom: Room,
    rooms: Room[],
    neighbors: Room[],
    openingGaps: OrientedBox[],
    exteriorThicknessMm: number,
  ) => computeWallOutline({ rooms, neighbors, openingGaps, exteriorThicknessMm }),
);

function getGroupWalls(plan: Plan, { rooms, bounds }: RoomGroup): Contour[] {
  const thicknessMm = plan.project.exteriorWallThicknessMm;
  const influenceMm = getWallInfluenceMm(thicknessMm);
  const influenceBounds = rooms.map((room) =>
    expandBounds(getRoomGeometry(room).bounds, influenceMm),
  );
  const candidates = findRoomsInBounds(plan, rooms[0].levelId, expandBounds(bounds, influenceMm));
  const members = new Set(rooms);
  const neighbors = candidates.filter((room) => {
    if (members.has(room) || !hasFloor(room)) return false;
    const roomBounds = getRoomGeometry(room).bounds;
    return influenceBounds.some((influence) => doBoundsOverlap(influence, roomBounds));
  });
  const openingGaps: OrientedBox[] = [];
  for (const room of [...rooms, ...neighbors]) {
    for (const symbol of getOpeningSymbols(plan, room)) openingGaps.push(symbol.gap);
  }
  return getWallOutline(rooms[0], rooms, neighbors.filter(hasWalls), openingGaps, thicknessMm);
}

/** The outlines of adjacent groups overlap along their common wall, so no seam is visible. */
export function drawWalls(context: DrawingContext, fillColor: string): PathPrimitive[] {
  const { plan, levelId, visibleBounds } = context;
  const influenceMm = getWallInfluenceMm(plan.project.exteriorWallThicknessMm);
  const cullBounds = visibleBounds && expandBounds(visibleBounds, influenceMm);
  return groupRoomsByCell(getLevelRooms(plan, levelId), cullBounds !== undefined)
    .filter(({ bounds }) => !cullBounds || doBoundsOverlap(bounds, cullBounds))
    .map((group) => getGroupWalls(plan, group))
    .filter((contours) => contours.length > 0)
    .map((contours) => ({ kind: 'path', layer: 'walls', contours, fillColor }));
}
