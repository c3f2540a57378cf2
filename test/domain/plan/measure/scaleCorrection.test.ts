import { getRectangleCorners } from '@/dev/samples/buildPlan';
import {
  applyScaleCorrection,
  getScaleCorrectionTargets,
} from '@/domain/plan/measure/scaleCorrection';
import type { Plan } from '@/domain/plan/schema';
import { captureOutline, matchCorners, RECTANGLE } from '@/test/domain/capture/fit/fixtures';
import { appendNote, buildRectanglePlan, matchPoint, unwrapPlan } from '../edits/fixtures';
import { addCapture, RIGHT_NEIGHBOR, typeLengths } from './fixtures';

const rooms = [captureOutline(RECTANGLE), captureOutline(RIGHT_NEIGHBOR)];
const capturedPlan = addCapture(rooms);

function correctByFactor(plan: Plan, factor: number) {
  const measuredPlan = typeLengths(plan, [0, 4000 * factor], [1, 3000 * factor]);
  return unwrapPlan(applyScaleCorrection(measuredPlan, plan.rooms[0].id));
}

describe('getScaleCorrectionTargets', () => {
  const mixedPlan = addCapture(rooms, buildRectanglePlan());

  it('lists the other rooms of the same capture', () => {
    expect(getScaleCorrectionTargets(mixedPlan, mixedPlan.rooms[1].id)).toEqual([
      mixedPlan.rooms[2],
    ]);
  });

  it('is empty for a hand-drawn room', () => {
    expect(getScaleCorrectionTargets(mixedPlan, 'room-1')).toEqual([]);
  });

  it('omits a room that has its own measured length', () => {
    const plan = typeLengths(capturedPlan, [0, 4100]);

    expect(getScaleCorrectionTargets(plan, plan.rooms[1].id)).toEqual([]);
  });
});

describe('applyScaleCorrection', () => {
  it('scales the size and the position of another room', () => {
    const plan = correctByFactor(capturedPlan, 1.05);

    expect(plan.rooms[1].corners).toEqual(matchCorners(getRectangleCorners(4105, -75, 2100, 3150)));
  });

  it('replaces an earlier correction', () => {
    const plan = correctByFactor(correctByFactor(capturedPlan, 1.05), 1.02);

    expect(plan.rooms[1].corners).toEqual(matchCorners(getRectangleCorners(4102, -30, 2040, 3060)));
  });

  it('moves a note with its room', () => {
    const plan = correctByFactor(appendNote(capturedPlan, 5100, 1500), 1.05);

    expect(plan.notes[0].position).toEqual(matchPoint(5155, 1500));
  });

  it('reduces the uncertainty of the other room', () => {
    const plan = correctByFactor(capturedPlan, 1.02);

    expect(plan.rooms[1].capture!.edgeUncertaintyMm[1]).toBeLessThan(
      capturedPlan.rooms[1].capture!.edgeUncertaintyMm[1],
    );
  });
});
