import { LIGHT_CANVAS_STYLE } from '@/components/editor/canvas/canvasStyles';
import { buildPlan } from '@/dev/samples/buildPlan';
import { createIdSequence } from '@/dev/samples/createIdSequence';
import { buildPlanLayer } from '@/domain/editor/layers/buildPlanLayer';
import { TOOLS } from '@/domain/editor/tools/tools';
import { INITIAL_TOOL_STATE } from '@/domain/editor/toolState';
import { findRegion } from '@/test/domain/drawing/drawingQueries';

/** At this scale the touch radius is 220 mm; corners snap within 140 mm and lines within 80 mm. */
export const SCENE = {
  levelId: 'level-1',
  style: LIGHT_CANVAS_STYLE,
  mmPerPt: 10,
  visibleBounds: { minX: -20_000, minY: -20_000, maxX: 20_000, maxY: 20_000 },
};

function addRegions(context) {
  return { ...context, regions: buildPlanLayer(context, context.plan, context.selection).regions };
}

export function createContext(rooms, { project = {}, ...fields } = {}) {
  const plan = buildPlan(rooms, project);
  return addRegions({
    ...INITIAL_TOOL_STATE,
    ...SCENE,
    plan,
    createId: createIdSequence('new'),
    ...fields,
  });
}

export function selectRoom(roomNumber) {
  return { selection: { kind: 'room', id: `room-${roomNumber}` } };
}

/** Returns the context after a gesture, with its request or the rejection of its edit. */
export function applyResult(context, { edit, state, request }) {
  const plan = edit?.(context.plan) ?? context.plan;
  if (plan.rejection) return { ...context, rejection: plan.rejection };
  return addRegions({ ...context, ...state, plan, request });
}

export function tapPoints(context, ...pointsMm) {
  return pointsMm.reduce(
    (current, [x, y]) =>
      applyResult(current, TOOLS[current.activeTool].handleTap(current, { x, y })),
    context,
  );
}

export function startDrag(context, [x, y]) {
  return TOOLS[context.activeTool].startDrag(context, { x, y });
}

export function dragPointer(context, startMm, [x, y]) {
  return applyResult(context, startDrag(context, startMm).getStep({ x, y }));
}

export function getRegionCenter(context, kind, id) {
  const { x, y } = findRegion(context, kind, id).box.center;
  return [x, y];
}

/** Rounds to 0.001 mm. */
export function getCoordinates(points) {
  return points.map(({ x, y }) => [x, y].map((value) => Math.round(value * 1000) / 1000 + 0));
}

export function getCorners({ plan }, roomNumber = 1) {
  return getCoordinates(plan.rooms[roomNumber - 1].corners);
}
