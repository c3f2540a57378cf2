import { difference, FillRule, type Path64, type Paths64 } from 'clipper2-ts';
import { convertFromClipperPath, convertToClipperPath } from '@/domain/geometry/clipperPaths';
import { createBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { memoizeByIdentity } from '@/domain/plan/adjacency/memoizeByIdentity';
import { getRoomClipperPath, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import type { DrawingContext } from '../drawing';
import type { Contour, PathPrimitive } from '../primitives';
import { createBoxContour } from '../shapes';
import { getFootprint } from './footprint';

// A gap extends beyond both faces of its wall, so that neither rounding nor antialiasing leaves a
// sliver of wall across the opening.
const CUT_OVERSHOOT_MM = 0.5;
const PAINT_OVERSHOOT_PT = 0.75;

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

/**
 * Draws the walls of rooms, with the gaps of their openings. Paper gets the true outline of the
 * walls, which CAD needs. A screen gets the solid footprint, with gaps and then floors painted over
 * it: that looks the same and needs no clipping of the whole level after an edit.
 */
export function drawWalls(
  { plan, levelId, style, mmPerPt }: DrawingContext,
  rooms: Room[],
  gaps: OrientedBox[],
): PathPrimitive[] {
  const walledRooms = rooms.filter(hasWalls);
  if (walledRooms.length === 0) return [];

  const footprint = getFootprint(plan, levelId, walledRooms);
  const isPaper = style.medium === 'paper';
  const paths = isPaper ? cutFootprint(walledRooms[0], footprint, walledRooms, gaps) : footprint;
  const walls: PathPrimitive = {
    kind: 'path',
    layer: 'walls',
    contours: paths.map((path) => convertToContour(path)),
    fillColor: style.wallColor,
  };
  if (isPaper || gaps.length === 0) return [walls];

  const contours = gaps.map((gap) => getGapContour(gap, PAINT_OVERSHOOT_PT * mmPerPt));
  return [walls, { ...walls, contours, fillColor: style.backgroundColor }];
}
