import { addPoints, rotatePoint, ZERO_VECTOR, type Point } from '@/domain/geometry/point';
import { getRoomGroup, type RoomGroup } from '../adjacency/roomContents';
import { getRoomCenter } from '../adjacency/roomGeometry';
import type { EditResult } from '../edit';
import { isWithinCoordinateLimit } from '../limits';
import { getRecord, mapRecords } from '../recordLists';
import type { Plan, Room } from '../schema';

interface RoomTransform {
  roomId: string;
  /** Clockwise on the plan; applied before translation. */
  rotationRad?: number;
  /** The center of rotation. The default is the center of the room's bounds. */
  center?: Point;
  translation?: Point;
}

function transformGroup(
  plan: Plan,
  { roomIds, noteIds }: RoomGroup,
  mapPoint: (point: Point) => Point,
): EditResult {
  let isWithinLimit = true;
  const transformPoint = (point: Point): Point => {
    const movedPoint = mapPoint(point);
    isWithinLimit &&= isWithinCoordinateLimit(movedPoint);
    return movedPoint;
  };

  const movedPlan = {
    ...plan,
    rooms: mapRecords(plan.rooms, (room) =>
      roomIds.has(room.id) ? { ...room, corners: room.corners.map(transformPoint) } : room,
    ),
    dimensions: mapRecords(plan.dimensions, (dimension) =>
      roomIds.has(dimension.roomId)
        ? {
            ...dimension,
            start: transformPoint(dimension.start),
            end: transformPoint(dimension.end),
          }
        : dimension,
    ),
    notes: mapRecords(plan.notes, (note) =>
      noteIds.has(note.id) ? { ...note, position: transformPoint(note.position) } : note,
    ),
  };
  return isWithinLimit ? movedPlan : { rejection: 'coordinateLimit' };
}

/**
 * Moves a room rigidly, with its openings, its dimensions, and the open chains and notes that lie
 * in it in oldPlan. An edit that has just added the room, perhaps on top of others, passes its
 * input.
 */
export function transformRoom(plan: Plan, transform: RoomTransform, oldPlan = plan): EditResult {
  const { roomId, rotationRad = 0, translation = ZERO_VECTOR } = transform;
  if (rotationRad === 0 && translation.x === 0 && translation.y === 0) return plan;

  const center = transform.center ?? getRoomCenter(getRecord(plan.rooms, roomId));
  return transformGroup(plan, getRoomGroup(oldPlan, [roomId]), (point) =>
    addPoints(rotatePoint(point, rotationRad, center), translation),
  );
}

/** Like transformRoom, for several rooms at once. */
export function translateRooms(
  plan: Plan,
  rooms: readonly Room[],
  translation: Point,
  oldPlan = plan,
): EditResult {
  const roomIds = rooms.map(({ id }) => id);
  return transformGroup(plan, getRoomGroup(oldPlan, roomIds), (point) =>
    addPoints(point, translation),
  );
}
