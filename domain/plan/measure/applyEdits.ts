import { isRejected, type EditResult } from '../edit';
import type { Plan } from '../schema';

/** Applies editPlan once for each of items, in order, and stops at the first rejection. */
export function applyEdits<Item>(
  initialResult: EditResult,
  items: readonly Item[],
  editPlan: (plan: Plan, item: Item) => EditResult,
): EditResult {
  return items.reduce(
    (result, item) => (isRejected(result) ? result : editPlan(result, item)),
    initialResult,
  );
}
