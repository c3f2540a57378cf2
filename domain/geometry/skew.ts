import { getMagnitude } from './edgeVectors';
import { getCrossProduct, getDotProduct, type Point } from './point';
import { roundToIncrement, sumValues } from './scalar';

export const X_AXIS: Point = { x: 1, y: 0 };
export const RIGHT_ANGLE_RAD = Math.PI / 2;
const MAX_SQUARE_SKEW_RAD = 1e-4;

/** Returns the rotation, from -π to π, that turns the direction of from into that of to. */
export function getRotationBetween(from: Point, to: Point): number {
  return Math.atan2(getCrossProduct(from, to), getDotProduct(from, to));
}

/** Returns angleRad less the nearest multiple of 90°. */
export function getSkew(angleRad: number): number {
  return angleRad - roundToIncrement(angleRad, RIGHT_ANGLE_RAD);
}

/** True when a and b are parallel or perpendicular. */
export function areSquare(a: Point, b: Point): boolean {
  return Math.abs(getSkew(getRotationBetween(a, b))) < MAX_SQUARE_SKEW_RAD;
}

/** Returns the first index of the set of mutually square vectors with the greatest total length. */
export function findDominantIndex(vectors: readonly Point[]): number {
  const totals = vectors.map((vector) =>
    sumValues(vectors.filter((other) => areSquare(vector, other)).map(getMagnitude)),
  );
  return totals.indexOf(Math.max(...totals));
}
