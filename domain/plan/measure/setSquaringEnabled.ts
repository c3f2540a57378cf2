import type { EditResult } from '../edit';
import { getRecord } from '../recordLists';
import type { Plan } from '../schema';
import { propagateResize } from './propagateResize';
import { refitRoom } from './refitRoom';
import { hasCapture } from './roomCapture';

/** Does nothing to a room without a capture. */
export function setSquaringEnabled(
  plan: Plan,
  { roomId, isSquaringEnabled }: { roomId: string; isSquaringEnabled: boolean },
): EditResult {
  const room = getRecord(plan.rooms, roomId);
  if (!hasCapture(room) || room.capture.isSquaringEnabled === isSquaringEnabled) return plan;
  return propagateResize(plan, refitRoom(plan, room, { isSquaringEnabled }), roomId);
}
