import { expandBox } from '@/domain/geometry/orientedBox';
import { getOpeningConnections } from '@/domain/plan/adjacency/openingConnections';
import type { Room } from '@/domain/plan/schema';
import type { DrawingContext, Region } from './drawing';
import type { Contour, PathPrimitive } from './primitives';
import { getRoomContour } from './rooms/drawRooms';
import { createBoxContour } from './shapes';

const OUTLINE_WIDTH_PT = 2;
const OUTLINE_GAP_PT = 3;

/** Returns the id of the record that is drawn for an opening, which may be its counterpart's. */
function getDrawnOpeningId({ plan }: DrawingContext, rooms: Room[], openingId: string): string {
  const roomId = plan.openings.find(({ id }) => id === openingId)?.roomId;
  const connection = rooms
    .filter(({ id }) => id === roomId)
    .flatMap((room) => getOpeningConnections(plan, room))
    .find(({ opening, isDuplicate }) => opening.id === openingId && isDuplicate);
  return connection?.counterpart?.id ?? openingId;
}

function getSelectionContours(
  context: DrawingContext,
  rooms: Room[],
  regions: Region[],
): Contour[] {
  const { selection, mmPerPt } = context;
  if (!selection || selection.kind === 'dimension') return [];
  if (selection.kind === 'room') {
    return rooms.filter(({ id }) => id === selection.id).map((room) => getRoomContour(room));
  }
  const { kind } = selection;
  const id = kind === 'opening' ? getDrawnOpeningId(context, rooms, selection.id) : selection.id;
  const box = regions.findLast((region) => region.kind === kind && region.id === id)?.box;
  return box ? [createBoxContour(expandBox(box, OUTLINE_GAP_PT * mmPerPt))] : [];
}

/** Outlines the selected room, opening or note. */
export function drawSelectionOutline(
  context: DrawingContext,
  rooms: Room[],
  regions: Region[],
): PathPrimitive[] {
  const contours = getSelectionContours(context, rooms, regions);
  const stroke = { color: context.style.selectionColor, widthPt: OUTLINE_WIDTH_PT };
  return contours.length > 0 ? [{ kind: 'path', layer: 'page', contours, stroke }] : [];
}
