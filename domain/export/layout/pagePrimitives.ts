import {
  BASELINE_OFFSET_EM,
  type Paint,
  type PathPrimitive,
  type Stroke,
  type TextPrimitive,
} from '@/domain/drawing/primitives';
import { createPolyline, LINE_HEIGHT_EM } from '@/domain/drawing/shapes';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { getBoundsCorners, type Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import type { FontStyle } from '@/domain/text/textMeasurer';

export const INK_COLOR = PAPER_STYLE.textColor;

export const FRAME_STROKE: Stroke = { color: INK_COLOR, widthPt: 0.75 };
export const RULE_STROKE: Stroke = { color: '#CBD5E1', widthPt: 0.4 };

export interface TextStyle extends FontStyle {
  color: string;
}

export const TEXT_STYLES = {
  title: { fontSizePt: 15, isBold: true, color: INK_COLOR },
  heading: { fontSizePt: 10.5, isBold: true, color: INK_COLOR },
  body: { fontSizePt: 8, isBold: false, color: INK_COLOR },
  strong: { fontSizePt: 8, isBold: true, color: INK_COLOR },
  caption: { fontSizePt: 7, isBold: false, color: PAPER_STYLE.secondaryTextColor },
} satisfies Record<string, TextStyle>;

export function getLineHeightPt({ fontSizePt }: FontStyle): number {
  return fontSizePt * LINE_HEIGHT_EM;
}

/** top is on the top edge of the first line box; each box is getLineHeightPt(style) high. */
export function drawTextLines(
  lines: readonly string[],
  top: Point,
  style: TextStyle,
  anchor: TextPrimitive['anchor'] = 'start',
): TextPrimitive[] {
  return lines.flatMap((text, lineIndex) => {
    if (text === '') return [];
    const y = top.y + ((lineIndex + 0.5) * LINE_HEIGHT_EM + BASELINE_OFFSET_EM) * style.fontSizePt;
    const position = { x: top.x, y };
    return { kind: 'text', layer: 'page', text, position, anchor, angleRad: 0, ...style };
  });
}

export function drawLine(start: Point, end: Point, stroke: Stroke): PathPrimitive {
  return { kind: 'path', layer: 'page', contours: [createPolyline(start, end)], stroke };
}

export function drawRectangle(bounds: Bounds, paint: Paint): PathPrimitive {
  const points = getBoundsCorners(bounds);
  return { kind: 'path', layer: 'page', contours: [{ points, isClosed: true }], ...paint };
}
