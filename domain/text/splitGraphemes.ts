// Hermes has no Intl.Segmenter, so these patterns cover the bundled scripts and emoji.
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
/** A Thai leading vowel is written before the consonant that it belongs to. */
const BASE = '[\\u0E40-\\u0E44]?.';
/** Combining marks, Thai sara am, Hangul vowel and final jamo, the non-joiner and skin tones. */
const EXTENDER = '[\\p{M}\\u0E33\\u1160-\\u11FF\\u200C\\u{1F3FB}-\\u{1F3FF}]';
/** A Devanagari virama joins the next consonant; the zero-width joiner joins any character. */
const JOINED_CHARACTER = '\\u094D\\p{L}|\\u200D.';

const GRAPHEME_PATTERN = new RegExp(`${FLAG}|${BASE}(?:${JOINED_CHARACTER}|${EXTENDER})*`, 'gsu');

/** Splits text into the smallest units that a line break or an ellipsis may separate. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}
