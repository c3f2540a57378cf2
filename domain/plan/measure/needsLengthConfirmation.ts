import { getEdge } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { MeasuredLength, Room } from '../schema';
import { getCameraOnlyCorners, hasCapture, type RoomWithCapture } from './roomCapture';

const MAX_RELATIVE_ERROR = 0.1;
/** About three standard deviations for a short wall with an occluded corner. */
const MAX_SHORT_WALL_ERROR_MM = 300;

function getCapturedLengthMm(room: RoomWithCapture, edgeIndex: number): number {
  return getSegmentLength(getEdge(getCameraOnlyCorners(room), edgeIndex));
}

/** True when lengthMm is more than 10% from what the camera measured, so possibly mistyped. */
export function needsLengthConfirmation(room: Room, edgeIndex: number, lengthMm: number): boolean {
  if (!hasCapture(room)) return false;
  const capturedLengthMm = getCapturedLengthMm(room, edgeIndex);
  return Math.abs(lengthMm - capturedLengthMm) > MAX_RELATIVE_ERROR * capturedLengthMm;
}

/**
 * True when tracking error cannot explain lengthMm, so a corner was marked at the wrong point. A
 * refit would attribute the difference to the tracker's scale, and resize every other wall by it.
 */
export function contradictsCapture(
  room: RoomWithCapture,
  { edgeIndex, lengthMm }: MeasuredLength,
): boolean {
  const capturedLengthMm = getCapturedLengthMm(room, edgeIndex);
  const maxErrorMm = Math.max(MAX_RELATIVE_ERROR * capturedLengthMm, MAX_SHORT_WALL_ERROR_MM);
  return Math.abs(lengthMm - capturedLengthMm) > maxErrorMm;
}
