import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { getLevelTotals, getProjectTotals } from '@/domain/plan/adjacency/levelTotals';
import { ROOM, TWO_LEVELS } from '@/test/support/samplePlans';

describe('getLevelTotals', () => {
  it.each([
    ['a separate room', [[4100, 0, 2000, 3000]], 18, 0],
    ['an abutting room', [[4000, 0, 2000, 3000]], 18, 0],
    ['a room that overlaps one corner', [[3000, 2000, 2000, 3000]], 17, 1],
    ['a room that crosses it', [[1000, -1000, 1000, 5000]], 14, 3],
    ['a room wholly inside it', [[1000, 1000, 1000, 1000]], 12, 1],
    ['an identical room', [[0, 0, 4000, 3000]], 12, 12],
    [
      'two 6 m² rooms inside it',
      [
        [0, 0, 2000, 3000],
        [2000, 0, 2000, 3000],
      ],
      12,
      12,
    ],
  ])('totals the union of a 12 m² room and %s', (_, rectangles, unionM2, overlapM2) => {
    const others = rectangles.map((rectangle) => ({
      cornersMm: getRectangleCorners(...rectangle),
    }));

    expect(getLevelTotals(buildPlan([ROOM, ...others]), 'level-1')).toMatchObject({
      interiorAreaMm2: unionM2 * 1e6,
      overlapAreaMm2: overlapM2 * 1e6,
    });
  });

  it('totals outdoor areas and building outlines separately, and open chains not at all', () => {
    const plan = buildPlan([
      ROOM,
      { kind: 'outdoor', cornersMm: getRectangleCorners(4200, 0, 1000, 3000) },
      { kind: 'buildingOutline', cornersMm: getRectangleCorners(-200, -200, 4400, 3400) },
      { closed: false, cornersMm: getRectangleCorners(0, 0, 600, 2000) },
    ]);

    expect(getLevelTotals(plan, 'level-1')).toEqual({
      interiorAreaMm2: 12_000_000,
      outdoorAreaMm2: 3_000_000,
      buildingOutlineAreaMm2: 14_960_000,
      overlapAreaMm2: 0,
      interiorRoomCount: 1,
    });
  });

  it('returns zero for an empty level', () => {
    expect(
      getLevelTotals(buildPlan([ROOM], { levels: TWO_LEVELS }), 'level-2').interiorAreaMm2,
    ).toBe(0);
  });
});

describe('getProjectTotals', () => {
  it('adds rooms that are above each other', () => {
    const plan = buildPlan([ROOM, { ...ROOM, levelId: 'level-2' }], { levels: TWO_LEVELS });

    expect(getProjectTotals(plan).interiorAreaMm2).toBe(24_000_000);
  });
});
