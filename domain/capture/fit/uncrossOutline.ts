import { getDistance, type Point } from '@/domain/geometry/point';
import { getEdges } from '@/domain/geometry/polygon';
import { doSegmentsIntersect } from '@/domain/geometry/segment';
import { getEdgeVariance } from './errorModel';
import type { Sighting } from './sightings';

/** Three standard deviations at three times the error model's noise. */
const MAX_STANDARD_SCORE = 9;

/** Returns the indexes of the corners in a loop that two crossing edges enclose, or null. */
function findLoop(corners: readonly Point[], isClosed: boolean): number[] | null {
  const edges = getEdges(corners, isClosed);
  const indexes = [...corners.keys()];
  for (let second = 2; second < edges.length; second++) {
    const isClosingEdge = second === corners.length - 1;
    for (let first = second - 2; first >= (isClosingEdge ? 1 : 0); first--) {
      if (!doSegmentsIntersect(edges[first], edges[second])) continue;
      const innerLoop = indexes.slice(first + 1, second + 1);
      const outerLoop = [...indexes.slice(second + 1), ...indexes.slice(0, first + 1)];
      return isClosed && outerLoop.length < innerLoop.length ? outerLoop : innerLoop;
    }
  }
  return null;
}

/**
 * Corners that are no further apart than their errors can be observed in the wrong order, which
 * forms a loop. Reverses each loop (a 2-opt move). Returns null when that displaces a corner by more
 * than noise can, because then the user has marked the corners out of order.
 */
export function uncrossOutline(
  points: readonly Point[],
  sightings: readonly Sighting[],
  isClosed: boolean,
): Point[] | null {
  const corners = [...points];
  const isWithinNoise = (a: number, b: number): boolean =>
    getDistance(corners[a], corners[b]) <
    MAX_STANDARD_SCORE * Math.sqrt(getEdgeVariance(sightings[a], sightings[b]));

  // Collinear edges can overlap in either order, so the number of reversals needs a bound.
  for (let reversalCount = 0; reversalCount < corners.length; reversalCount++) {
    const loop = findLoop(corners, isClosed);
    if (!loop) return corners;
    for (let position = 0; position < loop.length / 2; position++) {
      const [a, b] = [loop[position], loop[loop.length - 1 - position]];
      if (!isWithinNoise(a, b)) return null;
      [corners[a], corners[b]] = [corners[b], corners[a]];
    }
  }
  return null;
}
