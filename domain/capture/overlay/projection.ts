import type { Point } from '@/domain/geometry/point';
import type { Segment } from '@/domain/geometry/segment';
import type { Vector3 } from '@/domain/geometry/vector3';

const NEAR_DISTANCE_M = 0.05;

export interface ViewSize {
  width: number;
  height: number;
}

/** Homogeneous clip coordinates. w is the depth in metres, negative behind the camera. */
export interface ClipPoint {
  x: number;
  y: number;
  w: number;
}

/** The near, left, right, bottom and top planes, as signed distances that are negative outside. */
export const FRUSTUM_PLANES: ((point: ClipPoint) => number)[] = [
  ({ w }) => w - NEAR_DISTANCE_M,
  ({ x, w }) => w + x,
  ({ x, w }) => w - x,
  ({ y, w }) => w + y,
  ({ y, w }) => w - y,
];

export function transformToClipSpace({ x, y, z }: Vector3, matrix: readonly number[]): ClipPoint {
  return {
    x: matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12],
    y: matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13],
    w: matrix[3] * x + matrix[7] * y + matrix[11] * z + matrix[15],
  };
}

export function interpolateClipPoints(a: ClipPoint, b: ClipPoint, fraction: number): ClipPoint {
  return {
    x: a.x + (b.x - a.x) * fraction,
    y: a.y + (b.y - a.y) * fraction,
    w: a.w + (b.w - a.w) * fraction,
  };
}

export function convertToViewPoint({ x, y, w }: ClipPoint, { width, height }: ViewSize): Point {
  return { x: ((1 + x / w) * width) / 2, y: ((1 - y / w) * height) / 2 };
}

/** Returns null for a point outside the view. */
export function projectPoint(
  point: Vector3,
  matrix: readonly number[],
  viewSize: ViewSize,
): Point | null {
  const clipPoint = transformToClipSpace(point, matrix);
  const isVisible = FRUSTUM_PLANES.every((getPlaneDistance) => getPlaneDistance(clipPoint) >= 0);
  return isVisible ? convertToViewPoint(clipPoint, viewSize) : null;
}

/**
 * Returns the visible part of a segment, or null. Clipping precedes the perspective division,
 * which would mirror an end point that is behind the camera.
 */
export function projectSegment(
  segment: { start: Vector3; end: Vector3 },
  matrix: readonly number[],
  viewSize: ViewSize,
): Segment | null {
  let start = transformToClipSpace(segment.start, matrix);
  let end = transformToClipSpace(segment.end, matrix);
  for (const getPlaneDistance of FRUSTUM_PLANES) {
    const startDistance = getPlaneDistance(start);
    const endDistance = getPlaneDistance(end);
    if (startDistance < 0 && endDistance < 0) return null;
    const fraction = startDistance / (startDistance - endDistance);
    if (startDistance < 0) start = interpolateClipPoints(start, end, fraction);
    else if (endDistance < 0) end = interpolateClipPoints(start, end, fraction);
  }
  return { start: convertToViewPoint(start, viewSize), end: convertToViewPoint(end, viewSize) };
}
