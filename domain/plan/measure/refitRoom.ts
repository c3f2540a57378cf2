import { fitRoom } from '@/domain/capture/fit/fitRoom';
import type { RoomCapture } from '@/domain/capture/observation';
import type { EditResult } from '../edit';
import { replaceCorners } from '../edits/replaceCorners';
import type { MeasuredLength, Plan } from '../schema';
import { alignOntoRoom, selectFixedEdges } from './alignment';
import type { RoomWithCapture } from './roomCapture';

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
  return replaceCorners(plan, room.id, alignOntoRoom(fit.corners, room, fixedEdgeIndexes), {
    capture: { ...capture, edgeUncertaintyMm: fit.edgeUncertaintyMm },
    measuredLengths,
  });
}
