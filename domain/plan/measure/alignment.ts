import { intersectLines, projectOntoLine, type Line } from '@/domain/geometry/line';
import {
  addPoints,
  getCrossProduct,
  getDirection,
  getMeanPoint,
  getRotationBetween,
  rotatePoint,
  subtractPoints,
  X_AXIS,
  type Point,
} from '@/domain/geometry/point';
import { getEdge, getEdgeVectors } from '@/domain/geometry/polygon';
import { areSquare } from '@/domain/geometry/skew';
import { getRoomGeometry } from '../adjacency/roomGeometry';
import { getSharedWalls } from '../adjacency/sharedWalls';
import type { Plan, Room } from '../schema';

/** Lines that cross at less than 30° have an ill-defined intersection. */
const MIN_CROSSING_SINE = 0.5;

/** A refit can turn or reverse a short edge, so a long one is the more stable reference. */
function sortLongestFirst(room: Room, edgeIndexes: readonly number[]): number[] {
  const { edges } = getRoomGeometry(room);
  return [...edgeIndexes].sort((a, b) => edges[b].lengthMm - edges[a].lengthMm);
}

/**
 * Returns the longest shared wall and the longest that crosses it, if there are any. Two is as many
 * as a translation can hold fixed.
 */
export function selectFixedEdges(plan: Plan, room: Room): number[] {
  const { edges } = getRoomGeometry(room);
  const [firstIndex, ...otherIndexes] = sortLongestFirst(
    room,
    getSharedWalls(plan, room).map(({ edgeIndex }) => edgeIndex),
  );
  const secondIndex = otherIndexes.find(
    (index) =>
      Math.abs(getCrossProduct(edges[firstIndex].direction, edges[index].direction)) >
      MIN_CROSSING_SINE,
  );
  return [firstIndex, secondIndex].filter((index) => index !== undefined);
}

/** Returns the point that lies on the line of every fixed edge and is nearest to the center. */
export function getPivot(corners: readonly Point[], fixedIndexes: readonly number[]): Point {
  const center = getMeanPoint(corners);
  const [first, second] = fixedIndexes.map((index): Line => {
    const { start, end } = getEdge(corners, index);
    return { start, direction: getDirection(start, end) };
  });
  if (!first) return center;
  return second ? intersectLines(first, second) : projectOntoLine(first, center);
}

/**
 * Moves corners rigidly onto room.corners. Fixed edges stay on their lines, and a room that is
 * parallel to the grid stays so, which a least-squares rotation would not ensure.
 */
export function alignOntoRoom(
  corners: readonly Point[],
  room: Room,
  fixedIndexes: readonly number[],
): Point[] {
  const currentVectors = getEdgeVectors(room.corners, room.closed);
  const edgeIndexes = sortLongestFirst(room, [...currentVectors.keys()]);
  const gridIndex = edgeIndexes.find((index) => areSquare(currentVectors[index], X_AXIS));
  const edgeIndex = fixedIndexes.at(0) ?? gridIndex ?? edgeIndexes[0];

  const rotationRad = getRotationBetween(
    getEdgeVectors(corners, room.closed)[edgeIndex],
    currentVectors[edgeIndex],
  );
  const rotatedCorners = corners.map((corner) => rotatePoint(corner, rotationRad));
  const translation = subtractPoints(
    getPivot(room.corners, fixedIndexes),
    getPivot(rotatedCorners, fixedIndexes),
  );
  return rotatedCorners.map((corner) => addPoints(corner, translation));
}
