/** At a known noise level, two single edges merge up to this many standard deviations of skew. */
const MAX_STANDARD_SCORE = 3;

/** Returns the log of the prior odds that two groups, of sizeA and sizeB edges, are one group. */
export type MergePrior = (sizeA: number, sizeB: number) => number;

/**
 * A wall joins a group in proportion to the group's size, which gives a group of n edges the weight
 * (n - 1)!. Without that, noise alone splits a large outline into groups about 1° apart.
 */
export function createMergePrior(edgeCount: number): MergePrior {
  const logFactorials = [0];
  for (let value = 1; value < edgeCount; value++)
    logFactorials.push(logFactorials[value - 1] + Math.log(value));
  return (sizeA, sizeB) =>
    MAX_STANDARD_SCORE ** 2 / 2 +
    logFactorials[sizeA + sizeB - 1] -
    logFactorials[sizeA - 1] -
    logFactorials[sizeB - 1];
}
