import { difference, FillRule, type Path64, type Paths64 } from 'clipper2-ts';
import { expandBounds, getBounds, mergeBounds } from '@/domain/geometry/bounds';
import { convertFromClipperPath, convertToClipperPath } from '@/domain/geometry/clipperPaths';
import { createBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { getRoomClipperPath, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import { MAX_WALL_THICKNESS_MM } from '@/domain/plan/limits';
import type { Room } from '@/domain/plan/schema';
import { groupByKey } from '@/domain/utils/groupByKey';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { DrawingContext } from '../drawing';
import { getOpeningSymbols } from '../openings/openingSymbols';
import type { Contour, PathPrimitive } from '../primitives';
import { createBoxContour } from '../shapes';
import { CELL_SIZE_MM, getFootprint, getGridIndex } from './footprint';

// A gap extends beyond both faces of its wall, so that neither rounding nor antialiasing leaves a
// sliver of wall across the opening.
const CUT_OVERSHOOT_MM = 0.5;
const PAINT_OVERSHOOT_PT = 0.75;

// The cost of clipping grows faster than its input, so a larger level is cut in overlapping blocks.
const MAX_SINGLE_OUTLINE_ROOM_COUNT = 200;
const BLOCK_SIZE_MM = 4 * CELL_SIZE_MM;

const convertToContour = memoizeByIdentity((path: Path64): Contour => ({
  points: convertFromClipperPath(path),
  isClosed: true,
}));

const getGapContour = memoizeByIdentity((gap: OrientedBox, overshootMm: number) => {
  const { center, direction, halfWidth, halfHeight } = gap;
  return createBoxContour(
    createBox(center, direction, 2 * halfWidth, 2 * (halfHeight + overshootMm)),
  );
});

const cutFootprint = memoizeByIdentity(
  (_cacheKey: Room, footprint: Paths64, rooms: Room[], gaps: OrientedBox[]): Paths64 => {
    const voids = [
      ...rooms.map((room) => getRoomClipperPath(room)),
      ...gaps.map((gap) => convertToClipperPath(getGapContour(gap, CUT_OVERSHOOT_MM).points)),
    ];
    return difference(footprint, voids, FillRule.NonZero);
  },
);

function getGaps({ plan }: DrawingContext, rooms: Room[]): OrientedBox[] {
  return rooms.flatMap((room) => getOpeningSymbols(plan, room)).map(({ gap }) => gap);
}

function createWallPath({ style }: DrawingContext, paths: Paths64): PathPrimitive {
  const contours = paths.map((path) => convertToContour(path));
  return { kind: 'path', layer: 'walls', contours, fillColor: style.wallColor };
}

function drawWallOutline(context: DrawingContext, walledRooms: Room[]): PathPrimitive {
  const { plan, levelId } = context;
  const footprint = getFootprint(plan, levelId, walledRooms);
  const bounds = mergeBounds(footprint.map((path) => getBounds(convertToContour(path).points)));
  const rooms = findRoomsInBounds(plan, levelId, expandBounds(bounds, MAX_WALL_THICKNESS_MM));
  const gaps = getGaps(context, rooms);
  return createWallPath(
    context,
    cutFootprint(walledRooms[0], footprint, rooms.filter(hasWalls), gaps),
  );
}

function splitIntoBlocks(rooms: Room[]): Room[][] {
  if (rooms.length <= MAX_SINGLE_OUTLINE_ROOM_COUNT) return [rooms];
  return [...groupByKey(rooms, (room) => getGridIndex(room, BLOCK_SIZE_MM)).values()];
}

/**
 * Draws the walls of rooms, with the gaps of their openings. Paper gets the true outline of the
 * walls, which CAD needs. A screen gets the solid footprint, with gaps and then floors painted over
 * it: that looks the same and needs no clipping of the whole level after an edit.
 */
export function drawWalls(context: DrawingContext, rooms: Room[]): PathPrimitive[] {
  const { plan, levelId, style, mmPerPt } = context;
  const walledRooms = rooms.filter(hasWalls);
  if (walledRooms.length === 0) return [];
  if (style.medium === 'paper') {
    return splitIntoBlocks(walledRooms).map((block) => drawWallOutline(context, block));
  }

  const footprint = createWallPath(context, getFootprint(plan, levelId, walledRooms));
  const overshootMm = PAINT_OVERSHOOT_PT * mmPerPt;
  const contours = getGaps(context, rooms).map((gap) => getGapContour(gap, overshootMm));
  if (contours.length === 0) return [footprint];
  return [footprint, { kind: 'path', layer: 'walls', contours, fillColor: style.backgroundColor }];
}
