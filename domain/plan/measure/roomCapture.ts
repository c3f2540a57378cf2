import type { RoomFit } from '@/domain/capture/fit/fitOutline';
import { fitRoom } from '@/domain/capture/fit/fitRoom';
import type { RoomCapture } from '@/domain/capture/observation';
import { getPerimeter } from '@/domain/geometry/polygon';
import { sumValues } from '@/domain/geometry/scalar';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { Plan, Room } from '../schema';

export type RoomWithCapture = Room & { capture: RoomCapture };

export function hasCapture(room: Room): room is RoomWithCapture {
  return room.capture !== null;
}

/** Returns the rooms of one AR session, in the order of their capture. */
export function getCaptureRooms(plan: Plan, captureId: string): RoomWithCapture[] {
  return plan.rooms.filter(hasCapture).filter(({ capture }) => capture.captureId === captureId);
}

/** Returns the fit that room would have without any measured length, its own or another's. */
export const getCameraOnlyFit = memoizeByIdentity((room: RoomWithCapture): RoomFit => {
  const { capture, closed, corners } = room;
  const fit = fitRoom({ ...capture, isClosed: closed, measuredLengths: [], scaleFactor: null });
  return fit ?? { corners, edgeUncertaintyMm: capture.edgeUncertaintyMm };
});

/** Returns the factor by which measured lengths have resized room, or null when none has. */
export function getScaleFactor(room: RoomWithCapture): number | null {
  if (room.measuredLengths.length === 0) return room.capture.scaleFactor;
  return room.perimeterMm / getPerimeter(getCameraOnlyFit(room).corners, room.closed);
}

/**
 * Returns the mean scale factor of the capture's rooms, weighted by the sum of each room's measured
 * lengths, or null when there are none.
 */
export function getMeanScaleFactor(plan: Plan, captureId: string): number | null {
  let weightedSumMm = 0;
  let totalWeightMm = 0;
  for (const room of getCaptureRooms(plan, captureId)) {
    const weightMm = sumValues(room.measuredLengths.map(({ lengthMm }) => lengthMm));
    weightedSumMm += weightMm * (getScaleFactor(room) ?? 1);
    totalWeightMm += weightMm;
  }
  return totalWeightMm === 0 ? null : weightedSumMm / totalWeightMm;
}
