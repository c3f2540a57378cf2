import { generateSteppedRoom } from '@/dev/samples/generateRoom';
import { simulateCapture } from '@/dev/samples/simulateCapture';
import { getEdgeLengths } from '@/domain/geometry/polygon';
import { matchCorners, matchNumbers } from '@/test/support/matchers';
import { captureOutline } from '@/test/support/samplePlans';
import { fitCapture, getTurnsDeg } from './fixtures';

/** 49 steps of 1500 mm, between two walls of 73,500 mm. */
const trueRoom = generateSteppedRoom(100);
const cornersMm = trueRoom.corners.map(({ x, y }) => [x, y]);
const [exactCapture] = simulateCapture([trueRoom], { seed: 1, noiseLevel: 0 });

it.each([
  ['a closing observation', {}],
  ['no closing observation', { closingObservation: null }],
  ['open ends', { isClosed: false }],
])('returns an exact capture with %s unchanged', (_, fields) => {
  expect(fitCapture(exactCapture, fields)!.corners).toEqual(matchCorners(cornersMm));
});

it('squares a noisy capture across the boundaries of its sections', () => {
  const [capture] = simulateCapture([trueRoom], { seed: 2, noiseLevel: 1 });

  expect(getTurnsDeg(fitCapture(capture)!.corners).map(Math.abs)).toEqual(
    matchNumbers(Array(100).fill(90)),
  );
});

it('does not square when squaring is switched off', () => {
  const skewedCornersMm = cornersMm.with(0, [25, 0]);

  const fit = fitCapture(captureOutline(skewedCornersMm), { isSquaringEnabled: false })!;

  expect(fit.corners).toEqual(matchCorners(skewedCornersMm));
});

describe('a measured length that is 2% longer than captured', () => {
  const measuredLengths = [{ edgeIndex: 0, lengthMm: 74_970 }];
  const lengthsMm = getEdgeLengths(fitCapture(exactCapture, { measuredLengths })!.corners, true);

  it('is exact', () => {
    expect(lengthsMm[0]).toBeCloseTo(74_970);
  });

  it('scales a wall of another section', () => {
    expect(lengthsMm[51]).toBeCloseTo(1530, -1);
  });
});
