import { getMeanPoint, offsetPoint, subtractPoints, type Point } from '@/domain/geometry/point';
import { editEach, isRejected, type EditResult } from '../edit';
import { getRecord } from '../edits/recordLists';
import { transformRoom } from '../edits/transformRoom';
import type { Plan } from '../schema';
import { getPivot, selectFixedEdges } from './alignment';
import { refitRoom } from './refitRoom';
import { getCaptureRooms, getScaleFactor, hasCapture, type RoomWithCapture } from './roomCapture';
import { separateRoomsAround } from './separateRooms';

/** Returns the other rooms of the same capture that have no measured length of their own. */
export function getScaleCorrectionTargets(plan: Plan, roomId: string): RoomWithCapture[] {
  const { capture } = getRecord(plan.rooms, roomId);
  if (!capture) return [];
  return getCaptureRooms(plan, capture.captureId).filter(
    ({ id, measuredLengths }) => id !== roomId && measuredLengths.length === 0,
  );
}

function rescaleRoom(
  plan: Plan,
  room: RoomWithCapture,
  scaleFactor: number | null,
  pivot: Point,
): EditResult {
  const ratio = (scaleFactor ?? 1) / (room.capture.scaleFactor ?? 1);
  const corners = room.corners.map((corner) =>
    offsetPoint(pivot, subtractPoints(corner, pivot), ratio),
  );
  // Unlike refitRoom, transformRoom also moves the room's openings, dimensions and notes.
  const translation = subtractPoints(getMeanPoint(corners), getMeanPoint(room.corners));
  const movedPlan = transformRoom(plan, { roomId: room.id, translation });
  return isRejected(movedPlan)
    ? movedPlan
    : refitRoom(movedPlan, { ...room, corners }, { scaleFactor }, []);
}

/**
 * Scales the sizes and positions of getScaleCorrectionTargets by the factor that measured lengths
 * have established for the room roomId.
 */
export function applyScaleCorrection(plan: Plan, roomId: string): EditResult {
  const room = getRecord(plan.rooms, roomId);
  if (!hasCapture(room)) return plan;
  const scaleFactor = getScaleFactor(room);
  const pivot = getPivot(room.corners, selectFixedEdges(plan, room));
  const result = editEach(plan, getScaleCorrectionTargets(plan, roomId), (currentPlan, target) =>
    rescaleRoom(currentPlan, target, scaleFactor, pivot),
  );
  if (isRejected(result)) return result;
  return separateRoomsAround(result, room, getScaleCorrectionTargets(result, roomId));
}
