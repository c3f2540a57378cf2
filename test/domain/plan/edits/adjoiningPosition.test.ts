import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { getAdjoiningTranslation } from '@/domain/plan/edits/adjoiningPosition';
import { matchPoint } from '@/test/support/matchers';
import { RECTANGLE_MM } from '@/test/support/samplePlans';

/** Returns the translation of a 2000 x 1000 room at the origin. */
function getTranslation(neighborCornersMm, side) {
  const { rooms } = buildPlan([
    { cornersMm: getRectangleCorners(0, 0, 2000, 1000) },
    { cornersMm: neighborCornersMm },
  ]);
  return getAdjoiningTranslation(rooms[0], rooms[1], { side, gapMm: 100 });
}

it.each([
  ['left', -2100, 0],
  ['right', 4100, 0],
  ['top', 0, -1100],
  ['bottom', 0, 3100],
])('adjoins the %s side of a rectangle', (side, x, y) => {
  expect(getTranslation(RECTANGLE_MM, side)).toEqual(matchPoint(x, y));
});

it('aligns with the outermost wall of an L-shaped neighbor', () => {
  const cornersMm = [
    [0, 0],
    [2000, 0],
    [2000, 1500],
    [4000, 1500],
    [4000, 3000],
    [0, 3000],
  ];

  expect(getTranslation(cornersMm, 'right')).toEqual(matchPoint(4100, 1500));
});

it('aligns with the top end of a wall that is out of square', () => {
  const cornersMm = RECTANGLE_MM.with(2, [4030, 3000]);

  expect(getTranslation(cornersMm, 'right')).toEqual(matchPoint(4100, 0));
});
