import { fitRoom } from '@/domain/capture/fit/fitRoom';
import type { RoomCapture } from '@/domain/capture/observation';
import { isRejected, type EditResult } from '../edit';
import { replaceCorners } from '../edits/replaceCorners';
import type { MeasuredLength, Plan } from '../schema';
import { alignOntoRoom, selectFixedEdges } from './alignment';
import { rescaleMarkedSizes } from './markedSizes';
import { getScaleFactor, type RoomWithCapture } from './roomCapture';

interface FitChanges extends Partial<Pick<RoomCapture, 'isSquaringEnabled' | 'scaleFactor'>> {
  measuredLengths?: MeasuredLength[];
}

/** Fits room to its observations again, with changes applied, and aligns it onto room.corners. */
export function refitRoom(
  plan: Plan,
  room: RoomWithCapture,
  changes: FitChanges,
  fixedEdgeIndexes = selectFixedEdges(plan, room),
): EditResult {
  const { measuredLengths = room.measuredLengths, ...captureChanges } = changes;
  const capture = { ...room.capture, ...captureChanges };
  const fit = fitRoom({ ...capture, isClosed: room.closed, measuredLengths });
  if (!fit) {
    return { rejection: measuredLengths.length > 0 ? 'unsatisfiableLengths' : 'selfIntersection' };
  }
  const result = replaceCorners(plan, room.id, alignOntoRoom(fit.corners, room, fixedEdgeIndexes), {
    capture: { ...capture, edgeUncertaintyMm: fit.edgeUncertaintyMm },
    measuredLengths,
  });
  // Each scale factor costs another fit, which a room without marked sizes does not need.
  if (isRejected(result) || capture.markedSizesMm.length === 0) return result;
  return rescaleMarkedSizes(result, room.id, getScaleFactor(room));
}
