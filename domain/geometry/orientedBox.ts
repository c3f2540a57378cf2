import type { Bounds } from './bounds';
import { getDirection, getDistance, getMidpoint, type Point } from './point';
import type { Segment } from './segment';

/** A rotated rectangle. The inherited fields are its axis-aligned bounds. */
export interface OrientedBox extends Bounds {
  center: Point;
  /** The unit vector along the width. */
  direction: Point;
  halfWidth: number;
  halfHeight: number;
}

export function createBox(
  center: Point,
  direction: Point,
  width: number,
  height: number,
): OrientedBox {
  const halfWidth = width / 2;
  const halfHeight = height / 2;
  const cosine = Math.abs(direction.x);
  const sine = Math.abs(direction.y);
  const extentX = halfWidth * cosine + halfHeight * sine;
  const extentY = halfWidth * sine + halfHeight * cosine;
  return {
    center,
    direction,
    halfWidth,
    halfHeight,
    minX: center.x - extentX,
    minY: center.y - extentY,
    maxX: center.x + extentX,
    maxY: center.y + extentY,
  };
}

export function createSegmentBox({ start, end }: Segment): OrientedBox {
  return createBox(getMidpoint(start, end), getDirection(start, end), getDistance(start, end), 0);
}

export function expandBox(box: OrientedBox, margin: number): OrientedBox {
  const { center, direction, halfWidth, halfHeight } = box;
  return createBox(center, direction, 2 * (halfWidth + margin), 2 * (halfHeight + margin));
}

/** Converts from the box's frame, whose origin is its center and whose x axis is its direction. */
export function getBoxPoint({ center, direction }: OrientedBox, x: number, y: number): Point {
  return {
    x: center.x + direction.x * x - direction.y * y,
    y: center.y + direction.y * x + direction.x * y,
  };
}

/** The corners run clockwise on the plan. */
export function getBoxCorners(box: OrientedBox): Point[] {
  const { halfWidth, halfHeight } = box;
  return [
    getBoxPoint(box, -halfWidth, -halfHeight),
    getBoxPoint(box, halfWidth, -halfHeight),
    getBoxPoint(box, halfWidth, halfHeight),
    getBoxPoint(box, -halfWidth, halfHeight),
  ];
}

/** Returns 0 for a point inside box. */
export function getDistanceToBox(box: OrientedBox, point: Point): number {
  const { center, direction } = box;
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return Math.hypot(
    Math.max(Math.abs(deltaX * direction.x + deltaY * direction.y) - box.halfWidth, 0),
    Math.max(Math.abs(deltaY * direction.x - deltaX * direction.y) - box.halfHeight, 0),
  );
}

/** The separating axis test, on the two axes of each box. */
function doBoxesOverlap(a: OrientedBox, b: OrientedBox): boolean {
  const { abs } = Math;
  const { x: aX, y: aY } = a.direction;
  const { x: bX, y: bY } = b.direction;
  const deltaX = b.center.x - a.center.x;
  const deltaY = b.center.y - a.center.y;
  const cosine = abs(aX * bX + aY * bY);
  const sine = abs(aX * bY - aY * bX);
  return (
    abs(deltaY * bX - deltaX * bY) < b.halfHeight + a.halfWidth * sine + a.halfHeight * cosine &&
    abs(deltaX * bX + deltaY * bY) < b.halfWidth + a.halfWidth * cosine + a.halfHeight * sine &&
    abs(deltaY * aX - deltaX * aY) < a.halfHeight + b.halfWidth * sine + b.halfHeight * cosine &&
    abs(deltaX * aX + deltaY * aY) < a.halfWidth + b.halfWidth * cosine + b.halfHeight * sine
  );
}

/** Boxes that only touch do not overlap. This is the inner loop of label placement. */
export function overlapsAnyBox(box: OrientedBox, others: readonly OrientedBox[]): boolean {
  const { minX, minY, maxX, maxY } = box;
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    if (other.minX > maxX || other.maxX < minX || other.minY > maxY || other.maxY < minY) continue;
    if (doBoxesOverlap(box, other)) return true;
  }
  return false;
}
