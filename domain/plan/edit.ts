import type { Plan } from './schema';

export type IdFactory = () => string;

export type EditRejection =
  | 'selfIntersection'
  | 'tooFewCorners'
  | 'cornerTooClose'
  | 'unsatisfiableLengths'
  | 'lastLevel'
  | 'roomLimit'
  | 'cornerLimit'
  | 'noteLimit'
  | 'coordinateLimit';

export interface RejectedEdit {
  rejection: EditRejection;
}

export type EditResult = Plan | RejectedEdit;

/** A pure function. Records that it does not change keep their identity, which caches rely on. */
export type PlanEdit = (plan: Plan) => EditResult;

export function isRejected(result: EditResult): result is RejectedEdit {
  return 'rejection' in result;
}

/** Applies editItem for each of items, in order. The first rejection rejects them all. */
export function editEach<Item>(
  plan: Plan,
  items: readonly Item[],
  editItem: (currentPlan: Plan, item: Item) => EditResult,
): EditResult {
  return items.reduce<EditResult>(
    (result, item) => (isRejected(result) ? result : editItem(result, item)),
    plan,
  );
}

/** Returns one edit that applies edits in order. */
export function combineEdits(edits: PlanEdit[]): PlanEdit {
  return (plan) => editEach(plan, edits, (currentPlan, edit) => edit(currentPlan));
}
