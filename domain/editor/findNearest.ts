/** Returns the first candidate with the smallest distance, if that is at most maxDistance. */
export function findNearest<T>(
  candidates: readonly T[],
  getCandidateDistance: (candidate: T) => number,
  maxDistance = Infinity,
): T | undefined {
  let nearest: T | undefined;
  let nearestDistance = Infinity;
  for (const candidate of candidates) {
    const distance = getCandidateDistance(candidate);
    if (distance <= maxDistance && distance < nearestDistance) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
}
