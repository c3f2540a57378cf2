import type { Matrix } from 'ml-matrix';
import { getDistance, type Point } from '@/domain/geometry/point';

const MAX_STANDARD_SCORE = 3;
const MAX_SWAP_COUNT = 3;

/**
 * The ends of an edge that is no longer than its own error can be observed in reverse order, which
 * makes the adjacent edges cross. Returns points with the ends of one such edge swapped, for each
 * of the likeliest edges.
 */
export function listSwappedPoints(points: Point[], edgeCovariance: Matrix): Point[][] {
  const variances = edgeCovariance.diag();
  return points
    .slice(0, variances.length / 2)
    .map((start, index) => {
      const endIndex = (index + 1) % points.length;
      const deviationMm = Math.sqrt(variances[2 * index] + variances[2 * index + 1]);
      return {
        swappedPoints: points.with(index, points[endIndex]).with(endIndex, start),
        standardScore: getDistance(start, points[endIndex]) / deviationMm,
      };
    })
    .filter(({ standardScore }) => standardScore < MAX_STANDARD_SCORE)
    .sort((a, b) => a.standardScore - b.standardScore)
    .slice(0, MAX_SWAP_COUNT)
    .map(({ swappedPoints }) => swappedPoints);
}
