import type { Plan } from '@/domain/plan/schema';
import { NO_RECORDS, splitPlan } from './splitPlan';
import type { Drag } from './tool';

/** A drag in progress. Each step edits and draws `dragged`; the magnifier also shows `rest`. */
export interface DragSession {
  drag: Drag;
  dragged: Plan;
  rest: Plan;
}

export function createDragSession(plan: Plan, drag: Drag): DragSession {
  if (drag.element) return { drag, ...splitPlan(plan, drag.element) };
  return { drag, dragged: { ...plan, ...NO_RECORDS }, rest: plan };
}
