import { getCrossProduct, getDirection, getDotProduct, type Point } from './point';
import { sumValues } from './scalar';
import { doSegmentsIntersect, getSegmentLength, type Segment } from './segment';

const REVERSAL_COSINE = -1 + 1e-12;

/** Edge edgeIndex runs from that corner to the next; the last edge returns to corner 0. */
export function getEdge(corners: readonly Point[], edgeIndex: number): Segment {
  if (edgeIndex < 0 || edgeIndex >= corners.length) {
    throw new RangeError(`edgeIndex ${edgeIndex} is out of range for ${corners.length} corners`);
  }
  return { start: corners[edgeIndex], end: corners[(edgeIndex + 1) % corners.length] };
}

export function getEdges(corners: readonly Point[], isClosed: boolean): Segment[] {
  const edges = corners.map((_, edgeIndex) => getEdge(corners, edgeIndex));
  return isClosed ? edges : edges.slice(0, -1);
}

/** Shoelace formula. The result is positive when corners run clockwise on the plan (y down). */
export function getSignedArea(corners: readonly Point[]): number {
  return (
    sumValues(getEdges(corners, true).map(({ start, end }) => getCrossProduct(start, end))) / 2
  );
}

export function getArea(corners: readonly Point[]): number {
  return Math.abs(getSignedArea(corners));
}

export function getPerimeter(corners: readonly Point[], isClosed: boolean): number {
  return sumValues(getEdges(corners, isClosed).map(getSegmentLength));
}

/** Returns each edge's unit normal that points out of the polygon, for either winding. */
export function getOutwardNormals(corners: readonly Point[]): Point[] {
  const winding = getSignedArea(corners) >= 0 ? 1 : -1;
  return getEdges(corners, true).map(({ start, end }) => {
    const direction = getDirection(start, end);
    return { x: direction.y * winding, y: -direction.x * winding };
  });
}

/** Even-odd ray casting. The result for a point exactly on an edge is unspecified. */
export function isPointInPolygon(point: Point, corners: readonly Point[]): boolean {
  let isInside = false;
  let start = corners[corners.length - 1];
  for (const end of corners) {
    const spansRay = start.y > point.y !== end.y > point.y;
    if (spansRay) {
      const crossingX = start.x + ((end.x - start.x) * (point.y - start.y)) / (end.y - start.y);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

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
