import type { DrawingContext, Region } from '../drawing';
import type { Primitive } from '../primitives';
import { createPolyline } from '../shapes';
import { SWING_ANGLE_RAD } from './doorLeaves';
import type { OpeningSymbol } from './openingSymbols';

export function drawOpenings({ style }: DrawingContext, symbols: OpeningSymbol[]): Primitive[] {
  const arcStroke = { color: style.lineColor, widthPt: style.thinLineWidthPt };
  const windowStroke = { color: style.lineColor, widthPt: style.mediumLineWidthPt };
  const leafStroke = { color: style.lineColor, widthPt: style.thickLineWidthPt };
  const primitives: Primitive[] = [];
  for (const { opening, gapContour, panels, leaves } of symbols) {
    if (opening.kind === 'window') {
      const contours = [gapContour, ...panels];
      primitives.push({ kind: 'path', layer: 'windows', contours, stroke: windowStroke });
    } else if (panels.length > 0) {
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
    for (const leaf of leaves)
      regions.push({ kind: 'opening', id: opening.id, box: leaf.swingBox });
    regions.push({ kind: 'opening', id: opening.id, box: gap });
  }
  return regions;
}
