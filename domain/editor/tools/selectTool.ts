import type { Region } from '@/domain/drawing/drawing';
import { getDistanceToBox } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/point';
import { getDistanceToSegment } from '@/domain/geometry/segment';
import { findRoomAtPoint } from '@/domain/plan/adjacency/roomIndex';
import type { ElementRef } from '@/domain/plan/elementRef';
import type { Room } from '@/domain/plan/schema';
import { createInsertedCornerDrag } from '../drags/cornerDrag';
import { startElementDrag } from '../drags/startElementDrag';
import {
  findCornerIndexAt,
  findFaceAt,
  findOpeningAt,
  findRegionAt,
  findRoomFaceAt,
  isOnRotationHandle,
  TOUCH_RADIUS_PT,
} from '../hitTest';
import { findSelectedRoom, type Selection } from '../selection';
import type { Drag, Tool, ToolContext, ToolResult } from '../tool';

function selectElement(selection: Selection | null): ToolResult {
  return { state: { selection } };
}

/** A tap on the selected element opens its properties. */
function tapElement({ selection }: ToolContext, element: ElementRef): ToolResult {
  const isSelected = selection?.kind === element.kind && selection.id === element.id;
  return isSelected ? { request: { kind: 'openProperties', element } } : selectElement(element);
}

function tapRegion(context: ToolContext, { kind, id }: Region): ToolResult {
  if (kind === 'roomLabel') return selectElement({ kind: 'room', id });
  if (kind === 'note' || kind === 'opening') return tapElement(context, { kind, id });

  const dimension = context.plan.dimensions.find((candidate) => candidate.id === id);
  if (!dimension) return {};
  const { auto, roomId, edgeIndex } = dimension;
  if (kind === 'dimensionLabel' && auto && roomId !== null && edgeIndex !== null) {
    return {
      ...selectElement({ kind: 'edge', id: roomId, edgeIndex }),
      request: { kind: 'editLength', roomId, edgeIndex },
    };
  }
  return tapElement(context, { kind: 'dimension', id });
}

/** Returns the corner of room at point, or its edge unless region is nearer. */
function findRoomPart(
  { mmPerPt }: ToolContext,
  point: Point,
  room: Room,
  region: Region | undefined,
): Selection | null {
  const regionDistanceMm = region ? getDistanceToBox(region.box, point) : Infinity;
  const cornerIndex = findCornerIndexAt(room, point, mmPerPt);
  if (cornerIndex !== undefined) return { kind: 'corner', id: room.id, cornerIndex };
  const face = findRoomFaceAt(room, point, mmPerPt);
  // An opening lies on its edge, so the edge must be nearer by a margin of 1 pt.
  if (!face || getDistanceToSegment(face, point) + mmPerPt > regionDistanceMm) return null;
  return { kind: 'edge', id: room.id, edgeIndex: face.edgeIndex };
}

function handleTap(context: ToolContext, point: Point): ToolResult {
  const region = findRegionAt(context.regions, point, context.mmPerPt);
  const selectedRoom = findSelectedRoom(context);
  const roomPart = selectedRoom && findRoomPart(context, point, selectedRoom, region);
  if (roomPart) return selectElement(roomPart);
  if (selectedRoom && isOnRotationHandle(selectedRoom, point, context.mmPerPt)) {
    return { request: { kind: 'showRotationHint' } };
  }

  const face = findFaceAt(context, point);
  const faceDistanceMm = face ? getDistanceToSegment(face, point) : Infinity;
  if (region && getDistanceToBox(region.box, point) < faceDistanceMm + context.mmPerPt) {
    return tapRegion(context, region);
  }
  const isOnChain =
    face?.room.closed === false && faceDistanceMm <= TOUCH_RADIUS_PT * context.mmPerPt;
  const floorRoom = isOnChain ? null : findRoomAtPoint(context.plan, context.levelId, point);
  const room = floorRoom ?? face?.room;
  return selectElement(room ? { kind: 'room', id: room.id } : null);
}

function startLongPress(context: ToolContext, point: Point): Drag | null {
  const { plan, regions, mmPerPt } = context;
  const selectedRoom = findSelectedRoom(context);
  const face =
    (selectedRoom && findRoomFaceAt(selectedRoom, point, mmPerPt)) ?? findFaceAt(context, point);
  if (!face) return null;
  // A pause before dragging a floor, a corner, an opening or a note does not insert a corner.
  const floorRoom = findRoomAtPoint(plan, context.levelId, point);
  const isOnOtherElement =
    (floorRoom !== null && findRoomFaceAt(face.room, point, mmPerPt) === undefined) ||
    findCornerIndexAt(face.room, point, mmPerPt) !== undefined ||
    findOpeningAt(plan, face, point) !== undefined ||
    findRegionAt(regions, point, mmPerPt)?.kind === 'note';
  return isOnOtherElement ? null : createInsertedCornerDrag(context, point, face);
}

export const selectTool = { handleTap, startDrag: startElementDrag, startLongPress } satisfies Tool;
