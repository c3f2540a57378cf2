import { getBoxPoint } from '@/domain/geometry/orientedBox';
import { ZERO_VECTOR } from '@/domain/geometry/point';
import { getEdgePoint } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomById } from '@/domain/plan/adjacency/roomIndex';
import { isDimensionStale } from '@/domain/plan/edits/dimensions';
import { DEFAULT_DIMENSION_COLOR } from '@/domain/plan/records';
import type { Dimension } from '@/domain/plan/schema';
import { getLegibleColor } from '../colors';
import { isSelected, type DrawingContext, type Region } from '../drawing';
import type { Contour, Primitive, TextPrimitive } from '../primitives';
import { getBackdropColor } from '../rooms/drawRooms';
import { createBoxContour, createBoxText, createPolyline } from '../shapes';
import {
  getDimensionFontSizePt,
  getEmMm,
  getLeftOffsetMm,
  type PlacedDimension,
} from './dimensionLayout';

/** Half the extent of a tick, along and across the line. */
const TICK_SIZE_EM = 0.28;
/** How far an extension line continues beyond the dimension line. */
export const OVERSHOOT_EM = 0.4;
const ARROW_LENGTH_EM = 0.75;
const ARROW_HALF_WIDTH_EM = 0.2;
const HALO_WIDTH_PT = 7;

/** Returns an extension line and a 45° tick for each end. */
function createEndMarks(placement: PlacedDimension, emMm: number): Contour[] {
  const { label, lineOffsetMm, extensionOffsetMm } = placement;
  const { edge, textDirection } = label;
  const overshootMm = (lineOffsetMm < 0 ? -OVERSHOOT_EM : OVERSHOOT_EM) * emMm;
  const tickX = (textDirection.x + textDirection.y) * TICK_SIZE_EM * emMm;
  const tickY = (textDirection.y - textDirection.x) * TICK_SIZE_EM * emMm;
  const contours: Contour[] = [];
  for (const alongMm of [0, edge.lengthMm]) {
    const { x, y } = getEdgePoint(edge, alongMm, lineOffsetMm);
    contours.push(
      createPolyline(
        getEdgePoint(edge, alongMm, extensionOffsetMm),
        getEdgePoint(edge, alongMm, lineOffsetMm + overshootMm),
      ),
      createPolyline({ x: x - tickX, y: y - tickY }, { x: x + tickX, y: y + tickY }),
    );
  }
  return contours;
}

function createArrowheads({ lineBox }: PlacedDimension, emMm: number, strokeMm: number): Contour[] {
  const lengthMm = Math.min(ARROW_LENGTH_EM * emMm + 2 * strokeMm, lineBox.halfWidth);
  const halfWidthMm = ARROW_HALF_WIDTH_EM * emMm + strokeMm;
  return [-1, 1].map((sign) => ({
    points: [
      getBoxPoint(lineBox, sign * lineBox.halfWidth, 0),
      getBoxPoint(lineBox, sign * (lineBox.halfWidth - lengthMm), sign * halfWidthMm),
      getBoxPoint(lineBox, sign * (lineBox.halfWidth - lengthMm), -sign * halfWidthMm),
    ],
    isClosed: true,
  }));
}

function createDimensionLine({ label: { edge }, lineOffsetMm }: PlacedDimension): Contour {
  return createPolyline(
    getEdgePoint(edge, 0, lineOffsetMm),
    getEdgePoint(edge, edge.lengthMm, lineOffsetMm),
  );
}

/** The dimensions of the selected room are highlighted, unless the user has chosen their color. */
function getDimensionColor(context: DrawingContext, { color, roomId }: Dimension): string {
  if (color !== DEFAULT_DIMENSION_COLOR) return color;
  const { selectionColor, dimensionColor } = context.style;
  return isSelected(context, 'room', roomId) ? selectionColor : dimensionColor;
}

/** A selected or stale dimension gets a halo, which leaves its own color visible. */
function getHaloColor(context: DrawingContext, dimension: Dimension): string | null {
  const { plan, style } = context;
  if (isSelected(context, 'dimension', dimension.id)) return style.selectionHaloColor;
  if (dimension.auto || style.medium !== 'screen') return null;
  const room = findRoomById(plan, dimension.roomId);
  return room && isDimensionStale(dimension, room) ? style.warningFillColor : null;
}

/** Returns all lines, then all fills, then all text, so that no line crosses a text background. */
export function drawDimensions(
  context: DrawingContext,
  placements: PlacedDimension[],
): Primitive[] {
  const { style, mmPerPt } = context;
  const emMm = getEmMm(context);
  const layer = 'dimensions';
  const lines: Primitive[] = [];
  const fills: Primitive[] = [];
  const texts: TextPrimitive[] = [];

  for (const placement of placements) {
    const { label, labelBox, backdropRoom, needsMask } = placement;
    const { dimension } = label;
    const dimensionId = dimension.id;
    const color = getDimensionColor(context, dimension);
    const backdropColor = getBackdropColor(context, backdropRoom);
    const stroke = {
      color: getLegibleColor(color, backdropColor),
      widthPt: dimension.lineWidthPt * style.dimensionLineWidthFactor,
    };

    const line = createDimensionLine(placement);
    const haloColor = getHaloColor(context, dimension);
    if (haloColor) {
      const haloStroke = { color: haloColor, widthPt: stroke.widthPt + HALO_WIDTH_PT };
      lines.unshift({ kind: 'path', layer, contours: [line], stroke: haloStroke });
    }

    const contours = [line];
    if (dimension.style === 'offset') {
      contours.push(...createEndMarks(placement, emMm));
    } else {
      const arrowheads = createArrowheads(placement, emMm, stroke.widthPt * mmPerPt);
      fills.push({
        kind: 'path',
        layer,
        dimensionId,
        contours: arrowheads,
        fillColor: stroke.color,
      });
    }
    lines.push({ kind: 'path', layer, dimensionId, contours, stroke });

    const fillColor = dimension.textBgColor ?? haloColor ?? backdropColor;
    if (dimension.textBgColor || haloColor || needsMask) {
      fills.push({ kind: 'path', layer, contours: [createBoxContour(labelBox)], fillColor });
    }
    texts.push(
      createBoxText(labelBox, ZERO_VECTOR, mmPerPt, {
        layer,
        dimensionId,
        key: dimensionId,
        text: label.text,
        anchor: 'middle',
        fontSizePt: getDimensionFontSizePt(context),
        isBold: label.isMeasured,
        color: getLegibleColor(dimension.textBgColor ? dimension.color : color, fillColor),
      }),
    );
  }
  return lines.concat(fills, texts);
}

export function getDimensionRegions(placements: PlacedDimension[]): Region[] {
  const lineRegions: Region[] = [];
  const labelRegions: Region[] = [];
  for (const { label, lineOffsetMm, lineBox, labelBox } of placements) {
    const { id } = label.dimension;
    const offsetMm = getLeftOffsetMm(label.edge, lineOffsetMm);
    lineRegions.push({ kind: 'dimensionLine', id, box: lineBox, offsetMm });
    labelRegions.push({ kind: 'dimensionLabel', id, box: labelBox, offsetMm });
  }
  return lineRegions.concat(labelRegions);
}
