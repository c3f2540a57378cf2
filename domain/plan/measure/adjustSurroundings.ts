import { isRejected, type EditResult } from '../edit';
import type { Plan } from '../schema';
import { pushNeighbors } from './pushNeighbors';
import { realignOpenings } from './realignOpenings';

/** Completes result, in which the room roomId of oldPlan has a new size. */
export function adjustSurroundings(oldPlan: Plan, result: EditResult, roomId: string): EditResult {
  if (isRejected(result)) return result;
  const pushedPlan = pushNeighbors(oldPlan, result, roomId);
  return isRejected(pushedPlan) ? pushedPlan : realignOpenings(oldPlan, pushedPlan);
}
