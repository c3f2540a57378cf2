import { isRejected, type EditResult } from '@/domain/plan/edit';
import type { Plan } from '@/domain/plan/schema';

export function unwrapPlan(result: EditResult): Plan {
  if (isRejected(result)) throw new Error(`result is the rejection ${result.rejection}`);
  return result;
}
