import { getMeanPoint, offsetPoint, subtractPoints, type Point } from '@/domain/geometry/point';
import { editEach, isRejected, type EditResult } from '../edit';
import { transformRoom } from '../edits/transformRoom';
import { getRecord } from '../recordLists';
import type { Plan } from '../schema';
import { getPivot, selectFixedEdges } from './alignment';
import { refitRoom } from './refitRoom';
import {
  getCaptureRooms,
  getMeanScaleFactor,
  hasCapture,
  type RoomWithCapture,
} from './roomCapture';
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

/** Scales the sizes and positions of targets, about the room roomId, by the capture's mean. */
function rescaleRooms(plan: Plan, roomId: string, targets: RoomWithCapture[]): EditResult {
  const room = getRecord(plan.rooms, roomId);
  if (!hasCapture(room) || targets.length === 0) return plan;

  const scaleFactor = getMeanScaleFactor(plan, room.capture.captureId);
  const pivot = getPivot(room.corners, selectFixedEdges(plan, room));
  const result = editEach(plan, targets, (currentPlan, target) =>
    rescaleRoom(currentPlan, target, scaleFactor, pivot),
  );
  if (isRejected(result)) return result;

  const otherRooms = targets
    .filter(({ id }) => id !== roomId)
    .map(({ id }) => getRecord(result.rooms, id));
  return separateRoomsAround(result, getRecord(result.rooms, roomId), otherRooms);
}

/** Corrects each of getScaleCorrectionTargets by the measured lengths of the whole capture. */
export function applyScaleCorrection(plan: Plan, roomId: string): EditResult {
  return rescaleRooms(plan, roomId, getScaleCorrectionTargets(plan, roomId));
}

/** Updates the rooms that are already corrected, after a measured length of room is removed. */
export function updateScaleCorrection(plan: Plan, room: RoomWithCapture): EditResult {
  const correctedRooms = getCaptureRooms(plan, room.capture.captureId).filter(
    ({ measuredLengths, capture }) => measuredLengths.length === 0 && capture.scaleFactor !== null,
  );
  return rescaleRooms(plan, room.id, correctedRooms);
}
