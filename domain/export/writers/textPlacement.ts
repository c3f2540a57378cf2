import type { TextPrimitive } from '@/domain/drawing/primitives';
import { offsetPoint, type Point } from '@/domain/geometry/point';
import { UNITS_PER_EM, type ShapedGlyph } from '@/domain/text/fontFace';
import type { ShapedLine } from '@/domain/text/lineShaper';
import { formatNumbers } from './formatNumber';

const ANCHOR_FRACTIONS: Record<TextPrimitive['anchor'], number> = { start: 0, middle: 0.5, end: 1 };

/** Formats the matrix from line space (in em, y up, origin at the left end) to the page. */
export function formatLineMatrix(text: TextPrimitive, line: ShapedLine): string {
  const xAxis = {
    x: Math.cos(text.angleRad) * text.fontSizePt,
    y: Math.sin(text.angleRad) * text.fontSizePt,
  };
  const anchorOffsetEm = (ANCHOR_FRACTIONS[text.anchor] * line.advance) / UNITS_PER_EM;
  const origin = offsetPoint(text.position, xAxis, -anchorOffsetEm);
  return formatNumbers(xAxis.x, xAxis.y, xAxis.y, -xAxis.x, origin.x, origin.y);
}

/** Returns each glyph with its origin in font units, relative to the left end of the line. */
export function positionGlyphs(glyphs: ShapedGlyph[]): { glyph: ShapedGlyph; origin: Point }[] {
  let penX = 0;
  return glyphs.map((glyph) => {
    const origin = { x: penX + glyph.offsetX, y: glyph.offsetY };
    penX += glyph.advance;
    return { glyph, origin };
  });
}
