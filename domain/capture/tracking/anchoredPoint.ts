import { addVectors, subtractVectors, type Vector3 } from '@/domain/geometry/vector3';
import type { AimSample } from './aimFilter';

/** The latest position of each anchor, by id. */
export type AnchorPositions = ReadonlyMap<string, Vector3>;

/** A sample in the world coordinates of its tap, with the anchor that was added at hitPoint. */
export interface AnchoredPoint extends AimSample {
  anchorId: string;
}

/** Frames list a new anchor only after a short delay; until then it is where it was added. */
export function locatePoint(point: AnchoredPoint, anchorPositions: AnchorPositions): Vector3 {
  return anchorPositions.get(point.anchorId) ?? point.hitPoint;
}

/** Translates the whole sample with its anchor, into the current world coordinates. */
export function locateSample(point: AnchoredPoint, anchorPositions: AnchorPositions): AimSample {
  const hitPoint = locatePoint(point, anchorPositions);
  const correction = subtractVectors(hitPoint, point.hitPoint);
  return { hitPoint, cameraPosition: addVectors(point.cameraPosition, correction) };
}
