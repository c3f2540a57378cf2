import {
  expandBounds,
  getBounds,
  getPointBounds,
  mergeBounds,
  type Bounds,
} from '@/domain/geometry/bounds';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import type { Plan, Room } from '@/domain/plan/schema';
import { getEmMm } from './dimensions/dimensionLayout';
import { drawDimensions, getDimensionRegions, OVERSHOOT_EM } from './dimensions/drawDimensions';
import { getOutsideExtentMm } from './dimensions/placeOutside';
import type { Drawing, DrawingContent, DrawingContext, DrawingOptions, Region } from './drawing';
import { drawSelectionOutline } from './drawSelectionOutline';
import { estimateTextWidth } from './estimateTextWidth';
import { layoutLabels, type LabelLayout } from './labels/layoutLabels';
import { drawNotes } from './notes/drawNotes';
import { MAX_LEAF_WIDTH_MM } from './openings/doorLeaves';
import { drawOpenings, getOpeningRegions } from './openings/drawOpenings';
import { getOpeningSymbols } from './openings/openingSymbols';
import type { PathPrimitive, Primitive } from './primitives';
import { drawRoomLabel } from './rooms/drawRoomLabel';
import {
  drawOverlaps,
  drawPartitionLines,
  drawRooms,
  getRoomContour,
  isBeneathWalls,
} from './rooms/drawRooms';
import { drawWalls } from './walls/drawWalls';

const DEFAULT_CONTENT: DrawingContent = {
  dimensions: true,
  roomLabels: true,
  roomFills: true,
  notes: true,
  levelBelow: false,
};
const UNBOUNDED: Bounds = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };

/** Includes rooms that are out of view, but whose walls, doors or dimensions may be in view. */
function findVisibleRooms(context: DrawingContext): Room[] {
  const { plan, levelId, visibleBounds = UNBOUNDED } = context;
  const doorExtentMm = plan.project.exteriorWallThicknessMm + MAX_LEAF_WIDTH_MM;
  const extentMm = Math.max(getOutsideExtentMm(context), doorExtentMm);
  return findRoomsInBounds(plan, levelId, expandBounds(visibleBounds, extentMm));
}

function drawLevelBelow(context: DrawingContext): PathPrimitive[] {
  const { plan, levelId, style, content } = context;
  const levelIndex = plan.project.levels.findIndex(({ id }) => id === levelId);
  if (!content.levelBelow || levelIndex < 1) return [];

  const belowContext = { ...context, levelId: plan.project.levels[levelIndex - 1].id };
  const contours = findVisibleRooms(belowContext).map((room) => getRoomContour(room));
  const stroke = { color: style.levelBelowColor, widthPt: style.thickLineWidthPt };
  return contours.length > 0 ? [{ kind: 'path', layer: 'rooms', contours, stroke }] : [];
}

interface DrawingParts {
  rooms: Room[];
  walls: PathPrimitive[];
  labels: LabelLayout;
  regions: Region[];
}

function getDrawingBounds(context: DrawingContext, parts: DrawingParts): Bounds | null {
  const { rooms, walls, labels, regions } = parts;
  if (rooms.length === 0 && regions.length === 0) return null;
  const wallContours = walls
    .filter(({ fillColor }) => fillColor === context.style.wallColor)
    .flatMap(({ contours }) => contours);
  const lineBounds = mergeBounds(labels.dimensions.map(({ lineBox }) => lineBox));
  return mergeBounds([
    ...rooms.map((room) => getRoomGeometry(room).bounds),
    ...wallContours.map(({ points }) => getBounds(points)),
    ...regions.map(({ box }) => box),
    ...labels.dimensions.map(({ label }) => label.edge.bounds),
    ...labels.notes.map(({ note }) => getPointBounds(note.position)),
    expandBounds(lineBounds, OVERSHOOT_EM * getEmMm(context)),
  ]);
}

/**
 * Draws one level for the canvas or for an export. Geometry is cached on the identity of records,
 * so after an edit only the walls near the change are computed again.
 */
export function buildDrawing(plan: Plan, options: DrawingOptions): Drawing {
  const context: DrawingContext = {
    ...options,
    plan,
    measureText: options.measureText ?? estimateTextWidth,
    content: { ...DEFAULT_CONTENT, ...options.content },
  };
  const rooms = findVisibleRooms(context);
  const lowerRooms = rooms.filter((room) => isBeneathWalls(plan, room));
  const upperRooms = rooms.filter((room) => !isBeneathWalls(plan, room));
  const openings = rooms.flatMap((room) => getOpeningSymbols(plan, room));
  const walls = drawWalls(context, rooms);
  const labels = layoutLabels(context, rooms, options.visibleBounds ?? UNBOUNDED);

  const regions: Region[] = [
    ...labels.roomLabels.map(({ room, box }): Region => ({ kind: 'roomLabel', id: room.id, box })),
    ...getOpeningRegions(openings),
    ...getDimensionRegions(labels.dimensions),
    ...labels.notes.map(({ note, box }): Region => ({ kind: 'note', id: note.id, box })),
  ];
  const primitives: Primitive[] = [
    ...drawLevelBelow(context),
    ...drawRooms(context, lowerRooms),
    ...walls,
    ...drawRooms(context, upperRooms),
    ...drawOverlaps(context, rooms),
    ...drawPartitionLines(context, rooms),
    ...drawOpenings(context, openings),
    ...drawSelectionOutline(context, rooms, regions),
    ...drawDimensions(context, labels.dimensions),
    ...labels.roomLabels.flatMap((label) => drawRoomLabel(context, label)),
    ...drawNotes(context, labels.notes),
  ];
  const bounds = getDrawingBounds(context, { rooms, walls, labels, regions });
  return { primitives, regions, bounds };
}
