import type { ArFrame, ArPlane } from '@/domain/capture/arFrame';
import { convertToWorldPoint } from '@/domain/capture/worldSpace';
import type { Vector3 } from '@/domain/geometry/vector3';
import { createViewProjectionMatrix, getOrientationTowards, getViewDirection } from './camera';
import { FLOOR_HEIGHT_M } from './flat';
import { FLOOR_PLANE_ID } from './flatTracking';

/** Above the centre of a 4000 × 3000 room whose first corner is the origin. */
export const SCRIPTED_CAMERA_POSITION: Vector3 = { x: 2, y: 0, z: 1.5 };
const PHONE_ASPECT_RATIO = 390 / 844;

export function createFloorPoint(xMm: number, yMm: number): Vector3 {
  return convertToWorldPoint({ x: xMm, y: yMm }, FLOOR_HEIGHT_M);
}

/** Creates the floor plane, unless fields describe another. */
export function createPlane(fields: Partial<ArPlane> = {}): ArPlane {
  return {
    id: FLOOR_PLANE_ID,
    alignment: 'horizontal',
    center: createFloorPoint(2000, 1500),
    normal: { x: 0, y: 1, z: 0 },
    areaM2: 6,
    isClassifiedAsFloor: false,
    ...fields,
  };
}

/** Creates a normally tracked frame whose centre ray hits target. */
export function createFrame(target: Vector3, fields: Partial<ArFrame> = {}): ArFrame {
  const { cameraPosition = SCRIPTED_CAMERA_POSITION } = fields;
  const cameraDirection = getViewDirection(getOrientationTowards(cameraPosition, target));
  const ray = { cameraPosition, cameraDirection };
  return {
    timestampMs: 0,
    trackingState: 'normal',
    trackingFailureReason: null,
    hitPoint: target,
    planeId: FLOOR_PLANE_ID,
    planeAlignment: 'horizontal',
    ...ray,
    viewProjectionMatrix: createViewProjectionMatrix(ray, PHONE_ASPECT_RATIO),
    planes: [createPlane()],
    anchors: [],
    ...fields,
  };
}
