import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, getCoordinates, tapPoints } from '../toolHarness';

function startDimension(fields = {}) {
  return createContext([ROOM], { activeTool: 'dimension', ...fields });
}

function getEnds({ plan }) {
  const { start, end } = plan.dimensions.at(-1);
  return getCoordinates([start, end]);
}

it('creates a dimension between the corners near two taps', () => {
  const context = tapPoints(startDimension(), [90, 60], [3920, 2910]);

  expect(getEnds(context)).toEqual([
    [0, 0],
    [4000, 3000],
  ]);
});

it('creates a dimension from wall to wall with one drag', () => {
  const context = dragPointer(startDimension(), [70, 1010], [3940, 1060]);

  expect(getEnds(context)).toEqual([
    [0, 1000],
    [4000, 1000],
  ]);
});

it('ignores a second tap on the start point', () => {
  expect(tapPoints(startDimension(), [0, 0], [10, 10]).plan.dimensions).toHaveLength(4);
});

it.each([
  [null, 'offset'],
  ['arrow', 'arrow'],
])('with dimensionStyle %s creates an %s dimension', (dimensionStyle, expectedStyle) => {
  const { plan } = tapPoints(startDimension({ dimensionStyle }), [0, 0], [4000, 3000]);

  expect(plan.dimensions.at(-1).style).toBe(expectedStyle);
});

it.each([
  [0, [3000, 2000]],
  [15, [2933.013, 2116.025]],
  [45, [2500, 2500]],
  [90, [3000, 1000]],
])('with a constraint of %d degrees ends at %j', (angleLockDeg, expectedEnd) => {
  const context = tapPoints(startDimension({ angleLockDeg }), [1000, 1000], [3000, 2000]);

  expect(getEnds(context)[1]).toEqual(expectedEnd);
});

it('offsets a dimension along a wall into the room', () => {
  const { plan } = tapPoints(startDimension(), [0, 0], [2000, 0]);

  expect(plan.dimensions.at(-1).offsetMm).toBe(-280);
});

it('offsets a dimension along two rooms to beyond their auto dimensions', () => {
  const rooms = [ROOM, { cornersMm: getRectangleCorners(4100, 0, 3000, 3000) }];

  const { plan } = tapPoints(createContext(rooms, { activeTool: 'dimension' }), [0, 0], [7100, 0]);

  expect(plan.dimensions.at(-1).offsetMm).toBe(640);
});
