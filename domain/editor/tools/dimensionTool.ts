import { getDirection, getMidpoint, offsetPoint, type Point } from '@/domain/geometry/point';
import { findRoomAtPoint } from '@/domain/plan/adjacency/roomIndex';
import { addDimension } from '@/domain/plan/edits/dimensions';
import { arePointsEqual } from '@/domain/plan/edits/validateOutline';
import { snapNextPoint } from '../snapping/snapNextPoint';
import type { Drag, DragStep, Tool, ToolContext, ToolResult } from '../tool';
import { EMPTY_DRAFT } from '../toolState';

const INITIAL_OFFSET_PT = 28;

/** Prefers the side that is inside a room, because auto dimensions occupy the outside. */
function getInitialOffsetMm(context: ToolContext, start: Point, end: Point): number {
  const offsetMm = Math.round(INITIAL_OFFSET_PT * context.mmPerPt);
  const { x, y } = getDirection(start, end);
  const isInRoom = (signedOffsetMm: number): boolean => {
    const point = offsetPoint(getMidpoint(start, end), { x: y, y: -x }, signedOffsetMm);
    return findRoomAtPoint(context.plan, context.levelId, point) !== null;
  };
  return !isInRoom(offsetMm) && isInRoom(-offsetMm) ? -offsetMm : offsetMm;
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
