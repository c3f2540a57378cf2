import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { getDistance } from '@/domain/geometry/point';
import { getEdgeLengths } from '@/domain/geometry/polygon';
import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';
import { matchCorners, matchNumbers } from '@/test/support/matchers';
import { captureOutline, RECTANGLE_MM } from '@/test/support/samplePlans';
import { fitCapture, getTurnsDeg, SKEWED_RECTANGLE_MM } from './fixtures';

const RIGHT_ANGLES = [90, 90, 90, 90];

function listMeasuredLengths(...lengthsMm: number[]) {
  return lengthsMm.map((lengthMm, edgeIndex) => ({ edgeIndex, lengthMm }));
}

describe('observations', () => {
  it('returns an exact capture of a rectangle unchanged', () => {
    expect(fitCapture(captureOutline(RECTANGLE_MM))!.corners).toEqual(
      matchCorners(RECTANGLE_MM, 6),
    );
  });

  it('needs no closing observation', () => {
    const fit = fitCapture(captureOutline(RECTANGLE_MM), { closingObservation: null })!;

    expect(fit.corners).toEqual(matchCorners(RECTANGLE_MM, 6));
  });

  it('intersects an early ray with the latest floor height', () => {
    const room = captureOutline(RECTANGLE_MM);
    // 90% of the way from the camera at (2, 0, 1.5) to corner 1.
    room.observations[1].hitPoint = { x: 3.8, y: -1.26, z: 0.15 };

    expect(fitCapture(room)!.corners).toEqual(matchCorners(RECTANGLE_MM));
  });

  it('locates an occluded corner that was guessed 156 mm off', () => {
    const room = captureOutline(RECTANGLE_MM.with(2, [4120, 2900]));
    room.observations[2].isOccluded = true;

    expect(getDistance(fitCapture(room)!.corners[2], { x: 4000, y: 3000 })).toBeLessThan(25);
  });

  it('multiplies lengths by scaleFactor', () => {
    const fit = fitCapture(captureOutline(RECTANGLE_MM), { scaleFactor: 1.02 })!;

    expect(getEdgeLengths(fit.corners, true)).toEqual(matchNumbers([4080, 3060, 4080, 3060]));
  });

  it('does not close an open chain', () => {
    const chain = RECTANGLE_MM.with(3, [2500, 3000]);

    expect(fitCapture(captureOutline(chain), { isClosed: false })).toEqual({
      corners: matchCorners(chain),
      edgeUncertaintyMm: Array(3).fill(expect.any(Number)),
    });
  });
});

describe('squaring', () => {
  it('squares walls that are square within their error', () => {
    const fit = fitCapture(captureOutline(SKEWED_RECTANGLE_MM, 33))!;

    expect(getTurnsDeg(fit.corners)).toEqual(matchNumbers(RIGHT_ANGLES, 6));
  });

  it('keeps the observed corners when it is switched off', () => {
    const fit = fitCapture(captureOutline(SKEWED_RECTANGLE_MM), { isSquaringEnabled: false })!;

    expect(fit.corners).toEqual(matchCorners(SKEWED_RECTANGLE_MM));
  });

  it('keeps a 45° bay', () => {
    const bay = RECTANGLE_MM.toSpliced(1, 0, [1000, 0], [1400, -400], [2600, -400], [3000, 0]);

    expect(getTurnsDeg(fitCapture(captureOutline(bay))!.corners)).toEqual(
      matchNumbers([90, -45, 45, 45, -45, 90, 90, 90]),
    );
  });

  it('keeps a short 45° wall between occluded corners', () => {
    const chamfered = RECTANGLE_MM.toSpliced(2, 1, [4000, 2800], [3800, 3000]);
    const room = captureOutline(chamfered);
    room.observations[2].isOccluded = true;
    room.observations[3].isOccluded = true;

    expect(fitCapture(room)!.corners).toEqual(matchCorners(chamfered));
  });

  it('keeps a wall that is 4° out of square', () => {
    const trapezoid = RECTANGLE_MM.with(2, [4210, 3000]);

    expect(fitCapture(captureOutline(trapezoid))!.corners).toEqual(matchCorners(trapezoid));
  });
});

describe('measured lengths', () => {
  const room = captureOutline(SKEWED_RECTANGLE_MM);

  it('scales the other walls with one measured wall', () => {
    const fit = fitCapture(captureOutline(RECTANGLE_MM), {
      measuredLengths: listMeasuredLengths(4080),
    })!;

    expect(getEdgeLengths(fit.corners, true)).toEqual(matchNumbers([4080, 3060, 4080, 3060], -1));
  });

  it('makes every measured wall exact', () => {
    const fit = fitCapture(room, { measuredLengths: listMeasuredLengths(4000, 3000, 4030, 3010) })!;

    expect(getEdgeLengths(fit.corners, true)).toEqual(matchNumbers([4000, 3000, 4030, 3010], 5));
  });

  it('stays within 0.5° of square when the lengths contradict right angles', () => {
    const fit = fitCapture(room, { measuredLengths: listMeasuredLengths(4000, 3000, 4020, 3010) })!;

    expect(getTurnsDeg(fit.corners)).toEqual(matchNumbers(RIGHT_ANGLES, 0));
  });

  it('stays square when the lengths make right angles redundant', () => {
    const fit = fitCapture(room, { measuredLengths: listMeasuredLengths(4000, 3000, 4000, 3000) })!;

    expect(getTurnsDeg(fit.corners)).toEqual(matchNumbers(RIGHT_ANGLES, 4));
  });

  it('reports no uncertainty for a measured wall', () => {
    expect(
      fitCapture(room, { measuredLengths: listMeasuredLengths(4000) })!.edgeUncertaintyMm[0],
    ).toBe(0);
  });

  it('more than halves the uncertainty of another wall', () => {
    const fit = fitCapture(room, { measuredLengths: listMeasuredLengths(4000) })!;

    expect(fit.edgeUncertaintyMm[1]).toBeLessThan(fitCapture(room)!.edgeUncertaintyMm[1] / 2);
  });

  it('returns null for lengths that no polygon has', () => {
    expect(
      fitCapture(room, { measuredLengths: listMeasuredLengths(4000, 3000, 4000, 12000) }),
    ).toBeNull();
  });
});

describe('degenerate input', () => {
  it.each([
    ['a triangle', RECTANGLE_MM.slice(0, 3)],
    ['a corner in the middle of a wall', RECTANGLE_MM.toSpliced(1, 0, [1500, 0])],
  ])('fits %s', (_, cornersMm) => {
    expect(fitCapture(captureOutline(cornersMm))!.corners).toEqual(matchCorners(cornersMm));
  });

  it.each([
    ['at floor height', { x: 2, y: -1.4, z: 1.5 }],
    ['below the floor', { x: 2, y: -2, z: 1.5 }],
    ['directly above a corner', { x: 0, y: 0, z: 0 }],
  ])('gives finite results for a camera %s', (_, cameraPosition) => {
    const room = captureOutline(RECTANGLE_MM);
    for (const observation of room.observations) observation.cameraPosition = cameraPosition;

    const fit = fitCapture(room)!;

    expect(fit.corners).toEqual(matchCorners(RECTANGLE_MM));
    expect(fit.edgeUncertaintyMm.every(Number.isFinite)).toBe(true);
  });

  it.each([
    ['two corners', RECTANGLE_MM.slice(0, 2)],
    ['coincident corners', Array(4).fill([500, 500])],
    ['collinear corners', [0, 1000, 3000].map((x) => [x, 0])],
    ['crossed long walls', [0, 2, 1, 3].map((index) => RECTANGLE_MM[index])],
  ])('returns null for %s', (_, cornersMm) => {
    expect(fitCapture(captureOutline(cornersMm))).toBeNull();
  });
});

describe('crossings that noise can cause', () => {
  // prettier-ignore
  it.each([
    ['the ends of a short wall', [[1000, 0], [1600, -800], [1550, -800], [2200, 0]]],
    ['the faces of a partition', [[2000, 0], [2000, 1000], [1960, 1000], [1960, -500], [4000, -500]]],
  ])('are undone when %s were observed in reverse order', (_, featureMm) => {
    const room = captureOutline([[0, 0], ...featureMm, [4000, 3000], [0, 3000]]);

    expect(hasSelfIntersection(fitCapture(room)!.corners, true)).toBe(false);
  });

  it('do not include a 600 x 400 outline marked out of order', () => {
    const corners = getRectangleCorners(0, 0, 600, 400);

    expect(fitCapture(captureOutline([0, 2, 1, 3].map((index) => corners[index])))).toBeNull();
  });
});
