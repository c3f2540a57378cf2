import { createSegmentBox, getBoxPoint } from '@/domain/geometry/orientedBox';
import { arePointsEqual, type Point } from '@/domain/geometry/point';
import { findRoomAtPoint } from '@/domain/plan/adjacency/roomIndex';
import { addDimension } from '@/domain/plan/edits/dimensions';
import { snapNextPoint } from '../snapping/snapNextPoint';
import type { Drag, DragStep, Tool, ToolContext, ToolResult } from '../tool';
import { EMPTY_DRAFT } from '../toolState';

const INITIAL_OFFSET_PT = 28;
/** From the outer face of a wall to beyond its auto dimensions. */
const OVERALL_OFFSET_PT = 44;
/** Positions along a dimension, from -1 at its start to 1 at its end. */
const SAMPLE_RATIOS = [-0.8, 0, 0.8];

/**
 * Prefers the side that is inside a room, because auto dimensions occupy the outside. An overall
 * dimension, along the exterior walls of several rooms, goes beyond those.
 */
function getInitialOffsetMm(context: ToolContext, start: Point, end: Point): number {
  const { plan, levelId, mmPerPt } = context;
  const offsetMm = Math.round(INITIAL_OFFSET_PT * mmPerPt);
  const box = createSegmentBox({ start, end });
  const countRooms = (side: number): number => {
    const rooms = SAMPLE_RATIOS.map((ratio) =>
      findRoomAtPoint(plan, levelId, getBoxPoint(box, ratio * box.halfWidth, -side * offsetMm)),
    );
    return new Set(rooms.filter((room) => room !== null)).size;
  };

  const innerSide = countRooms(1) === 0 && countRooms(-1) > 0 ? -1 : 1;
  const isOverall = countRooms(innerSide) > 1 && countRooms(-innerSide) === 0;
  const overallMm = Math.round(plan.project.exteriorWallThicknessMm + OVERALL_OFFSET_PT * mmPerPt);
  return innerSide * (isOverall ? -overallMm : offsetMm);
}

function placeEnd(context: ToolContext, start: Point, point: Point): DragStep {
  const { point: end, guides } = snapNextPoint(context, point, [start]);
  if (arePointsEqual(start, end)) return { focusPoint: end };

  const { levelId, angleLockDeg } = context;
  const id = context.createId();
  const style = context.dimensionStyle ?? context.plan.project.defaultDimStyle;
  const offsetMm = getInitialOffsetMm(context, start, end);
  return {
    edit: (plan) => addDimension(plan, { id, levelId, start, end, style, offsetMm, angleLockDeg }),
    state: { activeTool: 'select', selection: { kind: 'dimension', id }, draft: EMPTY_DRAFT },
    guides,
    focusPoint: end,
  };
}

function handleTap(context: ToolContext, point: Point): ToolResult {
  const start = context.draft.points.at(0);
  if (start) return placeEnd(context, start, point);
  return { state: { draft: { points: [snapNextPoint(context, point, []).point], roomId: null } } };
}

function startDrag(context: ToolContext, startPoint: Point): Drag {
  const start = context.draft.points.at(0) ?? snapNextPoint(context, startPoint, []).point;
  return { element: null, getStep: (point) => placeEnd(context, start, point) };
}

/** Creates a dimension from two taps, or from one drag. */
export const dimensionTool = { handleTap, startDrag } satisfies Tool;
