import { rotatePoint } from '@/domain/geometry/point';
import { getRectangleCorners } from './buildPlan';
import { sampleGaussian, type RandomSource } from './random';
import type { TrueRoom } from './simulateCapture';

const OCCLUSION_PROBABILITY = 0.2;
const STEP_SIZE_MM = 1500;

type Outline = [number, number][];

export interface RoomFamily {
  isOblique: boolean;
  /** The standard deviation of each corner from its nominal position, per axis. */
  constructionErrorMm: number;
}

/** Returns the corners that replace the origin corner of a rectangle: none, a notch or a recess. */
function listRectilinearFeatures(widthMm: number, depthMm: number): Outline[] {
  const notch = getRectangleCorners(0, 0, widthMm, depthMm).slice(1).reverse();
  const [recessStart, ...recess] = getRectangleCorners(600, 0, widthMm, -depthMm);
  return [[[0, 0]], notch, [[0, 0], recessStart, ...recess.reverse()]];
}

/** Likewise a slanted wall, a chamfer or a 45° bay. */
// prettier-ignore
function listObliqueFeatures(widthMm: number, depthMm: number): Outline[] {
  return [
    [[widthMm, 0]],
    [[0, depthMm], [widthMm, 0]],
    [[0, 0], [400, 0], [900, -500], [1800, -500], [2300, 0]],
  ];
}

/** Generates a room of 4 to 8 corners, 2.7 to 6.7 m wide, at a random heading. */
export function generateRoom(family: RoomFamily, getRandom: RandomSource): TrueRoom {
  const listFeatures = family.isOblique ? listObliqueFeatures : listRectilinearFeatures;
  const features = listFeatures(300 + getRandom() * 1200, 300 + getRandom() * 900);
  const feature = features[Math.floor(getRandom() * features.length)];
  const rectangle = getRectangleCorners(0, 0, 2700 + getRandom() * 4000, 2200 + getRandom() * 2500);
  const headingRad = getRandom() * 2 * Math.PI;
  const sampleErrorMm = (): number => sampleGaussian(getRandom, family.constructionErrorMm);
  const corners = [...feature, ...rectangle.slice(1)].map(([x, y]) =>
    rotatePoint({ x: x + sampleErrorMm(), y: y + sampleErrorMm() }, headingRad),
  );
  const occludedCornerIndexes = [...corners.keys()].filter(
    () => getRandom() < OCCLUSION_PROBABILITY,
  );
  return { corners, occludedCornerIndexes };
}

/** Generates a right-angled outline with one stepped side. cornerCount must be even. */
export function generateSteppedRoom(cornerCount: number): TrueRoom {
  const stepCount = cornerCount / 2 - 1;
  const steps = Array.from({ length: stepCount }, (_, index) => {
    const x = (stepCount - index) * STEP_SIZE_MM;
    return [index, index + 1].map((row) => ({ x, y: row * STEP_SIZE_MM }));
  });
  return {
    corners: [{ x: 0, y: 0 }, ...steps.flat(), { x: 0, y: stepCount * STEP_SIZE_MM }],
    occludedCornerIndexes: [2],
  };
}
