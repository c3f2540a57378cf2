import { createBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { getCrossProduct, type Point } from '@/domain/geometry/point';
import { getEdgePoint, getRoomGeometry, type RoomEdge } from '@/domain/plan/adjacency/roomGeometry';
import type { Dimension, Plan, Room } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { formatLength } from '@/domain/units/formatLength';
import type { Units } from '@/domain/units/units';
import { groupByKey } from '@/domain/utils/groupByKey';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { DrawingContext } from '../drawing';
import { getTextDirection, LINE_HEIGHT_EM } from '../shapes';

const LABEL_PADDING_EM = 0.2;

/** The parts of a dimension's layout that do not depend on the scale. */
export interface DimensionLabel {
  dimension: Dimension;
  /** The measured segment. Offsets are along its normal. */
  edge: RoomEdge;
  text: string;
  /** True for a side whose length the user has typed. */
  isMeasured: boolean;
  widthEm: number;
  textDirection: Point;
  /** 1 when the text, which is above the line, is on the side of edge.normal; otherwise -1. */
  textSide: number;
}

export interface PlacedDimension {
  label: DimensionLabel;
  lineOffsetMm: number;
  /** The offset at which the extension lines start. */
  extensionOffsetMm: number;
  lineBox: OrientedBox;
  labelBox: OrientedBox;
  /** The room beneath the label. */
  backdropRoom: Room | null;
  /** True when the label lies on a wall or a door and needs an opaque background. */
  needsMask: boolean;
}

export function createDimensionLabel(
  fields: Pick<DimensionLabel, 'dimension' | 'edge' | 'text' | 'isMeasured'>,
  measureText: TextMeasurer,
): DimensionLabel {
  const { dimension, edge, text, isMeasured } = fields;
  const textDirection = getTextDirection(edge.direction);
  const textSide = Math.sign(getCrossProduct(edge.normal, textDirection));
  const widthEm = measureText(text, 1, isMeasured) + 2 * LABEL_PADDING_EM;
  return { dimension, edge, text, isMeasured, widthEm, textDirection, textSide };
}

export function isEdgeMeasured(room: Room, edgeIndex: number | null): boolean {
  return room.measuredLengths.some((length) => length.edgeIndex === edgeIndex);
}

/** The key is the id of the room that an auto dimension follows, or null for a manual dimension. */
const groupDimensions = memoizeByIdentity((dimensions: Dimension[]) =>
  groupByKey(dimensions, ({ auto, roomId, edgeIndex }) =>
    auto && edgeIndex !== null ? roomId : null,
  ),
);

export function getManualDimensions(plan: Plan): Dimension[] {
  return groupDimensions(plan.dimensions).get(null) ?? [];
}

const createAutoLabels = memoizeByIdentity(
  (
    room: Room,
    dimensions: Dimension[],
    units: Units,
    roundingIncrementMm: number,
    measureText: TextMeasurer,
  ): DimensionLabel[] => {
    const { edges } = getRoomGeometry(room);
    const labels = dimensions.map((dimension) => {
      const edge = edges[dimension.edgeIndex ?? 0];
      const text = formatLength(edge.lengthMm, units, roundingIncrementMm);
      const isMeasured = isEdgeMeasured(room, dimension.edgeIndex);
      return createDimensionLabel({ dimension, edge, text, isMeasured }, measureText);
    });
    return labels.sort((a, b) => b.edge.lengthMm - a.edge.lengthMm);
  },
);

export function getDimensionFontSizePt({ style, mmPerPt }: DrawingContext): number {
  return mmPerPt > style.compactMmPerPt
    ? style.compactDimensionFontSizePt
    : style.dimensionFontSizePt;
}

/** Returns the size of one em of dimension text on the plan. */
export function getEmMm(context: DrawingContext): number {
  return getDimensionFontSizePt(context) * context.mmPerPt;
}

/** Returns the auto dimensions of room whose text is no wider than their edge, longest first. */
export function getAutoLabels(context: DrawingContext, room: Room): DimensionLabel[] {
  const { plan, content, measureText } = context;
  const dimensions = groupDimensions(plan.dimensions).get(room.id);
  if (!dimensions || !content.dimensions) return [];
  const { units, roundingIncrementMm } = plan.project;
  const emMm = getEmMm(context);
  return createAutoLabels(room, dimensions, units, roundingIncrementMm, measureText).filter(
    ({ edge, widthEm }) => widthEm * emMm <= edge.lengthMm,
  );
}

/** A shift of 0 centers the text above the line; -1 and 1 align it with the line's ends. */
export function createLabelBox(
  { edge, widthEm, textDirection, textSide }: DimensionLabel,
  emMm: number,
  lineOffsetMm: number,
  shift: number,
): OrientedBox {
  const widthMm = widthEm * emMm;
  const heightMm = LINE_HEIGHT_EM * emMm;
  const alongMm = (edge.lengthMm + shift * (edge.lengthMm - widthMm)) / 2;
  const center = getEdgePoint(edge, alongMm, lineOffsetMm + (textSide * heightMm) / 2);
  return createBox(center, textDirection, widthMm, heightMm);
}

/** Converts lineOffsetMm to the sign convention of Dimension.offsetMm. */
export function getLeftOffsetMm({ normal, direction }: RoomEdge, lineOffsetMm: number): number {
  return lineOffsetMm * Math.sign(getCrossProduct(normal, direction));
}
