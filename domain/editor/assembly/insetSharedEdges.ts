import { scalePoint } from '@/domain/geometry/point';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import { isRejected } from '@/domain/plan/edit';
import { moveEdge } from '@/domain/plan/edits/moveEdge';
import { getRecord } from '@/domain/plan/edits/recordLists';
import type { Plan } from '@/domain/plan/schema';
import { getWallThicknessMm } from '../snapping/wallFaces';

/** Two edges with a smaller gap were drawn on the same line. */
const MAX_COINCIDENT_GAP_MM = 1;

/** Moves each edge that was drawn on a neighbor's edge inward by the thickness of their wall. */
export function insetSharedEdges(plan: Plan, roomId: string): Plan {
  const room = getRecord(plan.rooms, roomId);
  const sharedWalls = getSharedWalls(plan, room).filter(
    ({ thicknessMm }) => Math.abs(thicknessMm) < MAX_COINCIDENT_GAP_MM,
  );
  return getRoomGeometry(room).edges.reduce((currentPlan, { normal }, edgeIndex) => {
    const wall = sharedWalls.find((candidate) => candidate.edgeIndex === edgeIndex);
    if (!wall) return currentPlan;
    const translation = scalePoint(normal, -getWallThicknessMm(plan.project, room, wall.neighbor));
    const result = moveEdge(currentPlan, { roomId, edgeIndex, translation });
    return isRejected(result) ? currentPlan : result;
  }, plan);
}
