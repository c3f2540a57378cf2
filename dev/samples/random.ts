/** Returns a uniformly distributed number in [0, 1). */
export type RandomSource = () => number;

/** A seeded 32-bit linear congruential generator. */
export function createRandomSource(seed: number): RandomSource {
  // The multiplication spreads consecutive seeds across the state space.
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Samples a zero-mean normal distribution with the Box-Muller transform. */
export function sampleGaussian(getRandom: RandomSource, standardDeviation: number): number {
  const magnitude = Math.sqrt(-2 * Math.log(1 - getRandom()));
  return standardDeviation * magnitude * Math.cos(2 * Math.PI * getRandom());
}
