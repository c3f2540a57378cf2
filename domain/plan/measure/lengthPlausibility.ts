import { getEdgeLength } from '@/domain/geometry/polygon';
import type { MeasuredLength, Room } from '../schema';
import { getCameraOnlyFit, hasCapture, type RoomWithCapture } from './roomCapture';

const MAX_RELATIVE_ERROR = 0.1;
/** About three standard deviations for a short wall with an occluded corner. */
const MAX_SHORT_WALL_ERROR_MM = 300;
/** About four standard deviations, for a capture that is noisier than usual. */
const MAX_HALF_WIDTH_COUNT = 2;

function getCapturedLengthMm(room: RoomWithCapture, edgeIndex: number): number {
  return getEdgeLength(getCameraOnlyFit(room).corners, edgeIndex);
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
  const maxErrorMm = Math.max(
    MAX_RELATIVE_ERROR * capturedLengthMm,
    MAX_SHORT_WALL_ERROR_MM,
    MAX_HALF_WIDTH_COUNT * getCameraOnlyFit(room).edgeUncertaintyMm[edgeIndex],
  );
  return Math.abs(lengthMm - capturedLengthMm) > maxErrorMm;
}
