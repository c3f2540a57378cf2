import { editEach, type PlanEdit } from '../edit';

/** Returns one edit that applies edits in order. The first rejection rejects them all. */
export function combineEdits(edits: PlanEdit[]): PlanEdit {
  return (plan) => editEach(plan, edits, (currentPlan, edit) => edit(currentPlan));
}
