import { appendCapture } from '@/dev/samples/appendCapture';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { getEdgeLengths } from '@/domain/geometry/polygon';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import { removeMeasuredLength, setMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import { getTurnsDeg } from '@/test/domain/capture/fit/fixtures';
import { matchCorners, matchNumbers, matchPoint } from '@/test/support/matchers';
import {
  buildRectanglePlan,
  captureOutline,
  L_SHAPE_MM,
  NEIGHBOR,
  NEIGHBOR_MM,
  RECTANGLE_MM,
  ROOM,
} from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

describe('a hand-drawn room', () => {
  it.each([0, 2])('becomes a 4200 x 3000 rectangle when edge %d is 4200', (edgeIndex) => {
    expect(typeLengths(buildRectanglePlan(), [edgeIndex, 4200]).rooms[0]).toMatchObject({
      corners: matchCorners(getRectangleCorners(0, 0, 4200, 3000)),
      areaMm2: 12_600_000,
      measuredLengths: [{ edgeIndex, lengthMm: 4200 }],
    });
  });

  it('goes out of square to keep two different opposite lengths', () => {
    const plan = typeLengths(buildRectanglePlan(), [0, 4200], [2, 4230]);

    expect(plan.rooms[0].corners).toEqual(
      matchCorners(getRectangleCorners(0, 0, 4200, 3000).with(2, [4230, 3000])),
    );
  });

  it('does not stretch nearly parallel walls to keep their angles', () => {
    const plan = typeLengths(buildRectanglePlan(), [0, 4200], [2, 4230], [2, 4250]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(
      matchNumbers([4200, 3000, 4250, 3000], 0),
    );
  });

  it('keeps a measured length for every wall', () => {
    const plan = typeLengths(buildRectanglePlan(), [0, 4200], [1, 3100], [2, 4230], [3, 3080]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(
      matchNumbers([4200, 3100, 4230, 3080], 5),
    );
  });

  it('replaces an earlier length of the same wall', () => {
    const plan = typeLengths(buildRectanglePlan(), [0, 4200], [0, 4300]);

    expect(plan.rooms[0].measuredLengths).toEqual([{ edgeIndex: 0, lengthMm: 4300 }]);
  });

  it('is not snapped to the grid', () => {
    expect(typeLengths(buildRectanglePlan(), [0, 5105]).rooms[0].corners[1]).toEqual({
      x: 5105,
      y: 0,
    });
  });

  it('changes only the longest parallel wall of an L-shape', () => {
    const plan = typeLengths(buildPlan([{ cornersMm: L_SHAPE_MM }]), [0, 4200]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(
      matchNumbers([4200, 2000, 1000, 1000, 3200, 3000]),
    );
  });

  it('changes another parallel wall when the longest is measured', () => {
    const plan = typeLengths(buildPlan([{ cornersMm: L_SHAPE_MM }]), [4, 3000], [0, 4200]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(
      matchNumbers([4200, 2000, 1200, 1000, 3000, 3000]),
    );
  });

  it('does not turn a short wall to absorb a misclosure of 3 mm', () => {
    const cornersMm = RECTANGLE_MM.toSpliced(2, 1, [4000, 2950], [3000, 2950], [3000, 3000]);
    const plan = typeLengths(
      buildPlan([{ cornersMm }]),
      [0, 4000],
      [1, 2950],
      [2, 1000],
      [5, 3000],
    );

    const { corners } = typeLengths(plan, [4, 3003]).rooms[0];

    expect(getTurnsDeg(corners)).toEqual(matchNumbers([90, 90, 90, -90, 90, 90], 0));
  });

  it('keeps the angles of a triangle', () => {
    const plan = typeLengths(buildPlan([{ cornersMm: RECTANGLE_MM.slice(0, 3) }]), [0, 4400]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(matchNumbers([4400, 3300, 5500]));
  });

  it('leaves a shared wall where it is', () => {
    const plan = typeLengths(buildPlan([ROOM, NEIGHBOR]), [0, 4200]);

    expect(plan.rooms[0].corners).toEqual(matchCorners(getRectangleCorners(-200, 0, 4200, 3000)));
  });

  it('moves only the nearer end of an open chain', () => {
    const plan = typeLengths(buildRectanglePlan({ closed: false }), [2, 2500]);

    expect(plan.rooms[0].corners).toEqual(matchCorners(RECTANGLE_MM.with(3, [1500, 3000])));
  });

  it.each([12_000, 0, NaN])('rejects %d mm as the fourth length', (lengthMm) => {
    const plan = typeLengths(buildRectanglePlan(), [0, 4000], [1, 3000], [2, 4000]);

    expect(setMeasuredLength(plan, { roomId: 'room-1', edgeIndex: 3, lengthMm })).toEqual({
      rejection: 'unsatisfiableLengths',
    });
  });

  it('throws for the missing closing edge of an open chain', () => {
    expect(() => typeLengths(buildRectanglePlan({ closed: false }), [3, 2500])).toThrow(
      'edgeIndex 3 is out of range for 3 edges',
    );
  });

  it('keeps its shape when a length is removed', () => {
    const plan = typeLengths(buildRectanglePlan(), [0, 4200]);

    const result = unwrapPlan(removeMeasuredLength(plan, { roomId: 'room-1', edgeIndex: 0 }));

    expect(result.rooms[0]).toMatchObject({ areaMm2: 12_600_000, measuredLengths: [] });
  });
});

describe('a captured room', () => {
  const capturedPlan = appendCapture([captureOutline(RECTANGLE_MM, 25)]);
  const roomId = capturedPlan.rooms[0].id;

  it('is refitted, so that its other walls change in proportion', () => {
    const plan = typeLengths(capturedPlan, [0, 4080]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(
      matchNumbers([4080, 3060, 4080, 3060], -1),
    );
  });

  it('does not scale its other walls when a corner was marked 600 mm short', () => {
    const plan = typeLengths(capturedPlan, [0, 4600]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(
      matchNumbers([4600, 3000, 4600, 3000]),
    );
  });

  it('retains its observations when a short wall is 15% longer than captured', () => {
    const plan = typeLengths(appendCapture([captureOutline(L_SHAPE_MM)]), [2, 1150]);

    expect(plan.rooms[0].capture).not.toBeNull();
  });

  it('stays where the user has moved and rotated it', () => {
    const transform = { roomId, rotationRad: Math.PI, translation: { x: 10_000, y: 0 } };

    const plan = typeLengths(
      unwrapPlan(transformRoom(capturedPlan, transform)),
      [0, 4080],
      [1, 3060],
    );

    expect(plan.rooms[0].corners[0]).toEqual(matchPoint(14_040, 3030));
  });

  it('stays parallel to the grid when its proportions change', () => {
    const { corners } = typeLengths(
      appendCapture([captureOutline(L_SHAPE_MM)]),
      [0, 4080],
      [5, 2980],
    ).rooms[0];

    expect(corners[1].y - corners[0].y).toBeCloseTo(0, 5);
  });

  it('leaves two shared walls where they are', () => {
    const outlines = [RECTANGLE_MM, NEIGHBOR_MM, getRectangleCorners(0, 3100, 4000, 2000)];

    const plan = typeLengths(
      appendCapture(outlines.map((outline) => captureOutline(outline))),
      [0, 4200],
    );

    expect(plan.rooms[0].corners[2]).toEqual(matchPoint(4000, 3000));
  });

  it('rejects lengths that no polygon has', () => {
    const plan = typeLengths(capturedPlan, [0, 4000], [1, 3000], [2, 4000]);

    expect(setMeasuredLength(plan, { roomId, edgeIndex: 3, lengthMm: 12_000 })).toEqual({
      rejection: 'unsatisfiableLengths',
    });
  });

  it('returns to its captured size when the length is removed', () => {
    const result = removeMeasuredLength(typeLengths(capturedPlan, [0, 4200]), {
      roomId,
      edgeIndex: 0,
    });

    expect(unwrapPlan(result).rooms[0].corners).toEqual(matchCorners(RECTANGLE_MM));
  });
});
