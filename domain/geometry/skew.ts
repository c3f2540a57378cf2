import { getMagnitude, getRotationBetween, type Point } from './point';
import { roundToIncrement, sumValues } from './scalar';

export const RIGHT_ANGLE_RAD = Math.PI / 2;
const MAX_SQUARE_SKEW_RAD = 1e-4;

/** Returns angleRad less the nearest multiple of 90°. */
export function getSkew(angleRad: number): number {
  return angleRad - roundToIncrement(angleRad, RIGHT_ANGLE_RAD);
}

/** True when a and b are parallel or perpendicular. */
export function areSquare(a: Point, b: Point): boolean {
  return Math.abs(getSkew(getRotationBetween(a, b))) < MAX_SQUARE_SKEW_RAD;
}

/** Returns the first of the set of mutually square vectors with the greatest total length. */
export function findDominantVector(vectors: readonly Point[]): Point {
  const totals = vectors.map((vector) =>
    sumValues(vectors.filter((other) => areSquare(vector, other)).map(getMagnitude)),
  );
  return vectors[totals.indexOf(Math.max(...totals))];
}
