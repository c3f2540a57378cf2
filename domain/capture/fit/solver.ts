import { LuDecomposition, Matrix } from 'ml-matrix';
import { getDistance, getDotProduct, subtractPoints, type Point } from '@/domain/geometry/point';
import { sumValues } from '@/domain/geometry/scalar';

const MAX_ITERATION_COUNT = 30;
const CONVERGENCE_STEP_MM = 0.01;
const MAX_EXACT_RESIDUAL_MM = 0.001;

/** The nonzero derivatives of a scalar with respect to the edge vectors. */
export type Gradient = { edgeIndex: number; derivative: Point }[];

/** The requirement that residualMm is zero, evaluated at some edge vectors. */
export interface Constraint {
  residualMm: number;
  gradient: Gradient;
  /** The standard deviation allowed for residualMm; 0 is exact. */
  toleranceMm: number;
}

export interface FitProblem {
  /** The vector from the start to the end of each edge, before any constraint is applied. */
  observedEdges: Point[];
  /** Of observedEdges, in mm², ordered x0, y0, x1, y1 and so on. */
  covariance: Matrix;
  getConstraints: (edges: readonly Point[]) => Constraint[];
}

export interface Solution {
  edges: Point[];
  /** The squared Mahalanobis distance from observedEdges to edges. */
  chiSquare: number;
}

function createColumnMatrix(gradients: readonly Gradient[], rowCount: number): Matrix {
  const matrix = new Matrix(rowCount, gradients.length);
  gradients.forEach((gradient, columnIndex) => {
    for (const { edgeIndex, derivative } of gradient) {
      matrix.set(2 * edgeIndex, columnIndex, derivative.x);
      matrix.set(2 * edgeIndex + 1, columnIndex, derivative.y);
    }
  });
  return matrix;
}

/**
 * For covariance C, Jacobian J and tolerances T, returns C Jᵀ and the factorized J C Jᵀ + T².
 * transposeMultiply skips the zeros of its receiver, so the sparse Jᵀ is always the receiver.
 */
function createNormalEquations(
  covariance: Matrix,
  constraints: readonly Constraint[],
): { crossCovariance: Matrix; residualCovariance: LuDecomposition } {
  const gradients = createColumnMatrix(
    constraints.map(({ gradient }) => gradient),
    covariance.rows,
  );
  const crossCovariance = gradients.transposeMultiply(covariance).transpose();
  const matrix = gradients.transposeMultiply(crossCovariance);
  constraints.forEach(({ toleranceMm }, index) => {
    matrix.set(index, index, matrix.get(index, index) + toleranceMm ** 2);
  });
  return { crossCovariance, residualCovariance: new LuDecomposition(matrix) };
}

/** One Gauss-Newton step: solves the constraints as linearized at currentEdges. */
function solveLinearized(
  { observedEdges, covariance, getConstraints }: FitProblem,
  currentEdges: readonly Point[],
): Solution | null {
  const constraints = getConstraints(currentEdges);
  const { crossCovariance, residualCovariance } = createNormalEquations(covariance, constraints);
  if (residualCovariance.isSingular()) return null;

  const offsets = observedEdges.map((edge, index) => subtractPoints(edge, currentEdges[index]));
  const observedResiduals = Matrix.columnVector(
    constraints.map(
      ({ residualMm, gradient }) =>
        residualMm +
        sumValues(gradient.map((term) => getDotProduct(term.derivative, offsets[term.edgeIndex]))),
    ),
  );
  const multipliers = residualCovariance.solve(observedResiduals);
  const errors = crossCovariance.mmul(multipliers).to1DArray();
  return {
    edges: observedEdges.map(({ x, y }, index) => ({
      x: x - errors[2 * index],
      y: y - errors[2 * index + 1],
    })),
    chiSquare: multipliers.dot(observedResiduals),
  };
}

function isViolated({ residualMm, toleranceMm }: Constraint): boolean {
  return toleranceMm === 0 && Math.abs(residualMm) > MAX_EXACT_RESIDUAL_MM;
}

/**
 * Generalized least squares: returns the edge vectors that satisfy the constraints at the least
 * Mahalanobis distance from observedEdges, or null when the iteration finds none.
 */
export function solveConstraints(problem: FitProblem): Solution | null {
  let edges = problem.observedEdges;
  for (let iterationIndex = 0; iterationIndex < MAX_ITERATION_COUNT; iterationIndex++) {
    const solution = solveLinearized(problem, edges);
    if (!solution) return null;
    const hasConverged = edges.every(
      (edge, index) => getDistance(edge, solution.edges[index]) < CONVERGENCE_STEP_MM,
    );
    if (hasConverged) {
      return problem.getConstraints(solution.edges).some(isViolated) ? null : solution;
    }
    edges = solution.edges;
  }
  return null;
}

/** Returns the covariance of one scalar per edge, such as its length, at the solution edges. */
export function propagateCovariance(
  { covariance, getConstraints }: FitProblem,
  edges: readonly Point[],
  getGradient: (edge: Point, edgeIndex: number) => Gradient,
): Matrix {
  const constraints = getConstraints(edges);
  const { crossCovariance, residualCovariance } = createNormalEquations(covariance, constraints);
  const gradients = createColumnMatrix(edges.map(getGradient), covariance.rows);
  const prior = gradients.transposeMultiply(gradients.transposeMultiply(covariance).transpose());
  const coupling = gradients.transposeMultiply(crossCovariance).transpose();
  return prior.sub(coupling.transposeMultiply(residualCovariance.solve(coupling)));
}
