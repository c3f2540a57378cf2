import { getEdgeCount } from '@/domain/geometry/polygon';
import { isRejected, type EditResult } from '../edit';
import { replaceCorners } from '../edits/replaceCorners';
import type { EdgeRef } from '../elementRef';
import { getRecord, removeRecords, updateRecord } from '../recordLists';
import type { MeasuredLength, Plan, Room } from '../schema';
import { contradictsCapture } from './lengthPlausibility';
import { propagateResize } from './propagateResize';
import { refitRoom } from './refitRoom';
import { resizeDrawnRoom } from './resizeDrawnRoom';
import { hasCapture } from './roomCapture';
import { applyScaleCorrection, updateScaleCorrection } from './scaleCorrection';

interface LengthFields extends EdgeRef {
  lengthMm: number;
  /** Also rescales the rooms of getScaleCorrectionTargets. */
  shouldCorrectOthers?: boolean;
}

function getOtherLengths(room: Room, edgeIndex: number): MeasuredLength[] {
  return removeRecords(room.measuredLengths, (length) => length.edgeIndex === edgeIndex);
}

/** A captured room whose observations cannot accommodate length becomes a hand-drawn room. */
function resizeRoom(plan: Plan, room: Room, length: MeasuredLength): EditResult {
  const measuredLengths = [...getOtherLengths(room, length.edgeIndex), length];
  if (hasCapture(room) && !contradictsCapture(room, length)) {
    const result = refitRoom(plan, room, { measuredLengths });
    if (!isRejected(result)) return result;
  }
  const corners = resizeDrawnRoom(plan, room, length);
  if (!corners) return { rejection: 'unsatisfiableLengths' };
  return replaceCorners(plan, room.id, corners, { measuredLengths });
}

/** Makes an edge exactly lengthMm long. The room's other measured lengths stay exact. */
export function setMeasuredLength(plan: Plan, fields: LengthFields): EditResult {
  const { roomId, edgeIndex, lengthMm, shouldCorrectOthers } = fields;
  const room = getRecord(plan.rooms, roomId);
  const edgeCount = getEdgeCount(room.corners.length, room.closed);
  if (edgeIndex < 0 || edgeIndex >= edgeCount) {
    throw new RangeError(`edgeIndex ${edgeIndex} is out of range for ${edgeCount} edges`);
  }
  if (!(lengthMm > 0)) return { rejection: 'unsatisfiableLengths' };

  const resizedPlan = resizeRoom(plan, room, { edgeIndex, lengthMm });
  if (isRejected(resizedPlan)) return resizedPlan;
  const result = shouldCorrectOthers ? applyScaleCorrection(resizedPlan, roomId) : resizedPlan;
  return propagateResize(plan, result, roomId);
}

/** A captured room is refitted without the length; a hand-drawn room keeps its shape. */
export function removeMeasuredLength(plan: Plan, { roomId, edgeIndex }: EdgeRef): EditResult {
  const room = getRecord(plan.rooms, roomId);
  const measuredLengths = getOtherLengths(room, edgeIndex);
  if (measuredLengths === room.measuredLengths) return plan;
  if (!hasCapture(room)) {
    return { ...plan, rooms: updateRecord(plan.rooms, roomId, { measuredLengths }) };
  }

  const refittedPlan = refitRoom(plan, room, { measuredLengths });
  if (isRejected(refittedPlan)) return refittedPlan;
  return propagateResize(plan, updateScaleCorrection(refittedPlan, room), roomId);
}
