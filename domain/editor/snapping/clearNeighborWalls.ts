import { getBounds } from '@/domain/geometry/bounds';
import { getProjectedInterval } from '@/domain/geometry/interval';
import { getMidpoint, offsetPoint, type Point } from '@/domain/geometry/point';
import { getDistanceToOutline, getEdges, isPointInPolygon } from '@/domain/geometry/polygon';
import type { Segment } from '@/domain/geometry/segment';
import { hasFloor, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import type { ToolContext } from '../tool';
import { findNeighbors, getSignedDistance, getWallFaces, type WallFace } from './wallFaces';

/** A point that is nearer to a line was snapped onto it. */
const TOLERANCE_MM = 1;

function classifyEdge({ start, end }: Segment, room: Room): 'inside' | 'onOutline' | 'outside' {
  const midpoint = getMidpoint(start, end);
  if (getDistanceToOutline(midpoint, room.corners, true) <= TOLERANCE_MM) return 'onOutline';
  return isPointInPolygon(midpoint, room.corners) ? 'inside' : 'outside';
}

/** True when edge reaches beyond the wall of face, and is opposite at least one point of it. */
function isBeyondWall({ start, end }: Segment, face: WallFace, thicknessMm: number): boolean {
  const { startMm, endMm } = getProjectedInterval(face, { start, end });
  return (
    Math.max(getSignedDistance(face, start), getSignedDistance(face, end)) >
      thicknessMm + TOLERANCE_MM &&
    endMm > -TOLERANCE_MM &&
    startMm < face.lengthMm + TOLERANCE_MM
  );
}

/** Returns the faces of room whose outer side the draft is on; none for a draft inside room. */
function findAdjoinedFaces(corners: Point[], room: Room, thicknessMm: number): WallFace[] {
  if (getEdges(corners, false).some((edge) => classifyEdge(edge, room) === 'inside')) return [];
  const edges = getEdges(corners, true).filter((edge) => classifyEdge(edge, room) === 'outside');
  return getWallFaces(room).filter((face) =>
    edges.some((edge) => isBeyondWall(edge, face, thicknessMm)),
  );
}

/**
 * Moves the corners of a draft that are in line with a neighbor's inner face to the far side of
 * that wall. A touch is too coarse to select a side, so a corner stays on the inner face until an
 * edge shows that the draft is outside the neighbor.
 */
export function clearNeighborWalls(context: ToolContext, corners: Point[]): Point[] {
  const { interiorWallThicknessMm, exteriorWallThicknessMm } = context.plan.project;
  let clearedCorners = corners;
  for (const room of findNeighbors(context, getBounds(corners)).filter(hasFloor)) {
    const thicknessMm = hasWalls(room) ? interiorWallThicknessMm : exteriorWallThicknessMm;
    for (const face of findAdjoinedFaces(corners, room, thicknessMm)) {
      clearedCorners = clearedCorners.map((corner) =>
        Math.abs(getSignedDistance(face, corner)) <= TOLERANCE_MM
          ? offsetPoint(corner, face.normal, thicknessMm)
          : corner,
      );
    }
  }
  return clearedCorners;
}
