import { appendCapture } from '@/dev/samples/appendCapture';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { createIdSequence } from '@/dev/samples/createIdSequence';
import { simulateCapture } from '@/dev/samples/simulateCapture';
import { FLAT_ROOMS } from '@/dev/simulator/flat';
import { getEdgeLengths } from '@/domain/geometry/polygon';
import { getRoomOverlap } from '@/domain/plan/adjacency/overlaps';
import { addCapturedRooms } from '@/domain/plan/measure/addCapturedRooms';
import { planSchema } from '@/domain/plan/schema';
import { matchCorners } from '@/test/support/matchers';
import {
  appendNote,
  buildRectanglePlan,
  captureOutline,
  NEIGHBOR_MM,
  RECTANGLE_MM,
} from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

describe('one room', () => {
  it('is positioned at the origin, parallel to the grid', () => {
    const plan = appendCapture([captureOutline(getRectangleCorners(700, -900, 4000, 3000), 25)]);

    expect(plan.rooms[0].corners).toEqual(matchCorners(RECTANGLE_MM));
  });

  it('is positioned beside the existing rooms', () => {
    const plan = appendCapture([captureOutline(RECTANGLE_MM)], buildRectanglePlan());

    expect(plan.rooms[1].corners).toEqual(matchCorners(getRectangleCorners(6000, 0, 4000, 3000)));
  });

  it('does not move the note of an existing room at the same world coordinates', () => {
    const room = captureOutline(getRectangleCorners(0, 0, 2000, 2000));

    const plan = appendCapture([room], appendNote(buildRectanglePlan(), 1000, 1000));

    expect(plan.notes[0].position).toEqual({ x: 1000, y: 1000 });
  });

  it('retains its observations', () => {
    const room = captureOutline(RECTANGLE_MM);

    expect(appendCapture([room]).rooms[0]).toMatchObject({
      source: 'ar',
      capture: { captureId: 'capture-1', observations: room.observations, scaleFactor: null },
    });
  });

  it('gets one auto dimension for each side', () => {
    const { dimensions } = appendCapture([captureOutline(RECTANGLE_MM)]);

    expect(dimensions).toMatchObject([0, 1, 2, 3].map((edgeIndex) => ({ edgeIndex, auto: true })));
  });

  it('keeps its openings', () => {
    const opening = {
      kind: 'window',
      edgeIndex: 2,
      positionMm: 700,
      widthMm: 1400,
      heightMm: 1100,
      sillHeightMm: 850,
    } as const;

    const plan = appendCapture([{ ...captureOutline(RECTANGLE_MM, 25), openings: [opening] }]);

    expect(plan.openings).toMatchObject([
      { ...opening, positionMm: expect.closeTo(700), roomId: plan.rooms[0].id },
    ]);
  });

  it('keeps its ceiling height', () => {
    const plan = appendCapture([{ ...captureOutline(RECTANGLE_MM), ceilingHeightMm: 2650 }]);

    expect(plan.rooms[0].ceilingHeightMm).toBe(2650);
  });

  it.each([
    [2, 4000],
    [3, 7000],
  ])('becomes an open chain when interrupted after %d corners', (cornerCount, lengthMm) => {
    const room = {
      ...captureOutline(RECTANGLE_MM.slice(0, cornerCount)),
      closingObservation: null,
      isClosed: false,
    };

    expect(appendCapture([room]).rooms[0]).toMatchObject({
      closed: false,
      perimeterMm: expect.closeTo(lengthMm),
    });
  });

  it.each([
    ['tooFewCorners', RECTANGLE_MM.slice(0, 2)],
    ['selfIntersection', [0, 2, 1, 3].map((index) => RECTANGLE_MM[index])],
    ['cornerLimit', Array(501).fill([0, 0])],
  ])('is rejected with %s', (rejection, cornersMm) => {
    const fields = { levelId: 'level-1', kind: 'interior', rooms: [captureOutline(cornersMm)] };

    expect(addCapturedRooms(buildPlan([]), fields, createIdSequence('new'))).toEqual({ rejection });
  });
});

describe('several rooms', () => {
  const firstRoom = captureOutline(RECTANGLE_MM, 25);

  it('keep their relative positions', () => {
    const plan = appendCapture([firstRoom, captureOutline(NEIGHBOR_MM, 25)]);

    expect(plan.rooms[1].corners).toEqual(matchCorners(NEIGHBOR_MM));
  });

  it('keep their relative positions when added one at a time', () => {
    const plan = appendCapture([captureOutline(NEIGHBOR_MM, 25)], appendCapture([firstRoom]));

    expect(plan.rooms[1].corners).toEqual(matchCorners(NEIGHBOR_MM));
  });

  it('are parallel despite heading drift', () => {
    const { corners } = appendCapture([firstRoom, captureOutline(NEIGHBOR_MM, 27)]).rooms[1];

    expect(corners[1].y - corners[0].y).toBeCloseTo(0);
  });

  it('retain the angle of an oblique room', () => {
    const obliqueRoom = [
      [6000, 0],
      [8400, 700],
      [7700, 3100],
      [5300, 2400],
    ];

    const plan = appendCapture([firstRoom, captureOutline(obliqueRoom, 25)]);

    expect(plan.rooms[1].corners).toEqual(matchCorners(obliqueRoom));
  });

  it('are separated when drift makes them overlap', () => {
    const plan = appendCapture([
      firstRoom,
      captureOutline(getRectangleCorners(3900, 0, 2000, 3000), 25),
    ]);

    expect(plan.rooms[1].corners).toEqual(matchCorners(getRectangleCorners(4060, 0, 2000, 3000)));
  });

  it('move apart for a corridor that is wider than the gap between its neighbors', () => {
    const outlines = [
      RECTANGLE_MM,
      getRectangleCorners(5000, 0, 3000, 3000),
      getRectangleCorners(3960, 0, 1080, 3000),
    ];

    const plan = appendCapture(outlines.map((outline) => captureOutline(outline)));

    expect(plan.rooms.map(({ corners }) => Math.round(corners[0].x))).toEqual([0, 5200, 4060]);
  });

  it('move together when a later one would overlap a room of the plan', () => {
    const leftNeighbor = captureOutline(getRectangleCorners(-3100, 0, 3000, 3000), 25);

    const plan = appendCapture([leftNeighbor], appendCapture([firstRoom], buildRectanglePlan()));

    expect(plan.rooms.map(({ corners }) => Math.round(corners[0].x))).toEqual([0, 9100, 6000]);
  });

  it('leave a building outline around the rooms of its capture', () => {
    const outline = getRectangleCorners(-30, -200, 4230, 3400);

    const plan = appendCapture(
      [captureOutline(outline, 25)],
      appendCapture([firstRoom]),
      'buildingOutline',
    );

    expect(plan.rooms[1].corners).toEqual(matchCorners(outline));
  });

  it('inherit the correction of a length that was typed for the previous room', () => {
    const measuredPlan = typeLengths(appendCapture([firstRoom]), [0, 4080], [1, 3060]);

    const plan = appendCapture([captureOutline(NEIGHBOR_MM, 25)], measuredPlan);

    expect(getEdgeLengths(plan.rooms[1].corners, true)[0]).toBeCloseTo(2040);
  });

  it('leave the plan unchanged when there are none', () => {
    const plan = buildPlan([]);

    expect(appendCapture([], plan)).toBe(plan);
  });
});

describe('noisy captures of the simulated flat', () => {
  const plans = Array.from({ length: 25 }, (_, seed) =>
    appendCapture(simulateCapture(FLAT_ROOMS, { seed, noiseLevel: 2 })),
  );

  it('have no overlapping rooms', () => {
    expect(
      plans.flatMap((plan) => plan.rooms.filter((room) => getRoomOverlap(plan, room))),
    ).toEqual([]);
  });

  it('satisfy the plan schema', () => {
    expect(plans.flatMap((plan) => planSchema.safeParse(plan).error?.issues ?? [])).toEqual([]);
  });
});
