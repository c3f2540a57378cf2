import { createRandomSource, sampleGaussian } from '@/dev/samples/random';
import { rotatePoint } from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import {
  addVectors,
  getVectorDistance,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/domain/geometry/vector3';

// Standard deviations at noiseLevel 1. Drift grows with the square root of the distance moved.
const SCALE_DEVIATION = 0.015;
const HORIZONTAL_DRIFT_M_PER_SQRT_M = 0.012;
const VERTICAL_DRIFT_M_PER_SQRT_M = 0.006;
const HEADING_DRIFT_RAD_PER_SQRT_M = convertToRadians(0.15);
const AIM_DEVIATION_RAD = convertToRadians(0.3);
const FLOOR_BIAS_DEVIATION_M = 0.025;
const FLOOR_TRANSIENT_DEVIATION_M = 0.04;
const OCCLUSION_DEVIATION_M = 0.09;

const FLOOR_TRANSIENT_DECAY_DISTANCE_M = 4;

export interface TrackerOptions {
  seed: number;
  /** Multiplies every standard deviation; 0 is exact tracking. */
  noiseLevel: number;
  /** The initial camera position, at which the true and tracked frames coincide. */
  startPosition: Vector3;
}

/** Maps the true world to the world that a drifting AR tracker reports. */
export interface NoisyTracker {
  /** Accumulates drift for the distance moved; a stationary camera adds none. */
  moveCamera(truePosition: Vector3): void;
  /** Where the tracker currently locates truePoint, which may be the camera itself. */
  trackPoint(truePoint: Vector3): Vector3;
  trackDirection(trueDirection: Vector3): Vector3;
  estimateFloorHeight(trueFloorHeightM: number): number;
  /** Adds independent sideways and pitch errors to direction, and returns a unit vector. */
  jitterAim(direction: Vector3): Vector3;
  /** Where a user would guess that an occluded corner is, in the true world. */
  guessOccludedCorner(trueCorner: Vector3): Vector3;
}

function rotateHeading(vector: Vector3, angleRad: number): Vector3 {
  const { x, y } = rotatePoint({ x: vector.x, y: vector.z }, angleRad);
  return { x, y: vector.y, z: y };
}

export function createNoisyTracker(options: TrackerOptions): NoisyTracker {
  const { seed, noiseLevel, startPosition } = options;
  const getRandom = createRandomSource(seed);
  const sampleError = (deviation: number): number =>
    sampleGaussian(getRandom, deviation * noiseLevel);

  const scale = 1 + sampleError(SCALE_DEVIATION);
  const floorBiasM = sampleError(FLOOR_BIAS_DEVIATION_M);
  let floorTransientM = sampleError(FLOOR_TRANSIENT_DEVIATION_M);
  let headingErrorRad = 0;
  let trueCamera = startPosition;
  let trackedCamera = startPosition;

  function trackDirection(trueDirection: Vector3): Vector3 {
    return rotateHeading(trueDirection, headingErrorRad);
  }

  function trackPoint(truePoint: Vector3): Vector3 {
    const offset = trackDirection(subtractVectors(truePoint, trueCamera));
    return addVectors(trackedCamera, scaleVector(offset, scale));
  }

  function moveCamera(truePosition: Vector3): void {
    const distanceM = getVectorDistance(trueCamera, truePosition);
    const sqrtDistance = Math.sqrt(distanceM);
    headingErrorRad += sampleError(HEADING_DRIFT_RAD_PER_SQRT_M * sqrtDistance);
    floorTransientM *= Math.exp(-distanceM / FLOOR_TRANSIENT_DECAY_DISTANCE_M);
    trackedCamera = addVectors(trackPoint(truePosition), {
      x: sampleError(HORIZONTAL_DRIFT_M_PER_SQRT_M * sqrtDistance),
      y: sampleError(VERTICAL_DRIFT_M_PER_SQRT_M * sqrtDistance),
      z: sampleError(HORIZONTAL_DRIFT_M_PER_SQRT_M * sqrtDistance),
    });
    trueCamera = truePosition;
  }

  function estimateFloorHeight(trueFloorHeightM: number): number {
    const scaleErrorM = (scale - 1) * (trueFloorHeightM - startPosition.y);
    return trueFloorHeightM + scaleErrorM + floorBiasM + floorTransientM;
  }

  function jitterAim({ x, y, z }: Vector3): Vector3 {
    const pitchRad = Math.atan2(y, Math.hypot(x, z)) + sampleError(AIM_DEVIATION_RAD);
    const sidewaysRad = sampleError(AIM_DEVIATION_RAD);
    const direction = {
      x: Math.cos(pitchRad) * Math.cos(sidewaysRad),
      y: Math.sin(pitchRad) * Math.cos(sidewaysRad),
      z: Math.sin(sidewaysRad),
    };
    return rotateHeading(direction, Math.atan2(z, x));
  }

  function guessOccludedCorner(trueCorner: Vector3): Vector3 {
    return addVectors(trueCorner, {
      x: sampleError(OCCLUSION_DEVIATION_M),
      y: 0,
      z: sampleError(OCCLUSION_DEVIATION_M),
    });
  }

  return {
    moveCamera,
    trackPoint,
    trackDirection,
    estimateFloorHeight,
    jitterAim,
    guessOccludedCorner,
  };
}
