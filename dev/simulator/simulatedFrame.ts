import type { ArAnchor, ArFrame } from '@/domain/capture/arFrame';
import { getRayPoint, type CameraRay } from '@/domain/capture/worldSpace';
import { createViewProjectionMatrix } from './camera';
import { FLOOR_HEIGHT_M, type FlatRoom } from './flat';
import { FLOOR_PLANE_ID, hitTestRoom, listPlanes } from './flatTracking';
import type { NoisyTracker } from './trackingNoise';

export const TRACKING_CONDITIONS = {
  Normal: { trackingState: 'normal', trackingFailureReason: null },
  Initializing: { trackingState: 'limited', trackingFailureReason: 'initializing' },
  'Excessive motion': { trackingState: 'limited', trackingFailureReason: 'excessiveMotion' },
  'Low light': { trackingState: 'limited', trackingFailureReason: 'insufficientLight' },
  'Few features': { trackingState: 'limited', trackingFailureReason: 'insufficientFeatures' },
  Relocalizing: { trackingState: 'limited', trackingFailureReason: 'relocalizing' },
  'Not available': { trackingState: 'notAvailable', trackingFailureReason: 'cameraUnavailable' },
  'Session error': { trackingState: 'notAvailable', trackingFailureReason: null },
} satisfies Record<string, Pick<ArFrame, 'trackingState' | 'trackingFailureReason'>>;

export type TrackingCondition = keyof typeof TRACKING_CONDITIONS;

interface FrameInput {
  room: FlatRoom;
  trueRay: CameraRay;
  tracker: NoisyTracker;
  trackingCondition: TrackingCondition;
  anchors: ArAnchor[];
  aspectRatio: number;
  timestampMs: number;
}

/** Returns the frame that tracker reports for a camera at trueRay. */
export function simulateFrame(input: FrameInput): ArFrame {
  const { room, trueRay, tracker, trackingCondition, anchors, aspectRatio, timestampMs } = input;
  const jitteredRay = { ...trueRay, cameraDirection: tracker.jitterAim(trueRay.cameraDirection) };
  const { distanceM, planeId, planeAlignment } = hitTestRoom(jitteredRay, room);
  const trackedRay = {
    cameraPosition: tracker.trackPoint(trueRay.cameraPosition),
    cameraDirection: tracker.trackDirection(trueRay.cameraDirection),
  };
  const planes = listPlanes(room).map((plane) => {
    const center = tracker.trackPoint(plane.center);
    if (plane.id === FLOOR_PLANE_ID) center.y = tracker.estimateFloorHeight(FLOOR_HEIGHT_M);
    return { ...plane, center };
  });

  return {
    timestampMs,
    ...TRACKING_CONDITIONS[trackingCondition],
    hitPoint: tracker.trackPoint(getRayPoint(jitteredRay, distanceM)),
    planeId,
    planeAlignment,
    cameraPosition: trackedRay.cameraPosition,
    cameraDirection: tracker.trackDirection(jitteredRay.cameraDirection),
    // The image is drawn without jitter, so the overlay is projected without it too.
    viewProjectionMatrix: createViewProjectionMatrix(trackedRay, aspectRatio),
    planes,
    anchors,
  };
}
