import { getDirection, getDotProduct, type Point } from './point';
import { getEdgeLengths, getEdges } from './polygon';
import { doSegmentsIntersect, type Segment } from './segment';

/** A computed edge that is shorter has collapsed, and its direction is meaningless. */
export const MIN_EDGE_LENGTH_MM = 1;

const REVERSAL_COSINE = -1 + 1e-12;

function areAntiparallel(a: Segment, b: Segment): boolean {
  const cosine = getDotProduct(getDirection(a.start, a.end), getDirection(b.start, b.end));
  return cosine <= REVERSAL_COSINE;
}

/** True when non-adjacent edges cross or touch, or an edge reverses onto the adjacent one. */
export function hasSelfIntersection(corners: readonly Point[], isClosed: boolean): boolean {
  const lastEdgeIndex = corners.length - 1;
  // Sorted by minX, so each edge is compared only with those that overlap it horizontally.
  const entries = getEdges(corners, isClosed)
    .map((edge, edgeIndex) => ({ edge, edgeIndex, minX: Math.min(edge.start.x, edge.end.x) }))
    .sort((a, b) => a.minX - b.minX);

  return entries.some(({ edge, edgeIndex }, sortedIndex) => {
    const maxX = Math.max(edge.start.x, edge.end.x);
    for (
      let index = sortedIndex + 1;
      index < entries.length && entries[index].minX <= maxX;
      index++
    ) {
      const other = entries[index];
      const indexDistance = Math.abs(other.edgeIndex - edgeIndex);
      const areAdjacent = indexDistance === 1 || indexDistance === lastEdgeIndex;
      const hasConflict = areAdjacent
        ? areAntiparallel(edge, other.edge)
        : doSegmentsIntersect(edge, other.edge);
      if (hasConflict) return true;
    }
    return false;
  });
}

/** True when no edge has collapsed and no two edges cross. False for NaN coordinates. */
export function isSimpleOutline(corners: readonly Point[], isClosed: boolean): boolean {
  return (
    getEdgeLengths(corners, isClosed).every((lengthMm) => lengthMm >= MIN_EDGE_LENGTH_MM) &&
    !hasSelfIntersection(corners, isClosed)
  );
}
