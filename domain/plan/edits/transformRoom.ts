import { addPoints, rotatePoint, ZERO_VECTOR, type Point } from '@/domain/geometry/point';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { getRoomCenter } from '../adjacency/roomGeometry';
import { findRoomAtPoint } from '../adjacency/roomIndex';
import { editEach, type EditResult } from '../edit';
import { isWithinCoordinateLimit } from '../limits';
import type { Note, Plan, Room } from '../schema';
import { getRecord, mapRecords, updateRecord } from './recordLists';

interface RoomTransform {
  roomId: string;
  /** Clockwise on the plan; applied before translation. */
  rotationRad?: number;
  /** The center of rotation. The default is the center of the room's bounds. */
  center?: Point;
  translation?: Point;
}

export function isNoteInRoom(plan: Plan, { levelId, position }: Note, room: Room): boolean {
  // The first test is cheap; the second excludes other levels and smaller rooms inside this one.
  return (
    isPointInPolygon(position, room.corners) && findRoomAtPoint(plan, levelId, position) === room
  );
}

/** Moves a room rigidly, with its openings, its dimensions and the notes that lie in it. */
export function transformRoom(plan: Plan, transform: RoomTransform): EditResult {
  const { roomId, rotationRad = 0, translation = ZERO_VECTOR } = transform;
  if (rotationRad === 0 && translation.x === 0 && translation.y === 0) return plan;

  const room = getRecord(plan.rooms, roomId);
  const center = transform.center ?? getRoomCenter(room);
  let isWithinLimit = true;
  const transformPoint = (point: Point): Point => {
    const movedPoint = addPoints(rotatePoint(point, rotationRad, center), translation);
    isWithinLimit &&= isWithinCoordinateLimit(movedPoint);
    return movedPoint;
  };

  const movedPlan = {
    ...plan,
    rooms: updateRecord(plan.rooms, roomId, { corners: room.corners.map(transformPoint) }),
    dimensions: mapRecords(plan.dimensions, (dimension) =>
      dimension.roomId === roomId
        ? {
            ...dimension,
            start: transformPoint(dimension.start),
            end: transformPoint(dimension.end),
          }
        : dimension,
    ),
    notes: mapRecords(plan.notes, (note) =>
      isNoteInRoom(plan, note, room) ? { ...note, position: transformPoint(note.position) } : note,
    ),
  };
  return isWithinLimit ? movedPlan : { rejection: 'coordinateLimit' };
}

export function translateRooms(plan: Plan, rooms: readonly Room[], translation: Point): EditResult {
  return editEach(plan, rooms, (currentPlan, { id }) =>
    transformRoom(currentPlan, { roomId: id, translation }),
  );
}
