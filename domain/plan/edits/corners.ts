import { arePointsEqual, getDistance, type Point } from '@/domain/geometry/point';
import { getEdge } from '@/domain/geometry/polygon';
import { isRejected, type EditResult, type IdFactory } from '../edit';
import type { EdgeRef } from '../elementRef';
import { MIN_CORNER_DISTANCE_MM } from '../limits';
import { getRecord } from '../recordLists';
import { createAutoDimension } from '../records';
import type { Plan, Room } from '../schema';
import { replaceCorners } from './replaceCorners';

interface CornerRef {
  roomId: string;
  cornerIndex: number;
}

/** cornerIndex wraps around in a closed room. An open chain has no corner beyond its ends. */
export function findCorner({ corners, closed }: Room, cornerIndex: number): Point | undefined {
  return closed ? corners.at(cornerIndex % corners.length) : corners[cornerIndex];
}

/** Removes the measured lengths of the two edges that meet at the corner. */
export function moveCorner(
  plan: Plan,
  { roomId, cornerIndex, position }: CornerRef & { position: Point },
): EditResult {
  const room = getRecord(plan.rooms, roomId);
  const corner = room.corners[cornerIndex];
  if (arePointsEqual(corner, position)) return plan;

  // An edge that is already shorter than the minimum may remain so.
  const isTooClose = (neighbor: Point | undefined): boolean =>
    neighbor !== undefined &&
    getDistance(neighbor, position) <
      Math.min(MIN_CORNER_DISTANCE_MM, getDistance(neighbor, corner));
  if ([findCorner(room, cornerIndex - 1), findCorner(room, cornerIndex + 1)].some(isTooClose)) {
    return { rejection: 'cornerTooClose' };
  }

  const measuredLengths = room.measuredLengths.filter(
    ({ edgeIndex }) =>
      edgeIndex !== cornerIndex && (edgeIndex + 1) % room.corners.length !== cornerIndex,
  );
  return replaceCorners(plan, roomId, room.corners.with(cornerIndex, position), {
    measuredLengths,
  });
}

/** The new corner has index edgeIndex + 1. The edge that starts at it gets an auto dimension. */
export function insertCorner(
  plan: Plan,
  { roomId, edgeIndex, position }: EdgeRef & { position: Point },
  createId: IdFactory,
): EditResult {
  const { corners } = getRecord(plan.rooms, roomId);
  const { start, end } = getEdge(corners, edgeIndex);
  if ([start, end].some((corner) => getDistance(corner, position) < MIN_CORNER_DISTANCE_MM)) {
    return { rejection: 'cornerTooClose' };
  }

  const result = replaceCorners(plan, roomId, corners.toSpliced(edgeIndex + 1, 0, position), {
    mapEdgeIndex: (oldIndex) => {
      if (oldIndex === edgeIndex) return [edgeIndex, edgeIndex + 1];
      return [oldIndex < edgeIndex ? oldIndex : oldIndex + 1];
    },
  });
  if (isRejected(result)) return result;
  const room = getRecord(result.rooms, roomId);
  const dimension = createAutoDimension(plan.project, room, edgeIndex + 1, createId());
  return { ...result, dimensions: [...result.dimensions, dimension] };
}

/** Merges the corner's two edges. At an end of an open chain it removes the corner's only edge. */
export function deleteCorner(plan: Plan, { roomId, cornerIndex }: CornerRef): EditResult {
  const room = getRecord(plan.rooms, roomId);
  const corners = room.corners.toSpliced(cornerIndex, 1);
  return replaceCorners(plan, roomId, corners, {
    mapEdgeIndex: (oldIndex) => {
      const newIndex = oldIndex < cornerIndex ? oldIndex : oldIndex - 1;
      if (room.closed) return [(newIndex + corners.length) % corners.length];
      return newIndex >= 0 && newIndex < corners.length - 1 ? [newIndex] : [];
    },
  });
}
