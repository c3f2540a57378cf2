import type { CapturedRoom } from '@/domain/capture/capturedRoom';
import { EPSILON_MM } from '@/domain/geometry/point';
import { getEdgeLength } from '@/domain/geometry/polygon';
import type { Units } from '@/domain/units/units';
import { clampOpening } from '../edits/openings';
import { applyChanges, getRecord, mapRecords, updateRecord } from '../recordLists';
import { DEFAULT_OPENING_SIZES } from '../records';
import type { Opening, Plan } from '../schema';
import { getScaleFactor, hasCapture } from './roomCapture';

/** Omits the default heights of an opening of which only the sides were marked. */
export function listMarkedSizes(
  { openings, ceilingHeightMm }: CapturedRoom,
  units: Units,
): number[] {
  const sizesMm = openings.flatMap(({ kind, widthMm, heightMm, sillHeightMm }) =>
    heightMm === DEFAULT_OPENING_SIZES[units][kind].heightMm
      ? [widthMm]
      : [widthMm, heightMm, sillHeightMm],
  );
  return ceilingHeightMm === null ? sizesMm : [...sizesMm, ceilingHeightMm];
}

/**
 * Changes the scale of the room's marked sizes from oldScaleFactor to that of its walls. A size
 * that the user has typed equals none of capture.markedSizesMm, so it is retained.
 */
export function rescaleMarkedSizes(
  plan: Plan,
  roomId: string,
  oldScaleFactor: number | null,
): Plan {
  const room = getRecord(plan.rooms, roomId);
  if (!hasCapture(room)) return plan;
  const scaleFactor = getScaleFactor(room);
  if (scaleFactor === oldScaleFactor) return plan;

  const rescaleSize = (sizeMm: number): number => {
    const markedSizeMm = room.capture.markedSizesMm.find(
      (candidateMm) => Math.abs(candidateMm * (oldScaleFactor ?? 1) - sizeMm) < EPSILON_MM,
    );
    return markedSizeMm === undefined ? sizeMm : markedSizeMm * (scaleFactor ?? 1);
  };

  function rescaleOpening(opening: Opening): Opening {
    if (opening.roomId !== roomId) return opening;
    const widthMm = rescaleSize(opening.widthMm);
    const resizedOpening = applyChanges(opening, {
      widthMm,
      positionMm: opening.positionMm + (opening.widthMm - widthMm) / 2,
      heightMm: rescaleSize(opening.heightMm),
      sillHeightMm: rescaleSize(opening.sillHeightMm),
    });
    return clampOpening(resizedOpening, getEdgeLength(room.corners, opening.edgeIndex));
  }

  const ceilingHeightMm = room.ceilingHeightMm && rescaleSize(room.ceilingHeightMm);
  return {
    ...plan,
    rooms: updateRecord(plan.rooms, roomId, { ceilingHeightMm }),
    openings: mapRecords(plan.openings, rescaleOpening),
  };
}
