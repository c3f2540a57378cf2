import { projectPoint, projectSegment } from '@/domain/capture/overlay/projection';
import { matchCloseTo } from '@/test/support/matchers';

/** A camera at the origin that looks along -z with a 90° field of view. */
const MATRIX = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, -1, -1, 0, 0, -0.2, 0];
const VIEW_SIZE = { width: 400, height: 400 };

it('projects world right and up to view right and up', () => {
  expect(projectPoint({ x: 1, y: 0.5, z: -2 }, MATRIX, VIEW_SIZE)).toEqual({ x: 300, y: 150 });
});

it('omits a point behind the camera', () => {
  expect(projectPoint({ x: 0, y: 0, z: 2 }, MATRIX, VIEW_SIZE)).toBeNull();
});

it('clips a floor edge that passes behind the camera at the bottom of the view', () => {
  const edge = { start: { x: 0, y: -1, z: 2 }, end: { x: 0, y: -1, z: -2 } };

  expect(projectSegment(edge, MATRIX, VIEW_SIZE)).toEqual({
    start: matchCloseTo({ x: 200, y: 400 }),
    end: matchCloseTo({ x: 200, y: 300 }),
  });
});

it('keeps the visible middle of an edge whose ends are both out of view', () => {
  const edge = { start: { x: -9, y: 0, z: -2 }, end: { x: 5, y: 0, z: -2 } };

  expect(projectSegment(edge, MATRIX, VIEW_SIZE)).toEqual({
    start: matchCloseTo({ x: 0, y: 200 }),
    end: matchCloseTo({ x: 400, y: 200 }),
  });
});

it('omits an edge that is wholly behind the camera', () => {
  const edge = { start: { x: -1, y: 0, z: 2 }, end: { x: 1, y: 0, z: 2 } };

  expect(projectSegment(edge, MATRIX, VIEW_SIZE)).toBeNull();
});
