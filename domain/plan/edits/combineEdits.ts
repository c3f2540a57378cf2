import { isRejected, type EditResult, type PlanEdit } from '../edit';

/** Returns one edit that applies edits in order. The first rejection rejects them all. */
export function combineEdits(edits: PlanEdit[]): PlanEdit {
  return (plan) =>
    edits.reduce<EditResult>((result, edit) => (isRejected(result) ? result : edit(result)), plan);
}
