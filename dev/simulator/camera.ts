import type { CameraRay } from '@/domain/capture/worldSpace';
import { convertToRadians } from '@/domain/geometry/scalar';
import { subtractVectors, type Vector3 } from '@/domain/geometry/vector3';

const VERTICAL_FIELD_OF_VIEW_RAD = convertToRadians(80);
const NEAR_DISTANCE_M = 0.05;
const FAR_DISTANCE_M = 100;

/** yawRad is clockwise on the plan from the x axis; pitchRad is up from the horizon. */
export interface Orientation {
  yawRad: number;
  pitchRad: number;
}

function getOrientation({ x, y, z }: Vector3): Orientation {
  return { yawRad: Math.atan2(z, x), pitchRad: Math.atan2(y, Math.hypot(x, z)) };
}

export function getOrientationTowards(cameraPosition: Vector3, target: Vector3): Orientation {
  return getOrientation(subtractVectors(target, cameraPosition));
}

export function getViewDirection({ yawRad, pitchRad }: Orientation): Vector3 {
  return {
    x: Math.cos(pitchRad) * Math.cos(yawRad),
    y: Math.sin(pitchRad),
    z: Math.cos(pitchRad) * Math.sin(yawRad),
  };
}

/** Returns the column-major matrix of a camera with no roll. aspectRatio is width / height. */
export function createViewProjectionMatrix(ray: CameraRay, aspectRatio: number): number[] {
  const { cameraPosition: origin, cameraDirection: forward } = ray;
  const { yawRad, pitchRad } = getOrientation(forward);
  const right = getViewDirection({ yawRad: yawRad + Math.PI / 2, pitchRad: 0 });
  const up = getViewDirection({ yawRad, pitchRad: pitchRad + Math.PI / 2 });
  const createRow = ({ x, y, z }: Vector3, scale: number, offset = 0): number[] => [
    x * scale,
    y * scale,
    z * scale,
    offset - (x * origin.x + y * origin.y + z * origin.z) * scale,
  ];

  const focalLength = 1 / Math.tan(VERTICAL_FIELD_OF_VIEW_RAD / 2);
  const depthRangeM = FAR_DISTANCE_M - NEAR_DISTANCE_M;
  const depthScale = (FAR_DISTANCE_M + NEAR_DISTANCE_M) / depthRangeM;
  const depthOffset = (-2 * FAR_DISTANCE_M * NEAR_DISTANCE_M) / depthRangeM;
  const rows = [
    createRow(right, focalLength / aspectRatio),
    createRow(up, focalLength),
    createRow(forward, depthScale, depthOffset),
    createRow(forward, 1),
  ];
  return [0, 1, 2, 3].flatMap((columnIndex) => rows.map((row) => row[columnIndex]));
}
