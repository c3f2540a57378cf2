import {
  getAngleRad,
  getMagnitude,
  getPerpendicular,
  normalizeVector,
  scalePoint,
  type Point,
} from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import { MIN_EDGE_LENGTH_MM } from '@/domain/geometry/simpleOutline';
import { getSkew } from '@/domain/geometry/skew';
import { CONSTRUCTION_DEVIATION_RAD } from './errorModel';
import type { MergePrior } from './mergePrior';
import { propagateCovariance, type FitProblem, type Gradient } from './solver';

/** Keeps a 45° wall oblique even when it is so short that any direction is within its error. */
const MAX_SKEW_RAD = convertToRadians(40);

/** The estimate of the direction in which each edge was meant to be built. */
export interface Directions {
  anglesRad: number[];
  covariance: number[][];
}

export interface EdgePair {
  edgeIndex: number;
  referenceIndex: number;
  /** From the reference edge to the other edge. */
  angleRad: number;
  angleVariance: number;
  logPriorOdds: number;
}

function getAngleGradient(edge: Point, edgeIndex: number): Gradient {
  const normal = getPerpendicular(normalizeVector(edge));
  const lengthMm = Math.max(getMagnitude(edge), MIN_EDGE_LENGTH_MM);
  return [{ edgeIndex, derivative: scalePoint(normal, 1 / lengthMm) }];
}

/** edges is the solution of problem. */
export function estimateDirections(problem: FitProblem, edges: readonly Point[]): Directions {
  const covariance = propagateCovariance(problem, edges, getAngleGradient).to2DArray();
  covariance.forEach((row, index) => (row[index] += CONSTRUCTION_DEVIATION_RAD ** 2));
  return { anglesRad: edges.map(getAngleRad), covariance };
}

/**
 * Returns the pair that is most confidently square, or null when every skew exceeds
 * MAX_SKEW_RAD. The reference is the edge that comes first in edgeIndexes.
 */
export function findMostProbablePair(
  { anglesRad, covariance }: Directions,
  edgeIndexes: readonly number[],
  { getLogOdds }: MergePrior,
): EdgePair | null {
  let mostProbablePair: EdgePair | null = null;
  let maxLogDensity = -Infinity;
  for (const edgeIndex of edgeIndexes) {
    const row = covariance[edgeIndex];
    for (const referenceIndex of edgeIndexes) {
      if (referenceIndex === edgeIndex) break;
      const angleRad = anglesRad[edgeIndex] - anglesRad[referenceIndex];
      const skewRad = getSkew(angleRad);
      const angleVariance =
        row[edgeIndex] - 2 * row[referenceIndex] + covariance[referenceIndex][referenceIndex];
      const logPriorOdds = getLogOdds(edgeIndex, referenceIndex);
      const logDensity =
        logPriorOdds - (skewRad ** 2 / angleVariance + Math.log(angleVariance)) / 2;
      if (logDensity > maxLogDensity && Math.abs(skewRad) <= MAX_SKEW_RAD) {
        maxLogDensity = logDensity;
        mostProbablePair = { edgeIndex, referenceIndex, angleRad, angleVariance, logPriorOdds };
      }
    }
  }
  return mostProbablePair;
}

/** A Kalman update, in place, of the directions at edgeIndexes, given that pair is square. */
export function conditionDirections(
  { anglesRad, covariance }: Directions,
  edgeIndexes: readonly number[],
  pair: EdgePair,
): void {
  const pairCovariances = covariance.map((row) => row[pair.edgeIndex] - row[pair.referenceIndex]);
  for (const rowIndex of edgeIndexes) {
    const gain = pairCovariances[rowIndex] / pair.angleVariance;
    const row = covariance[rowIndex];
    anglesRad[rowIndex] -= gain * getSkew(pair.angleRad);
    for (const columnIndex of edgeIndexes) row[columnIndex] -= gain * pairCovariances[columnIndex];
  }
}
