import { offsetPoint, subtractPoints, type Point } from '@/domain/geometry/point';
import { MM_PER_METRE } from '@/domain/units/units';
import type { Observation } from '../observation';
import { convertToPlanPoint } from '../worldSpace';

/** Below this height a ray is too close to horizontal to be intersected with the floor. */
const MIN_CAMERA_HEIGHT_MM = 200;

/** An observation seen from above, in millimetres. */
export interface Sighting {
  camera: Point;
  corner: Point;
  cameraHeightMm: number;
  isOccluded: boolean;
}

function createSighting(observation: Observation, floorHeightM: number): Sighting {
  const { cameraPosition, hitPoint, isOccluded } = observation;
  const camera = convertToPlanPoint(cameraPosition);
  const hit = convertToPlanPoint(hitPoint);
  const heightAboveHitMm = (cameraPosition.y - hitPoint.y) * MM_PER_METRE;
  const cameraHeightMm = (cameraPosition.y - floorHeightM) * MM_PER_METRE;
  if (Math.min(heightAboveHitMm, cameraHeightMm) < MIN_CAMERA_HEIGHT_MM) {
    return { camera, corner: hit, cameraHeightMm: MIN_CAMERA_HEIGHT_MM, isOccluded };
  }
  const corner = offsetPoint(
    hit,
    subtractPoints(hit, camera),
    cameraHeightMm / heightAboveHitMm - 1,
  );
  return { camera, corner, cameraHeightMm, isOccluded };
}

/** Intersects every ray with the floor height of the last observation, the best estimate. */
export function createSightings(observations: readonly Observation[]): Sighting[] {
  const floorHeightM = observations[observations.length - 1].hitPoint.y;
  return observations.map((observation) => createSighting(observation, floorHeightM));
}
