import type { DrawingContext, Region } from '../drawing';
import type { Primitive, Stroke } from '../primitives';
import { createPolyline } from '../shapes';
import { SWING_ANGLE_RAD } from './doorLeaves';
import type { OpeningSymbol } from './openingSymbols';

/** On the plan, so that strokes become thinner rather than cover the walls at a low zoom. */
const MAX_ARC_WIDTH_MM = 30;
const MAX_FRAME_WIDTH_MM = 35;
const MAX_LEAF_THICKNESS_MM = 50;

export function drawOpenings(
  { style, mmPerPt }: DrawingContext,
  symbols: OpeningSymbol[],
): Primitive[] {
  const createStroke = (widthPt: number, maxWidthMm: number): Stroke => ({
    color: style.lineColor,
    widthPt: Math.min(widthPt, maxWidthMm / mmPerPt),
  });
  const arcStroke = createStroke(style.thinLineWidthPt, MAX_ARC_WIDTH_MM);
  const frameStroke = createStroke(style.mediumLineWidthPt, MAX_FRAME_WIDTH_MM);
  const leafStroke = createStroke(style.thickLineWidthPt, MAX_LEAF_THICKNESS_MM);
  const primitives: Primitive[] = [];
  for (const { opening, gapContour, isInWall, panels, leaves } of symbols) {
    if (opening.kind === 'window') {
      const contours = [gapContour, ...panels];
      primitives.push({ kind: 'path', layer: 'windows', contours, stroke: frameStroke });
      continue;
    }
    if (!isInWall) {
      primitives.push({
        kind: 'path',
        layer: 'doors',
        contours: [gapContour],
        stroke: frameStroke,
      });
    }
    if (panels.length > 0) {
      primitives.push({ kind: 'path', layer: 'doors', contours: panels, stroke: leafStroke });
    }
    for (const { hinge, tip, widthMm, startAngleRad } of leaves) {
      primitives.push(
        {
          kind: 'path',
          layer: 'doors',
          contours: [createPolyline(hinge, tip)],
          stroke: leafStroke,
        },
        {
          kind: 'arc',
          layer: 'doors',
          center: hinge,
          radius: widthMm,
          startAngleRad,
          sweepRad: SWING_ANGLE_RAD,
          stroke: arcStroke,
        },
      );
    }
  }
  return primitives;
}

export function getOpeningRegions(symbols: OpeningSymbol[]): Region[] {
  const regions: Region[] = [];
  for (const { opening, gap, leaves } of symbols) {
    for (const leaf of leaves) {
      regions.push({ kind: 'opening', id: opening.id, box: leaf.swingBox });
    }
    regions.push({ kind: 'opening', id: opening.id, box: gap });
  }
  return regions;
}
