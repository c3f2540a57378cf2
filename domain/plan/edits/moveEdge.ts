import {
  EPSILON_MM,
  getDirection,
  getDotProduct,
  getLeftNormal,
  offsetPoint,
  type Point,
} from '@/domain/geometry/point';
import { getEdge, isWindingReversed } from '@/domain/geometry/polygon';
import { convertToRadians } from '@/domain/geometry/scalar';
import type { EditResult } from '../edit';
import type { EdgeRef } from '../elementRef';
import { getRecord } from '../recordLists';
import type { Plan } from '../schema';
import { findCorner } from './corners';
import { replaceCorners } from './replaceCorners';

/** Along an adjacent edge at a smaller angle, a corner would travel much further than the edge. */
const MIN_SLIDE_SINE = Math.sin(convertToRadians(25));

/** Moves corner by distanceMm along normal, staying on its line through neighbor where possible. */
function slideCorner(
  corner: Point,
  neighbor: Point | undefined,
  normal: Point,
  distanceMm: number,
): Point {
  const direction = neighbor ? getDirection(neighbor, corner) : normal;
  const sine = getDotProduct(direction, normal);
  if (Math.abs(sine) < MIN_SLIDE_SINE) return offsetPoint(corner, normal, distanceMm);
  return offsetPoint(corner, direction, distanceMm / sine);
}

/** Moves an edge by the normal component of translation. Adjacent edges keep their angles. */
export function moveEdge(
  plan: Plan,
  { roomId, edgeIndex, translation }: EdgeRef & { translation: Point },
): EditResult {
  const room = getRecord(plan.rooms, roomId);
  const { start, end } = getEdge(room.corners, edgeIndex);
  const normal = getLeftNormal(getDirection(start, end));
  const distanceMm = getDotProduct(translation, normal);
  if (Math.abs(distanceMm) < EPSILON_MM) return plan;

  const endIndex = (edgeIndex + 1) % room.corners.length;
  const corners = room.corners
    .with(edgeIndex, slideCorner(start, findCorner(room, edgeIndex - 1), normal, distanceMm))
    .with(endIndex, slideCorner(end, findCorner(room, endIndex + 1), normal, distanceMm));
  // The winding reverses when the edge has passed through the opposite side of the room.
  if (room.closed && isWindingReversed(corners, room.corners)) {
    return { rejection: 'selfIntersection' };
  }
  return replaceCorners(plan, roomId, corners);
}
