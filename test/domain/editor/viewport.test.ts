import {
  convertToScreen,
  fitViewport,
  getZoomPercent,
  isRenderStale,
  panViewport,
  zoomViewport,
} from '@/domain/editor/viewport';

const VIEWPORT = { ptPerMm: 0.05, offset: { x: 20, y: 40 } };
const CANVAS = { minX: 0, minY: 0, maxX: 300, maxY: 600 };
const FOCAL_POINT = { x: 120, y: 90 };
const LARGE_STOREY = { minX: 0, minY: 0, maxX: 300_000, maxY: 100_000 };

describe('zoomViewport', () => {
  it.each([0.5, 3, 1e6])('keeps the focal point fixed at a factor of %d', (factor) => {
    const position = convertToScreen(zoomViewport(VIEWPORT, factor, FOCAL_POINT), {
      x: 2000,
      y: 1000,
    });

    expect(position).toEqual({ x: expect.closeTo(120), y: expect.closeTo(90) });
  });

  it.each([
    [1e-6, 10],
    [1e6, 6400],
  ])('clamps a factor of %d to %d%%', (factor, expectedPercent) => {
    expect(getZoomPercent(zoomViewport(VIEWPORT, factor, FOCAL_POINT))).toBe(expectedPercent);
  });

  it('zooms in continuously from a fit below 10%', () => {
    const viewport = zoomViewport(fitViewport(LARGE_STOREY, CANVAS), 1.5, FOCAL_POINT);

    expect(viewport.ptPerMm).toBeCloseTo(0.0015, 6);
  });
});

describe('fitViewport', () => {
  it('fits a 300 m storey, which needs a zoom below 10%', () => {
    expect(fitViewport(LARGE_STOREY, CANVAS)).toEqual({ ptPerMm: 0.001, offset: { x: 0, y: 250 } });
  });

  it('shows a single point at 400%', () => {
    expect(getZoomPercent(fitViewport({ minX: 5, minY: 5, maxX: 5, maxY: 5 }, CANVAS))).toBe(400);
  });
});

describe('isRenderStale', () => {
  it.each([
    ['a pan within the overscan', panViewport(VIEWPORT, { x: 90, y: -90 }), false],
    ['a pan beyond the overscan', panViewport(VIEWPORT, { x: 0, y: -100 }), true],
    ['a 1.9 times enlargement', zoomViewport(VIEWPORT, 1.9, FOCAL_POINT), false],
    ['a 2.1 times enlargement', zoomViewport(VIEWPORT, 2.1, FOCAL_POINT), true],
    ['a reduction that exposes the edge', zoomViewport(VIEWPORT, 0.7, FOCAL_POINT), true],
  ])('classifies %s', (_, liveViewport, expected) => {
    expect(isRenderStale(VIEWPORT, liveViewport, CANVAS)).toBe(expected);
  });
});
