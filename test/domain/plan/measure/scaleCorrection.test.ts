import { appendCapture } from '@/dev/samples/appendCapture';
import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { getEdgeLength } from '@/domain/geometry/polygon';
import {
  applyScaleCorrection,
  getScaleCorrectionTargets,
} from '@/domain/plan/measure/scaleCorrection';
import { removeMeasuredLength, setMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import type { Plan } from '@/domain/plan/schema';
import { matchCorners, matchPoint } from '@/test/support/matchers';
import {
  appendNote,
  buildRectanglePlan,
  captureOutline,
  NEIGHBOR_MM,
  RECTANGLE_MM,
} from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

const rooms = [captureOutline(RECTANGLE_MM), captureOutline(NEIGHBOR_MM)];
const capturedPlan = appendCapture(rooms);

function correctByFactor(plan: Plan, factor: number) {
  const measuredPlan = typeLengths(plan, [0, 4000 * factor], [1, 3000 * factor]);
  return unwrapPlan(applyScaleCorrection(measuredPlan, plan.rooms[0].id));
}

describe('getScaleCorrectionTargets', () => {
  const mixedPlan = appendCapture(rooms, buildRectanglePlan());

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

describe('with typed lengths in two rooms', () => {
  const outlines = [0, 4100, 8200].map((leftMm) => getRectangleCorners(leftMm, 0, 4000, 3000));
  const rowPlan = appendCapture(outlines.map((outline) => captureOutline(outline)));

  function correctFromRoom(plan, roomIndex, lengthsMm) {
    const roomId = plan.rooms[roomIndex].id;
    return lengthsMm.reduce(
      (currentPlan, lengthMm, edgeIndex) =>
        unwrapPlan(
          setMeasuredLength(currentPlan, {
            roomId,
            edgeIndex,
            lengthMm,
            shouldCorrectOthers: true,
          }),
        ),
      plan,
    );
  }

  function removeLengths(plan, roomIndex) {
    const roomId = plan.rooms[roomIndex].id;
    return [0, 1].reduce(
      (currentPlan, edgeIndex) =>
        unwrapPlan(removeMeasuredLength(currentPlan, { roomId, edgeIndex })),
      plan,
    );
  }

  // The factors are 1.01 and 1.03.
  const plan = correctFromRoom(correctFromRoom(rowPlan, 0, [4040, 3030]), 1, [4120, 3090]);

  it('scales a third room by the mean of their factors', () => {
    expect(getEdgeLength(plan.rooms[2].corners, 0)).toBeCloseTo(4080, 0);
  });

  it('scales it by the remaining factor when the lengths of one room are removed', () => {
    expect(getEdgeLength(removeLengths(plan, 1).rooms[2].corners, 0)).toBeCloseTo(4040);
  });

  it('restores its captured size when all lengths are removed', () => {
    expect(getEdgeLength(removeLengths(removeLengths(plan, 1), 0).rooms[2].corners, 0)).toBeCloseTo(
      4000,
    );
  });
});

it('does not correct an uncorrected room when a length is removed', () => {
  const plan = typeLengths(capturedPlan, [0, 4040], [1, 3030]);

  const result = removeMeasuredLength(plan, { roomId: plan.rooms[0].id, edgeIndex: 0 });

  expect(getEdgeLength(unwrapPlan(result).rooms[1].corners, 0)).toBeCloseTo(2000);
});
