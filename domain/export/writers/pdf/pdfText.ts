import type { TextPrimitive } from '@/domain/drawing/primitives';
import { UNITS_PER_EM, type FontFace } from '@/domain/text/fontFace';
import type { ShapedLine } from '@/domain/text/lineShaper';
import { getOrCreate } from '@/domain/utils/getOrCreate';
import { formatNumber, formatNumbers } from '../formatNumber';
import { formatColor, formatGlyphOutline } from '../graphicsOperators';
import { formatLineMatrix, positionGlyphs } from '../textPlacement';
import { createPdfFont, encodeGlyph, getNominalAdvance, type PdfFont } from './pdfFont';
import { separateLeadingMarks } from './separateLeadingMarks';

export type PdfFonts = Map<FontFace, PdfFont>;

/**
 * Formats one text object, and adds its glyphs to fonts. Marks are filled as outlines: their
 * characters belong to the spacing glyphs, and as text they would split the extracted word.
 */
export function formatPdfText(text: TextPrimitive, line: ShapedLine, fonts: PdfFonts): string {
  const runs: { font: PdfFont; rise: number; elements: string }[] = [];
  const markOutlines: string[] = [];
  let penX = 0;

  for (const { glyph, origin } of positionGlyphs(separateLeadingMarks(line.glyphs))) {
    if (glyph.text === '') {
      const translation = formatNumbers(origin.x, origin.y);
      markOutlines.push(`q 1 0 0 1 ${translation} cm\n${formatGlyphOutline(glyph)} Q`);
      continue;
    }
    let run = runs.at(-1);
    if (run?.font.face !== glyph.face || run.rise !== origin.y) {
      const font = getOrCreate(fonts, glyph.face, () => createPdfFont(glyph.face));
      run = { font, rise: origin.y, elements: '' };
      runs.push(run);
    }
    if (origin.x !== penX) run.elements += formatNumber(penX - origin.x);
    run.elements += `<${encodeGlyph(run.font, glyph)}>`;
    penX = origin.x + getNominalAdvance(glyph);
  }

  const matrix = formatLineMatrix(text, line);
  const runOperators = runs.map(
    ({ font, rise, elements }) =>
      `/${font.face.id} 1 Tf ${formatNumber(rise / UNITS_PER_EM)} Ts [${elements}] TJ`,
  );
  const textObject = `${formatColor(text.color)} rg BT ${matrix} Tm ${runOperators.join(' ')} ET`;
  if (markOutlines.length === 0) return textObject;

  const glyphMatrix = formatNumbers(1 / UNITS_PER_EM, 0, 0, 1 / UNITS_PER_EM, 0, 0);
  return [textObject, `q ${matrix} cm ${glyphMatrix} cm`, ...markOutlines, 'Q'].join('\n');
}
