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
