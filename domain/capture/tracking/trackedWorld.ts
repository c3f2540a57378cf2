import { getVectorDistance } from '@/domain/geometry/vector3';
import type { ArFrame } from '../arFrame';
import type { Aim, AimStatus } from './aim';
import { appendAimSample, type TimedAimSample } from './aimFilter';
import type { AnchorPositions } from './anchoredPoint';
import { selectFloor, type Floor } from './floor';
import { isCameraTooLow } from './floorPlane';

/** An anchor that moves further than this between frames indicates a tracking correction. */
const CORRECTION_THRESHOLD_M = 0.01;

type TrackingProblem =
  | 'notAvailable'
  | 'initializing'
  | 'excessiveMotion'
  | 'insufficientLight'
  | 'insufficientFeatures'
  | 'relocalizing';

export type ArStatus = AimStatus | TrackingProblem;

export interface AimContext {
  frame: ArFrame;
  floor: Floor | null;
  anchorPositions: AnchorPositions;
}

/** What a screen is currently asking the user to aim at. */
export interface AimPolicy {
  isFloorLocked: boolean;
  resolveAim: (context: AimContext) => Aim;
}

/** Everything that the frames up to and including `frame` establish. */
export interface TrackedWorld extends AimContext {
  status: ArStatus;
  aimPoint: Aim['point'];
  aimSamples: TimedAimSample[];
}

function getTrackingProblem({ trackingState, trackingFailureReason }: ArFrame): TrackingProblem {
  if (trackingState === 'notAvailable' || trackingFailureReason === 'cameraUnavailable') {
    return 'notAvailable';
  }
  return trackingFailureReason ?? 'initializing';
}

function hasTrackingCorrection(frame: ArFrame, previousPositions: AnchorPositions): boolean {
  const anchor = frame.anchors.at(-1);
  const previousPosition = anchor && previousPositions.get(anchor.id);
  if (!anchor || !previousPosition) return false;
  return getVectorDistance(previousPosition, anchor.position) > CORRECTION_THRESHOLD_M;
}

/** Only normally tracked frames update the floor and the anchors. */
export function trackFrame(
  previous: TrackedWorld | null,
  frame: ArFrame,
  policy: AimPolicy,
): TrackedWorld {
  const previousFloor = previous?.floor ?? null;
  // An anchor that the platform no longer lists retains its last position.
  const anchorPositions = new Map(previous?.anchorPositions);
  if (frame.trackingState !== 'normal') {
    const status = getTrackingProblem(frame);
    return { frame, floor: previousFloor, anchorPositions, status, aimPoint: null, aimSamples: [] };
  }

  // Samples from before a correction are in obsolete world coordinates.
  const samples =
    previous && !hasTrackingCorrection(frame, anchorPositions) ? previous.aimSamples : [];
  for (const { id, position } of frame.anchors) anchorPositions.set(id, position);

  const floor = selectFloor(previousFloor, frame, policy.isFloorLocked);
  const { status: aimStatus, point } = policy.resolveAim({ frame, floor, anchorPositions });
  const status = aimStatus === 'noFloor' && isCameraTooLow(frame) ? 'cameraTooLow' : aimStatus;
  const { timestampMs, cameraPosition } = frame;
  const aimSamples = point
    ? appendAimSample(samples, { timestampMs, cameraPosition, hitPoint: point })
    : [];
  return { frame, floor, anchorPositions, status, aimPoint: point, aimSamples };
}

/** Invalidates the camera pose and the aim, and retains the floor and the anchors. */
export function suspendWorld(world: TrackedWorld): TrackedWorld {
  const frame: ArFrame = { ...world.frame, trackingState: 'notAvailable' };
  return { ...world, frame, status: 'notAvailable', aimPoint: null, aimSamples: [] };
}
