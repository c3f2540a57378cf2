import { createBox, createSegmentBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import {
  getAngleRad,
  getCrossProduct,
  getMidpoint,
  offsetPoint,
  rotatePoint,
  scalePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import { getEdges } from '@/domain/geometry/polygon';
import { getEdgePoint, type RoomEdge } from '@/domain/plan/adjacency/roomGeometry';
import type { Opening } from '@/domain/plan/schema';

/** A wider door has two leaves, and one of more than twice this width slides. */
export const MAX_LEAF_WIDTH_MM = 1300;
export const SWING_ANGLE_RAD = Math.PI / 2;

/** A door leaf, fully open. */
export interface DoorLeaf {
  hinge: Point;
  tip: Point;
  widthMm: number;
  /** The arc runs clockwise from this angle through SWING_ANGLE_RAD. */
  startAngleRad: number;
  /** The square that contains the swing. */
  swingBox: OrientedBox;
  /** The leaf and chords of the arc. */
  lineBoxes: OrientedBox[];
}

function createLeaf(
  hinge: Point,
  closedDirection: Point,
  openDirection: Point,
  widthMm: number,
): DoorLeaf {
  const tip = offsetPoint(hinge, openDirection, widthMm);
  const closedTip = offsetPoint(hinge, closedDirection, widthMm);
  const arcStart = getCrossProduct(closedDirection, openDirection) > 0 ? closedTip : tip;
  const arcMiddle = rotatePoint(arcStart, SWING_ANGLE_RAD / 2, hinge);
  return {
    hinge,
    tip,
    widthMm,
    startAngleRad: getAngleRad(subtractPoints(arcStart, hinge)),
    swingBox: createBox(getMidpoint(tip, closedTip), closedDirection, widthMm, widthMm),
    lineBoxes: getEdges([hinge, tip, arcMiddle, closedTip], false).map(createSegmentBox),
  };
}

export function isSlidingDoor({ kind, swing, widthMm }: Opening): boolean {
  return kind === 'door' && swing !== 'none' && widthMm > 2 * MAX_LEAF_WIDTH_MM;
}

/** faceMm is the outward distance from edge to the face of the wall that carries the hinges. */
export function getDoorLeaves(opening: Opening, edge: RoomEdge, faceMm: number): DoorLeaf[] {
  const { kind, swing, opensOutward, positionMm, widthMm } = opening;
  if (kind !== 'door' || swing === 'none' || isSlidingDoor(opening)) return [];

  const isDouble = widthMm > MAX_LEAF_WIDTH_MM;
  const createJambLeaf = (isAtStart: boolean): DoorLeaf =>
    createLeaf(
      getEdgePoint(edge, positionMm + (isAtStart ? 0 : widthMm), faceMm),
      scalePoint(edge.direction, isAtStart ? 1 : -1),
      scalePoint(edge.normal, opensOutward ? 1 : -1),
      isDouble ? widthMm / 2 : widthMm,
    );
  if (isDouble) return [createJambLeaf(true), createJambLeaf(false)];

  // Seen from inside a clockwise room, each edge runs from left to right.
  const isStartOnLeft = getCrossProduct(edge.normal, edge.direction) > 0;
  return [createJambLeaf((swing === 'left') === isStartOnLeft)];
}
