import { isPointInBounds } from '@/domain/geometry/bounds';
import { getDistance, type Point } from '@/domain/geometry/point';
import { isPointInRoom } from '@/domain/plan/adjacency/roomGeometry';
import type { Dimension, Room } from '@/domain/plan/schema';
import { findMinBy } from '@/domain/utils/findMinBy';
import {
  findCornerIndexAt,
  findFaceAt,
  findOpeningAt,
  findRegionAt,
  findRoomFaceAt,
  isOnRotationHandle,
  TOUCH_RADIUS_PT,
} from '../hitTest';
import { findSelectedDimension, findSelectedRoom } from '../selection';
import type { Drag, ToolContext } from '../tool';
import { createCornerDrag } from './cornerDrag';
import { createDimensionEndDrag, createDimensionLineDrag } from './dimensionDrag';
import { createNoteDrag } from './noteDrag';
import { createOpeningDrag } from './openingDrag';
import { createRoomDrag, createRotationDrag } from './roomDrag';
import { createWallDrag } from './wallDrag';

/** Between closer corners of unselected rooms there would be no space left to pan from. */
const MIN_UNSELECTED_EDGE_LENGTH_PT = 120;

function startRoomDrag(context: ToolContext, point: Point, room: Room): Drag | null {
  const { plan, mmPerPt, selection, visibleBounds } = context;
  const cornerIndex = findCornerIndexAt(room, point, mmPerPt);
  if (cornerIndex !== undefined) return createCornerDrag(context, point, room, cornerIndex);
  if (isOnRotationHandle(room, point, mmPerPt)) return createRotationDrag(context, point, room);

  const face = findRoomFaceAt(room, point, mmPerPt);
  if (face) {
    const isFaceSelected = selection?.kind === 'edge' && selection.edgeIndex === face.edgeIndex;
    if (isFaceSelected) return createWallDrag(context, point, face);
    const opening = findOpeningAt(plan, face, point);
    if (opening) return createOpeningDrag(context, point, opening);
    // An open chain has no floor to drag it by.
    return room.closed
      ? createWallDrag(context, point, face)
      : createRoomDrag(context, point, room);
  }

  // A room with no visible corner may fill the canvas, which must remain pannable.
  const isMovable =
    isPointInRoom(point, room) &&
    room.corners.some((corner) => isPointInBounds(corner, visibleBounds));
  return isMovable ? createRoomDrag(context, point, room) : null;
}

function isOnSelectedRegion({ regions, selection, mmPerPt }: ToolContext, point: Point): boolean {
  const selectedRegions = regions.filter(({ id }) => id === selection?.id);
  return findRegionAt(selectedRegions, point, mmPerPt) !== undefined;
}

function startDimensionDrag(context: ToolContext, point: Point, dimension: Dimension): Drag | null {
  const draggedEnd = findMinBy(
    ['start', 'end'] as const,
    (end) => getDistance(dimension[end], point),
    TOUCH_RADIUS_PT * context.mmPerPt,
  );
  if (draggedEnd) return createDimensionEndDrag(context, point, dimension, draggedEnd);
  if (!isOnSelectedRegion(context, point)) return null;
  return createDimensionLineDrag(context, point, dimension);
}

function startSelectionDrag(context: ToolContext, point: Point): Drag | null {
  const { plan, selection } = context;
  const room = findSelectedRoom(context);
  if (room) return startRoomDrag(context, point, room);
  const dimension = findSelectedDimension(context);
  if (dimension) return startDimensionDrag(context, point, dimension);
  if (selection?.kind !== 'opening' || !isOnSelectedRegion(context, point)) return null;
  const opening = plan.openings.find(({ id }) => id === selection.id);
  return opening ? createOpeningDrag(context, point, opening) : null;
}

function startUnselectedCornerDrag(context: ToolContext, point: Point): Drag | null {
  const face = findFaceAt(context, point);
  if (!face || face.lengthMm < MIN_UNSELECTED_EDGE_LENGTH_PT * context.mmPerPt) return null;
  const cornerIndex = findCornerIndexAt(face.room, point, context.mmPerPt);
  if (cornerIndex === undefined) return null;
  return createCornerDrag(context, point, face.room, cornerIndex);
}

/** Only notes and corners can be dragged without being selected; elsewhere one finger pans. */
export function startElementDrag(context: ToolContext, point: Point): Drag | null {
  const region = findRegionAt(context.regions, point, context.mmPerPt);
  const note = region?.kind === 'note' && context.plan.notes.find(({ id }) => id === region.id);
  if (note) return createNoteDrag(point, note);
  return startSelectionDrag(context, point) ?? startUnselectedCornerDrag(context, point);
}
