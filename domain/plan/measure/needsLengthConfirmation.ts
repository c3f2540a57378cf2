import { getEdge } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { Room } from '../schema';
import { getCameraOnlyCorners, hasCapture } from './roomCapture';

const MAX_UNCONFIRMED_CHANGE = 0.1;

/** True when lengthMm is more than 10% from what the camera measured, so probably mistyped. */
export function needsLengthConfirmation(room: Room, edgeIndex: number, lengthMm: number): boolean {
  if (!hasCapture(room)) return false;
  const capturedLengthMm = getSegmentLength(getEdge(getCameraOnlyCorners(room), edgeIndex));
  return Math.abs(lengthMm - capturedLengthMm) > MAX_UNCONFIRMED_CHANGE * capturedLengthMm;
}
