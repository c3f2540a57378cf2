import type { RoomFit } from '@/domain/capture/fit/fitOutline';
import { fitRoom } from '@/domain/capture/fit/fitRoom';
import type { RoomCapture } from '@/domain/capture/observation';
import { getPerimeter } from '@/domain/geometry/polygon';
import { memoizeByIdentity } from '../adjacency/memoizeByIdentity';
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
