import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { setMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import type { Plan } from '@/domain/plan/schema';

/** Types each [edgeIndex, lengthMm] for the first room, in order. */
export function typeLengths(plan: Plan, ...lengths: [number, number][]) {
  return lengths.reduce(
    (current, [edgeIndex, lengthMm]) =>
      unwrapPlan(setMeasuredLength(current, { roomId: plan.rooms[0].id, edgeIndex, lengthMm })),
    plan,
  );
}
