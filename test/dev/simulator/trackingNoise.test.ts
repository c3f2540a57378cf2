import { createNoisyTracker } from '@/dev/simulator/trackingNoise';

const DESTINATION = { x: 0, y: 0, z: 4 };

function walkFourMetres(seed: number, noiseLevel: number, stepCount = 1) {
  const tracker = createNoisyTracker({ seed, noiseLevel, startPosition: { x: 0, y: 0, z: 0 } });
  for (let step = 1; step <= stepCount; step++)
    tracker.moveCamera({ x: 0, y: 0, z: (4 * step) / stepCount });
  return tracker;
}

it('is exact at noise level 0', () => {
  expect(walkFourMetres(1, 0).trackPoint({ x: 1, y: -1.4, z: 5 })).toEqual({ x: 1, y: -1.4, z: 5 });
});

it('does not drift while the camera is stationary', () => {
  const tracker = walkFourMetres(1, 1);
  const position = tracker.trackPoint(DESTINATION);

  tracker.moveCamera(DESTINATION);

  expect(tracker.trackPoint(DESTINATION)).toEqual(position);
});

it.each([1, 100])('drifts 12 mm vertically over 4 m in %d steps', (stepCount) => {
  const errorsM = Array.from(
    { length: 900 },
    (_, seed) => walkFourMetres(seed, 1, stepCount).trackPoint(DESTINATION).y,
  );

  const rootMeanSquareMm = (1000 * Math.hypot(...errorsM)) / Math.sqrt(errorsM.length);

  expect(Math.abs(rootMeanSquareMm - 12)).toBeLessThan(1);
});
