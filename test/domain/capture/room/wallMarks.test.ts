import { undoCaptureStep } from '@/domain/capture/room/captureState';
import { getCeilingHeightMm, getMarkedOpenings } from '@/domain/capture/room/wallMarks';
import { matchCloseTo } from '@/test/support/matchers';
import { closeRectangle, tapAt, trackAim } from '../scriptedCapture';

const DEFAULTS = {
  door: { heightMm: 2100, sillHeightMm: 0 },
  window: { heightMm: 1200, sillHeightMm: 900 },
};

function createWallPoint(xMm, yMm, heightMm) {
  return { x: xMm / 1000, y: heightMm / 1000 - 1.4, z: yMm / 1000 };
}

function markWalls(markKind, ...targets) {
  return targets.reduce((state, target) => tapAt(state, target), { ...closeRectangle(), markKind });
}

function markOpening(kind, start, end) {
  return getMarkedOpenings(markWalls(kind, start, end).marks, DEFAULTS)[0];
}

it('measures a door from two opposite corners', () => {
  const door = markOpening(
    'door',
    createWallPoint(4000, 1800, 0),
    createWallPoint(4000, 2700, 2050),
  );

  expect(door).toEqual(
    matchCloseTo({ edgeIndex: 1, positionMm: 1800, widthMm: 900, heightMm: 2050, sillHeightMm: 0 }),
  );
});

it('measures a window whose corners are marked in reverse order', () => {
  const window = markOpening(
    'window',
    createWallPoint(2500, 0, 2100),
    createWallPoint(1000, 0, 800),
  );

  expect(window).toEqual(
    matchCloseTo({
      edgeIndex: 0,
      positionMm: 1000,
      widthMm: 1500,
      heightMm: 1300,
      sillHeightMm: 800,
    }),
  );
});

it('gives the default height to a door that is marked along the floor', () => {
  const door = markOpening('door', createWallPoint(1000, 0, 0), createWallPoint(1800, 0, 0));

  expect(door.heightMm).toBe(2100);
});

it('ends an opening at the corner when its second point is on the next wall', () => {
  const door = markOpening('door', createWallPoint(3200, 0, 0), createWallPoint(4000, 200, 2000));

  expect(door).toEqual(matchCloseTo({ edgeIndex: 0, positionMm: 3200, widthMm: 800 }));
});

it('rejects two corners on the same side of an opening', () => {
  const result = markWalls('door', createWallPoint(1000, 0, 0), createWallPoint(1020, 0, 2000));

  expect(result).toEqual({ rejection: 'openingTooNarrow' });
});

it('measures the ceiling height from the latest ceiling mark', () => {
  const state = markWalls('ceiling', createWallPoint(0, 900, 2300), createWallPoint(0, 900, 2650));

  expect(getCeilingHeightMm(state.marks)).toBeCloseTo(2650, 6);
});

it('rejects a ceiling mark at a height of 1000 mm', () => {
  expect(markWalls('ceiling', createWallPoint(0, 900, 1000))).toEqual({
    rejection: 'ceilingTooLow',
  });
});

it('finds no wall when the aim is on the middle of the floor', () => {
  expect(trackAim(closeRectangle(), createWallPoint(2500, 1500, 0)).status).toBe('noWall');
});

it('aims at the nearer wall from outside a building outline', () => {
  const cameraPosition = { x: 1, y: 0, z: 6 };
  const world = trackAim(closeRectangle(), createWallPoint(1000, 0, 1400), { cameraPosition });

  expect(world.aimPoint).toEqual(matchCloseTo({ x: 1, y: 0, z: 3 }));
});

it('undoes a mark without reopening the shape', () => {
  const state = markWalls('door', createWallPoint(1000, 0, 0), createWallPoint(1800, 0, 0));

  expect(undoCaptureStep(state)).toEqual(closeRectangle());
});
