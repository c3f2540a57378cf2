import { getOrCreate } from '@/domain/utils/getOrCreate';
import { mirrorCharacter } from './bidiRuns';
import { getDisplayedText } from './fontCoverage';
import type { FontFace, ShapedGlyph } from './fontFace';

/** Skips OpenType layout, and so kerning, which makes a numeric label about 60 times cheaper. */
function mapCharacter(face: FontFace, text: string, displayedCharacter: string): ShapedGlyph {
  const { id, advanceWidth } = face.font.glyphForCodePoint(displayedCharacter.codePointAt(0)!);
  return { face, glyphId: id, text, advance: advanceWidth, offsetX: 0, offsetY: 0 };
}

/**
 * Shaping reorders, merges and splits characters, so a glyph's own code points do not reproduce
 * the text. Spreading the characters evenly over the spacing glyphs does.
 */
function distributeCharacters(glyphs: ShapedGlyph[], characters: string[]): void {
  const spacingGlyphs = glyphs.filter((glyph) => glyph.advance > 0);
  const getStartIndex = (glyphIndex: number): number =>
    Math.ceil((glyphIndex * characters.length) / spacingGlyphs.length);
  spacingGlyphs.forEach((glyph, index) => {
    glyph.text = characters.slice(getStartIndex(index), getStartIndex(index + 1)).join('');
  });
}

function runOpenTypeLayout(face: FontFace, text: string, isRightToLeft: boolean): ShapedGlyph[] {
  const run = face.font.layout(text, [], null, null, isRightToLeft ? 'rtl' : 'ltr');
  const glyphs = run.positions.map(({ xAdvance, xOffset, yOffset }, index) => ({
    face,
    glyphId: run.glyphs[index].id,
    text: '',
    advance: xAdvance,
    offsetX: xOffset,
    offsetY: yOffset,
  }));
  distributeCharacters(glyphs, isRightToLeft ? [...text].reverse() : [...text]);
  return glyphs;
}

/** Returns the glyphs of a grapheme or a word in visual order. Results are cached by text. */
export function shapeSegment(face: FontFace, text: string, isRightToLeft: boolean): ShapedGlyph[] {
  const cacheKey = (isRightToLeft ? 'R' : 'L') + text;
  return getOrCreate(face.shapingCache, cacheKey, () => {
    const displayedText = getDisplayedText(text);
    return [...displayedText].length === 1
      ? [mapCharacter(face, text, isRightToLeft ? mirrorCharacter(displayedText) : displayedText)]
      : runOpenTypeLayout(face, text, isRightToLeft);
  });
}

/** Returns the font's `.notdef` box, which still extracts as grapheme. */
export function createMissingGlyph(face: FontFace, grapheme: string): ShapedGlyph {
  const advance = face.font.getGlyph(0).advanceWidth;
  return { face, glyphId: 0, text: grapheme, advance, offsetX: 0, offsetY: 0 };
}
