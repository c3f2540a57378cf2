import { sumValues } from '@/domain/geometry/scalar';

/**
 * Phones, lighting and users differ, so the standard deviations of the error model are known only
 * up to a common multiplier. These multipliers are equally likely before any residual is seen.
 */
const NOISE_LEVELS = [0.35, 0.5, 0.7, 1, 1.4, 2, 2.8];

/** How far the observations are from satisfying a set of constraints. */
export interface Misfit {
  /** The sum of squared residuals, each in standard deviations at noise level 1. */
  chiSquare: number;
  constraintCount: number;
}

function getLevelLogLikelihoods({ chiSquare, constraintCount }: Misfit): number[] {
  return NOISE_LEVELS.map(
    (level) => -constraintCount * Math.log(level) - chiSquare / (2 * level ** 2),
  );
}

/** Returns the log-likelihood of misfit, summed over the noise levels, up to a constant. */
export function getLogLikelihood(misfit: Misfit): number {
  const logLikelihoods = getLevelLogLikelihoods(misfit);
  // Factoring out the maximum prevents underflow.
  const maximum = Math.max(...logLikelihoods);
  return maximum + Math.log(sumValues(logLikelihoods.map((value) => Math.exp(value - maximum))));
}

/** Returns the expected square of the noise level, given misfit. */
export function estimateVarianceFactor(misfit: Misfit): number {
  const totalLogLikelihood = getLogLikelihood(misfit);
  const probabilities = getLevelLogLikelihoods(misfit).map((value) =>
    Math.exp(value - totalLogLikelihood),
  );
  return sumValues(NOISE_LEVELS.map((level, index) => probabilities[index] * level ** 2));
}
