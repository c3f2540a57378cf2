import { addPoints, getDirection, scalePoint, subtractPoints, type Point } from './point';
import { getEdges } from './polygon';

export const ZERO_VECTOR: Point = { x: 0, y: 0 };

export function getMagnitude({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** Returns the x axis for the zero vector. */
export function normalizeVector(vector: Point): Point {
  return getDirection(ZERO_VECTOR, vector);
}

/** Rotates vector by 90°, clockwise on the plan. */
export function getPerpendicular({ x, y }: Point): Point {
  return { x: -y, y: x };
}

export function sumPoints(points: readonly Point[]): Point {
  return points.reduce(addPoints, ZERO_VECTOR);
}

export function getMeanPoint(points: readonly Point[]): Point {
  return scalePoint(sumPoints(points), 1 / points.length);
}

/** Returns end - start for each edge. */
export function getEdgeVectors(corners: readonly Point[], isClosed: boolean): Point[] {
  return getEdges(corners, isClosed).map(({ start, end }) => subtractPoints(end, start));
}

/** The inverse of getEdgeVectors, with corner 0 at the origin. */
export function traceCorners(edgeVectors: readonly Point[], isClosed: boolean): Point[] {
  const corners = [ZERO_VECTOR];
  edgeVectors.forEach((vector, index) => corners.push(addPoints(corners[index], vector)));
  return isClosed ? corners.slice(0, -1) : corners;
}
