import { getCrossProduct, getDirection, subtractPoints, type Point } from '@/domain/geometry/point';
import { getEdges } from '@/domain/geometry/polygon';
import { getDistanceAlong, getSegmentLength, type Segment } from '@/domain/geometry/segment';
import { findMinBy } from '@/domain/utils/findMinBy';
import { convertToPlanPoint, getRayPoint, type CameraRay } from '../worldSpace';

/** Prevents floating-point error from letting a ray pass between two walls at their corner. */
const CORNER_OVERLAP_MM = 0.001;

export interface WallHit {
  edgeIndex: number;
  distanceM: number;
}

/** Returns the distance along ray to the infinite vertical plane through edge, or null. */
export function intersectWallPlane(ray: CameraRay, edge: Segment): number | null {
  const wallDirection = getDirection(edge.start, edge.end);
  const offset = subtractPoints(edge.start, convertToPlanPoint(ray.cameraPosition));
  const distanceM =
    getCrossProduct(offset, wallDirection) /
    getCrossProduct(convertToPlanPoint(ray.cameraDirection), wallDirection);
  return distanceM > 0 && Number.isFinite(distanceM) ? distanceM : null;
}

/** Finds the nearest of the walls that rise, without a height limit, from a closed outline. */
export function findWallHit(ray: CameraRay, corners: readonly Point[]): WallHit | null {
  const hits = getEdges(corners, true).flatMap((edge, edgeIndex) => {
    const distanceM = intersectWallPlane(ray, edge);
    if (distanceM === null) return [];
    const positionMm = getDistanceAlong(edge, convertToPlanPoint(getRayPoint(ray, distanceM)));
    const isOnWall =
      positionMm >= -CORNER_OVERLAP_MM && positionMm <= getSegmentLength(edge) + CORNER_OVERLAP_MM;
    return isOnWall ? [{ edgeIndex, distanceM }] : [];
  });
  return findMinBy(hits, (hit) => hit.distanceM) ?? null;
}
