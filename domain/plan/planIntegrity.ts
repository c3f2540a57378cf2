import { getEdgeCount } from '@/domain/geometry/polygon';
import type { Dimension, Plan, Room } from './schema';

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}

function hasEdge(room: Room | undefined, edgeIndex: number): boolean {
  return room !== undefined && edgeIndex < getEdgeCount(room.corners.length, room.closed);
}

function isRoomConsistent(room: Room): boolean {
  const edgeIndexes = room.measuredLengths.map(({ edgeIndex }) => edgeIndex);
  return (
    edgeIndexes.every((edgeIndex) => hasEdge(room, edgeIndex)) &&
    new Set(edgeIndexes).size === edgeIndexes.length &&
    (room.capture === null ||
      (room.capture.observations.length === room.corners.length &&
        room.capture.edgeUncertaintyMm.length === getEdgeCount(room.corners.length, room.closed)))
  );
}

function isDimensionConsistent(dimension: Dimension, room: Room | undefined): boolean {
  if (dimension.roomId !== null && room?.levelId !== dimension.levelId) return false;
  return dimension.edgeIndex === null ? !dimension.auto : hasEdge(room, dimension.edgeIndex);
}

/** True when ids are unique within each list, and every id and edge index has its target. */
export function hasValidReferences(plan: Plan): boolean {
  const { project, rooms, dimensions, openings, notes, quickMeasurements } = plan;
  const levelIds = new Set(project.levels.map((level) => level.id));
  const roomsById = new Map<string | null, Room>(rooms.map((room) => [room.id, room]));
  const hasLevel = (record: { levelId: string }): boolean => levelIds.has(record.levelId);
  return (
    [project.levels, rooms, dimensions, openings, notes, quickMeasurements].every(hasUniqueIds) &&
    [rooms, dimensions, notes].every((records) => records.every(hasLevel)) &&
    rooms.every(isRoomConsistent) &&
    dimensions.every((dimension) =>
      isDimensionConsistent(dimension, roomsById.get(dimension.roomId)),
    ) &&
    openings.every((opening) => hasEdge(roomsById.get(opening.roomId), opening.edgeIndex))
  );
}
