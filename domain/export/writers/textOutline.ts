import type { TextPrimitive } from '@/domain/drawing/primitives';
import { UNITS_PER_EM, type ShapedGlyph } from '@/domain/text/fontFace';
import type { Typesetter } from '@/domain/text/typesetter';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { formatNumbers } from './formatNumber';
import { formatLineMatrix, positionGlyphs } from './textPlacement';

const RELATIVE_COMMANDS = { moveTo: 'm', lineTo: 'l', quadraticCurveTo: 'q', bezierCurveTo: 'c' };

/** Relative commands make the result valid at any origin. Filling closes each contour. */
const formatRelativeOutline = memoizeByIdentity(({ face, glyphId }: ShapedGlyph): string => {
  let pen = [0, 0];
  let pathData = '';
  for (const { command, args } of face.font.getGlyph(glyphId).path.commands) {
    if (command === 'closePath') continue;
    const offsets = args.map((coordinate, index) => coordinate - pen[index % 2]);
    pathData += RELATIVE_COMMANDS[command] + formatNumbers(...offsets);
    pen = args.slice(-2);
  }
  return pathData;
});

/** Returns the attributes of an SVG path that draws the glyphs of text in page coordinates. */
export function getTextOutline(
  text: TextPrimitive,
  typesetter: Typesetter,
): { d: string; transform: string } {
  const line = typesetter.shapeLine(text.text, text.isBold);
  const glyphOutlines = positionGlyphs(line.glyphs).map(
    ({ glyph, origin }) => `M${origin.x} ${origin.y}${formatRelativeOutline(glyph)}`,
  );
  return {
    d: glyphOutlines.join(''),
    transform: `matrix(${formatLineMatrix(text, line)}) scale(${1 / UNITS_PER_EM})`,
  };
}
