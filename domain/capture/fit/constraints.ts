import {
  getCrossProduct,
  getDotProduct,
  getMagnitude,
  getPerpendicular,
  normalizeVector,
  scalePoint,
  sumPoints,
  type Point,
} from '@/domain/geometry/point';
import type { Constraint, Gradient } from './solver';

export interface EdgeLength {
  edgeIndex: number;
  lengthMm: number;
}

/** States that one edge is parallel or perpendicular to another. */
export interface SquareRelation {
  edgeIndex: number;
  referenceIndex: number;
  isPerpendicular: boolean;
}

export function getLengthGradient(edge: Point, edgeIndex: number): Gradient {
  return [{ edgeIndex, derivative: normalizeVector(edge) }];
}

/** The edge vectors of a closed room sum to zero, on each axis. */
export function getClosureConstraints(edges: readonly Point[]): Constraint[] {
  const gap = sumPoints(edges);
  return [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ].map((axis) => ({
    residualMm: getDotProduct(gap, axis),
    gradient: edges.map((_, edgeIndex) => ({ edgeIndex, derivative: axis })),
    toleranceMm: 0,
  }));
}

export function getLengthConstraints(
  edges: readonly Point[],
  lengths: readonly EdgeLength[],
): Constraint[] {
  return lengths.map(({ edgeIndex, lengthMm }) => ({
    residualMm: getMagnitude(edges[edgeIndex]) - lengthMm,
    gradient: getLengthGradient(edges[edgeIndex], edgeIndex),
    toleranceMm: 0,
  }));
}

/**
 * The residual is the edge's component normal to its required direction. An angle would be a worse
 * residual: where measured lengths force a skew, the solver could reduce it by stretching the room.
 */
export function getSquareConstraints(
  edges: readonly Point[],
  relations: readonly SquareRelation[],
  toleranceRad: number,
): Constraint[] {
  return relations.map(({ edgeIndex, referenceIndex, isPerpendicular }) => {
    const edge = edges[edgeIndex];
    const referenceDirection = normalizeVector(edges[referenceIndex]);
    const referenceNormal = getPerpendicular(referenceDirection);
    const normal = isPerpendicular ? referenceDirection : referenceNormal;
    const lengthRatio = getCrossProduct(normal, edge) / getMagnitude(edges[referenceIndex]);
    return {
      residualMm: getDotProduct(edge, normal),
      gradient: [
        { edgeIndex, derivative: normal },
        { edgeIndex: referenceIndex, derivative: scalePoint(referenceNormal, lengthRatio) },
      ],
      toleranceMm: toleranceRad * getMagnitude(edge),
    };
  });
}
