import {
  addPoints,
  getDistance,
  getDotProduct,
  getMagnitude,
  getRotationBetween,
  scalePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import {
  getEdge,
  getEdgeVectors,
  isWindingReversed,
  traceCorners,
} from '@/domain/geometry/polygon';
import { sumValues } from '@/domain/geometry/scalar';
import { isSimpleOutline } from '@/domain/geometry/simpleOutline';
import { getRoomGeometry } from '../adjacency/roomGeometry';
import { getSharedWalls } from '../adjacency/sharedWalls';
import type { MeasuredLength, Plan, Room } from '../schema';
import { alignOntoRoom, selectFixedEdges } from './alignment';
import { GAP_STRATEGIES } from './gapStrategies';

const COST_TOLERANCE = 1e-6;

/**
 * The changed edges divide the outline into rigid runs of corners. Returns, for each run, the
 * outline placed so that this run has not moved.
 */
function listPlacements(plan: Plan, room: Room, oldEdges: Point[], edges: Point[]): Point[][] {
  const corners = traceCorners(edges, room.closed);
  const changedIndexes = [...edges.keys()].filter((index) => edges[index] !== oldEdges[index]);
  if (room.closed && changedIndexes.length === edges.length) {
    return [alignOntoRoom(corners, room, selectFixedEdges(plan, room))];
  }
  return [...changedIndexes, corners.length - 1].map((cornerIndex) => {
    const translation = subtractPoints(room.corners[cornerIndex], corners[cornerIndex]);
    return corners.map((corner) => addPoints(corner, translation));
  });
}

/** Returns the costs of replacing room.corners with corners, the most important first. */
function getCosts(plan: Plan, room: Room, corners: Point[]): number[] {
  const oldEdges = getRoomGeometry(room).edges;
  const edges = getEdgeVectors(corners, room.closed);
  const sharedWallShiftsMm = getSharedWalls(plan, room).flatMap(({ edgeIndex }) => {
    const oldEdge = oldEdges[edgeIndex];
    const { start, end } = getEdge(corners, edgeIndex);
    return [start, end].map((point) =>
      getDotProduct(subtractPoints(point, oldEdge.start), oldEdge.normal),
    );
  });
  const turnsRad = edges.map((edge, index) => getRotationBetween(oldEdges[index].direction, edge));
  const strains = edges.map((edge, index) => getMagnitude(edge) / oldEdges[index].lengthMm - 1);
  const cornerShiftsMm = corners.map((corner, index) => getDistance(corner, room.corners[index]));
  return [sharedWallShiftsMm, turnsRad, strains, cornerShiftsMm, cornerShiftsMm.slice(0, 1)].map(
    (values) => sumValues(values.map(Math.abs)),
  );
}

function compareCosts(a: number[], b: number[]): number {
  const differences = a.map((cost, index) => cost - b[index]);
  return differences.find((difference) => Math.abs(difference) > COST_TOLERANCE) ?? 0;
}

function isValidOutline(room: Room, corners: Point[]): boolean {
  const isInverted = room.closed && isWindingReversed(corners, room.corners);
  return !isInverted && isSimpleOutline(corners, room.closed);
}

/**
 * Returns the corners of a hand-drawn room with one edge resized, or null when no outline has that
 * length together with the room's other measured lengths.
 */
export function resizeDrawnRoom(
  plan: Plan,
  room: Room,
  { edgeIndex, lengthMm }: MeasuredLength,
): Point[] | null {
  const oldEdges = getEdgeVectors(room.corners, room.closed);
  const resizedEdge = scalePoint(getRoomGeometry(room).edges[edgeIndex].direction, lengthMm);
  const edges = oldEdges.with(edgeIndex, resizedEdge);
  const fixedIndexes = [edgeIndex, ...room.measuredLengths.map((length) => length.edgeIndex)];
  const freeIndexes = [...edges.keys()].filter((index) => !fixedIndexes.includes(index));

  const selectOutline = (candidates: Point[][]): Point[] | null =>
    candidates
      .flatMap((candidate) => listPlacements(plan, room, oldEdges, candidate))
      .map((corners) => ({ corners, costs: getCosts(plan, room, corners) }))
      .sort((a, b) => compareCosts(a.costs, b.costs))
      .find(({ corners }) => isValidOutline(room, corners))?.corners ?? null;

  if (!room.closed) return selectOutline([edges]);
  for (const closeGap of GAP_STRATEGIES) {
    const corners = selectOutline(closeGap(edges, freeIndexes));
    if (corners) return corners;
  }
  return null;
}
