import type { Point } from '@/domain/geometry/point';
import { traceCorners } from '@/domain/geometry/polygon';
import { isSimpleOutline } from '@/domain/geometry/simpleOutline';
import { getLengthGradient, getSquareConstraints } from './constraints';
import { CONSTRUCTION_DEVIATION_RAD } from './errorModel';
import { estimateVarianceFactor } from './noiseLevel';
import { propagateCovariance, solveConstraints, type FitProblem } from './solver';
import { rankHypotheses, type Hypothesis } from './squaring';

/** Exact in effect, but not 0, because measured lengths can make a right angle redundant. */
const SQUARE_TOLERANCE_RAD = 1e-7;
/** Exact right angles that multiply the misfit by more than this contradict measured lengths. */
const MAX_MISFIT_RATIO = 10;
/** Above the normal distribution's 1.96, because wrong squaring decisions add heavier tails. */
const STANDARD_SCORE_95_PERCENT = 2.1;
/** Bounds the time spent on hypotheses whose solutions self-intersect. */
const MAX_HYPOTHESIS_COUNT = 4;

export interface FitOptions {
  isClosed: boolean;
  isSquaringEnabled: boolean;
}

export interface RoomFit {
  corners: Point[];
  /** The 95% half-width of each edge's length; 0 for a measured edge. */
  edgeUncertaintyMm: number[];
}

function addSquareConstraints(
  problem: FitProblem,
  { relations }: Hypothesis,
  toleranceRad: number,
): FitProblem {
  return {
    ...problem,
    getConstraints: (edges) => [
      ...problem.getConstraints(edges),
      ...getSquareConstraints(edges, relations, toleranceRad),
    ],
  };
}

/** Makes the right angles exact or, where measured lengths do not allow that, nearly so. */
function solveHypothesis(problem: FitProblem, hypothesis: Hypothesis): Point[] | null {
  const { chiSquare, constraintCount } = hypothesis.misfit;
  const exact = solveConstraints(addSquareConstraints(problem, hypothesis, SQUARE_TOLERANCE_RAD));
  if (exact && exact.chiSquare <= MAX_MISFIT_RATIO * (chiSquare + constraintCount)) {
    return exact.edges;
  }
  const asBuiltProblem = addSquareConstraints(problem, hypothesis, CONSTRUCTION_DEVIATION_RAD);
  return solveConstraints(asBuiltProblem)?.edges ?? null;
}

/** Allows for walls that are drawn square but were built slightly out of square. */
function getHalfWidths(problem: FitProblem, hypothesis: Hypothesis, edges: Point[]): number[] {
  const asBuiltProblem = addSquareConstraints(problem, hypothesis, CONSTRUCTION_DEVIATION_RAD);
  const varianceFactor = estimateVarianceFactor(hypothesis.misfit);
  return propagateCovariance(asBuiltProblem, edges, getLengthGradient)
    .diag()
    .map(
      (variance) => STANDARD_SCORE_95_PERCENT * Math.sqrt(Math.max(variance, 0) * varianceFactor),
    );
}

/** Returns the most probable simple outline that solves problem, with corner 0 at the origin. */
export function fitOutline(
  problem: FitProblem,
  { isClosed, isSquaringEnabled }: FitOptions,
): RoomFit | null {
  const solution = solveConstraints(problem);
  if (!solution) return null;
  const constraintCount = problem.getConstraints(solution.edges).length;
  const misfit = { chiSquare: solution.chiSquare, constraintCount };
  const unsquared = { relations: [], misfit, logPriorOdds: 0 };
  const ranked = isSquaringEnabled
    ? rankHypotheses(problem, solution.edges, unsquared, isClosed)
    : [];

  for (const hypothesis of [...ranked.slice(0, MAX_HYPOTHESIS_COUNT), unsquared]) {
    const edges = solveHypothesis(problem, hypothesis);
    if (!edges) continue;
    const corners = traceCorners(edges, isClosed);
    if (!isSimpleOutline(corners, isClosed)) continue;
    return { corners, edgeUncertaintyMm: getHalfWidths(problem, hypothesis, edges) };
  }
  return null;
}
