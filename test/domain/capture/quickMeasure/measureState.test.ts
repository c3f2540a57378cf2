import {
  addMeasurePoint,
  dropMeasurePoints,
  EMPTY_MEASURE_STATE,
  getWallTotalMm,
  undoMeasurePoint,
} from '@/domain/capture/quickMeasure/measureState';

function createPoint(x, y, z) {
  return {
    anchorId: `${x} ${y} ${z}`,
    hitPoint: { x, y, z },
    cameraPosition: { x: 0, y: 0, z: 0 },
  };
}

const ORIGIN = createPoint(0, 0, 0);
const RAISED_CORNER = createPoint(4, 3, 0);
const FAR_CORNER = createPoint(4, 0, 3);

function measurePoints(mode, ...points) {
  return points.reduce((state, point) => addMeasurePoint(state, point, new Map()), {
    ...EMPTY_MEASURE_STATE,
    mode,
  });
}

function getLengthsMm(state) {
  return state.measurements.map(({ lengthMm }) => lengthMm);
}

it('measures the 3D length of a line', () => {
  expect(getLengthsMm(measurePoints('line', ORIGIN, RAISED_CORNER))).toEqual([5000]);
});

it('starts a new line after each end point', () => {
  expect(getLengthsMm(measurePoints('line', ORIGIN, RAISED_CORNER, FAR_CORNER))).toEqual([5000]);
});

it('chains the horizontal lengths of walls', () => {
  expect(getLengthsMm(measurePoints('wall', ORIGIN, RAISED_CORNER, FAR_CORNER))).toEqual([
    4000, 3000,
  ]);
});

it('totals walls but not lines', () => {
  const walls = measurePoints('wall', ORIGIN, RAISED_CORNER, FAR_CORNER).measurements;
  const lines = measurePoints('line', ORIGIN, FAR_CORNER).measurements;

  expect(getWallTotalMm([...walls, ...lines])).toBe(7000);
});

it("measures from the start anchor's corrected position", () => {
  const anchorPositions = new Map([[ORIGIN.anchorId, { x: 0, y: 0, z: 3 }]]);

  const state = addMeasurePoint(measurePoints('line', ORIGIN), FAR_CORNER, anchorPositions);

  expect(getLengthsMm(state)).toEqual([4000]);
});

it('rejects an end point at the start point', () => {
  expect(measurePoints('line', ORIGIN, createPoint(0.005, 0, 0))).toEqual({
    rejection: 'tooShort',
  });
});

it.each(['line', 'wall'])('undoes one point at a time in %s mode', (mode) => {
  const afterOneUndo = undoMeasurePoint(measurePoints(mode, ORIGIN, RAISED_CORNER, FAR_CORNER));

  expect([afterOneUndo, undoMeasurePoint(afterOneUndo)]).toEqual([
    measurePoints(mode, ORIGIN, RAISED_CORNER),
    measurePoints(mode, ORIGIN),
  ]);
});

it('keeps lengths but no points when the session ends', () => {
  expect(dropMeasurePoints(measurePoints('wall', ORIGIN, RAISED_CORNER))).toEqual({
    mode: 'wall',
    start: null,
    measurements: [{ kind: 'wall', lengthMm: 4000, points: [] }],
  });
});
