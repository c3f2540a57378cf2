import { convertToDegrees } from '@/domain/geometry/scalar';
import type { Vector3 } from '@/domain/geometry/vector3';
import { getRayPoint, type CameraRay } from '../worldSpace';
import type { Floor } from './floor';

/** Angles from straight down. Beyond the second, one degree of aim moves the point by metres. */
const MAX_ACCURATE_ANGLE_DEG = 65;
const MAX_USABLE_ANGLE_DEG = 83;

export type AimStatus =
  | 'ready'
  | 'noFloor'
  | 'cameraTooLow'
  | 'farAway'
  | 'outOfRange'
  | 'aboveHorizon'
  | 'atFirstCorner'
  | 'noSurface'
  | 'noWall'
  | 'wallBase';

export interface Aim {
  status: AimStatus;
  /** Where a tap would place a point, or null when it cannot. */
  point: Vector3 | null;
}

/** Intersects ray with the extended floor plane, ignoring its detected extent and furniture. */
export function aimAtFloor(ray: CameraRay, floor: Floor | null): Aim {
  if (!floor || floor.heightM >= ray.cameraPosition.y) return { status: 'noFloor', point: null };

  const { x, y, z } = ray.cameraDirection;
  if (y >= 0) return { status: 'aboveHorizon', point: null };
  const angleDeg = convertToDegrees(Math.atan2(Math.hypot(x, z), -y));
  if (angleDeg > MAX_USABLE_ANGLE_DEG) return { status: 'outOfRange', point: null };

  return {
    status: angleDeg > MAX_ACCURATE_ANGLE_DEG ? 'farAway' : 'ready',
    point: getRayPoint(ray, (floor.heightM - ray.cameraPosition.y) / y),
  };
}
