import { expandBounds } from '@/domain/geometry/bounds';
import { createSegmentBox, overlapsAnyBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { getLeftNormal } from '@/domain/geometry/point';
import { createBandBox, type RoomEdge } from '@/domain/plan/adjacency/roomGeometry';
import {
  findRoomAtPoint,
  findRoomById,
  findRoomsInBounds,
} from '@/domain/plan/adjacency/roomIndex';
import { isDimensionStale } from '@/domain/plan/edits/dimensions';
import type { Dimension } from '@/domain/plan/schema';
import { formatLength } from '@/domain/units/formatLength';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { isSelected, type DrawingContext } from '../drawing';
import { getWallBoxes, isBlocked, type Obstacles } from '../labels/obstacles';
import {
  createDimensionLabel,
  createLabelBox,
  getEmMm,
  isEdgeMeasured,
  type PlacedDimension,
} from './dimensionLayout';
import { LABEL_SHIFTS } from './placeBesideEdge';

const TYPICAL_TEXT_WIDTH_EM = 3;

interface ManualLine {
  dimension: Dimension;
  /** Its normal points to the left, like Dimension.offsetMm. */
  edge: RoomEdge;
  lineOffsetMm: number;
  lineBox: OrientedBox;
  /** Contains the line and the extension lines. */
  band: OrientedBox;
}

export const getManualLine = memoizeByIdentity((dimension: Dimension): ManualLine => {
  const { start, end, style, edgeIndex, offsetMm } = dimension;
  const bounds = createSegmentBox(dimension);
  const { direction } = bounds;
  const normal = getLeftNormal(direction);
  const edge = { start, end, lengthMm: 2 * bounds.halfWidth, direction, normal, bounds };
  // An arrow runs between its points, unless they are those of a wall, which would hide it.
  const lineOffsetMm = style === 'arrow' && edgeIndex === null ? 0 : offsetMm;
  return {
    dimension,
    edge,
    lineOffsetMm,
    lineBox: createBandBox(edge, lineOffsetMm, lineOffsetMm),
    band: createBandBox(edge, 0, lineOffsetMm),
  };
});

/** Paper shows every manual dimension; a zoomed-out screen omits those shorter than their text. */
export function isTooSmallToShow(
  context: DrawingContext,
  { dimension, edge }: ManualLine,
): boolean {
  const { style, mmPerPt } = context;
  return (
    mmPerPt > style.overviewMmPerPt &&
    edge.lengthMm < TYPICAL_TEXT_WIDTH_EM * getEmMm(context) &&
    !isSelected(context, 'dimension', dimension.id)
  );
}

/** The line stays where the user put it, and the text slides along it to a free position. */
export function placeManualDimension(
  context: DrawingContext,
  { dimension, edge, lineOffsetMm, lineBox }: ManualLine,
  obstacles: Obstacles,
): PlacedDimension {
  const { plan, levelId, measureText } = context;
  const { units, roundingIncrementMm, exteriorWallThicknessMm } = plan.project;
  const room = findRoomById(plan, dimension.roomId);
  const isMeasured =
    room !== null &&
    isEdgeMeasured(room, dimension.edgeIndex) &&
    !isDimensionStale(dimension, room);
  const text = formatLength(edge.lengthMm, units, roundingIncrementMm);
  const label = createDimensionLabel({ dimension, edge, text, isMeasured }, measureText);

  const isOnWall = (box: OrientedBox): boolean =>
    findRoomsInBounds(plan, levelId, expandBounds(box, exteriorWallThicknessMm)).some((other) =>
      overlapsAnyBox(box, getWallBoxes(other, exteriorWallThicknessMm)),
    );
  const boxes = LABEL_SHIFTS.map((shift) =>
    createLabelBox(label, getEmMm(context), lineOffsetMm, shift),
  );
  const otherObstacles = {
    ...obstacles,
    shapes: obstacles.shapes.filter((box) => box !== lineBox),
  };
  const freeBox = boxes.find((box) => !isBlocked(box, otherObstacles) && !isOnWall(box));
  const labelBox =
    freeBox ?? boxes.find((box) => !overlapsAnyBox(box, obstacles.labels)) ?? boxes[0];
  return {
    label,
    lineOffsetMm,
    extensionOffsetMm: 0,
    lineBox,
    labelBox,
    backdropRoom: findRoomAtPoint(plan, levelId, labelBox.center),
    needsMask: freeBox === undefined,
  };
}
