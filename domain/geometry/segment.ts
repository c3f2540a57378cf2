import {
  getDirection,
  getDistance,
  getDotProduct,
  offsetPoint,
  subtractPoints,
  type Point,
} from './point';
import { clampValue } from './scalar';

export interface Segment {
  start: Point;
  end: Point;
}

export function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

/** Returns the signed distance from start to the projection of point onto the segment's line. */
export function getDistanceAlong({ start, end }: Segment, point: Point): number {
  return getDotProduct(subtractPoints(point, start), getDirection(start, end));
}

export function getPointAlong({ start, end }: Segment, distance: number): Point {
  return offsetPoint(start, getDirection(start, end), distance);
}

export function getNearestPoint(segment: Segment, point: Point): Point {
  const distance = clampValue(getDistanceAlong(segment, point), 0, getSegmentLength(segment));
  return getPointAlong(segment, distance);
}

export function getDistanceToSegment(segment: Segment, point: Point): number {
  return getDistance(getNearestPoint(segment, point), point);
}

/** Returns 1 or -1 for the side of the segment's line that point is on, and 0 on the line. */
function getSide({ start, end }: Segment, point: Point): number {
  return Math.sign(
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x),
  );
}

function doRangesOverlap(a1: number, a2: number, b1: number, b2: number): boolean {
  return Math.max(a1, a2) >= Math.min(b1, b2) && Math.max(b1, b2) >= Math.min(a1, a2);
}

/** Segments that only touch, or overlap collinearly, also intersect. */
export function doSegmentsIntersect(a: Segment, b: Segment): boolean {
  return (
    doRangesOverlap(a.start.x, a.end.x, b.start.x, b.end.x) &&
    doRangesOverlap(a.start.y, a.end.y, b.start.y, b.end.y) &&
    getSide(a, b.start) * getSide(a, b.end) <= 0 &&
    getSide(b, a.start) * getSide(b, a.end) <= 0
  );
}
