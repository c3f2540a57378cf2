import { createIdSequence } from '@/dev/samples/createIdSequence';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { deleteElement } from '@/domain/plan/edits/deleteElement';
import {
  addDimension,
  followWall,
  isDimensionStale,
  restoreDimensions,
  updateDimension,
} from '@/domain/plan/edits/dimensions';
import { moveEdge } from '@/domain/plan/edits/moveEdge';
import { buildRectanglePlan } from '@/test/support/samplePlans';

const plan = buildRectanglePlan();
const editedPlan = unwrapPlan(updateDimension(plan, 'dimension-1', { color: '#DC2626' }));
const stalePlan = unwrapPlan(
  moveEdge(editedPlan, { roomId: 'room-1', edgeIndex: 0, translation: { x: 0, y: -500 } }),
);

function addDimensionFromOrigin(x: number, y: number) {
  return addDimension(plan, {
    id: 'new',
    levelId: 'level-1',
    start: { x: 0, y: 0 },
    end: { x, y },
  });
}

describe('addDimension', () => {
  it('assigns a dimension between two corners to their room', () => {
    expect(unwrapPlan(addDimensionFromOrigin(4000, 3000)).dimensions[4].roomId).toBe('room-1');
  });

  it('assigns no room when an end is outside', () => {
    expect(unwrapPlan(addDimensionFromOrigin(5000, 3000)).dimensions[4].roomId).toBeNull();
  });

  it('rejects a zero length', () => {
    expect(addDimensionFromOrigin(0, 0)).toEqual({ rejection: 'cornerTooClose' });
  });

  it('rejects an end beyond 1 km', () => {
    expect(addDimensionFromOrigin(1_000_001, 0)).toEqual({ rejection: 'coordinateLimit' });
  });
});

describe('updateDimension', () => {
  it('stops the dimension from following its edge', () => {
    expect(stalePlan.dimensions[0]).toMatchObject({ auto: false, start: { x: 0, y: 0 } });
  });

  it('unlinks the dimension from its edge when an end is moved', () => {
    const { dimensions } = unwrapPlan(
      updateDimension(plan, 'dimension-1', { end: { x: 2000, y: 0 } }),
    );

    expect(dimensions[0]).toMatchObject({ roomId: 'room-1', edgeIndex: null });
  });
});

describe('isDimensionStale', () => {
  it.each([
    [false, 'before', editedPlan],
    [true, 'after', stalePlan],
  ])('is %s %s the edge moves', (expected, _, { dimensions, rooms }) => {
    expect(isDimensionStale(dimensions[0], rooms[0])).toBe(expected);
  });
});

describe('followWall', () => {
  it('returns the dimension to its edge with its color', () => {
    expect(followWall(stalePlan, 'dimension-1').dimensions[0]).toMatchObject({
      auto: true,
      color: '#DC2626',
      start: { x: 0, y: -500 },
      end: { x: 4000, y: -500 },
    });
  });
});

describe('restoreDimensions', () => {
  it('adds an auto dimension only where one was deleted', () => {
    const reducedPlan = deleteElement(editedPlan, { kind: 'dimension', id: 'dimension-3' });

    const { dimensions } = restoreDimensions(reducedPlan, 'room-1', createIdSequence('new'));

    expect(dimensions.map(({ id, edgeIndex }) => [id, edgeIndex])).toEqual([
      ['dimension-1', 0],
      ['dimension-2', 1],
      ['dimension-4', 3],
      ['new-1', 2],
    ]);
  });
});
