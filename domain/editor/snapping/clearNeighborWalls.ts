import { getBounds } from '@/domain/geometry/bounds';
import { getMidpoint, offsetPoint, type Point } from '@/domain/geometry/point';
import { getEdges, isPointInPolygon } from '@/domain/geometry/polygon';
import { getDistanceAlong, getDistanceToSegment, type Segment } from '@/domain/geometry/segment';
import { hasFloor, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import type { ToolContext } from '../tool';
import { findNeighbors, getSignedDistance, getWallFaces, type WallFace } from './wallFaces';

/** A point that is nearer to a line was snapped onto it. */
const TOLERANCE_MM = 1;

function isInsideRoom({ start, end }: Segment, room: Room): boolean {
  const midpoint = getMidpoint(start, end);
  return (
    isPointInPolygon(midpoint, room.corners) &&
    getWallFaces(room).every((face) => getDistanceToSegment(face, midpoint) > TOLERANCE_MM)
  );
}

/** True when edge reaches beyond the wall of face, and is opposite at least one point of it. */
function isBeyondWall({ start, end }: Segment, face: WallFace, thicknessMm: number): boolean {
  const alongMm = [getDistanceAlong(face, start), getDistanceAlong(face, end)];
  return (
    Math.max(getSignedDistance(face, start), getSignedDistance(face, end)) >
      thicknessMm + TOLERANCE_MM &&
    Math.max(...alongMm) > -TOLERANCE_MM &&
    Math.min(...alongMm) < face.lengthMm + TOLERANCE_MM
  );
}

/**
 * Moves the corners of a draft that are in line with a neighbor's inner face to the far side of
 * that wall. A touch is too coarse to select a side, so a corner stays on the inner face until an
 * edge shows that the draft is outside the neighbor.
 */
export function clearNeighborWalls(context: ToolContext, corners: Point[]): Point[] {
  const { interiorWallThicknessMm, exteriorWallThicknessMm } = context.plan.project;
  const getThicknessMm = ({ room }: WallFace): number =>
    hasWalls(room) ? interiorWallThicknessMm : exteriorWallThicknessMm;
  const edges = getEdges(corners, false);
  const closedEdges = getEdges(corners, true);
  const adjoinedFaces = findNeighbors(context, getBounds(corners))
    .filter((room) => hasFloor(room) && !edges.some((edge) => isInsideRoom(edge, room)))
    .flatMap(getWallFaces)
    .filter((face) => closedEdges.some((edge) => isBeyondWall(edge, face, getThicknessMm(face))));

  function clearFace(corner: Point, face: WallFace): Point {
    if (Math.abs(getSignedDistance(face, corner)) > TOLERANCE_MM) return corner;
    return offsetPoint(corner, face.normal, getThicknessMm(face));
  }
  return corners.map((corner) => adjoinedFaces.reduce(clearFace, corner));
}
