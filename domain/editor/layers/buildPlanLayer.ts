import { buildDrawing } from '@/domain/drawing/buildDrawing';
import type { Drawing } from '@/domain/drawing/drawing';
import type { Plan } from '@/domain/plan/schema';
import { findSelectedRoom, getSelectedElement, type Selection } from '../selection';
import { drawGrid } from './drawGrid';
import { drawHandles, drawRotationHandle, isOverRotationHandle } from './drawHandles';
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
      ...(selectedRoom
        ? primitives.filter((primitive) => !isOverRotationHandle(scene, selectedRoom, primitive))
        : primitives),
      ...drawHandles(scene, plan, selection),
      ...(selectedRoom ? drawRotationHandle(scene, selectedRoom) : []),
    ],
  };
}
