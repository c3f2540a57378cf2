import { getPointBounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { getRoomCenter } from '@/domain/plan/adjacency/roomGeometry';
import type { Project, Room } from '@/domain/plan/schema';
import type { ToolContext } from '../tool';
import { snapPoint, type Snap } from './snapPoint';
import {
  findNeighbors,
  getRoomAxis,
  getSignedDistance,
  getWallFaces,
  offsetAcrossWall,
  type WallFace,
} from './wallFaces';

/** Returns the side of each wall of neighbor that faces room: the inner side if room is inside. */
function getFacingSides(neighbor: Room, room: Room, project: Project): readonly WallFace[] {
  const center = getRoomCenter(room);
  const faces = getWallFaces(neighbor);
  if (!neighbor.closed || isPointInPolygon(center, neighbor.corners)) return faces;
  return faces
    .filter((face) => getSignedDistance(face, center) > 0)
    .map((face) => offsetAcrossWall(face, room, project));
}

/** Snaps a dragged corner of room. adjacentCorners are the far ends of the corner's edges. */
export function snapCorner(
  context: ToolContext,
  point: Point,
  room: Room,
  adjacentCorners: Point[],
): Snap {
  const faces = findNeighbors(context, getPointBounds(point), room).flatMap((neighbor) =>
    getFacingSides(neighbor, room, context.plan.project),
  );
  return snapPoint(context, point, { faces, ownPoints: adjacentCorners, axis: getRoomAxis(room) });
}
