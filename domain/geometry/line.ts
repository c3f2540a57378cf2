import { getCrossProduct, getDotProduct, offsetPoint, subtractPoints, type Point } from './point';

/** The infinite line through start. direction is a unit vector. */
export interface Line {
  start: Point;
  direction: Point;
}

export function getDistanceToLine({ start, direction }: Line, point: Point): number {
  return Math.abs(getCrossProduct(direction, subtractPoints(point, start)));
}

export function projectOntoLine({ start, direction }: Line, point: Point): Point {
  return offsetPoint(start, direction, getDotProduct(subtractPoints(point, start), direction));
}

/** a and b must not be parallel. */
export function intersectLines(a: Line, b: Line): Point {
  const distance =
    getCrossProduct(subtractPoints(b.start, a.start), b.direction) /
    getCrossProduct(a.direction, b.direction);
  return offsetPoint(a.start, a.direction, distance);
}
