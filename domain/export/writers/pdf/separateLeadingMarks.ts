import type { ShapedGlyph } from '@/domain/text/fontFace';

const MARK_PATTERN = /\p{Mn}/u;
const SPACE = 0x20;
const ZERO_WIDTH_SPACE = 0x200b;

function createBlankGlyph({ face }: ShapedGlyph, codePoint: number, text: string): ShapedGlyph {
  const glyphId = face.font.glyphForCodePoint(codePoint).id;
  return { face, glyphId, text, advance: 0, offsetX: 0, offsetY: 0 };
}

function separateMark(glyph: ShapedGlyph): ShapedGlyph[] {
  const [firstCharacter, ...otherCharacters] = glyph.text;
  const otherText = otherCharacters.join('');
  if (MARK_PATTERN.test(firstCharacter)) {
    // The backward step after this glyph's nominal width cancels the gap of the preceding space.
    return [createBlankGlyph(glyph, SPACE, firstCharacter), { ...glyph, text: otherText }];
  }
  if (!glyph.face.font.hasGlyphForCodePoint(ZERO_WIDTH_SPACE)) return [glyph];
  return [{ ...glyph, text: firstCharacter }, createBlankGlyph(glyph, ZERO_WIDTH_SPACE, otherText)];
}

/**
 * pdf.js ignores the position and the width of a glyph whose text has a combining mark. After a
 * space it therefore finds the gap again at the next glyph, and extracts a second space inside the
 * word. Moving the mark's text to a blank glyph prevents that.
 */
export function separateLeadingMarks(glyphs: ShapedGlyph[]): ShapedGlyph[] {
  let previousText = '';
  return glyphs.flatMap((glyph) => {
    const followsSpace = previousText === ' ';
    previousText = glyph.text || previousText;
    return followsSpace && MARK_PATTERN.test(glyph.text) ? separateMark(glyph) : glyph;
  });
}
