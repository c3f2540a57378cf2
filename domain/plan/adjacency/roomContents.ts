import { doBoundsOverlap } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { getDistanceToOutline } from '@/domain/geometry/polygon';
import { findMinBy } from '@/domain/utils/findMinBy';
import type { Note, Plan, Room } from '../schema';
import { getRoomGeometry, isPointInRoom } from './roomGeometry';
import { findNearbyRooms, findRoomAtPoint } from './roomIndex';

/** A point this close to the outline of a room counts as inside it. */
const OUTLINE_TOLERANCE_MM = 1;

/** The records that move together. */
export interface RoomGroup {
  roomIds: Set<string | null>;
  noteIds: Set<string>;
}

function isPointInOrOnRoom(point: Point, room: Room): boolean {
  return (
    isPointInRoom(point, room) ||
    getDistanceToOutline(point, room.corners, room.closed) <= OUTLINE_TOLERANCE_MM
  );
}

/** Returns the smallest of rooms that has every one of points inside it or on its outline. */
export function findEnclosingRoom(
  rooms: readonly Room[],
  points: readonly Point[],
): Room | undefined {
  const enclosingRooms = rooms.filter((room) =>
    points.every((point) => isPointInOrOnRoom(point, room)),
  );
  return findMinBy(enclosingRooms, (room) => room.areaMm2);
}

function isChainInRoom(plan: Plan, chain: Room, room: Room): boolean {
  if (!doBoundsOverlap(getRoomGeometry(chain).bounds, getRoomGeometry(room).bounds)) return false;
  const closedRooms = findNearbyRooms(plan, chain).filter(({ closed }) => closed);
  return findEnclosingRoom(closedRooms, chain.corners) === room;
}

function isNoteInRoom(plan: Plan, { levelId, position }: Note, room: Room): boolean {
  // The first test is cheap; the second excludes other levels and smaller rooms inside this one.
  return isPointInRoom(position, room) && findRoomAtPoint(plan, levelId, position) === room;
}

/**
 * Returns roomIds with the open chains and notes that lie in those rooms, and not in a smaller one.
 * A room that plan lacks contains nothing.
 */
export function getRoomGroup(plan: Plan, roomIds: readonly string[]): RoomGroup {
  const rooms = plan.rooms.filter(({ id }) => roomIds.includes(id));
  const chains = plan.rooms.filter(
    (chain) => !chain.closed && rooms.some((room) => isChainInRoom(plan, chain, room)),
  );
  const notes = plan.notes.filter((note) => rooms.some((room) => isNoteInRoom(plan, note, room)));
  return {
    roomIds: new Set([...roomIds, ...chains.map(({ id }) => id)]),
    noteIds: new Set(notes.map(({ id }) => id)),
  };
}
