import { EPSILON_MM, getDotProduct, scalePoint, type Point } from '@/domain/geometry/point';
import { getRoomGeometry, type RoomEdge } from '../adjacency/roomGeometry';
import { getGapMm, getSharedWalls, type SharedWall } from '../adjacency/sharedWalls';
import { editEach, type EditResult } from '../edit';
import { translateRooms } from '../edits/transformRoom';
import { getRecord } from '../recordLists';
import type { Plan, Room } from '../schema';
import { MIN_WALL_THICKNESS_MM } from './separateRooms';

function getRoomEdge(plan: Plan, roomId: string, edgeIndex: number): RoomEdge {
  return getRoomGeometry(getRecord(plan.rooms, roomId)).edges[edgeIndex];
}

/** Measures wall, which may come from another revision of plan. An overlap is negative. */
function getMinGapMm(plan: Plan, roomId: string, wall: SharedWall): number {
  const edge = getRoomEdge(plan, roomId, wall.edgeIndex);
  const facingEdge = getRoomEdge(plan, wall.neighbor.id, wall.neighborEdgeIndex);
  return Math.min(getGapMm(edge, wall.startMm, facingEdge), getGapMm(edge, wall.endMm, facingEdge));
}

function isTooThin(thicknessMm: number, lossMm: number): boolean {
  return lossMm > EPSILON_MM && thicknessMm - lossMm < MIN_WALL_THICKNESS_MM;
}

/** Returns firstRoom and, transitively, each neighbor whose wall translation would make too thin. */
function listDisplacedRooms(plan: Plan, firstRoom: Room, translation: Point): Room[] {
  const rooms = new Set([firstRoom]);
  for (const room of rooms) {
    for (const { edgeIndex, neighbor, thicknessMm } of getSharedWalls(plan, room)) {
      const lossMm = getDotProduct(translation, getRoomGeometry(room).edges[edgeIndex].normal);
      if (isTooThin(thicknessMm, lossMm)) rooms.add(neighbor);
    }
  }
  return [...rooms];
}

function restoreWall(oldPlan: Plan, plan: Plan, roomId: string, wall: SharedWall): EditResult {
  const thicknessMm = getMinGapMm(oldPlan, roomId, wall);
  const lossMm = thicknessMm - getMinGapMm(plan, roomId, wall);
  if (!isTooThin(thicknessMm, lossMm)) return plan;

  const translation = scalePoint(getRoomEdge(oldPlan, roomId, wall.edgeIndex).normal, lossMm);
  const rooms = listDisplacedRooms(plan, getRecord(plan.rooms, wall.neighbor.id), translation);
  // No translation helps a neighbor that is on both sides of the room.
  return rooms.some(({ id }) => id === roomId) ? plan : translateRooms(plan, rooms, translation);
}

/**
 * Where the room roomId has grown since oldPlan until a shared wall is too thin, moves the rooms
 * behind that wall so that it has its old thickness.
 */
export function displaceNeighbors(oldPlan: Plan, plan: Plan, roomId: string): EditResult {
  const walls = getSharedWalls(oldPlan, getRecord(oldPlan.rooms, roomId));
  return editEach(plan, walls, (currentPlan, wall) =>
    restoreWall(oldPlan, currentPlan, roomId, wall),
  );
}
