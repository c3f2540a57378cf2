import { getDirection, getDistance, offsetPoint, type Point } from '@/domain/geometry/point';
import { getEdge, getEdges } from '@/domain/geometry/polygon';
import { doSegmentsIntersect, getNearestPoint } from '@/domain/geometry/segment';
import { getEdgeVariance } from './errorModel';
import type { Sighting } from './sightings';

/** Three standard deviations at three times the error model's noise. */
const MAX_STANDARD_SCORE = 9;
const CLEARANCE_MM = 30;
const MAX_MOVE_COUNT = 100;

interface Move {
  cornerIndex: number;
  position: Point;
}

function findCrossingEdges(corners: readonly Point[], isClosed: boolean): [number, number] | null {
  const edges = getEdges(corners, isClosed);
  for (let secondIndex = 2; secondIndex < edges.length; secondIndex++) {
    const isClosingEdge = secondIndex === corners.length - 1;
    for (let firstIndex = isClosingEdge ? 1 : 0; firstIndex < secondIndex - 1; firstIndex++) {
      if (doSegmentsIntersect(edges[firstIndex], edges[secondIndex])) {
        return [firstIndex, secondIndex];
      }
    }
  }
  return null;
}

/** Returns, for each end of the edge at edgeIndex, the move to the far side of the crossed edge. */
function listMoves(corners: readonly Point[], edgeIndex: number, crossedIndex: number): Move[] {
  return [edgeIndex, (edgeIndex + 1) % corners.length].map((cornerIndex) => {
    const nearestPoint = getNearestPoint(getEdge(corners, crossedIndex), corners[cornerIndex]);
    const direction = getDirection(corners[cornerIndex], nearestPoint);
    return { cornerIndex, position: offsetPoint(nearestPoint, direction, CLEARANCE_MM) };
  });
}

/** Returns how far noise can displace any of sightings relative to another. */
function getMaxErrorMm(sightings: readonly Sighting[]): number {
  const variances = sightings.flatMap((a) => sightings.map((b) => getEdgeVariance(a, b)));
  return MAX_STANDARD_SCORE * Math.sqrt(Math.max(...variances));
}

/**
 * Noise can put a corner of a thin partition or a small notch on the wrong side of a nearby edge.
 * Moves such corners back, preferring the shortest total path. Returns null when that needs a
 * larger displacement than noise explains, because then the corners were marked out of order.
 */
export function uncrossOutline(
  points: readonly Point[],
  sightings: readonly Sighting[],
  isClosed: boolean,
): Point[] | null {
  const corners = [...points];
  const pathLengthsMm = corners.map(() => 0);
  const getPathLengthMm = ({ cornerIndex, position }: Move): number =>
    pathLengthsMm[cornerIndex] + getDistance(corners[cornerIndex], position);

  for (let moveCount = 0; moveCount < MAX_MOVE_COUNT; moveCount++) {
    const crossing = findCrossingEdges(corners, isClosed);
    if (!crossing) return corners;
    const [firstIndex, secondIndex] = crossing;
    const moves = [
      ...listMoves(corners, firstIndex, secondIndex),
      ...listMoves(corners, secondIndex, firstIndex),
    ];
    const [move] = moves.sort((a, b) => getPathLengthMm(a) - getPathLengthMm(b));
    const maxErrorMm = getMaxErrorMm(moves.map(({ cornerIndex }) => sightings[cornerIndex]));
    if (getDistance(points[move.cornerIndex], move.position) > maxErrorMm) return null;
    pathLengthsMm[move.cornerIndex] = getPathLengthMm(move);
    corners[move.cornerIndex] = move.position;
  }
  return null;
}
