import type { Point } from '@/domain/geometry/point';
import { addVectors, scaleVector, type Vector3 } from '@/domain/geometry/vector3';
import { MM_PER_METRE } from '@/domain/units/units';
import type { ArFrame } from './arFrame';

/** The ray through the center of the view. */
export type CameraRay = Pick<ArFrame, 'cameraPosition' | 'cameraDirection'>;

export function getRayPoint(ray: CameraRay, distanceM: number): Vector3 {
  return addVectors(ray.cameraPosition, scaleVector(ray.cameraDirection, distanceM));
}

/** World (x, z) in metres becomes plan (x, y) in millimetres. */
export function convertToPlanPoint({ x, z }: Vector3): Point {
  return { x: x * MM_PER_METRE, y: z * MM_PER_METRE };
}

export function convertToWorldPoint({ x, y }: Point, heightM: number): Vector3 {
  return { x: x / MM_PER_METRE, y: heightM, z: y / MM_PER_METRE };
}
