import { isClockwise, isPointInPolygon } from '@/domain/geometry/polygon';
import {
  compareRoomsBySize,
  getCoveringRooms,
  getRoomOverlap,
} from '@/domain/plan/adjacency/overlaps';
import {
  getEdgePoint,
  getRoomGeometry,
  hasFloor,
  hasWalls,
} from '@/domain/plan/adjacency/roomGeometry';
import { findNearbyRooms } from '@/domain/plan/adjacency/roomIndex';
import { getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import type { Plan, Room } from '@/domain/plan/schema';
import { groupByKey } from '@/domain/utils/groupByKey';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { getFloorColor } from '../colors';
import type { DrawingContext } from '../drawing';
import type { Contour, PathPrimitive } from '../primitives';
import { createPolyline } from '../shapes';
import { getLabelAnchor } from './labelAnchor';

/** The contour of a closed room runs clockwise. */
export const getRoomContour = memoizeByIdentity(({ corners, closed }: Room): Contour => ({
  points: closed && !isClockwise(corners) ? corners.toReversed() : corners,
  isClosed: closed,
}));

/** Returns the color beneath a label in room, or outside all rooms when room is null. */
export function getBackdropColor({ style, content }: DrawingContext, room: Room | null): string {
  const isFilled = room !== null && content.roomFills && hasFloor(room);
  return isFilled ? getFloorColor(room.fillColor, style) : style.backgroundColor;
}

/** Covered rooms come first, largest first. The others are grouped by color, so that they batch. */
function sortForPainting({ plan }: DrawingContext, rooms: Room[]): Room[] {
  const isCovered = (room: Room): boolean => getCoveringRooms(plan, room).length > 0;
  const closedRooms = rooms.filter((room) => room.closed);
  const topRooms = closedRooms.filter((room) => !isCovered(room));
  return closedRooms
    .filter(isCovered)
    .sort(compareRoomsBySize)
    .concat(
      ...groupByKey(topRooms, (room) => room.fillColor).values(),
      rooms.filter((room) => !room.closed),
    );
}

/** True for an outdoor area, unless it is a courtyard that lies on an interior room. */
export function isBeneathWalls(plan: Plan, room: Room): boolean {
  if (hasWalls(room) || !hasFloor(room)) return false;
  const { center } = getLabelAnchor(room);
  return !findNearbyRooms(plan, room).some(
    (other) =>
      hasWalls(other) && other.areaMm2 > room.areaMm2 && isPointInPolygon(center, other.corners),
  );
}

/** Returns one path for each room: its floor, and a thin outline if it has no walls. */
export function drawRooms(context: DrawingContext, rooms: Room[]): PathPrimitive[] {
  const { style, content } = context;
  const stroke = { color: style.lineColor, widthPt: style.mediumLineWidthPt };
  // On a screen, floors hide the solid footprint that drawWalls paints.
  const areFloorsOpaque = content.roomFills || style.medium === 'screen';
  return sortForPainting(context, rooms).map((room) => ({
    kind: 'path',
    layer: 'rooms',
    contours: [getRoomContour(room)],
    fillColor: areFloorsOpaque && hasFloor(room) ? getBackdropColor(context, room) : undefined,
    stroke: hasWalls(room) ? undefined : stroke,
  }));
}

/** Draws a line between rooms whose shared wall is too thin to be visible at this scale. */
export function drawPartitionLines(context: DrawingContext, rooms: Room[]): PathPrimitive[] {
  const { plan, style, mmPerPt } = context;
  const stroke = { color: style.lineColor, widthPt: style.thinLineWidthPt };
  const contours: Contour[] = [];
  for (const room of rooms.filter(hasWalls)) {
    for (const wall of getSharedWalls(plan, room)) {
      if (wall.thicknessMm >= stroke.widthPt * mmPerPt) continue;
      if (!hasWalls(wall.neighbor) || wall.neighbor.id < room.id) continue;
      const edge = getRoomGeometry(room).edges[wall.edgeIndex];
      contours.push(
        createPolyline(
          getEdgePoint(edge, wall.startMm, wall.thicknessMm / 2),
          getEdgePoint(edge, wall.endMm, wall.thicknessMm / 2),
        ),
      );
    }
  }
  return contours.length > 0 ? [{ kind: 'path', layer: 'walls', contours, stroke }] : [];
}

export function drawOverlaps({ plan, style }: DrawingContext, rooms: Room[]): PathPrimitive[] {
  const stroke = { color: style.warningColor, widthPt: style.thickLineWidthPt, isDashed: true };
  return rooms.flatMap((room): PathPrimitive[] => {
    const overlap = getRoomOverlap(plan, room);
    if (!overlap) return [];
    const contours = overlap.contours.map((points) => ({ points, isClosed: true }));
    const fillColor = style.medium === 'screen' ? style.warningFillColor : undefined;
    return [{ kind: 'path', layer: 'walls', contours, fillColor, stroke }];
  });
}
