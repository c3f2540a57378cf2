import type { TextPrimitive } from '@/domain/drawing/primitives';
import { UNITS_PER_EM, type ShapedGlyph } from '@/domain/text/fontFace';
import type { Typesetter } from '@/domain/text/typesetter';
import type { Page } from '../page';
import { formatNumbers } from './formatNumber';
import { formatColor, formatGlyphOutline, formatPageOperators } from './graphicsOperators';
import { formatLineMatrix, positionGlyphs } from './textPlacement';

/** Defines the PDF operators of graphicsOperators.ts. PostScript has only one current color. */
const OPERATOR_DEFINITIONS = `/q /gsave load def /Q /grestore load def
/m /moveto load def /l /lineto load def /c /curveto load def /h /closepath load def
/w /setlinewidth load def /d /setdash load def /M /setmiterlimit load def
/W /clip load def /n /newpath load def /f /fill load def /f* /eofill load def
/rg /setrgbcolor load def
/RG { 3 array astore /strokeColor exch def } bind def
/S { strokeColor aload pop setrgbcolor stroke } bind def
/B* { gsave eofill grestore S } bind def
/cm { 6 array astore concat } bind def
/re { 4 2 roll moveto 1 index 0 rlineto 0 exch rlineto neg 0 rlineto closepath } bind def`;

/** Text is written as outlines, with one procedure for each distinct glyph. */
export function formatEps(page: Page, typesetter: Typesetter): string {
  const glyphsByProcedureName = new Map<string, ShapedGlyph>();

  function formatText(text: TextPrimitive): string {
    const line = typesetter.shapeLine(text.text, text.isBold);
    const glyphCalls = positionGlyphs(line.glyphs).map(({ glyph, origin }) => {
      const procedureName = `${glyph.face.id}${glyph.glyphId}`;
      glyphsByProcedureName.set(procedureName, glyph);
      return `${formatNumbers(origin.x, origin.y)} ${procedureName}`;
    });
    const transform = `${formatLineMatrix(text, line)} cm ${1 / UNITS_PER_EM} dup scale`;
    return [`q ${formatColor(text.color)} rg ${transform}`, ...glyphCalls, 'Q'].join('\n');
  }

  const pageOperators = formatPageOperators(page, formatText);
  const glyphDefinitions = [...glyphsByProcedureName].map(
    ([name, glyph]) => `/${name} { q translate\n${formatGlyphOutline(glyph)} Q } bind def`,
  );
  return [
    '%!PS-Adobe-3.0 EPSF-3.0',
    `%%BoundingBox: 0 0 ${Math.ceil(page.widthPt)} ${Math.ceil(page.heightPt)}`,
    `%%HiResBoundingBox: 0 0 ${formatNumbers(page.widthPt, page.heightPt)}`,
    '%%Creator: Cornerwise',
    '%%LanguageLevel: 2',
    '%%Pages: 1',
    '%%EndComments',
    '%%BeginProlog',
    '/CornerwiseDict 64 dict def CornerwiseDict begin',
    OPERATOR_DEFINITIONS,
    ...glyphDefinitions,
    'end',
    '%%EndProlog',
    '%%Page: 1 1',
    'CornerwiseDict begin',
    pageOperators,
    'end showpage',
    '%%EOF\n',
  ].join('\n');
}
