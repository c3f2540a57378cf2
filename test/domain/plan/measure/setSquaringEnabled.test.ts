import { appendCapture } from '@/dev/samples/appendCapture';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { getEdgeLengths } from '@/domain/geometry/polygon';
import { setSquaringEnabled } from '@/domain/plan/measure/setSquaringEnabled';
import type { Plan } from '@/domain/plan/schema';
import { SKEWED_RECTANGLE_MM } from '@/test/domain/capture/fit/fixtures';
import { matchNumbers, matchPoint } from '@/test/support/matchers';
import { buildRectanglePlan, captureOutline } from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

const capturedPlan = appendCapture([captureOutline(SKEWED_RECTANGLE_MM, 25)]);

function switchSquaring(plan: Plan, isSquaringEnabled: boolean) {
  return unwrapPlan(setSquaringEnabled(plan, { roomId: plan.rooms[0].id, isSquaringEnabled }));
}

it('restores the observed lengths when switched off', () => {
  const { corners } = switchSquaring(capturedPlan, false).rooms[0];

  expect(getEdgeLengths(corners, true)).toEqual(matchNumbers([4000, 3000.1, 4025, 3000]));
});

it('returns to the same corners when switched on again', () => {
  const { corners } = switchSquaring(switchSquaring(capturedPlan, false), true).rooms[0];

  expect(corners).toEqual(capturedPlan.rooms[0].corners.map(({ x, y }) => matchPoint(x, y)));
});

it('keeps a measured length exact', () => {
  const { corners } = switchSquaring(typeLengths(capturedPlan, [2, 4100]), false).rooms[0];

  expect(getEdgeLengths(corners, true)[2]).toBeCloseTo(4100, 5);
});

it('does nothing to a hand-drawn room', () => {
  const plan = buildRectanglePlan();

  expect(switchSquaring(plan, false)).toBe(plan);
});
