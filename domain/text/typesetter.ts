import { doesFaceCover, getCandidateFontIds } from './fontCoverage';
import { loadFontFace, UNITS_PER_EM, type FontFace } from './fontFace';
import type { FontLoader } from './fontIds';
import { createLineShaper, type ShapedLine } from './lineShaper';
import { replaceControlCharacters } from './replaceControlCharacters';
import { splitGraphemes } from './splitGraphemes';
import type { TextMeasurer } from './textMeasurer';

export interface Typesetter {
  measureText: TextMeasurer;
  shapeLine(text: string, isBold: boolean): ShapedLine;
  /** The distinct graphemes that no bundled font covers. Each is drawn as a box. */
  missingCharacters: string[];
}

/** Loads only the fonts that userTexts need. The result cannot draw other scripts. */
export async function loadTypesetter(
  userTexts: readonly string[],
  loadFont: FontLoader,
): Promise<Typesetter> {
  // These two faces cover the labels that the app itself writes.
  const sans = await loadFontFace('sans', loadFont);
  const sansBold = await loadFontFace('sansBold', loadFont);
  const faces = new Map([sans, sansBold].map((face) => [face.id, face]));

  async function loadCoveringFace(grapheme: string): Promise<FontFace | null> {
    for (const fontId of getCandidateFontIds(grapheme, false)) {
      const face = faces.get(fontId) ?? (await loadFontFace(fontId, loadFont));
      if (doesFaceCover(face, grapheme)) return face;
    }
    return null;
  }

  const missingCharacters: string[] = [];
  const graphemes = userTexts.flatMap((text) => splitGraphemes(replaceControlCharacters(text)));
  for (const grapheme of new Set(graphemes)) {
    const face = await loadCoveringFace(grapheme);
    if (face) faces.set(face.id, face);
    else missingCharacters.push(grapheme);
  }

  const shapeRegularLine = createLineShaper(faces, sans, false);
  const shapeBoldLine = createLineShaper(faces, sans, true);
  const shapeLine = (text: string, isBold: boolean): ShapedLine =>
    isBold ? shapeBoldLine(text) : shapeRegularLine(text);
  const measureText: TextMeasurer = (text, fontSizePt, isBold) =>
    (shapeLine(text, isBold).advance * fontSizePt) / UNITS_PER_EM;
  return { measureText, shapeLine, missingCharacters };
}
