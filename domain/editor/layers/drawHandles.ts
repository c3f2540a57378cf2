import type { Primitive } from '@/domain/drawing/primitives';
import { getDistance, getMidpoint, offsetPoint, type Point } from '@/domain/geometry/point';
import type { Plan, Room } from '@/domain/plan/schema';
import { getRotationHandlePosition } from '../hitTest';
import { findSelectedDimension, findSelectedRoom, type Selection } from '../selection';
import { getWallFaces } from '../snapping/wallFaces';
import type { Scene } from './scene';
import { drawCircle, drawPolylines } from './shapes';

const HANDLE_RADIUS_PT = 8;
/** Used when full-size handles would hide a room that is small on screen. */
const SMALL_HANDLE_RADIUS_PT = 4;
const MIN_MEAN_EDGE_LENGTH_PT = 40;
const ROTATION_HANDLE_RADIUS_PT = 14;
const ROTATION_HANDLE_CLEARANCE_PT = 28;
const ROTATION_ARROW_RADIUS_PT = 6;
/** Relative to the center of the rotation handle. */
const ROTATION_ARROWHEAD_PT = [
  { x: -1, y: -9.5 },
  { x: 2.5, y: -6 },
  { x: -1, y: -2.5 },
];

export function drawHandle(
  scene: Scene,
  center: Point,
  { isActive = false, radiusPt = HANDLE_RADIUS_PT } = {},
): Primitive {
  const { selectionColor, handleFillColor } = scene.style;
  return drawCircle(scene, center, isActive ? radiusPt + 2 : radiusPt, {
    fillColor: isActive ? selectionColor : handleFillColor,
    stroke: { color: isActive ? handleFillColor : selectionColor, widthPt: radiusPt / 3 },
  });
}

export function drawRotationHandle(scene: Scene, room: Room): Primitive[] {
  const { style, mmPerPt } = scene;
  const center = getRotationHandlePosition(room, mmPerPt);
  const stroke = { color: style.labelTextColor, widthPt: 1.8 };
  const arrowhead = ROTATION_ARROWHEAD_PT.map((offset) => offsetPoint(center, offset, mmPerPt));
  return [
    drawCircle(scene, center, ROTATION_HANDLE_RADIUS_PT, { fillColor: style.labelFillColor }),
    { ...drawCircle(scene, center, ROTATION_ARROW_RADIUS_PT, { stroke }), sweepRad: 1.6 * Math.PI },
    drawPolylines([arrowhead], stroke),
  ];
}

/** True for a label that would be drawn across the handle, because text is above every path. */
export function isOverRotationHandle({ mmPerPt }: Scene, room: Room, label: Primitive): boolean {
  if (label.kind !== 'text' || label.layer === 'notes') return false;
  const distanceMm = getDistance(label.position, getRotationHandlePosition(room, mmPerPt));
  return distanceMm < ROTATION_HANDLE_CLEARANCE_PT * mmPerPt;
}

function drawRoomHandles(scene: Scene, room: Room, selection: Selection | null): Primitive[] {
  const selectedEdges = getWallFaces(room)
    .filter(({ edgeIndex }) => selection?.kind === 'edge' && selection.edgeIndex === edgeIndex)
    .map(({ start, end }) => [start, end]);
  const isSmall = room.perimeterMm / room.corners.length < MIN_MEAN_EDGE_LENGTH_PT * scene.mmPerPt;
  const radiusPt = isSmall ? SMALL_HANDLE_RADIUS_PT : HANDLE_RADIUS_PT;
  const cornerHandles = room.corners.map((corner, cornerIndex) =>
    drawHandle(scene, corner, {
      isActive: selection?.kind === 'corner' && selection.cornerIndex === cornerIndex,
      radiusPt,
    }),
  );
  return [
    drawPolylines(selectedEdges, { color: scene.style.selectionColor, widthPt: 6 }),
    ...cornerHandles,
    ...selectedEdges.map(([start, end]) =>
      drawHandle(scene, getMidpoint(start, end), { isActive: true, radiusPt }),
    ),
  ];
}

/** Draws a handle on each corner of the selected room, or each end of the selected dimension. */
export function drawHandles(scene: Scene, plan: Plan, selection: Selection | null): Primitive[] {
  const context = { plan, levelId: scene.levelId, selection };
  const room = findSelectedRoom(context);
  if (room) return drawRoomHandles(scene, room, selection);
  const dimension = findSelectedDimension(context);
  return dimension ? [drawHandle(scene, dimension.start), drawHandle(scene, dimension.end)] : [];
}
