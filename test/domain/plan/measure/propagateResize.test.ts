import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { getEdgeLengths } from '@/domain/geometry/polygon';
import type { Plan } from '@/domain/plan/schema';
import { matchNumbers } from '@/test/support/matchers';
import { L_SHAPE_MM, NEIGHBOR_MM, RECTANGLE_MM } from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

/** Two rooms on each side of RECTANGLE_MM, with 100 mm walls. */
const ROW = [
  RECTANGLE_MM,
  NEIGHBOR_MM,
  getRectangleCorners(6200, 0, 2000, 3000),
  getRectangleCorners(-2100, 0, 2000, 3000),
  getRectangleCorners(-4200, 0, 2000, 3000),
].map((cornersMm) => ({ cornersMm }));

function describeDoor(edgeIndex: number, positionMm: number) {
  return { kind: 'door', edgeIndex, positionMm, widthMm: 800 } as const;
}

function getLeftCoordinates({ rooms }: Plan) {
  return rooms.map(({ corners }) => corners[0].x);
}

describe('a room between two neighbors', () => {
  it('displaces the rooms on one side when it grows by more than the wall thickness', () => {
    const plan = typeLengths(buildPlan(ROW), [0, 4200]);

    expect(getLeftCoordinates(plan)).toEqual(matchNumbers([0, 4300, 6400, -2100, -4200]));
  });

  it.each([4030, 3800])('moves no room when its length becomes %d', (lengthMm) => {
    const plan = typeLengths(buildPlan(ROW), [0, lengthMm]);

    expect(getLeftCoordinates(plan)).toEqual([0, 4100, 6200, -2100, -4200]);
  });

  it('remains a rectangle after a change of 3 mm', () => {
    const plan = typeLengths(buildPlan(ROW), [0, 4003]);

    expect(getEdgeLengths(plan.rooms[0].corners, true)).toEqual(
      matchNumbers([4003, 3000, 4003, 3000]),
    );
  });

  it('does not displace a neighbor that is on both of its sides', () => {
    // prettier-ignore
    const uShape: [number, number][] = [
      [-1100, 0], [-100, 0], [-100, 3100], [4100, 3100], [4100, 0], [5100, 0], [5100, 4100], [-1100, 4100],
    ];

    const plan = typeLengths(buildPlan([ROW[0], { cornersMm: uShape }]), [0, 4080]);

    expect(getLeftCoordinates(plan)).toEqual([0, -1100]);
  });
});

describe('a door', () => {
  it('moves with a wall that slides along its own line', () => {
    const plan = buildPlan([{ cornersMm: L_SHAPE_MM, openings: [describeDoor(2, 100)] }, ROW[3]]);

    expect(typeLengths(plan, [0, 4200]).openings[0].positionMm).toBeCloseTo(100);
  });

  it('of a displaced room moves its counterpart in the corridor', () => {
    const plan = buildPlan([
      ROW[0],
      { ...ROW[1], openings: [describeDoor(2, 100)] },
      ROW[3],
      { cornersMm: getRectangleCorners(0, 3100, 9000, 1200), openings: [describeDoor(0, 5200)] },
    ]);

    expect(typeLengths(plan, [0, 4500]).openings[1].positionMm).toBeCloseTo(5700);
  });
});
