import { createSegmentBox, expandBox, overlapsAnyBox } from '@/domain/geometry/orientedBox';
import {
  addPoints,
  compareMagnitudes,
  getDistance,
  getMeanPoint,
  ZERO_VECTOR,
  type Point,
} from '@/domain/geometry/point';
import { getRoomGeometry, hasFloor } from '../adjacency/roomGeometry';
import { editEach, type EditResult } from '../edit';
import { transformRoom } from '../edits/transformRoom';
import type { Plan, Room } from '../schema';

export const MIN_WALL_THICKNESS_MM = 50;
/** The second only prevents contact, for a room between two close neighbors. */
const CLEARANCES_MM = [MIN_WALL_THICKNESS_MM, 0.5];
const SEARCH_STEP_MM = 20;
/** A larger overlap is not drift: the user has captured the same floor area twice. */
const MAX_SHIFT_MM = 400;

/** Returns a square grid of translations, the shortest first. */
function listTranslations(): Point[] {
  const offsetsMm = Array.from(
    { length: (2 * MAX_SHIFT_MM) / SEARCH_STEP_MM + 1 },
    (_, index) => index * SEARCH_STEP_MM - MAX_SHIFT_MM,
  );
  return offsetsMm.flatMap((x) => offsetsMm.map((y) => ({ x, y }))).sort(compareMagnitudes);
}

/** Returns the shortest translation that leaves space for a wall, or zero when there is none. */
function findClearTranslation(room: Room, neighbors: readonly Room[]): Point {
  const { edges } = getRoomGeometry(room);
  const neighborBoxes = neighbors.flatMap((neighbor) => getRoomGeometry(neighbor).edgeBoxes);
  for (const clearanceMm of CLEARANCES_MM) {
    const obstacles = neighborBoxes.map((box) => expandBox(box, clearanceMm));
    const isClear = (translation: Point): boolean =>
      edges.every(({ start, end }) => {
        const edge = { start: addPoints(start, translation), end: addPoints(end, translation) };
        return !overlapsAnyBox(createSegmentBox(edge), obstacles);
      });
    const translation = isClear(ZERO_VECTOR) ? ZERO_VECTOR : listTranslations().find(isClear);
    if (translation) return translation;
  }
  return ZERO_VECTOR;
}

/**
 * Shifts each of movableRooms, in order, clear of fixedRooms and of the rooms before it.
 * transformRoom describes oldPlan.
 */
export function separateRooms(
  plan: Plan,
  fixedRooms: readonly Room[],
  movableRooms: readonly Room[],
  oldPlan = plan,
): EditResult {
  const placedRooms = fixedRooms.filter(hasFloor);
  return editEach(plan, movableRooms.filter(hasFloor), (currentPlan, room) => {
    const translation = findClearTranslation(room, placedRooms);
    placedRooms.push({
      ...room,
      corners: room.corners.map((corner) => addPoints(corner, translation)),
    });
    return transformRoom(currentPlan, { roomId: room.id, translation }, oldPlan);
  });
}

/** Separates rooms outward from fixedRoom, so that no room is enclosed before it moves. */
export function separateRoomsAround(
  plan: Plan,
  fixedRoom: Room,
  movableRooms: readonly Room[],
  oldPlan = plan,
): EditResult {
  const center = getMeanPoint(fixedRoom.corners);
  const getDistanceMm = ({ corners }: Room): number => getDistance(center, getMeanPoint(corners));
  const nearestFirst = [...movableRooms].sort((a, b) => getDistanceMm(a) - getDistanceMm(b));
  return separateRooms(plan, [fixedRoom], nearestFirst, oldPlan);
}
