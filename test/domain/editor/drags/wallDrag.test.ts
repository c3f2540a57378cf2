import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, getCorners, selectRoom } from '../toolHarness';

it('moves a wall perpendicular to itself, onto a grid line', () => {
  const context = createContext(
    [{ cornersMm: getRectangleCorners(0, 0, 4030, 3000) }],
    selectRoom(1),
  );

  expect(getCorners(dragPointer(context, [4030, 1500], [4520, 2200]))).toEqual(
    getRectangleCorners(0, 0, 4500, 3000),
  );
});

it.each([
  ['one wall thickness from the opposite room', getRectangleCorners(5130, 0, 3000, 3000)],
  ['in line with the wall of the next room', getRectangleCorners(0, 3100, 5030, 3000)],
])('snaps %s', (_, cornersMm) => {
  const context = createContext([ROOM, { cornersMm }], selectRoom(1));

  expect(getCorners(dragPointer(context, [4000, 1500], [5090, 1500]))[1]).toEqual([5030, 0]);
});

it('rejects a wall that passes through the opposite one', () => {
  const context = createContext([ROOM], selectRoom(1));

  expect(dragPointer(context, [4000, 1500], [-900, 1500]).rejection).toBe('selfIntersection');
});
