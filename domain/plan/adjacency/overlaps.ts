import { FillRule, intersect } from 'clipper2-ts';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import { convertFromClipperPath, getClipperAreaMm2 } from '@/domain/geometry/clipperPaths';
import { expandBox, overlapsAnyBox } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/point';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { Plan, Room } from '../schema';
import { getRoomClipperPath, getRoomGeometry } from './roomGeometry';
import { findNearbyRooms } from './roomIndex';

const CONTACT_TOLERANCE_MM = 0.01;

export interface RoomOverlap {
  contours: Point[][];
  areaMm2: number;
}

/** A total order from the largest room to the smallest, which is also the paint order. */
export function compareRoomsBySize(a: Room, b: Room): number {
  return b.areaMm2 - a.areaMm2 || (a.id < b.id ? -1 : 1);
}

/** A cheap necessary condition for an overlap: the outlines touch, or room is inside largerRoom. */
function canOverlap(room: Room, largerRoom: Room): boolean {
  const { bounds, edgeBoxes } = getRoomGeometry(largerRoom);
  const candidateBoxes = getRoomGeometry(room).edgeBoxes.filter((box) =>
    doBoundsOverlap(box, bounds),
  );
  return (
    candidateBoxes.length > 0 &&
    (isPointInPolygon(room.corners[0], largerRoom.corners) ||
      candidateBoxes.some((box) => overlapsAnyBox(expandBox(box, CONTACT_TOLERANCE_MM), edgeBoxes)))
  );
}

const findOverlap = memoizeByIdentity((room: Room, nearbyRooms: Room[]): RoomOverlap | null => {
  const largerRooms = nearbyRooms.filter(
    (other) =>
      other.closed &&
      other.kind === room.kind &&
      compareRoomsBySize(other, room) < 0 &&
      canOverlap(room, other),
  );
  if (largerRooms.length === 0) return null;

  const clipPaths = largerRooms.map((other) => getRoomClipperPath(other));
  const paths = intersect([getRoomClipperPath(room)], clipPaths, FillRule.NonZero);
  if (paths.length === 0) return null;
  return { contours: paths.map(convertFromClipperPath), areaMm2: getClipperAreaMm2(paths) };
});

/**
 * Returns the part of room that lies on larger rooms of its kind. The areas of all rooms minus the
 * areas of these overlaps is therefore the area of their union.
 */
export function getRoomOverlap(plan: Plan, room: Room): RoomOverlap | null {
  return room.closed ? findOverlap(room, findNearbyRooms(plan, room)) : null;
}

const findCoveringRooms = memoizeByIdentity((room: Room, nearbyRooms: Room[]) =>
  nearbyRooms.filter(
    (other) => other.closed && compareRoomsBySize(room, other) < 0 && canOverlap(other, room),
  ),
);

/** Returns the smaller closed rooms, of any kind, that overlap or touch the closed room. */
export function getCoveringRooms(plan: Plan, room: Room): Room[] {
  return findCoveringRooms(room, findNearbyRooms(plan, room));
}
