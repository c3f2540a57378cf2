import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, getCoordinates, getCorners, tapPoints } from '../toolHarness';

function drawCorners(rooms, cornersMm) {
  return tapPoints(createContext(rooms, { activeTool: 'draw' }), ...cornersMm);
}

function getDraft(rooms, cornersMm) {
  return getCoordinates(drawCorners(rooms, cornersMm).draft.points);
}

it("moves a corner across a neighbor's wall as soon as an edge leaves that wall", () => {
  const [first] = getDraft(
    [ROOM],
    [
      [3950, 40],
      [7000, 0],
    ],
  );

  expect(first).toEqual([4100, 0]);
});

it('stores the corners that the draft shows', () => {
  const context = drawCorners([ROOM], getRectangleCorners(4000, 0, 3000, 3000));

  expect(getCorners(tapPoints(context, [4000, 0]), 2)).toEqual(
    getCoordinates(context.draft.points),
  );
});

describe.each([
  ['as long as the wall', [4000, 0, 3000, 3000], [4100, 0, 2900, 3000]],
  ['shorter than the wall', [4000, 500, 3000, 2000], [4100, 500, 2900, 2000]],
  ['beyond one end of the wall', [4000, 0, 3000, 5000], [4100, 0, 2900, 5000]],
  ['beyond both ends of the wall', [4000, -1000, 3000, 6000], [4100, -1000, 2900, 6000]],
])('a room %s', (_, tappedRectangle, expectedRectangle) => {
  it.each([[[0, 1, 2, 3]], [[1, 2, 3, 0]], [[0, 3, 2, 1]], [[2, 3, 0, 1]]])(
    'leaves space for the wall in corner order %j',
    (cornerIndexes) => {
      const getOrderedCorners = (rectangle) =>
        cornerIndexes.map((index) => getRectangleCorners(...rectangle)[index]);

      expect(getDraft([ROOM], getOrderedCorners(tappedRectangle))).toEqual(
        getOrderedCorners(expectedRectangle),
      );
    },
  );
});

it.each([[[4000, 3000]], [[4100, 3000]], [[4000, 3100]]])(
  'draws a rectangle from the corner %j, where three rooms meet',
  (firstCorner) => {
    const rooms = [
      ROOM,
      { cornersMm: getRectangleCorners(4100, 0, 3000, 3000) },
      { cornersMm: getRectangleCorners(0, 3100, 4000, 2000) },
    ];
    const cornersMm = getRectangleCorners(4000, 3000, 3100, 2100).with(0, firstCorner);

    expect(getDraft(rooms, cornersMm)).toEqual(getRectangleCorners(4100, 3100, 3000, 2000));
  },
);

it('keeps a room that is drawn inside another one on its walls', () => {
  const cornersMm = getRectangleCorners(0, 0, 2000, 3000);

  expect(getDraft([ROOM], cornersMm)).toEqual(cornersMm);
});

it('draws square to an oblique neighbor', () => {
  const neighbor = {
    cornersMm: [
      [0, 0],
      [4000, 3000],
      [2200, 5400],
      [-1800, 2400],
    ],
  };

  const [[startX, startY], [endX, endY]] = getDraft(
    [neighbor],
    [
      [4000, 3000],
      [6430, 4860],
    ],
  );

  expect((endY - startY) / (endX - startX)).toBeCloseTo(0.75, 6);
});

describe('at the inner corner of an L-shaped room', () => {
  const room = {
    cornersMm: [
      [0, 0],
      [6000, 0],
      [6000, 3000],
      [3000, 3000],
      [3000, 6000],
      [0, 6000],
    ],
  };

  it('keeps an edge along one wall on that wall', () => {
    const cornersMm = room.cornersMm.slice(2, 4);

    expect(getDraft([room], cornersMm)).toEqual(cornersMm);
  });

  it('leaves space for both walls of a room that completes the rectangle', () => {
    expect(getDraft([room], getRectangleCorners(3000, 3000, 3000, 3000))).toEqual(
      getRectangleCorners(3100, 3100, 2900, 2900),
    );
  });
});
