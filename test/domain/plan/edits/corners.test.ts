import { createIdSequence } from '@/dev/samples/createIdSequence';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { deleteCorner, insertCorner, moveCorner } from '@/domain/plan/edits/corners';
import { deleteElement } from '@/domain/plan/edits/deleteElement';
import { updateDimension } from '@/domain/plan/edits/dimensions';
import type { Plan } from '@/domain/plan/schema';
import { buildRectanglePlan, CAPTURE } from '@/test/support/samplePlans';

const planWithOpenings = buildRectanglePlan({
  openings: [
    { kind: 'door', edgeIndex: 0, positionMm: 2500 },
    { kind: 'window', edgeIndex: 2, positionMm: 1000 },
  ],
});

function moveSecondCorner(plan: Plan, x: number, y: number) {
  return moveCorner(plan, { roomId: 'room-1', cornerIndex: 1, position: { x, y } });
}

function splitFirstEdge(plan: Plan, x = 1000) {
  const target = { roomId: 'room-1', edgeIndex: 0, position: { x, y: 0 } };
  return insertCorner(plan, target, createIdSequence('new'));
}

function deleteCornerAt(plan: Plan, cornerIndex: number) {
  return deleteCorner(plan, { roomId: 'room-1', cornerIndex });
}

describe('moveCorner', () => {
  it('recalculates the area', () => {
    expect(unwrapPlan(moveSecondCorner(buildRectanglePlan(), 5000, 0)).rooms[0].areaMm2).toBe(
      13_500_000,
    );
  });

  it('moves the auto dimensions of both edges', () => {
    const { dimensions } = unwrapPlan(moveSecondCorner(buildRectanglePlan(), 5000, 0));

    expect([dimensions[0].end, dimensions[1].start]).toEqual([
      { x: 5000, y: 0 },
      { x: 5000, y: 0 },
    ]);
  });

  it('retains the identity of the records on other edges', () => {
    const plan = unwrapPlan(moveSecondCorner(planWithOpenings, 5000, 0));

    expect(plan.dimensions[2]).toBe(planWithOpenings.dimensions[2]);
    expect(plan.openings[1]).toBe(planWithOpenings.openings[1]);
  });

  it('removes the measured lengths of its own edges only', () => {
    const measuredLengths = [4000, 3000, 4000].map((lengthMm, edgeIndex) => ({
      edgeIndex,
      lengthMm,
    }));

    const { rooms } = unwrapPlan(
      moveSecondCorner(buildRectanglePlan({ measuredLengths }), 5000, 0),
    );

    expect(rooms[0].measuredLengths).toEqual([{ edgeIndex: 2, lengthMm: 4000 }]);
  });

  it('drops the capture', () => {
    const { rooms } = unwrapPlan(
      moveSecondCorner(buildRectanglePlan({ capture: CAPTURE }), 5000, 0),
    );

    expect(rooms[0].capture).toBeNull();
  });

  it('returns the same plan when the corner does not move', () => {
    const plan = buildRectanglePlan({ capture: CAPTURE });

    expect(moveSecondCorner(plan, 4000, 0)).toBe(plan);
  });

  it('clamps an opening to a shortened edge', () => {
    const { openings } = unwrapPlan(moveSecondCorner(planWithOpenings, 600, 0));

    expect(openings[0]).toMatchObject({ positionMm: 0, widthMm: 600 });
  });

  it('rejects crossing edges', () => {
    expect(moveSecondCorner(buildRectanglePlan(), -1000, 1500)).toEqual({
      rejection: 'selfIntersection',
    });
  });

  it('rejects a position within 50 mm of an adjacent corner', () => {
    expect(moveSecondCorner(buildRectanglePlan(), 49, 0)).toEqual({ rejection: 'cornerTooClose' });
  });

  it('lengthens a stored edge that is shorter than 50 mm', () => {
    const plan = buildRectanglePlan({
      cornersMm: [
        [0, 0],
        [20, 0],
        [4000, 3000],
        [0, 3000],
      ],
    });

    expect(unwrapPlan(moveSecondCorner(plan, 30, 0)).rooms[0].corners[1]).toEqual({ x: 30, y: 0 });
  });
});

describe('insertCorner', () => {
  it('leaves every opening where it is on the plan', () => {
    expect(unwrapPlan(splitFirstEdge(planWithOpenings)).openings).toMatchObject([
      { edgeIndex: 1, positionMm: 1500 },
      { edgeIndex: 3, positionMm: 1000 },
    ]);
  });

  it('moves an opening that spans the new corner onto the edge that holds its center', () => {
    const { openings } = unwrapPlan(splitFirstEdge(planWithOpenings, 3200));

    expect(openings[0]).toMatchObject({ edgeIndex: 0, positionMm: 2300, widthMm: 900 });
  });

  it('gives each of the five edges one auto dimension', () => {
    const { dimensions } = unwrapPlan(splitFirstEdge(buildRectanglePlan()));

    expect(dimensions.map(({ edgeIndex, start }) => [edgeIndex, start.x, start.y]).sort()).toEqual([
      [0, 0, 0],
      [1, 1000, 0],
      [2, 4000, 0],
      [3, 4000, 3000],
      [4, 0, 3000],
    ]);
  });

  it('does not restore a deleted dimension', () => {
    const plan = deleteElement(buildRectanglePlan(), { kind: 'dimension', id: 'dimension-3' });

    const { dimensions } = unwrapPlan(splitFirstEdge(plan));

    expect(dimensions.map(({ edgeIndex }) => edgeIndex).sort()).toEqual([0, 1, 2, 4]);
  });

  it('renumbers the measured lengths of the edges that are not split', () => {
    const measuredLengths = [4000, 3000].map((lengthMm, edgeIndex) => ({ edgeIndex, lengthMm }));

    const { rooms } = unwrapPlan(splitFirstEdge(buildRectanglePlan({ measuredLengths })));

    expect(rooms[0].measuredLengths).toEqual([{ edgeIndex: 2, lengthMm: 3000 }]);
  });

  it('rejects a position within 50 mm of a corner', () => {
    expect(splitFirstEdge(buildRectanglePlan(), 3951)).toEqual({ rejection: 'cornerTooClose' });
  });
});

describe('deleteCorner', () => {
  it('reverses insertCorner', () => {
    expect(deleteCornerAt(unwrapPlan(splitFirstEdge(planWithOpenings)), 1)).toEqual(
      planWithOpenings,
    );
  });

  it('projects an opening onto the merged edge', () => {
    const { openings } = unwrapPlan(deleteCornerAt(planWithOpenings, 1));

    // The center (2950, 0) is 2950 * 4/5 = 2360 mm along the diagonal.
    expect(openings[0]).toMatchObject({ edgeIndex: 0, positionMm: expect.closeTo(1910) });
  });

  it('merges the first edge into the last when corner 0 is deleted', () => {
    const { openings } = unwrapPlan(deleteCornerAt(planWithOpenings, 0));

    expect(openings.map(({ edgeIndex }) => edgeIndex)).toEqual([2, 1]);
  });

  it('keeps an edited dimension of a merged edge as a manual dimension', () => {
    const plan = unwrapPlan(
      updateDimension(buildRectanglePlan(), 'dimension-2', { offsetMm: 500 }),
    );

    const { dimensions } = unwrapPlan(deleteCornerAt(plan, 1));

    expect(dimensions[1]).toMatchObject({
      id: 'dimension-2',
      edgeIndex: null,
      start: { x: 4000, y: 0 },
    });
  });

  it.each([
    [0, ['dimension-2', 'dimension-3']],
    [3, ['dimension-1', 'dimension-2']],
  ])('removes the edge at end corner %i of an open chain', (cornerIndex, dimensionIds) => {
    const { dimensions } = unwrapPlan(
      deleteCornerAt(buildRectanglePlan({ closed: false }), cornerIndex),
    );

    expect(dimensions).toMatchObject(dimensionIds.map((id, edgeIndex) => ({ id, edgeIndex })));
  });

  it('rejects a corner of a triangle', () => {
    const triangle = unwrapPlan(deleteCornerAt(buildRectanglePlan(), 3));

    expect(deleteCornerAt(triangle, 0)).toEqual({ rejection: 'tooFewCorners' });
  });
});
