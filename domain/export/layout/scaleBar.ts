import type { Primitive } from '@/domain/drawing/primitives';
import type { Point } from '@/domain/geometry/point';
import { UNIT_SYMBOLS } from '@/domain/units/formatQuantity';
import {
  INCHES_PER_FOOT,
  MM_PER_INCH,
  MM_PER_METRE,
  PT_PER_MM,
  type Units,
} from '@/domain/units/units';
import {
  drawRectangle,
  drawTextLines,
  FRAME_STROKE,
  getLineHeightPt,
  INK_COLOR,
  TEXT_STYLES,
} from './pagePrimitives';

const BAR_HEIGHT_PT = 5;
const LABEL_GAP_PT = 2;
const METRIC_LENGTHS_M = [10, 4, 2];
const MAX_METRIC_PRINTED_MM = 50;
const IMPERIAL_PRINTED_INCHES = 2;

interface ScaleBarSize {
  /** In metres or feet. */
  planLength: number;
  printedLengthMm: number;
  printedLabel: string;
}

function getScaleBarSize(scaleDenominator: number, units: Units): ScaleBarSize {
  if (units === 'imperial') {
    return {
      planLength: (IMPERIAL_PRINTED_INCHES * scaleDenominator) / INCHES_PER_FOOT,
      printedLengthMm: IMPERIAL_PRINTED_INCHES * MM_PER_INCH,
      printedLabel: `${IMPERIAL_PRINTED_INCHES} in`,
    };
  }
  const maxLengthM = (MAX_METRIC_PRINTED_MM * scaleDenominator) / MM_PER_METRE;
  const planLength = METRIC_LENGTHS_M.find((lengthM) => lengthM <= maxLengthM) ?? 1;
  const printedLengthMm = (planLength * MM_PER_METRE) / scaleDenominator;
  return { planLength, printedLengthMm, printedLabel: `${printedLengthMm} mm` };
}

/** The caption states the bar's printed length, so a ruler shows whether a print was rescaled. */
export function drawScaleBar(topLeft: Point, scaleDenominator: number, units: Units): Primitive[] {
  const { planLength, printedLengthMm, printedLabel } = getScaleBarSize(scaleDenominator, units);
  const halfWidthPt = (printedLengthMm * PT_PER_MM) / 2;
  const { x, y } = topLeft;
  const bar = { minX: x, minY: y, maxX: x + 2 * halfWidthPt, maxY: y + BAR_HEIGHT_PT };
  const { caption } = TEXT_STYLES;
  const labels = ['0', `${planLength / 2}`, `${planLength} ${UNIT_SYMBOLS[units].length}`];
  const labelYPt = bar.maxY + LABEL_GAP_PT;
  const captionYPt = labelYPt + getLineHeightPt(caption) + LABEL_GAP_PT;
  return [
    drawRectangle({ ...bar, maxX: x + halfWidthPt }, { fillColor: INK_COLOR }),
    drawRectangle(bar, { stroke: { ...FRAME_STROKE, widthPt: 0.4 } }),
    ...labels.flatMap((label, index) =>
      drawTextLines([label], { x: x + index * halfWidthPt, y: labelYPt }, caption, 'middle'),
    ),
    ...drawTextLines(
      [`Printed at 100%, this bar is ${printedLabel}`],
      { x, y: captionYPt },
      caption,
    ),
  ];
}
