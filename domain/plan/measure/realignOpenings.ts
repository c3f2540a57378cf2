import { EPSILON_MM, getDotProduct, subtractPoints, type Point } from '@/domain/geometry/point';
import { clampValue } from '@/domain/geometry/scalar';
import { getOpeningConnections } from '../adjacency/openingConnections';
import { getEdgePoint, getRoomGeometry, type RoomEdge } from '../adjacency/roomGeometry';
import { clampOpening } from '../edits/openings';
import { getRecord, updateRecord } from '../recordLists';
import type { Opening, Plan } from '../schema';

function locateOpening(plan: Plan, openingId: string): Opening & { edge: RoomEdge; center: Point } {
  const opening = getRecord(plan.openings, openingId);
  const edge = getRoomGeometry(getRecord(plan.rooms, opening.roomId)).edges[opening.edgeIndex];
  const center = getEdgePoint(edge, opening.positionMm + opening.widthMm / 2, 0);
  return { ...opening, edge, center };
}

function slideOpening(plan: Plan, openingId: string, distanceMm: number): Plan {
  if (Math.abs(distanceMm) < EPSILON_MM) return plan;
  const opening = getRecord(plan.openings, openingId);
  const movedOpening = clampOpening(
    { ...opening, positionMm: opening.positionMm + distanceMm },
    locateOpening(plan, openingId).edge.lengthMm,
  );
  return { ...plan, openings: updateRecord(plan.openings, openingId, movedOpening) };
}

/**
 * replaceCorners retains an opening's plan position, even when its whole edge moves. This limits
 * the change in its distance from either corner to the change in the edge's length.
 */
function clampShift(oldPlan: Plan, plan: Plan, openingId: string): Plan {
  const oldOpening = locateOpening(oldPlan, openingId);
  const currentOpening = locateOpening(plan, openingId);
  const growthMm = currentOpening.edge.lengthMm - oldOpening.edge.lengthMm;
  const shiftMm = currentOpening.positionMm - oldOpening.positionMm;
  const allowedShiftMm = clampValue(shiftMm, Math.min(growthMm, 0), Math.max(growthMm, 0));
  return slideOpening(plan, openingId, allowedShiftMm - shiftMm);
}

/** Returns how far the center of counterpartId is past that of openingId, along its own edge. */
function getMisalignmentMm(plan: Plan, openingId: string, counterpartId: string): number {
  const { center, edge } = locateOpening(plan, counterpartId);
  const offset = subtractPoints(center, locateOpening(plan, openingId).center);
  return getDotProduct(offset, edge.direction);
}

/**
 * For each room that differs between oldPlan and plan, keeps its openings with their edges, and
 * opposite their counterparts, so that a door recorded from both sides remains one door.
 */
export function realignOpenings(oldPlan: Plan, plan: Plan): Plan {
  const connections = oldPlan.rooms
    .filter((room, index) => room !== plan.rooms[index])
    .flatMap((room) => getOpeningConnections(oldPlan, room));

  let result = plan;
  for (const { opening } of connections) result = clampShift(oldPlan, result, opening.id);
  for (const { opening, counterpart } of connections) {
    if (!counterpart) continue;
    const distanceMm =
      getMisalignmentMm(oldPlan, opening.id, counterpart.id) -
      getMisalignmentMm(result, opening.id, counterpart.id);
    result = slideOpening(result, counterpart.id, distanceMm);
  }
  return result;
}
