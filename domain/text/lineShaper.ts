import { sumValues } from '@/domain/geometry/scalar';
import { getOrCreate } from '@/domain/utils/getOrCreate';
import { splitBidiRuns, type BidiRun } from './bidiRuns';
import { doesFaceCover, getCandidateFontIds, getDisplayedText } from './fontCoverage';
import type { FontFace, ShapedGlyph } from './fontFace';
import type { FontId } from './fontIds';
import { replaceControlCharacters } from './replaceControlCharacters';
import { createMissingGlyph, shapeSegment } from './shapeSegment';
import { splitGraphemes } from './splitGraphemes';

/** Every bundled font has these. */
const COMMON_PUNCTUATION = new Set(` .,:;!?-/()'"`);

export interface ShapedLine {
  /** In visual order, from left to right. */
  glyphs: ShapedGlyph[];
  /** In font units. */
  advance: number;
  isRightToLeft: boolean;
}

interface TextSegment {
  text: string;
  /** Null when no font covers text. */
  face: FontFace | null;
}

function memoizeByText<T>(compute: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => getOrCreate(results, text, () => compute(text));
}

/**
 * Arabic letters join, so they are shaped a word at a time; other scripts, a grapheme at a time.
 * Spaces and punctuation stay in the preceding font, so that a phrase extracts as one run.
 */
function splitSegments(
  text: string,
  findFace: (grapheme: string) => FontFace | null,
): TextSegment[] {
  const segments: TextSegment[] = [];
  let isInArabicWord = false;
  for (const grapheme of splitGraphemes(text)) {
    if (getDisplayedText(grapheme) === '') continue;
    const previous = segments.at(-1);
    const face = findFace(grapheme);
    if (previous && isInArabicWord && face?.id === 'arabic') {
      previous.text += grapheme;
    } else if (previous?.face && COMMON_PUNCTUATION.has(grapheme)) {
      segments.push({ text: grapheme, face: previous.face });
    } else {
      segments.push({ text: grapheme, face });
    }
    isInArabicWord = face?.id === 'arabic';
  }
  return segments;
}

/** Returns a function that shapes one line in one weight. */
export function createLineShaper(
  faces: ReadonlyMap<FontId, FontFace>,
  missingGlyphFace: FontFace,
  isBold: boolean,
): (text: string) => ShapedLine {
  const findFace = memoizeByText(
    (grapheme) =>
      getCandidateFontIds(grapheme, isBold)
        .map((fontId) => faces.get(fontId))
        .find((face) => face && doesFaceCover(face, grapheme)) ?? null,
  );

  function shapeRun(run: BidiRun): ShapedGlyph[] {
    const segments = splitSegments(run.text, findFace);
    if (run.isRightToLeft) segments.reverse();
    return segments.flatMap(({ text, face }) =>
      face
        ? shapeSegment(face, text, run.isRightToLeft)
        : createMissingGlyph(missingGlyphFace, text),
    );
  }

  return memoizeByText((text) => {
    const { runs, isRightToLeft } = splitBidiRuns(replaceControlCharacters(text));
    const glyphs = runs.flatMap(shapeRun);
    const advance = sumValues(glyphs.map((glyph) => glyph.advance));
    return { glyphs, advance, isRightToLeft };
  });
}
