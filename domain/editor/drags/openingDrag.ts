import { offsetPoint, type Point } from '@/domain/geometry/point';
import { getDistanceAlong, getPointAlong } from '@/domain/geometry/segment';
import { clampOpening, updateOpening } from '@/domain/plan/edits/openings';
import { getRecord } from '@/domain/plan/recordLists';
import type { Opening } from '@/domain/plan/schema';
import { snapValueToGrid } from '../snapping/grid';
import { getSnapToleranceMm } from '../snapping/tolerances';
import { getWallFaces } from '../snapping/wallFaces';
import type { Drag, ToolContext } from '../tool';

/** The distances to the corners are drawn this far inside the room. */
const MEASUREMENT_INSET_PT = 22;

/** Slides an opening along its wall. It snaps to the middle of the wall, else to grid steps. */
export function createOpeningDrag(context: ToolContext, startPoint: Point, opening: Opening): Drag {
  const { id, widthMm } = opening;
  const face = getWallFaces(getRecord(context.plan.rooms, opening.roomId))[opening.edgeIndex];
  const pointerOffsetMm = opening.positionMm - getDistanceAlong(face, startPoint);
  const centeredMm = (face.lengthMm - widthMm) / 2;
  const getInsetPoint = (alongMm: number): Point =>
    offsetPoint(getPointAlong(face, alongMm), face.normal, -MEASUREMENT_INSET_PT * context.mmPerPt);

  return {
    element: { kind: 'opening', id },
    getStep(point) {
      const draggedMm = getDistanceAlong(face, point) + pointerOffsetMm;
      const isCentered =
        Math.abs(draggedMm - centeredMm) <= getSnapToleranceMm('line', context.mmPerPt);
      const snappedMm = isCentered ? centeredMm : snapValueToGrid(draggedMm, context.plan.project);
      const { positionMm } = clampOpening({ ...opening, positionMm: snappedMm }, face.lengthMm);
      const center = getPointAlong(face, positionMm + widthMm / 2);
      return {
        edit: (plan) => updateOpening(plan, id, { positionMm }),
        state: { selection: { kind: 'opening', id } },
        guides: isCentered ? [{ start: center, end: center }] : [],
        measurements: [
          { start: getInsetPoint(0), end: getInsetPoint(positionMm) },
          { start: getInsetPoint(positionMm + widthMm), end: getInsetPoint(face.lengthMm) },
        ],
      };
    },
  };
}
