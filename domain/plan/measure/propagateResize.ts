import { isRejected, type EditResult } from '../edit';
import type { Plan } from '../schema';
import { displaceNeighbors } from './displaceNeighbors';
import { realignOpenings } from './realignOpenings';

/** Updates the neighbors and openings of the room roomId, which result has resized since oldPlan. */
export function propagateResize(oldPlan: Plan, result: EditResult, roomId: string): EditResult {
  if (isRejected(result)) return result;
  const displacedPlan = displaceNeighbors(oldPlan, result, roomId);
  return isRejected(displacedPlan) ? displacedPlan : realignOpenings(oldPlan, displacedPlan);
}
