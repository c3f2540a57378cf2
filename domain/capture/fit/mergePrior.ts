import { getCrossProduct, getDotProduct, type Point } from '@/domain/geometry/point';

/** At a known noise level, two single edges merge up to this many standard deviations of skew. */
const MAX_STANDARD_SCORE = 3;
/** Users rarely mark a corner where the wall does not turn. Without this, curves are flattened. */
const STRAIGHT_CORNER_LOG_ODDS = Math.log(1 / 20);

/** Each edge starts as its own group. A group is identified by the index of its reference edge. */
export interface MergePrior {
  /** Returns the log of the prior odds that two groups are square to each other. */
  getLogOdds: (indexA: number, indexB: number) => number;
  recordMerge: (mergedIndex: number, referenceIndex: number) => void;
}

/** For each pair of edges, 1 when squaring them would straighten a corner between them, or 0. */
function countStraightCorners(edges: readonly Point[], isClosed: boolean): number[][] {
  return edges.map((a, indexA) =>
    edges.map((b, indexB) => {
      const indexDistance = Math.abs(indexA - indexB);
      const areAdjacent = indexDistance === 1 || (isClosed && indexDistance === edges.length - 1);
      return Number(areAdjacent && Math.abs(getDotProduct(a, b)) > Math.abs(getCrossProduct(a, b)));
    }),
  );
}

/**
 * A wall joins a group in proportion to the group's size, which gives a group of n edges the weight
 * (n - 1)!. Without that, noise alone splits a large outline into groups about 1° apart.
 */
export function createMergePrior(edges: readonly Point[], isClosed: boolean): MergePrior {
  const groupSizes = edges.map(() => 1);
  const straightCornerCounts = countStraightCorners(edges, isClosed);
  const logFactorials = [0];
  for (let value = 1; value < edges.length; value++) {
    logFactorials.push(logFactorials[value - 1] + Math.log(value));
  }

  function getLogOdds(indexA: number, indexB: number): number {
    const sizeA = groupSizes[indexA];
    const sizeB = groupSizes[indexB];
    return (
      MAX_STANDARD_SCORE ** 2 / 2 +
      STRAIGHT_CORNER_LOG_ODDS * straightCornerCounts[indexA][indexB] +
      logFactorials[sizeA + sizeB - 1] -
      logFactorials[sizeA - 1] -
      logFactorials[sizeB - 1]
    );
  }

  function recordMerge(mergedIndex: number, referenceIndex: number): void {
    groupSizes[referenceIndex] += groupSizes[mergedIndex];
    straightCornerCounts.forEach((row, index) => {
      row[referenceIndex] += row[mergedIndex];
      straightCornerCounts[referenceIndex][index] = row[referenceIndex];
    });
  }

  return { getLogOdds, recordMerge };
}
