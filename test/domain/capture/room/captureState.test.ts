import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import { closeShape, EMPTY_CAPTURE, undoCaptureStep } from '@/domain/capture/room/captureState';
import { matchCloseTo } from '@/test/support/matchers';
import { RECTANGLE_MM } from '@/test/support/samplePlans';
import { placeCorners, tapAt, trackAim } from '../scriptedCapture';

const [TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT] = RECTANGLE_MM;

it('rejects a corner 49 mm from the previous one', () => {
  expect(placeCorners([TOP_LEFT, [49, 0]])).toEqual({ rejection: 'cornerTooClose' });
});

it('accepts a corner 51 mm from the previous one', () => {
  expect(placeCorners([TOP_LEFT, [51, 0]]).corners).toHaveLength(2);
});

it('rejects a corner whose edge would cross another', () => {
  expect(placeCorners([TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, [2000, -500]])).toEqual({
    rejection: 'selfIntersection',
  });
});

it('rejects a corner beyond the corner limit', () => {
  const limits = { minDistanceMm: 50, maxCount: 4 };

  expect(tapAt(placeCorners(RECTANGLE_MM), createFloorPoint(0, 1500), limits)).toEqual({
    rejection: 'cornerLimit',
  });
});

it('rejects closing with two corners', () => {
  expect(closeShape(placeCorners([TOP_LEFT, TOP_RIGHT]), new Map())).toEqual({
    rejection: 'tooFewCorners',
  });
});

it('rejects a closing edge that would cross another', () => {
  const state = placeCorners([TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT, BOTTOM_RIGHT]);

  expect(closeShape(state, new Map())).toEqual({ rejection: 'selfIntersection' });
});

it('reports an aim near the first corner', () => {
  expect(trackAim(placeCorners(RECTANGLE_MM), createFloorPoint(60, 40)).status).toBe(
    'atFirstCorner',
  );
});

it('closes with no extra corner when the first corner is tapped again', () => {
  const state = placeCorners([...RECTANGLE_MM, [60, 40]]);

  expect([state.isClosed, state.corners.length]).toEqual([true, 4]);
});

it('keeps the second tap on the first corner as the closing observation', () => {
  const state = placeCorners([...RECTANGLE_MM, [60, 40]]);

  expect(state.closingCorner.hitPoint).toEqual(matchCloseTo({ x: 0.06, z: 0.04 }));
});

it('marks only the next corner as occluded', () => {
  const state = placeCorners([TOP_LEFT, TOP_RIGHT], { ...EMPTY_CAPTURE, isCornerHidden: true });

  expect(state.corners.map((corner) => corner.isOccluded)).toEqual([true, false]);
});

it('undoes the last corner', () => {
  expect(undoCaptureStep(placeCorners([TOP_LEFT, TOP_RIGHT]))).toEqual(placeCorners([TOP_LEFT]));
});

it('undoes closing without removing a corner', () => {
  expect(undoCaptureStep(placeCorners([...RECTANGLE_MM, TOP_LEFT]))).toEqual(
    placeCorners(RECTANGLE_MM),
  );
});
