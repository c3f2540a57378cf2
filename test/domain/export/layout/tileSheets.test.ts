import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { formatTileName } from '@/domain/export/layout/tileGrid';
import { buildRoomPlan, getPageTexts, layoutSample } from '@/test/support/exportSamples';

async function layoutTiles(plan) {
  return (await layoutSample(plan)).pages.filter((page) => page.viewport);
}

function getMatchLineX(page) {
  return page.primitives.find((primitive) => primitive.stroke?.isDashed).contours[0].points[0].x;
}

function getRoomCorners(page) {
  return page.viewport.primitives.find((primitive) => primitive.layer === 'rooms').contours[0]
    .points;
}

it('names the neighboring part at each match line', async () => {
  const tiles = await layoutTiles(buildRoomPlan({}, 12_700, 3000));

  expect(tiles.map((tile) => getPageTexts(tile).filter((text) => text.includes('part')))).toEqual([
    ['Match line: continues on part A2', 'Floor plan, part A1'],
    ['Match line: continues on part A1', 'Floor plan, part A2'],
  ]);
});

it('gives a wall its true length when the tiles are joined at the match line', async () => {
  const [left, right] = await layoutTiles(buildRoomPlan({}, 12_700, 3000));

  const leftLengthPt = getMatchLineX(left) - getRoomCorners(left)[0].x;
  const rightLengthPt = getRoomCorners(right)[1].x - getMatchLineX(right);
  // 12,700 mm at 1:50 is 10 inches.
  expect(leftLengthPt + rightLengthPt).toBeCloseTo(720);
});

it('omits the empty tiles between distant rooms', async () => {
  const plan = buildPlan([
    { cornersMm: getRectangleCorners(0, 0, 2000, 2000) },
    { cornersMm: getRectangleCorners(34_000, 0, 2000, 2000) },
  ]);

  expect((await layoutTiles(plan)).map(getPageTexts)).toEqual([
    expect.arrayContaining(['Room 1', 'Floor plan, part A1']),
    expect.arrayContaining(['Room 2', 'Floor plan, part A5']),
  ]);
});

it('continues row letters after Z with AA', () => {
  expect([formatTileName(0, 25), formatTileName(2, 26)]).toEqual(['Z1', 'AA3']);
});
