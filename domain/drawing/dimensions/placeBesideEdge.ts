import { createBox, overlapsAnyBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { createBandBox, getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import type { DrawingContext } from '../drawing';
import { getLabelCost, LABEL_COSTS, type Obstacles } from '../labels/obstacles';
import { LINE_HEIGHT_EM } from '../shapes';
import {
  createLabelBox,
  getEmMm,
  type DimensionLabel,
  type PlacedDimension,
} from './dimensionLayout';

/** The distance from the edge to the line, when the text is beyond the line. */
const LINE_GAP_EM = 0.7;
/** The distance from the edge to the text, when the text is between the edge and the line. */
const TEXT_GAP_EM = 0.1;
/** Positions along the line, in order of preference; see createLabelBox. */
export const LABEL_SHIFTS = [0, -0.3, 0.3, -0.6, 0.6, -0.9, 0.9];

/** -1 is inside the room and 1 is outside. */
type EdgeSide = -1 | 1;

/** Returns the offset at which the dimension is as near to its edge as its text allows. */
function getNearOffsetMm({ textSide }: DimensionLabel, side: EdgeSide, emMm: number): number {
  return side * emMm * (textSide === side ? LINE_GAP_EM : LINE_HEIGHT_EM + TEXT_GAP_EM);
}

/** Returns the line and the text of label at their preferred position inside the room. */
export function getPreferredBoxes(label: DimensionLabel, emMm: number): OrientedBox[] {
  const offsetMm = getNearOffsetMm(label, -1, emMm);
  return [createBandBox(label.edge, 0, offsetMm), createLabelBox(label, emMm, offsetMm, 0)];
}

function isLineBlocked(lineBox: OrientedBox, { labels, rooms }: Obstacles, emMm: number): boolean {
  if (overlapsAnyBox(lineBox, labels)) return true;
  if (rooms.length === 0) return false;
  // The line may end on the outline of an abutting room.
  const trimmedBox = createBox(lineBox.center, lineBox.direction, 2 * lineBox.halfWidth - emMm, 0);
  return rooms.some((room) => overlapsAnyBox(trimmedBox, getRoomGeometry(room).edgeBoxes));
}

/**
 * Places an auto dimension next to its edge: inside a closed room, or on either side of an open
 * chain. Adds it to obstacles, or returns null when there is no free position.
 */
export function placeBesideEdge(
  context: DrawingContext,
  room: Room,
  label: DimensionLabel,
  obstacles: Obstacles,
): PlacedDimension | null {
  const emMm = getEmMm(context);
  const sides: EdgeSide[] = room.closed ? [-1] : [1, -1];
  // On a screen the user can zoom in, so a label that would cross a door is omitted.
  let bestCost = context.style.medium === 'screen' ? LABEL_COSTS.crossesDoor : LABEL_COSTS.blocked;
  let bestPlacement: PlacedDimension | null = null;

  for (const side of sides) {
    const lineOffsetMm = getNearOffsetMm(label, side, emMm);
    const lineBox = createBandBox(label.edge, lineOffsetMm, lineOffsetMm);
    if (isLineBlocked(lineBox, obstacles, emMm)) continue;

    for (const shift of LABEL_SHIFTS) {
      if (bestCost === LABEL_COSTS.clear) break;
      const labelBox = createLabelBox(label, emMm, lineOffsetMm, shift);
      const cost = getLabelCost(labelBox, obstacles);
      if (cost >= bestCost) continue;
      if (room.closed && !isPointInPolygon(labelBox.center, room.corners)) continue;
      bestCost = cost;
      bestPlacement = {
        label,
        lineOffsetMm,
        extensionOffsetMm: 0,
        lineBox,
        labelBox,
        backdropRoom: room,
        needsMask: cost === LABEL_COSTS.crossesDoor,
      };
    }
  }
  if (bestPlacement) {
    obstacles.labels.push(bestPlacement.labelBox);
    obstacles.shapes.push(bestPlacement.lineBox);
  }
  return bestPlacement;
}
