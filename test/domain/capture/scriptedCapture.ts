import { createFloorPoint, createFrame } from '@/dev/simulator/scriptedFrames';
import { addCapturePoint, getCaptureAimPolicy } from '@/domain/capture/room/captureAim';
import { closeShape, EMPTY_CAPTURE } from '@/domain/capture/room/captureState';
import { getMedianSample } from '@/domain/capture/tracking/aimFilter';
import { trackFrame } from '@/domain/capture/tracking/trackedWorld';
import { RECTANGLE_MM } from '@/test/support/samplePlans';

const LIMITS = { minDistanceMm: 50, maxCount: 500 };

export function trackAim(state, target, frameFields = {}) {
  return trackFrame(null, createFrame(target, frameFields), getCaptureAimPolicy(state));
}

/** Aims at target and taps. The anchor of corner N is `anchor-N`. */
export function tapAt(state, target, limits = LIMITS) {
  const world = trackAim(state, target);
  const point = {
    ...getMedianSample(world.aimSamples),
    anchorId: `anchor-${state.corners.length}`,
  };
  return addCapturePoint(state, point, world, limits);
}

export function placeCorners(cornersMm, initialState = EMPTY_CAPTURE) {
  return cornersMm.reduce((state, [x, y]) => tapAt(state, createFloorPoint(x, y)), initialState);
}

export function closeRectangle() {
  return closeShape(placeCorners(RECTANGLE_MM), new Map());
}
