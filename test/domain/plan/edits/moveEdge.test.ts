import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { moveEdge } from '@/domain/plan/edits/moveEdge';
import type { Plan } from '@/domain/plan/schema';
import { matchPoint } from '@/test/support/matchers';
import { buildRectanglePlan } from '@/test/support/samplePlans';

function translateEdge(plan: Plan, edgeIndex: number, x: number, y: number) {
  return moveEdge(plan, { roomId: 'room-1', edgeIndex, translation: { x, y } });
}

it('leaves a door on an adjacent edge where it is on the plan', () => {
  const plan = buildRectanglePlan({ openings: [{ kind: 'door', edgeIndex: 0, positionMm: 2500 }] });

  expect(unwrapPlan(translateEdge(plan, 3, -500, 0)).openings[0].positionMm).toBe(3000);
});

it('ignores the component of translation along the edge', () => {
  const { corners } = unwrapPlan(translateEdge(buildRectanglePlan(), 3, -500, 700)).rooms[0];

  expect([corners[3], corners[0]]).toEqual([matchPoint(-500, 3000), matchPoint(-500, 0)]);
});

it('keeps the angles of oblique adjacent edges', () => {
  const plan = buildRectanglePlan({
    cornersMm: [
      [1000, 0],
      [3000, 0],
      [4000, 1000],
      [0, 1000],
    ],
  });

  const { corners } = unwrapPlan(translateEdge(plan, 0, 0, -300)).rooms[0];

  expect(corners.slice(0, 2)).toEqual([matchPoint(1300, -300), matchPoint(2700, -300)]);
});

it('moves a corner perpendicularly when the adjacent edge is collinear', () => {
  const plan = buildRectanglePlan({
    cornersMm: [
      [0, 0],
      [1000, 0],
      [4000, 0],
      [0, 3000],
    ],
  });

  expect(unwrapPlan(translateEdge(plan, 0, 0, -300)).rooms[0].corners[1]).toEqual(
    matchPoint(1000, -300),
  );
});

it('moves the only edge of an open chain', () => {
  const plan = buildRectanglePlan({
    cornersMm: [
      [0, 0],
      [1000, 0],
    ],
    closed: false,
  });

  expect(unwrapPlan(translateEdge(plan, 0, 0, 300)).rooms[0].corners).toEqual([
    matchPoint(0, 300),
    matchPoint(1000, 300),
  ]);
});

it('removes only the measured lengths of edges whose length changes', () => {
  const measuredLengths = [4000, 3000].map((lengthMm, edgeIndex) => ({ edgeIndex, lengthMm }));

  const { rooms } = unwrapPlan(translateEdge(buildRectanglePlan({ measuredLengths }), 1, 500, 0));

  expect(rooms[0].measuredLengths).toEqual([{ edgeIndex: 1, lengthMm: 3000 }]);
});

it('rejects a move through the opposite edge', () => {
  expect(translateEdge(buildRectanglePlan(), 3, 5000, 0)).toEqual({
    rejection: 'selfIntersection',
  });
});
