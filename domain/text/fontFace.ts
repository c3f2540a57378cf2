import type * as Fontkit from 'fontkit';
import type { FontId, FontLoader } from './fontIds';

/** The size of the coordinate grid of every bundled font, and of PDF glyph space. */
export const UNITS_PER_EM = 1000;

/** Lengths are in font units, with y up. */
export interface ShapedGlyph {
  face: FontFace;
  glyphId: number;
  /** The characters that a reader extracts for this glyph, in visual order; '' for a mark. */
  text: string;
  advance: number;
  offsetX: number;
  offsetY: number;
}

export interface FontFace {
  id: FontId;
  font: Fontkit.Font;
  shapingCache: Map<string, ShapedGlyph[]>;
}

const facesByLoader = new WeakMap<FontLoader, Map<FontId, FontFace>>();

async function parseFont(id: FontId, loadFont: FontLoader): Promise<Fontkit.Font> {
  // Evaluating fontkit takes about 100 ms without a JIT, so it is kept out of start-up.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  const fontkit: typeof Fontkit = require('fontkit');
  const font = fontkit.create(await loadFont(id));
  if (font.type !== 'TTF' || font.unitsPerEm !== UNITS_PER_EM) {
    throw new TypeError(`fontId "${id}" is not a TrueType font with unitsPerEm ${UNITS_PER_EM}`);
  }
  return font;
}

/** Each face is cached for the lifetime of loadFont. A failed load is not cached. */
export async function loadFontFace(id: FontId, loadFont: FontLoader): Promise<FontFace> {
  const faces = facesByLoader.get(loadFont) ?? new Map<FontId, FontFace>();
  facesByLoader.set(loadFont, faces);
  const face = faces.get(id) ?? {
    id,
    font: await parseFont(id, loadFont),
    shapingCache: new Map(),
  };
  faces.set(id, face);
  return face;
}
