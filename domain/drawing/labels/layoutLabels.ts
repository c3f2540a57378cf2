import { expandBounds, mergeBounds, type Bounds } from '@/domain/geometry/bounds';
import { expandBox } from '@/domain/geometry/orientedBox';
import { getCoveringRooms } from '@/domain/plan/adjacency/overlaps';
import { getRoomGeometry, hasFloor, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import { findNearbyRooms, findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import type { Room } from '@/domain/plan/schema';
import {
  getAutoLabels,
  getEmMm,
  type DimensionLabel,
  type PlacedDimension,
} from '../dimensions/dimensionLayout';
import { getPreferredBoxes, placeBesideEdge } from '../dimensions/placeBesideEdge';
import { createOutsidePlacer, getOutsideExtentMm } from '../dimensions/placeOutside';
import type { DrawingContext } from '../drawing';
import type { PlacedNote } from '../notes/layoutNotes';
import { placeRoomLabel, type PlacedRoomLabel } from '../rooms/placeRoomLabel';
import { addDoorSwings, getWallBoxes, type Obstacles } from './obstacles';
import { placeFixedLabels, type ObstacleSearch } from './placeFixedLabels';

const SCREEN_NAME_MARGIN_EM = 0.3;

export interface LabelLayout {
  notes: PlacedNote[];
  dimensions: PlacedDimension[];
  roomLabels: PlacedRoomLabel[];
}

function getRoomObstacles(
  { plan }: DrawingContext,
  room: Room,
  findObstacles: ObstacleSearch,
): Obstacles {
  const { bounds, edgeBoxes } = getRoomGeometry(room);
  const nearbyRooms = findNearbyRooms(plan, room);
  const obstacles = findObstacles(bounds);
  obstacles.rooms = getCoveringRooms(plan, room);
  obstacles.shapes.push(...edgeBoxes);
  if (hasWalls(room)) {
    for (const other of obstacles.rooms) obstacles.shapes.push(...getRoomGeometry(other).edgeBoxes);
  } else {
    // The exterior walls of other rooms are drawn over a room that has no walls.
    const thicknessMm = plan.project.exteriorWallThicknessMm;
    for (const other of nearbyRooms) obstacles.shapes.push(...getWallBoxes(other, thicknessMm));
  }
  addDoorSwings(obstacles, plan, [room, ...nearbyRooms], bounds);
  return obstacles;
}

/**
 * Places the label of room and adds it to obstacles. On paper it avoids insideLabels. On a
 * screen it keeps its position and a margin, because zooming in reveals the omitted dimensions.
 */
function placeName(
  context: DrawingContext,
  room: Room,
  insideLabels: DimensionLabel[],
  obstacles: Obstacles,
): PlacedRoomLabel | null {
  const isPaper = context.style.medium === 'paper';
  const emMm = getEmMm(context);
  const reservedBoxes = isPaper
    ? insideLabels.flatMap((label) => getPreferredBoxes(label, emMm))
    : [];
  const roomLabel = placeRoomLabel(context, room, obstacles, reservedBoxes);
  const marginMm = isPaper ? 0 : SCREEN_NAME_MARGIN_EM * emMm;
  if (roomLabel) obstacles.labels.push(expandBox(roomLabel.box, marginMm));
  return roomLabel;
}

/**
 * Places labels in order of priority: those that the user positioned, dimensions outside the
 * building, and then each room's name and inside dimensions. The last two stay within their room,
 * so rooms are independent and only those in view are laid out.
 */
export function layoutLabels(context: DrawingContext, rooms: Room[], bounds: Bounds): LabelLayout {
  const { plan, levelId, style, content } = context;
  const extentMm = getOutsideExtentMm(context);
  const roomBounds = mergeBounds(rooms.map((room) => getRoomGeometry(room).bounds));
  const layoutBounds = mergeBounds([bounds, expandBounds(roomBounds, 2 * extentMm)]);
  const { notes, dimensions, findObstacles } = placeFixedLabels(context, layoutBounds);
  const placeOutside = createOutsidePlacer(context, findObstacles);
  const roomLabels: PlacedRoomLabel[] = [];
  if (!content.dimensions && !content.roomLabels) return { notes, dimensions, roomLabels };

  for (const room of rooms) {
    if (!room.closed) continue;
    const outsidePlacements = placeOutside(room);
    dimensions.push(...outsidePlacements);
    const insideLabels = getAutoLabels(context, room).filter(
      (label) => !outsidePlacements.some((placement) => placement.label === label),
    );

    const obstacles = getRoomObstacles(context, room, findObstacles);
    if (!hasFloor(room)) {
      // The outside dimensions of other rooms may lie inside a building outline.
      const searchBounds = expandBounds(getRoomGeometry(room).bounds, extentMm);
      const others = findRoomsInBounds(plan, levelId, searchBounds).filter(({ closed }) => closed);
      for (const { labelBox, lineBox } of others.flatMap((other) => placeOutside(other))) {
        obstacles.labels.push(labelBox);
        obstacles.shapes.push(lineBox);
      }
    }

    const roomLabel = content.roomLabels ? placeName(context, room, insideLabels, obstacles) : null;
    if (roomLabel) roomLabels.push(roomLabel);
    // On a screen, a room that is too small for its name is not filled with dimensions instead.
    if (content.roomLabels && !roomLabel && style.medium === 'screen') continue;
    for (const label of insideLabels) {
      const placement = placeBesideEdge(context, room, label, obstacles);
      if (placement) dimensions.push(placement);
    }
  }
  return { notes, dimensions, roomLabels };
}
