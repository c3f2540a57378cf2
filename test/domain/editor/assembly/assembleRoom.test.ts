import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { RECTANGLE_MM, ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, getCorners, selectRoom } from '../toolHarness';

/** 2000 × 2000, centered on (11000, 1000). */
const SQUARE = { cornersMm: getRectangleCorners(10_000, 0, 2000, 2000) };

/** Drags the center of room to centerMm and returns its corners. */
function moveRoom(room, neighbors, centerMm) {
  const context = createContext([room, ...neighbors], selectRoom(1));
  return getCorners(dragPointer(context, [11_000, 1000], centerMm));
}

it('snaps to the grid away from other rooms', () => {
  expect(moveRoom(SQUARE, [ROOM], [8030, 1480])[0]).toEqual([7000, 500]);
});

it.each([4980, 5230])('stops one wall thickness from a neighbor when centered on x = %d', (xMm) => {
  expect(moveRoom(SQUARE, [ROOM], [xMm, 1480])[0]).toEqual([4100, 500]);
});

it('attaches to a neighbor of the opposite winding', () => {
  const neighbor = { cornersMm: RECTANGLE_MM.toReversed() };

  expect(moveRoom(SQUARE, [neighbor], [5230, 1480])[0]).toEqual([4100, 500]);
});

it('separates an outdoor area by the exterior wall thickness', () => {
  expect(moveRoom({ ...SQUARE, kind: 'outdoor' }, [ROOM], [5120, 1480])[0]).toEqual([4200, 500]);
});

it('aligns a side wall with that of the neighbor', () => {
  expect(moveRoom(SQUARE, [ROOM], [5150, 1130])[0]).toEqual([4100, 0]);
});

it.each([
  [
    'clockwise',
    [
      [10_800, -400],
      [12_400, 800],
      [11_200, 2400],
      [9600, 1200],
    ],
  ],
  [
    'counterclockwise',
    [
      [9600, 800],
      [11_200, -400],
      [12_400, 1200],
      [10_800, 2400],
    ],
  ],
])('turns a room that is rotated 37 degrees %s parallel to the neighbor', (_, cornersMm) => {
  const corners = moveRoom({ cornersMm }, [ROOM], [5550, 1500]);

  expect(corners.map(([xMm]) => xMm)).toEqual([4100, 6100, 6100, 4100]);
});

describe('with a door in each room', () => {
  const room = { ...SQUARE, openings: [{ kind: 'door', edgeIndex: 3, positionMm: 200 }] };

  it('aligns doors in the shared wall', () => {
    const neighbor = { ...ROOM, openings: [{ kind: 'door', edgeIndex: 1, positionMm: 1730 }] };

    expect(moveRoom(room, [neighbor], [5150, 1250])[0]).toEqual([4100, 830]);
  });

  it('ignores a door in another wall', () => {
    const neighbor = { ...ROOM, openings: [{ kind: 'door', edgeIndex: 0, positionMm: 1730 }] };

    expect(moveRoom(room, [neighbor], [5150, 1480])[0]).toEqual([4100, 500]);
  });
});

it('snaps into the corner between two neighbors', () => {
  const hall = { cornersMm: getRectangleCorners(0, 3135, 8000, 1500) };

  expect(moveRoom(SQUARE, [ROOM, hall], [5190, 1950])[0]).toEqual([4100, 1035]);
});
