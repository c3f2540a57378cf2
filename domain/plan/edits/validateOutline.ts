import { arePointsEqual, type Point } from '@/domain/geometry/point';
import { getEdges, getMinCornerCount } from '@/domain/geometry/polygon';
import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';
import type { EditRejection } from '../edit';
import { isWithinCoordinateLimit, MAX_CORNER_COUNT } from '../limits';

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
