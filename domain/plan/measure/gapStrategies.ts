import { Matrix } from 'ml-matrix';
import { getClosureConstraints, getLengthConstraints } from '@/domain/capture/fit/constraints';
import { solveConstraints } from '@/domain/capture/fit/solver';
import {
  getCrossProduct,
  getDotProduct,
  getMagnitude,
  getRotationBetween,
  normalizeVector,
  offsetPoint,
  subtractPoints,
  sumPoints,
  type Point,
} from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';

/** Edges that cross at less than 20° would stretch by several times the gap. */
const MIN_CROSSING_SINE = Math.sin(convertToRadians(20));

/**
 * Takes edge vectors whose sum is a gap instead of zero. Returns each solution that closes the
 * gap while only the edges at freeIndexes change length.
 */
type GapStrategy = (edges: Point[], freeIndexes: number[]) => Point[][];

/** Subtracts the whole gap from one edge. */
function adjustOneEdge(edges: Point[], freeIndexes: number[]): Point[][] {
  const gap = sumPoints(edges);
  return freeIndexes.map((index) => edges.with(index, subtractPoints(edges[index], gap)));
}

/** An edge and the next free edge that crosses it change length; no edge turns. */
function stretchTwoEdges(edges: Point[], freeIndexes: number[]): Point[][] {
  const gap = sumPoints(edges);
  const directions = edges.map(normalizeVector);
  const stretchEdge = (index: number, otherIndex: number): Point => {
    const gapComponentMm =
      getCrossProduct(gap, directions[otherIndex]) /
      getCrossProduct(directions[index], directions[otherIndex]);
    return offsetPoint(edges[index], directions[index], -gapComponentMm);
  };

  return freeIndexes.flatMap((firstIndex, freeListIndex) => {
    const secondIndex = [...freeIndexes.slice(freeListIndex), ...freeIndexes].find(
      (index) =>
        Math.abs(getCrossProduct(directions[firstIndex], directions[index])) >= MIN_CROSSING_SINE,
    );
    if (secondIndex === undefined) return [];
    const closedEdges = edges
      .with(firstIndex, stretchEdge(firstIndex, secondIndex))
      .with(secondIndex, stretchEdge(secondIndex, firstIndex));
    const hasReversal = closedEdges.some((edge, index) => getDotProduct(edge, edges[index]) <= 0);
    return hasReversal ? [] : [closedEdges];
  });
}

/** Distributes the gap over all edges in proportion to their lengths, like the compass rule. */
function adjustAllEdges(edges: Point[], freeIndexes: number[]): Point[][] {
  const fixedLengths = edges
    .map((edge, edgeIndex) => ({ edgeIndex, lengthMm: getMagnitude(edge) }))
    .filter(({ edgeIndex }) => !freeIndexes.includes(edgeIndex));
  const variances = edges.flatMap((edge) => Array(2).fill(getMagnitude(edge)));
  const solution = solveConstraints({
    observedEdges: edges,
    covariance: Matrix.diag(variances),
    getConstraints: (currentEdges) => [
      ...getClosureConstraints(currentEdges),
      ...getLengthConstraints(currentEdges, fixedLengths),
    ],
  });
  return solution ? [solution.edges] : [];
}

function limitTurns(closeGap: GapStrategy, maxTurnDeg: number): GapStrategy {
  const maxTurnRad = convertToRadians(maxTurnDeg);
  return (edges, freeIndexes) =>
    closeGap(edges, freeIndexes).filter((candidate) =>
      candidate.every(
        (edge, index) => Math.abs(getRotationBetween(edges[index], edge)) <= maxTurnRad,
      ),
    );
}

/** From the least to the most disruptive. */
export const GAP_STRATEGIES: GapStrategy[] = [
  // Every angle is retained.
  limitTurns(adjustOneEdge, 0.001),
  stretchTwoEdges,
  // Readings that disagree by a few millimetres.
  limitTurns(adjustOneEdge, 1),
  limitTurns(adjustAllEdges, 1),
  // Lengths that describe a different shape.
  limitTurns(adjustOneEdge, 45),
  adjustAllEdges,
];
