import { getDistance, type Point } from '@/domain/geometry/point';
import { getEdges, getMinCornerCount } from '@/domain/geometry/polygon';
import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';
import type { EditRejection } from '../edit';
import { isWithinCoordinateLimit, MAX_CORNER_COUNT } from '../limits';

/** Lengths and positions that differ by less than this differ only by floating-point error. */
export const EPSILON_MM = 1e-6;

export function arePointsEqual(a: Point, b: Point): boolean {
  return getDistance(a, b) < EPSILON_MM;
}

/** Returns the reason why corners cannot be the outline of a room, or null when they can. */
export function validateOutline(
  corners: readonly Point[],
  isClosed: boolean,
): EditRejection | null {
  if (corners.length < getMinCornerCount(isClosed)) return 'tooFewCorners';
  if (corners.length > MAX_CORNER_COUNT) return 'cornerLimit';
  if (!corners.every(isWithinCoordinateLimit)) return 'coordinateLimit';
  if (getEdges(corners, isClosed).some(({ start, end }) => arePointsEqual(start, end))) {
    return 'cornerTooClose';
  }
  return hasSelfIntersection(corners, isClosed) ? 'selfIntersection' : null;
}
