import { getEdges } from '@/domain/geometry/polygon';
import type { EditResult } from '../edit';
import { getRecord, removeRecords, updateRecord } from '../edits/recordLists';
import { replaceCorners } from '../edits/replaceCorners';
import type { MeasuredLength, Plan, Room } from '../schema';
import { refitRoom } from './refitRoom';
import { resizeDrawnRoom } from './resizeDrawnRoom';
import { hasCapture } from './roomCapture';

interface EdgeRef {
  roomId: string;
  edgeIndex: number;
}

function getOtherLengths(room: Room, edgeIndex: number): MeasuredLength[] {
  return removeRecords(room.measuredLengths, (length) => length.edgeIndex === edgeIndex);
}

/** Makes an edge exactly lengthMm long. The room's other measured lengths stay exact. */
export function setMeasuredLength(
  plan: Plan,
  { roomId, edgeIndex, lengthMm }: EdgeRef & { lengthMm: number },
): EditResult {
  const room = getRecord(plan.rooms, roomId);
  const edgeCount = getEdges(room.corners, room.closed).length;
  if (edgeIndex < 0 || edgeIndex >= edgeCount) {
    throw new RangeError(`edgeIndex ${edgeIndex} is out of range for ${edgeCount} edges`);
  }
  if (!(lengthMm > 0)) return { rejection: 'unsatisfiableLengths' };

  const measuredLengths = [...getOtherLengths(room, edgeIndex), { edgeIndex, lengthMm }];
  if (hasCapture(room)) return refitRoom(plan, room, { measuredLengths });

  const corners = resizeDrawnRoom(plan, room, { edgeIndex, lengthMm });
  if (!corners) return { rejection: 'unsatisfiableLengths' };
  return replaceCorners(plan, roomId, corners, { measuredLengths });
}

/** A captured room is refitted without the length; a hand-drawn room keeps its shape. */
export function removeMeasuredLength(plan: Plan, { roomId, edgeIndex }: EdgeRef): EditResult {
  const room = getRecord(plan.rooms, roomId);
  const measuredLengths = getOtherLengths(room, edgeIndex);
  if (measuredLengths === room.measuredLengths) return plan;
  if (hasCapture(room)) return refitRoom(plan, room, { measuredLengths });
  return { ...plan, rooms: updateRecord(plan.rooms, roomId, { measuredLengths }) };
}
