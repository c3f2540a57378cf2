import { getPointBounds } from '@/domain/geometry/bounds';
import {
  arePointsEqual,
  getAngleRad,
  getDotProduct,
  offsetPoint,
  subtractPoints,
  X_AXIS,
  type Point,
} from '@/domain/geometry/point';
import { convertToRadians, roundToIncrement } from '@/domain/geometry/scalar';
import { findFaceAt } from '../hitTest';
import type { ToolContext } from '../tool';
import { snapPoint, type Snap } from './snapPoint';
import { findNeighbors, getRoomAxis, getWallFaces } from './wallFaces';

/** Removes the rounding error of Math.cos and Math.sin at multiples of 90 degrees. */
function flushToZero(value: number): number {
  return Math.abs(value) < 1e-12 ? 0 : value;
}

/** Projects point onto the nearest ray from anchor whose angle is a multiple of angleLockDeg. */
function constrainAngle(anchor: Point, point: Point, angleLockDeg: number): Point {
  const vector = subtractPoints(point, anchor);
  const angleRad = roundToIncrement(getAngleRad(vector), convertToRadians(angleLockDeg));
  const direction = { x: flushToZero(Math.cos(angleRad)), y: flushToZero(Math.sin(angleRad)) };
  return offsetPoint(anchor, direction, getDotProduct(vector, direction));
}

/** A polyline that starts on a wall is aligned with that wall's room, which may be oblique. */
function getGuideAxis(context: ToolContext, firstPoint: Point): Point {
  const face = findFaceAt(context, firstPoint);
  return face ? getRoomAxis(face.room) : X_AXIS;
}

/**
 * Snaps the next point of a polyline, such as a drawn room or a dimension. The angle constraint is
 * relative to the last of previousPoints and takes precedence over snapping.
 */
export function snapNextPoint(context: ToolContext, point: Point, previousPoints: Point[]): Snap {
  const snap = snapPoint(context, point, {
    faces: findNeighbors(context, getPointBounds(point)).flatMap(getWallFaces),
    ownPoints: previousPoints,
    axis: getGuideAxis(context, previousPoints.at(0) ?? point),
  });
  const anchor = previousPoints.at(-1);
  if (!anchor || context.angleLockDeg === 0) return snap;

  const constrainedPoint = constrainAngle(anchor, snap.point, context.angleLockDeg);
  return arePointsEqual(constrainedPoint, snap.point)
    ? snap
    : { point: constrainedPoint, guides: [] };
}
