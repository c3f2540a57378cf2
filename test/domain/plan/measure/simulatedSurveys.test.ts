import { appendCapture } from '@/dev/samples/appendCapture';
import { simulateCapture } from '@/dev/samples/simulateCapture';
import { getEdgeLengths } from '@/domain/geometry/polygon';
import { matchNumbers } from '@/test/support/matchers';
import { RECTANGLE_MM } from '@/test/support/samplePlans';
import { typeLengths } from './typeLengths';

/** A 60 mm partition projects from the first wall, and its base is occluded. */
const trueRoom = {
  corners: RECTANGLE_MM.toSpliced(1, 0, [2000, 0], [2000, 1000], [2060, 1000], [2060, 0]).map(
    ([x, y]) => ({ x, y }),
  ),
  occludedCornerIndexes: [1, 4],
};
/** Each is up to 3 mm from the true length. */
const READINGS_MM = [2002, 999, 61, 1002, 1938, 3001, 3997, 2999];

it('accepts a reading for every wall of 40 noisy captures', () => {
  const lengths = [...READINGS_MM.entries()].reverse();

  const results = Array.from({ length: 40 }, (_, seed) => {
    const plan = appendCapture(simulateCapture([trueRoom], { seed, noiseLevel: 1 }));
    return getEdgeLengths(typeLengths(plan, ...lengths).rooms[0].corners, true);
  });

  expect(results).toEqual(Array(40).fill(matchNumbers(READINGS_MM)));
});
