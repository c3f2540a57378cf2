import {
  getIntervalLength,
  getProjectedInterval,
  intersectIntervals,
  type Interval,
} from '@/domain/geometry/interval';
import { getPointAlong } from '@/domain/geometry/segment';
import {
  getOpeningConnections,
  type OpeningConnection,
} from '@/domain/plan/adjacency/openingConnections';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { getSharedWalls, type SharedWall } from '@/domain/plan/adjacency/sharedWalls';
import type { Opening, Plan, Room } from '@/domain/plan/schema';
import { groupByKey } from '@/domain/utils/groupByKey';

/** An opening that faces a neighbor for less than this is misaligned, and does not lead into it. */
const MIN_FACING_WIDTH_MM = 100;

/** An opening as it appears in the wall of one room. The interval runs along the edge. */
export interface WallCutout extends Interval {
  room: Room;
  edgeIndex: number;
  /** The record that the plan shows, so it is the same object on both sides of a shared wall. */
  opening: Opening;
}

function doIntervalsFace(...intervals: Interval[]): boolean {
  return getIntervalLength(intersectIntervals(intervals)) >= MIN_FACING_WIDTH_MM;
}

function isCutoutInWall(cutout: WallCutout, wall: SharedWall): boolean {
  return wall.edgeIndex === cutout.edgeIndex && doIntervalsFace(cutout, wall);
}

/** Omits the wall to a neighbor that lies behind a nearer one, such as a shallow cupboard. */
function findCutWalls(plan: Plan, cutout: WallCutout): SharedWall[] {
  const walls = getSharedWalls(plan, cutout.room).filter((wall) => isCutoutInWall(cutout, wall));
  const isOccluded = (wall: SharedWall): boolean =>
    walls.some(
      (other) => other.thicknessMm < wall.thicknessMm && doIntervalsFace(cutout, wall, other),
    );
  return walls.filter((wall) => !isOccluded(wall));
}

function projectOntoNeighbor(cutout: WallCutout, wall: SharedWall): WallCutout {
  const edge = getRoomGeometry(cutout.room).edges[wall.edgeIndex];
  const neighborEdge = getRoomGeometry(wall.neighbor).edges[wall.neighborEdgeIndex];
  const { startMm, endMm } = intersectIntervals([cutout, wall]);
  const segment = { start: getPointAlong(edge, startMm), end: getPointAlong(edge, endMm) };
  return {
    room: wall.neighbor,
    edgeIndex: wall.neighborEdgeIndex,
    opening: cutout.opening,
    ...getProjectedInterval(neighborEdge, segment),
  };
}

/** An opening also cuts the wall of each neighbor that it faces and that has no record of it. */
function createCutouts(plan: Plan, room: Room, connection: OpeningConnection): WallCutout[] {
  const { opening, counterpart, isDuplicate } = connection;
  const cutout: WallCutout = {
    room,
    edgeIndex: opening.edgeIndex,
    opening: isDuplicate && counterpart ? counterpart : opening,
    startMm: opening.positionMm,
    endMm: opening.positionMm + opening.widthMm,
  };
  const neighborCutouts = findCutWalls(plan, cutout)
    .filter(({ neighbor }) => neighbor.id !== counterpart?.roomId)
    .map((wall) => projectOntoNeighbor(cutout, wall));
  return [cutout, ...neighborCutouts];
}

export function getCutoutsByRoom(plan: Plan): Map<Room, WallCutout[]> {
  const cutouts = plan.rooms.flatMap((room) =>
    getOpeningConnections(plan, room).flatMap((connection) =>
      createCutouts(plan, room, connection),
    ),
  );
  return groupByKey(cutouts, (cutout) => cutout.room);
}
