import { appendCapture } from '@/dev/samples/appendCapture';
import { needsLengthConfirmation } from '@/domain/plan/measure/lengthPlausibility';
import { buildRectanglePlan, captureOutline, RECTANGLE_MM } from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

const capturedPlan = appendCapture([captureOutline(RECTANGLE_MM)]);

it.each([
  [3590, true],
  [3610, false],
  [4390, false],
  [4410, true],
])('for %d mm on a wall captured as 4000 mm is %s', (lengthMm, expected) => {
  expect(needsLengthConfirmation(capturedPlan.rooms[0], 0, lengthMm)).toBe(expected);
});

it('compares with the captured length, not with an earlier typed one', () => {
  expect(needsLengthConfirmation(typeLengths(capturedPlan, [0, 5000]).rooms[0], 0, 4050)).toBe(
    false,
  );
});

it('is false for a hand-drawn room', () => {
  expect(needsLengthConfirmation(buildRectanglePlan().rooms[0], 0, 9000)).toBe(false);
});
