import { buildDrawing } from '@/domain/drawing/buildDrawing';
import type { Drawing } from '@/domain/drawing/drawing';
import type { Plan } from '@/domain/plan/schema';
import type { DragSession } from '../dragSession';
import { findSelectedRoom, getSelectedElement, type Selection } from '../selection';
import { drawGrid } from './drawGrid';
import { drawHandles, drawRotationHandle } from './drawHandles';
import type { Scene } from './scene';

type PlanLayer = Pick<Drawing, 'primitives' | 'regions'>;

/** Builds the grid, the level below, the plan and the handles of the selection. */
export function buildPlanLayer(scene: Scene, plan: Plan, selection: Selection | null): PlanLayer {
  const { primitives, regions } = buildDrawing(plan, {
    ...scene,
    content: { levelBelow: true },
    selection: getSelectedElement(selection),
  });
  const selectedRoom = findSelectedRoom({ plan, levelId: scene.levelId, selection });
  return {
    regions,
    primitives: [
      drawGrid(scene, plan.project),
      ...primitives,
      ...drawHandles(scene, plan, selection),
      ...(selectedRoom ? drawRotationHandle(scene, selectedRoom) : []),
    ],
  };
}

/** Builds what a drag leaves unchanged. Dimensions are omitted, as a dragged room's would cover them. */
export function buildDragBackdrop(scene: Scene, { dragged, rest }: DragSession): PlanLayer {
  const content = { levelBelow: true, dimensions: dragged.rooms.length === 0 };
  const { primitives, regions } = buildDrawing(rest, { ...scene, content });
  return { regions, primitives: [drawGrid(scene, rest.project), ...primitives] };
}
