import { doBoundsOverlap, expandBounds } from '@/domain/geometry/bounds';
import { getDotProduct, subtractPoints } from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { MAX_WALL_THICKNESS_MM } from '../limits';
import type { Plan, Project, Room } from '../schema';
import { getEdgePoint, getRoomGeometry, hasFloor, hasWalls, type RoomEdge } from './roomGeometry';
import { findNearbyRooms } from './roomIndex';

/** Two edges face each other when their normals are within this angle of being opposite. */
const MIN_FACING_COSINE = Math.cos(convertToRadians(15));
/** Rooms that overlap by up to this much, as capture error causes, still share a wall. */
const MAX_OVERLAP_MM = 100;
const TOLERANCE_MM = 0.01;

/** The part of an edge that faces an edge of another room across a wall. */
export interface SharedWall {
  edgeIndex: number;
  neighbor: Room;
  neighborEdgeIndex: number;
  /** Distances from the start of the edge. */
  startMm: number;
  endMm: number;
  /** The mean gap between the edges; 0 when they touch or overlap. */
  thicknessMm: number;
}

/** Returns the outward distance from the point at alongMm on edge to the line of facingEdge. */
export function getGapMm(edge: RoomEdge, alongMm: number, facingEdge: RoomEdge): number {
  const displacement = subtractPoints(facingEdge.start, getEdgePoint(edge, alongMm, 0));
  return (
    getDotProduct(displacement, facingEdge.normal) / getDotProduct(edge.normal, facingEdge.normal)
  );
}

function findFacingInterval(
  edge: RoomEdge,
  other: RoomEdge,
): Pick<SharedWall, 'startMm' | 'endMm' | 'thicknessMm'> | null {
  if (-getDotProduct(edge.normal, other.normal) < MIN_FACING_COSINE) return null;
  const otherStartMm = getDotProduct(subtractPoints(other.start, edge.start), edge.direction);
  const otherEndMm = getDotProduct(subtractPoints(other.end, edge.start), edge.direction);
  const startMm = Math.max(Math.min(otherStartMm, otherEndMm), 0);
  const endMm = Math.min(Math.max(otherStartMm, otherEndMm), edge.lengthMm);
  if (endMm - startMm <= TOLERANCE_MM) return null;

  const gapMm = getGapMm(edge, (startMm + endMm) / 2, other);
  if (gapMm < -MAX_OVERLAP_MM || gapMm > MAX_WALL_THICKNESS_MM + TOLERANCE_MM) return null;
  return { startMm, endMm, thicknessMm: Math.max(gapMm, 0) };
}

const findSharedWalls = memoizeByIdentity((room: Room, nearbyRooms: Room[]): SharedWall[] => {
  const sharedWalls: SharedWall[] = [];
  const { edges, edgeBoxes } = getRoomGeometry(room);
  const searchBounds = edgeBoxes.map((box) =>
    expandBounds(box, MAX_WALL_THICKNESS_MM + TOLERANCE_MM),
  );
  for (const neighbor of nearbyRooms.filter(hasFloor)) {
    const neighborGeometry = getRoomGeometry(neighbor);
    edges.forEach((edge, edgeIndex) => {
      if (!doBoundsOverlap(searchBounds[edgeIndex], neighborGeometry.bounds)) return;
      neighborGeometry.edges.forEach((neighborEdge, neighborEdgeIndex) => {
        if (!doBoundsOverlap(searchBounds[edgeIndex], neighborEdge.bounds)) return;
        const interval = findFacingInterval(edge, neighborEdge);
        if (interval) sharedWalls.push({ edgeIndex, neighbor, neighborEdgeIndex, ...interval });
      });
    });
  }
  return sharedWalls;
});

/** Only interior rooms and outdoor areas share walls. */
export function getSharedWalls(plan: Plan, room: Room): SharedWall[] {
  return hasFloor(room) ? findSharedWalls(room, findNearbyRooms(plan, room)) : [];
}

/** Returns the thickness of the wall that separates two adjoining rooms. */
export function getWallThicknessMm(project: Project, room: Room, neighbor: Room): number {
  if (hasWalls(room) && hasWalls(neighbor)) return project.interiorWallThicknessMm;
  return hasWalls(room) || hasWalls(neighbor) ? project.exteriorWallThicknessMm : 0;
}
