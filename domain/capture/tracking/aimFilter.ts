import type { Vector3 } from '@/domain/geometry/vector3';
import type { Observation } from '../observation';

/** Long enough to reject the motion of a tap, and short enough to exclude the turn before it. */
const FILTER_WINDOW_MS = 250;

export type AimSample = Pick<Observation, 'cameraPosition' | 'hitPoint'>;

export interface TimedAimSample extends AimSample {
  timestampMs: number;
}

export function appendAimSample(
  samples: readonly TimedAimSample[],
  sample: TimedAimSample,
): TimedAimSample[] {
  const windowStartMs = sample.timestampMs - FILTER_WINDOW_MS;
  return [...samples.filter(({ timestampMs }) => timestampMs > windowStartMs), sample];
}

/** vectors must have an odd length. */
function getMedianVector(vectors: readonly Vector3[]): Vector3 {
  const getMedian = (axis: keyof Vector3): number =>
    vectors.map((vector) => vector[axis]).sort((a, b) => a - b)[(vectors.length - 1) / 2];
  return { x: getMedian('x'), y: getMedian('y'), z: getMedian('z') };
}

/** Returns the median of each coordinate, or null when there are no samples. */
export function getMedianSample(samples: readonly AimSample[]): AimSample | null {
  if (samples.length === 0) return null;
  // An even count would average two samples, which may lie on different surfaces.
  const oddSamples = samples.length % 2 === 0 ? samples.slice(1) : samples;
  return {
    cameraPosition: getMedianVector(oddSamples.map((sample) => sample.cameraPosition)),
    hitPoint: getMedianVector(oddSamples.map((sample) => sample.hitPoint)),
  };
}
