import { expandBounds, type Bounds } from '@/domain/geometry/bounds';
import {
  getDotProduct,
  normalizeVector,
  offsetPoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import { getEdgeVectors } from '@/domain/geometry/polygon';
import { findDominantVector } from '@/domain/geometry/skew';
import { getRoomGeometry, type RoomEdge } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import { getWallThicknessMm } from '@/domain/plan/adjacency/sharedWalls';
import type { Project, Room } from '@/domain/plan/schema';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { ToolContext } from '../tool';

/** Rooms within this distance of a dragged element supply its snap targets. */
const NEIGHBOR_DISTANCE_MM = 1500;

/** An edge together with the room that it bounds. */
export interface WallFace extends Omit<RoomEdge, 'bounds'> {
  room: Room;
  edgeIndex: number;
}

const createWallFaces = memoizeByIdentity((room: Room) =>
  getRoomGeometry(room).edges.map((edge, edgeIndex) => ({ ...edge, room, edgeIndex })),
);

/** Has one parameter, because the extra arguments of flatMap would invalidate the cache. */
export function getWallFaces(room: Room): readonly WallFace[] {
  return createWallFaces(room);
}

/** Returns the direction to which most of the room's perimeter is parallel or perpendicular. */
export const getRoomAxis = memoizeByIdentity(({ corners, closed }: Room): Point =>
  normalizeVector(findDominantVector(getEdgeVectors(corners, closed))),
);

/** Returns the distance from the line of face to point; positive outside the face's room. */
export function getSignedDistance(face: WallFace, point: Point): number {
  return getDotProduct(subtractPoints(point, face.start), face.normal);
}

/** Moves a neighbor's face to the far side of its wall, where an edge of room adjoins it. */
export function offsetAcrossWall(face: WallFace, room: Room, project: Project): WallFace {
  const thicknessMm = getWallThicknessMm(project, room, face.room);
  return {
    ...face,
    start: offsetPoint(face.start, face.normal, thicknessMm),
    end: offsetPoint(face.end, face.normal, thicknessMm),
  };
}

export function findNeighbors(
  { plan, levelId }: ToolContext,
  bounds: Bounds,
  excludedRoom?: Room,
): Room[] {
  const rooms = findRoomsInBounds(plan, levelId, expandBounds(bounds, NEIGHBOR_DISTANCE_MM));
  return rooms.filter((room) => room !== excludedRoom);
}
