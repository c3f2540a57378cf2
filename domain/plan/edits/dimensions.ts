import { arePointsEqual } from '@/domain/geometry/point';
import { getEdge, getEdges } from '@/domain/geometry/polygon';
import type { Segment } from '@/domain/geometry/segment';
import { findEnclosingRoom } from '../adjacency/roomContents';
import { getLevelRooms } from '../adjacency/roomIndex';
import type { EditRejection, EditResult, IdFactory } from '../edit';
import { isWithinCoordinateLimit, MAX_COORDINATE_MM } from '../limits';
import { applyChanges, getRecord, mapRecords, updateRecord } from '../recordLists';
import { createAutoDimension, createDimension } from '../records';
import type { Dimension, Plan, Room } from '../schema';

type DimensionChanges = Partial<
  Omit<Dimension, 'id' | 'projectId' | 'levelId' | 'roomId' | 'edgeIndex' | 'auto'>
>;

function findOwnerRoomId(plan: Plan, { levelId, start, end }: Dimension): string | null {
  return findEnclosingRoom(getLevelRooms(plan, levelId), [start, end])?.id ?? null;
}

function validateDimension({ start, end, offsetMm }: Dimension): EditRejection | null {
  if (![start, end].every(isWithinCoordinateLimit) || Math.abs(offsetMm) > MAX_COORDINATE_MM) {
    return 'coordinateLimit';
  }
  return arePointsEqual(start, end) ? 'cornerTooClose' : null;
}

function areSegmentsEqual(a: Segment, b: Segment): boolean {
  return arePointsEqual(a.start, b.start) && arePointsEqual(a.end, b.end);
}

/** Appends a manual dimension. It belongs to the room that contains both ends and moves with it. */
export function addDimension(
  plan: Plan,
  fields: Parameters<typeof createDimension>[1],
): EditResult {
  const dimension = createDimension(plan.project, fields);
  const rejection = validateDimension(dimension);
  if (rejection) return { rejection };
  const roomId = findOwnerRoomId(plan, dimension);
  return { ...plan, dimensions: [...plan.dimensions, { ...dimension, roomId }] };
}

/**
 * Any edit sets auto to false, so changes to an auto dimension must include the offsetMm at which
 * it is drawn. A dimension whose end is moved no longer measures its edge and is unlinked from it.
 */
export function updateDimension(
  plan: Plan,
  dimensionId: string,
  changes: DimensionChanges,
): EditResult {
  const oldDimension = getRecord(plan.dimensions, dimensionId);
  const dimension = { ...oldDimension, ...changes, auto: false };
  const rejection = validateDimension(dimension);
  if (rejection) return { rejection };
  if (!areSegmentsEqual(dimension, oldDimension)) {
    dimension.edgeIndex = null;
    dimension.roomId = findOwnerRoomId(plan, dimension);
  }
  return applyChanges(plan, { dimensions: updateRecord(plan.dimensions, dimensionId, dimension) });
}

/** Applies appearance to every dimension of the project. Auto dimensions remain auto. */
export function restyleDimensions(
  plan: Plan,
  appearance: Pick<Dimension, 'color' | 'lineWidthPt' | 'textBgColor'>,
): Plan {
  const dimensions = mapRecords(plan.dimensions, (dimension) =>
    applyChanges(dimension, appearance),
  );
  return applyChanges(plan, { dimensions });
}

/** True when the edge of an edited dimension has moved since the edit. room is its own room. */
export function isDimensionStale(dimension: Dimension, room: Room): boolean {
  if (dimension.auto || dimension.edgeIndex === null) return false;
  return !areSegmentsEqual(dimension, getEdge(room.corners, dimension.edgeIndex));
}

/** Returns an edited dimension to its edge and sets auto again, retaining its style and colors. */
export function followWall(plan: Plan, dimensionId: string): Plan {
  const { roomId, edgeIndex } = getRecord(plan.dimensions, dimensionId);
  if (roomId === null || edgeIndex === null) return plan;
  const edge = getEdge(getRecord(plan.rooms, roomId).corners, edgeIndex);
  const dimensions = updateRecord(plan.dimensions, dimensionId, { ...edge, auto: true });
  return applyChanges(plan, { dimensions });
}

export function getUndimensionedEdgeIndexes(plan: Plan, room: Room): number[] {
  const dimensionedEdgeIndexes = new Set(
    plan.dimensions.filter(({ roomId }) => roomId === room.id).map(({ edgeIndex }) => edgeIndex),
  );
  return getEdges(room.corners, room.closed)
    .map((_, edgeIndex) => edgeIndex)
    .filter((edgeIndex) => !dimensionedEdgeIndexes.has(edgeIndex));
}

/** Creates an auto dimension for each edge of the room that has no dimension. */
export function restoreDimensions(plan: Plan, roomId: string, createId: IdFactory): Plan {
  const room = getRecord(plan.rooms, roomId);
  const dimensions = getUndimensionedEdgeIndexes(plan, room).map((edgeIndex) =>
    createAutoDimension(plan.project, room, edgeIndex, createId()),
  );
  if (dimensions.length === 0) return plan;
  return { ...plan, dimensions: [...plan.dimensions, ...dimensions] };
}
