import type { TextMeasurer } from '@/domain/text/textMeasurer';

/** Upper bounds of the regular advance widths in Noto Sans, with a margin for system fonts. */
const WIDTH_CLASSES: [characters: string, widthEm: number][] = [
  [` .,:;'!ijl`, 0.29],
  ['()[]/\\Ift²', 0.39],
  ['"-r', 0.45],
  ['acekszvxyFJL', 0.57],
  ['0123456789bdghnopquEPRSTYZ', 0.62],
  ['wмыжюфωψ…', 0.81],
  ['mMW@%æœÆŒшщМЖФЫΜΦΨ', 0.95],
  ['ШЩЮ', 1.04],
];
const WIDTHS_EM = new Map(
  WIDTH_CLASSES.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);
const LOWERCASE_WIDTH_EM = 0.64;
const DEFAULT_WIDTH_EM = 0.78;
/** Hangul jamo and most later blocks: symbols, kana, ideographs and Hangul syllables. */
const FIRST_FULL_WIDTH_CHARACTER = '\u1100';
const FULL_WIDTH_EM = 1;
/** Characters outside the Basic Multilingual Plane, which are mostly emoji. */
const SUPPLEMENTARY_WIDTH_EM = 1.4;
const BOLD_WIDTH_FACTOR = 1.07;

function getCharacterWidthEm(character: string): number {
  if (character.length > 1) return SUPPLEMENTARY_WIDTH_EM;
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return FULL_WIDTH_EM;
  return character === character.toUpperCase() ? DEFAULT_WIDTH_EM : LOWERCASE_WIDTH_EM;
}

/** Overestimates slightly and needs no font, for output whose font the app does not control. */
export const estimateTextWidth: TextMeasurer = (text, fontSizePt, isBold) => {
  let widthEm = 0;
  for (const character of text) {
    widthEm += WIDTHS_EM.get(character) ?? getCharacterWidthEm(character);
  }
  return widthEm * fontSizePt * (isBold ? BOLD_WIDTH_FACTOR : 1);
};
