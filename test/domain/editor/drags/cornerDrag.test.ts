import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, getCorners, selectRoom, startDrag } from '../toolHarness';

const OFFSET_NEIGHBOR = { cornersMm: getRectangleCorners(5130, -770, 3000, 4000) };

function dragCorner(rooms, endMm, fields = {}) {
  const context = createContext(rooms, { ...selectRoom(1), ...fields });
  return dragPointer(context, rooms[0].cornersMm[1], endMm);
}

it('snaps x = 1210 to 1219.2 on a 6 inch grid', () => {
  const context = dragCorner([ROOM], [1210, 0], { project: { gridSpacingMm: 152.4 } });

  expect(getCorners(context)[1]).toEqual([1219.2, 0]);
});

it('retains the offset between the pointer and the corner', () => {
  const context = dragPointer(createContext([ROOM], selectRoom(1)), [4200, 0], [5200, 0]);

  expect(getCorners(context)[1]).toEqual([5000, 0]);
});

it('drags a corner of an unselected room', () => {
  const context = dragCorner([ROOM], [5000, 0], { selection: null });

  expect(getCorners(context)[1]).toEqual([5000, 0]);
});

it.each([
  ["one wall thickness from a neighbor's corner", [5100, -700], [5030, -770]],
  ["one wall thickness from a neighbor's wall", [5090, 1020], [5030, 1000]],
  ["where a guide meets a neighbor's wall", [5090, 60], [5030, 0]],
  ["in line with a neighbor's corner", [4480, -720], [4500, -770]],
])('snaps %s', (_, endMm, expectedCorner) => {
  expect(getCorners(dragCorner([ROOM, OFFSET_NEIGHBOR], endMm))[1]).toEqual(expectedCorner);
});

it('squares the corner of an oblique room', () => {
  const room = {
    cornersMm: [
      [0, 0],
      [3500, 2500],
      [2800, 4600],
      [-1200, 1600],
    ],
  };

  const context = dragCorner([room], [4030, 2960], { project: { snapEnabled: false } });

  expect(getCorners(context)[1]).toEqual([4000, 3000]);
});

it('returns a guide from the corner that it aligns with', () => {
  const drag = startDrag(createContext([ROOM], selectRoom(1)), [4000, 0]);

  expect(drag.getStep({ x: 5000, y: 60 }).guides).toEqual([
    { start: { x: 0, y: 0 }, end: { x: 5000, y: 0 } },
  ]);
});

it('rejects a position at which edges cross', () => {
  expect(dragCorner([ROOM], [-1000, 1500]).rejection).toBe('selfIntersection');
});
