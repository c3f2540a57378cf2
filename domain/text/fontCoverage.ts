import type { FontFace } from './fontFace';
import type { FontId } from './fontIds';

const IGNORABLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** Symbols that are common in site notes and in no bundled font, each with its nearest glyph. */
const SYMBOL_SUBSTITUTES = new Map([
  ['⌀', 'Ø'],
  ['✔', '✓'],
  ['✅', '✓'],
  ['☑', '✓'],
  ['☐', '□'],
  ['☒', '×'],
  ['✕', '×'],
  ['✖', '×'],
  ['✗', '×'],
  ['✘', '×'],
  ['❌', '×'],
  ['❗', '!'],
  ['❓', '?'],
]);

/** Unicode blocks that only the listed fonts cover. */
const FONT_IDS_BY_BLOCK: [RegExp, FontId[]][] = [
  [/^[\u0590-\u05FF\uFB1D-\uFB4F]/, ['hebrew']],
  [/^[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/, ['arabic']],
  [/^[\u0900-\u097F\uA8E0-\uA8FF]/, ['devanagari']],
  [/^[\u0E00-\u0E7F]/, ['thai']],
  [/^[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7FF]/, ['korean']],
  [/^[\u{1F300}-\u{1FAFF}]/u, []],
];

/** Returns the fonts that may cover grapheme, in order of preference. Only `sans` has a bold. */
export function getCandidateFontIds(grapheme: string, isBold: boolean): FontId[] {
  const block = FONT_IDS_BY_BLOCK.find(([pattern]) => pattern.test(grapheme));
  return block?.[1] ?? [isBold ? 'sansBold' : 'sans', 'simplifiedChinese', 'korean'];
}

/** Substitutes symbols, and removes joiners, direction marks and other characters with no glyph. */
export function getDisplayedText(grapheme: string): string {
  const visibleText = grapheme.replace(IGNORABLE_PATTERN, '');
  return SYMBOL_SUBSTITUTES.get(visibleText) ?? visibleText;
}

export function doesFaceCover({ font }: FontFace, grapheme: string): boolean {
  return [...getDisplayedText(grapheme)].every((character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0)!),
  );
}
