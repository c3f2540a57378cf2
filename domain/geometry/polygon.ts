import {
  addPoints,
  getCrossProduct,
  getDirection,
  subtractPoints,
  ZERO_VECTOR,
  type Point,
} from './point';
import { sumValues } from './scalar';
import { getDistanceToSegment, getSegmentLength, type Segment } from './segment';

export const MIN_CLOSED_CORNER_COUNT = 3;

export function getMinCornerCount(isClosed: boolean): number {
  return isClosed ? MIN_CLOSED_CORNER_COUNT : 2;
}

export function getEdgeCount(cornerCount: number, isClosed: boolean): number {
  return isClosed ? cornerCount : cornerCount - 1;
}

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

export function getEdgeLength(corners: readonly Point[], edgeIndex: number): number {
  return getSegmentLength(getEdge(corners, edgeIndex));
}

export function getEdgeLengths(corners: readonly Point[], isClosed: boolean): number[] {
  return getEdges(corners, isClosed).map(getSegmentLength);
}

/** Returns end - start for each edge. */
export function getEdgeVectors(corners: readonly Point[], isClosed: boolean): Point[] {
  return getEdges(corners, isClosed).map(({ start, end }) => subtractPoints(end, start));
}

/** The inverse of getEdgeVectors, with corner 0 at the origin. */
export function traceCorners(edgeVectors: readonly Point[], isClosed: boolean): Point[] {
  const corners = [ZERO_VECTOR];
  edgeVectors.forEach((vector, index) => corners.push(addPoints(corners[index], vector)));
  return isClosed ? corners.slice(0, -1) : corners;
}

/** Shoelace formula. The result is positive when corners run clockwise on the plan (y down). */
export function getSignedArea(corners: readonly Point[]): number {
  return (
    sumValues(getEdges(corners, true).map(({ start, end }) => getCrossProduct(start, end))) / 2
  );
}

export function isClockwise(corners: readonly Point[]): boolean {
  return getSignedArea(corners) >= 0;
}

/** Also true when either polygon has no area. */
export function isWindingReversed(a: readonly Point[], b: readonly Point[]): boolean {
  return getSignedArea(a) * getSignedArea(b) <= 0;
}

export function getArea(corners: readonly Point[]): number {
  return Math.abs(getSignedArea(corners));
}

export function getPerimeter(corners: readonly Point[], isClosed: boolean): number {
  return sumValues(getEdgeLengths(corners, isClosed));
}

/** Returns each edge's unit normal that points out of the polygon, for either winding. */
export function getOutwardNormals(corners: readonly Point[]): Point[] {
  const winding = isClockwise(corners) ? 1 : -1;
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

export function getDistanceToOutline(
  point: Point,
  corners: readonly Point[],
  isClosed: boolean,
): number {
  return Math.min(...getEdges(corners, isClosed).map((edge) => getDistanceToSegment(edge, point)));
}
