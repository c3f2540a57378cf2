import {
  getDotProduct,
  offsetPoint,
  scalePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import type { Room } from '../schema';

/** Includes both corners of a wall that is slightly out of square. */
const OUTERMOST_TOLERANCE_MM = 100;

const SIDE_DIRECTIONS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
};

export type Side = keyof typeof SIDE_DIRECTIONS;

/** Of the corners that are furthest in direction, returns the one nearest to the top left. */
function findOutermostCorner({ corners }: Room, direction: Point): Point {
  const extentMm = Math.max(...corners.map((corner) => getDotProduct(corner, direction)));
  return corners
    .filter((corner) => getDotProduct(corner, direction) > extentMm - OUTERMOST_TOLERANCE_MM)
    .sort((a, b) => a.x + a.y - (b.x + b.y))[0];
}

/**
 * Returns the translation that moves room to a side of neighbor. Their outermost walls are then
 * gapMm apart, with their top or left ends aligned.
 */
export function getAdjoiningTranslation(
  room: Room,
  neighbor: Room,
  { side, gapMm }: { side: Side; gapMm: number },
): Point {
  const direction = SIDE_DIRECTIONS[side];
  const target = offsetPoint(findOutermostCorner(neighbor, direction), direction, gapMm);
  return subtractPoints(target, findOutermostCorner(room, scalePoint(direction, -1)));
}
