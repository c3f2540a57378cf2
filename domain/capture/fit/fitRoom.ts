import type { RoomCapture } from '@/domain/capture/observation';
import { convertToPlanPoint } from '@/domain/capture/worldSpace';
import { getEdgeVectors, sumPoints, traceCorners } from '@/domain/geometry/edgeVectors';
import { addPoints, scalePoint, subtractPoints, type Point } from '@/domain/geometry/point';
import { sumValues } from '@/domain/geometry/scalar';
import { isSimpleOutline } from '@/domain/geometry/simpleOutline';
import {
  getClosureConstraints,
  getLengthConstraints,
  getLengthGradient,
  getSquareConstraints,
  type EdgeLength,
} from './constraints';
import { CONSTRUCTION_DEVIATION_RAD, getEdgeCovariance } from './errorModel';
import { estimateVarianceFactor } from './noiseLevel';
import { createSightings, type Sighting } from './sightings';
import { propagateCovariance, solveConstraints, type Problem } from './solver';
import { rankHypotheses, type Hypothesis } from './squaring';

/** Exact in effect, but not 0, so that right angles yield to measured lengths that conflict. */
const SQUARE_TOLERANCE_RAD = 1e-7;
const STANDARD_SCORE_95_PERCENT = 1.96;
/** In the room's position, relative to a visible corner: about the ratio of their variances. */
const OCCLUDED_CORNER_WEIGHT = 0.1;
/** Bounds the time spent on hypotheses whose solutions self-intersect. */
const MAX_HYPOTHESIS_COUNT = 4;

export interface FitInput extends Pick<
  RoomCapture,
  'observations' | 'closingObservation' | 'isSquaringEnabled' | 'scaleFactor'
> {
  isClosed: boolean;
  measuredLengths: EdgeLength[];
}

export interface RoomFit {
  /** In observation order, in millimetres, at the room's position in the AR world. */
  corners: Point[];
  /** The 95% half-width of each edge's length; 0 for a measured edge. */
  edgeUncertaintyMm: number[];
}

function addSquareConstraints(
  problem: Problem,
  { relations }: Hypothesis,
  toleranceRad: number,
): Problem {
  return {
    ...problem,
    getConstraints: (edges) => [
      ...problem.getConstraints(edges),
      ...getSquareConstraints(edges, relations, toleranceRad),
    ],
  };
}

/** Allows for walls that are drawn square but were built slightly out of square. */
function getHalfWidths(problem: Problem, hypothesis: Hypothesis, edges: Point[]): number[] {
  const asBuiltProblem = addSquareConstraints(problem, hypothesis, CONSTRUCTION_DEVIATION_RAD);
  const varianceFactor = estimateVarianceFactor(hypothesis.misfit);
  return propagateCovariance(asBuiltProblem, edges, getLengthGradient)
    .diag()
    .map(
      (variance) => STANDARD_SCORE_95_PERCENT * Math.sqrt(Math.max(variance, 0) * varianceFactor),
    );
}

/** Returns the most probable valid outline, with corner 0 at the origin. */
function fitOutline(problem: Problem, input: FitInput): RoomFit | null {
  const solution = solveConstraints(problem);
  if (!solution) return null;
  const constraintCount = problem.getConstraints(solution.edges).length;
  const unsquared = { relations: [], misfit: { chiSquare: solution.chiSquare, constraintCount } };
  const ranked = input.isSquaringEnabled ? rankHypotheses(problem, solution.edges, unsquared) : [];

  for (const hypothesis of [...ranked.slice(0, MAX_HYPOTHESIS_COUNT), unsquared]) {
    const squaredProblem = addSquareConstraints(problem, hypothesis, SQUARE_TOLERANCE_RAD);
    const edges = solveConstraints(squaredProblem)?.edges;
    if (!edges) continue;
    const corners = traceCorners(edges, input.isClosed);
    if (!isSimpleOutline(corners, input.isClosed)) continue;

    const edgeUncertaintyMm = getHalfWidths(problem, hypothesis, edges);
    for (const { edgeIndex } of input.measuredLengths) edgeUncertaintyMm[edgeIndex] = 0;
    return { corners, edgeUncertaintyMm };
  }
  return null;
}

function translateOntoSightings(corners: Point[], sightings: Sighting[]): Point[] {
  const weights = corners.map((_, index) =>
    sightings[index].isOccluded ? OCCLUDED_CORNER_WEIGHT : 1,
  );
  const weightedOffsets = corners.map((corner, index) =>
    scalePoint(subtractPoints(sightings[index].corner, corner), weights[index]),
  );
  const translation = scalePoint(sumPoints(weightedOffsets), 1 / sumValues(weights));
  return corners.map((corner) => addPoints(corner, translation));
}

/**
 * Fits an outline to the observations by generalized least squares; docs/accuracy.md describes the
 * method. Returns null when the observations and measuredLengths give no simple outline.
 */
export function fitRoom(input: FitInput): RoomFit | null {
  const { observations, isClosed, measuredLengths, scaleFactor } = input;
  if (observations.length < (isClosed ? 3 : 2)) return null;
  const closingObservation = isClosed ? input.closingObservation : null;
  const sightings = createSightings(
    closingObservation ? [...observations, closingObservation] : observations,
  );
  const edgeCount = isClosed ? observations.length : observations.length - 1;
  const covariance = getEdgeCovariance(sightings, edgeCount, scaleFactor !== null);

  const fitPoints = (points: Point[]): RoomFit | null => {
    const scaledPoints = points.map((point) => scalePoint(point, scaleFactor ?? 1));
    const problem: Problem = {
      observedEdges: getEdgeVectors(scaledPoints, true).slice(0, edgeCount),
      covariance,
      // Without a closing observation the last edge ends at point 0, so there is no gap to close.
      getConstraints: (edges) => [
        ...(closingObservation ? getClosureConstraints(edges) : []),
        ...getLengthConstraints(edges, measuredLengths),
      ],
    };
    return fitOutline(problem, input);
  };

  // A correction can make a narrow outline cross itself although the marked hit points do not.
  const fit =
    fitPoints(sightings.map(({ corner }) => corner)) ??
    fitPoints(observations.map(({ hitPoint }) => convertToPlanPoint(hitPoint)));
  return fit && { ...fit, corners: translateOntoSightings(fit.corners, sightings) };
}
