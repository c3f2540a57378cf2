import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import { ROOM } from '@/test/support/samplePlans';

function getWallsWith(neighbor) {
  const plan = buildPlan([ROOM, neighbor]);
  return getSharedWalls(plan, plan.rooms[0]);
}

describe('getSharedWalls', () => {
  it('returns the part of the edge that faces the neighbor', () => {
    expect(getWallsWith({ cornersMm: getRectangleCorners(4100, 1000, 2000, 5000) })).toMatchObject([
      {
        edgeIndex: 1,
        neighbor: { id: 'room-2' },
        neighborEdgeIndex: 3,
        startMm: 1000,
        endMm: 3000,
        thicknessMm: 100,
      },
    ]);
  });

  it.each([
    [0, 1],
    [600, 1],
    [601, 0],
  ])('finds, across a gap of %d mm, %d wall', (gapMm, wallCount) => {
    const cornersMm = getRectangleCorners(4000 + gapMm, 0, 2000, 3000);

    expect(getWallsWith({ cornersMm })).toHaveLength(wallCount);
  });

  it('finds a neighbor of the opposite winding', () => {
    const cornersMm = getRectangleCorners(4100, 0, 2000, 3000).reverse();

    expect(getWallsWith({ cornersMm })).toMatchObject([{ edgeIndex: 1, thicknessMm: 100 }]);
  });

  it('ignores a room that is only diagonally adjacent', () => {
    expect(getWallsWith({ cornersMm: getRectangleCorners(4100, 3100, 2000, 2000) })).toEqual([]);
  });

  it.each([{ kind: 'buildingOutline' }, { closed: false }])('ignores a room with %j', (fields) => {
    expect(
      getWallsWith({ cornersMm: getRectangleCorners(0, 3100, 2000, 3000), ...fields }),
    ).toEqual([]);
  });
});
