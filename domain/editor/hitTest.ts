import type { Region } from '@/domain/drawing/drawing';
import { getOpeningSymbols } from '@/domain/drawing/openings/openingSymbols';
import { doBoundsOverlap, getPointBounds } from '@/domain/geometry/bounds';
import { getDistanceToBox } from '@/domain/geometry/orientedBox';
import { getDistance, type Point } from '@/domain/geometry/point';
import { getDistanceToSegment, getNearestPoint } from '@/domain/geometry/segment';
import { getRoomGeometry, isPointInRoom } from '@/domain/plan/adjacency/roomGeometry';
import { findNearbyRooms, findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import type { Opening, Plan, Room } from '@/domain/plan/schema';
import { findMinBy } from '@/domain/utils/findMinBy';
import { getWallFaces, type WallFace } from './snapping/wallFaces';
import type { ToolContext } from './tool';

/** Half of the 44 pt minimum touch target. */
export const TOUCH_RADIUS_PT = 22;
/** Added on each side of a label, line or symbol, which has a size of its own. */
const REGION_MARGIN_PT = 12;
const ROTATION_HANDLE_OFFSET_PT = 32;
const GAP_TOLERANCE_MM = 1;

/** Inside a room that is small on screen the radius shrinks, so that its floor can be touched. */
function getTouchRadiusMm(room: Room, point: Point, mmPerPt: number): number {
  const radiusMm = TOUCH_RADIUS_PT * mmPerPt;
  if (!isPointInRoom(point, room)) return radiusMm;
  // Area / perimeter is between a quarter and a half of a rectangle's width.
  return Math.min(radiusMm, room.areaMm2 / room.perimeterMm / 2);
}

export function findCornerIndexAt(room: Room, point: Point, mmPerPt: number): number | undefined {
  return findMinBy(
    [...room.corners.keys()],
    (cornerIndex) => getDistance(room.corners[cornerIndex], point),
    getTouchRadiusMm(room, point, mmPerPt),
  );
}

export function findRoomFaceAt(room: Room, point: Point, mmPerPt: number): WallFace | undefined {
  return findMinBy(
    getWallFaces(room),
    (face) => getDistanceToSegment(face, point),
    getTouchRadiusMm(room, point, mmPerPt),
  );
}

/** Returns the nearest edge of any room whose wall is within touch distance. */
export function findFaceAt(context: ToolContext, point: Point): WallFace | undefined {
  const { plan, levelId, mmPerPt } = context;
  const radiusMm = TOUCH_RADIUS_PT * mmPerPt + plan.project.exteriorWallThicknessMm;
  const rooms = findRoomsInBounds(plan, levelId, getPointBounds(point, radiusMm));
  return findMinBy(
    rooms.flatMap(getWallFaces),
    (face) => getDistanceToSegment(face, point),
    radiusMm,
  );
}

/** Returns the nearest region within touch distance; of overlapping ones, the topmost. */
export function findRegionAt(
  regions: readonly Region[],
  point: Point,
  mmPerPt: number,
): Region | undefined {
  const marginMm = REGION_MARGIN_PT * mmPerPt;
  const touchBounds = getPointBounds(point, marginMm);
  const nearRegions = regions.filter(({ box }) => doBoundsOverlap(box, touchBounds));
  return findMinBy(nearRegions.reverse(), ({ box }) => getDistanceToBox(box, point), marginMm);
}

/** Returns the opening that is drawn in face opposite point. It may be a neighbor's record. */
export function findOpeningAt(plan: Plan, face: WallFace, point: Point): Opening | undefined {
  const pointOnFace = getNearestPoint(face, point);
  const rooms = [face.room, ...findNearbyRooms(plan, face.room)];
  return findMinBy(
    rooms.flatMap((room) => getOpeningSymbols(plan, room)),
    ({ gap }) => getDistanceToBox(gap, pointOnFace),
    GAP_TOLERANCE_MM,
  )?.opening;
}

/** The handle is diagonally outside the room's top left, where no dimension text is drawn. */
export function getRotationHandlePosition(room: Room, mmPerPt: number): Point {
  const { minX, minY } = getRoomGeometry(room).bounds;
  const offsetMm = ROTATION_HANDLE_OFFSET_PT * mmPerPt;
  return { x: minX - offsetMm, y: minY - offsetMm };
}

export function isOnRotationHandle(room: Room, point: Point, mmPerPt: number): boolean {
  return getDistance(getRotationHandlePosition(room, mmPerPt), point) <= TOUCH_RADIUS_PT * mmPerPt;
}
