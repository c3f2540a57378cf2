import { buildPlan } from '@/dev/samples/buildPlan';
import { createIdSequence } from '@/dev/samples/createIdSequence';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { addRectangleRoom, addRoom } from '@/domain/plan/edits/addRoom';
import type { Plan } from '@/domain/plan/schema';
import { buildRectanglePlan } from '@/test/support/samplePlans';

const TRIANGLE = [
  [0, 0],
  [4000, 0],
  [4000, 3000],
];

function addOutline(plan: Plan, cornersMm: number[][], closed = true) {
  const corners = cornersMm.map(([x, y]) => ({ x, y }));
  return addRoom(plan, { levelId: 'level-1', corners, closed }, createIdSequence('new'));
}

describe('addRoom', () => {
  it('caches the area and perimeter', () => {
    const { rooms } = unwrapPlan(addOutline(buildPlan([]), TRIANGLE));

    expect(rooms).toMatchObject([{ name: 'Room 1', areaMm2: 6_000_000, perimeterMm: 12_000 }]);
  });

  it.each([
    ['closed room', true, [0, 1, 2]],
    ['open chain', false, [0, 1]],
  ])('creates one auto dimension for each edge of a %s', (_, closed, edgeIndexes) => {
    const { dimensions } = unwrapPlan(addOutline(buildPlan([]), TRIANGLE, closed));

    expect(dimensions).toMatchObject(edgeIndexes.map((edgeIndex) => ({ edgeIndex, auto: true })));
  });

  it('skips a default name that is in use', () => {
    const { rooms } = unwrapPlan(addOutline(buildRectanglePlan({ name: 'Room 2' }), TRIANGLE));

    expect(rooms[1].name).toBe('Room 3');
  });

  it('gives the second room the second fill color', () => {
    expect(unwrapPlan(addOutline(buildRectanglePlan(), TRIANGLE)).rooms[1].fillColor).toBe(
      '#FEF3C7',
    );
  });

  it.each([
    [
      'tooFewCorners',
      [
        [0, 0],
        [4000, 0],
      ],
    ],
    [
      'selfIntersection',
      [
        [0, 0],
        [4000, 3000],
        [4000, 0],
        [0, 3000],
      ],
    ],
    ['cornerTooClose', [...TRIANGLE, [0, 0]]],
    [
      'coordinateLimit',
      [
        [0, 0],
        [1_000_001, 0],
        [0, 3000],
      ],
    ],
    ['cornerLimit', Array.from({ length: 501 }, (_, index) => [index * 100, index * index])],
  ])('rejects with %s', (rejection, cornersMm) => {
    expect(addOutline(buildPlan([]), cornersMm)).toEqual({ rejection });
  });

  it('rejects room 2001', () => {
    const plan = buildRectanglePlan();
    const fullPlan = { ...plan, rooms: Array(2000).fill(plan.rooms[0]) };

    expect(addOutline(fullPlan, TRIANGLE)).toEqual({ rejection: 'roomLimit' });
  });
});

describe('addRectangleRoom', () => {
  it('adds the exact size beside the existing rooms, regardless of the grid', () => {
    const fields = { id: 'room-2', levelId: 'level-1', widthMm: 5105, lengthMm: 2010 };

    const { rooms } = unwrapPlan(
      addRectangleRoom(buildRectanglePlan(), fields, createIdSequence('new')),
    );

    expect(rooms[1].corners).toEqual([
      { x: 6000, y: 0 },
      { x: 11_105, y: 0 },
      { x: 11_105, y: 2010 },
      { x: 6000, y: 2010 },
    ]);
  });
});
