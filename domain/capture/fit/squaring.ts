import { getMagnitude, type Point } from '@/domain/geometry/point';
import { getSkew, RIGHT_ANGLE_RAD } from '@/domain/geometry/skew';
import type { SquareRelation } from './constraints';
import {
  conditionDirections,
  estimateDirections,
  findMostProbablePair,
  type EdgePair,
} from './directions';
import { createMergePrior } from './mergePrior';
import { getLogLikelihood, type Misfit } from './noiseLevel';
import type { FitProblem } from './solver';

/** A hypothesis about which edges are square to each other. */
export interface Hypothesis {
  relations: SquareRelation[];
  misfit: Misfit;
  /** Relative to the hypothesis that no edges are square. */
  logPriorOdds: number;
}

/** Moves the group of pair.edgeIndex into the group of pair.referenceIndex. */
function mergeGroups({ relations, misfit, logPriorOdds }: Hypothesis, pair: EdgePair): Hypothesis {
  const { edgeIndex, referenceIndex, angleRad, angleVariance } = pair;
  const isPerpendicular = Math.round(angleRad / RIGHT_ANGLE_RAD) % 2 !== 0;
  const rebasedRelations = relations.map((relation) =>
    relation.referenceIndex === edgeIndex
      ? {
          ...relation,
          referenceIndex,
          isPerpendicular: relation.isPerpendicular !== isPerpendicular,
        }
      : relation,
  );
  return {
    relations: [...rebasedRelations, { edgeIndex, referenceIndex, isPerpendicular }],
    misfit: {
      chiSquare: misfit.chiSquare + getSkew(angleRad) ** 2 / angleVariance,
      constraintCount: misfit.constraintCount + 1,
    },
    logPriorOdds: logPriorOdds + pair.logPriorOdds,
  };
}

function getLogPosterior({ misfit, logPriorOdds }: Hypothesis): number {
  return getLogLikelihood(misfit) + logPriorOdds;
}

/**
 * Each edge starts as its own group, and the two groups that are most confidently square merge
 * until none can. A merge refines the remaining directions, so long walls help to decide short
 * ones. Returns every stage, including unsquared, from the most to the least probable. Comparing
 * whole stages distinguishes a noisy capture of a square room from an oblique room.
 */
export function rankHypotheses(
  problem: FitProblem,
  edges: readonly Point[],
  unsquared: Hypothesis,
  isClosed: boolean,
): Hypothesis[] {
  const directions = estimateDirections(problem, edges);
  const mergePrior = createMergePrior(edges, isClosed);
  const hypotheses = [unsquared];
  // Longest first, so that the reference of each group is its longest edge.
  const referenceIndexes = [...edges.keys()].sort(
    (a, b) => getMagnitude(edges[b]) - getMagnitude(edges[a]),
  );
  let pair = findMostProbablePair(directions, referenceIndexes, mergePrior);
  while (pair) {
    hypotheses.push(mergeGroups(hypotheses[hypotheses.length - 1], pair));
    referenceIndexes.splice(referenceIndexes.indexOf(pair.edgeIndex), 1);
    mergePrior.recordMerge(pair.edgeIndex, pair.referenceIndex);
    conditionDirections(directions, referenceIndexes, pair);
    pair = findMostProbablePair(directions, referenceIndexes, mergePrior);
  }
  return hypotheses.sort((a, b) => getLogPosterior(b) - getLogPosterior(a));
}
