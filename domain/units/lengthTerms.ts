/** One number of a length, such as `3 1/2` in `12' 3 1/2"`, with its unit if it has one. */
export interface LengthTerm {
  decimal?: string;
  numerator?: string;
  denominator?: string;
  unitName?: string;
}

/** Keyboard dictation spells out small numbers. */
const NUMBER_NAMES = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const NUMBER_NAME_PATTERN = new RegExp(`\\b(${NUMBER_NAMES.join('|')})\\b`, 'g');

const NUMBER_START = /(?=[\d.,])/.source;
/** The lookahead keeps it from matching a numerator or a part of one. */
const DECIMAL = /([\d.,]+)(?![\d.,/])/.source;
const FRACTION = /(\d+)\/(\d+)/.source;
const UNIT_NAME = /([a-z]+|['"])/.source;
const TERM_PATTERN = new RegExp(
  `${NUMBER_START}(?:${DECIMAL})? ?(?:${FRACTION})? ?${UNIT_NAME}? ?`,
  'g',
);

/** Rewrites dictated, hyphenated and laser meter notations as a plain sequence of terms. */
function normalizeNotation(text: string): string {
  return text
    .replace(NUMBER_NAME_PATTERN, (name) => String(NUMBER_NAMES.indexOf(name)))
    .replace(/(\d) and a half/, '$1 1/2')
    .replace(/ and (?=\d)/g, ' ') // 12 feet and 3 inches
    .replace(/([a-z'"])[.,]+(?= |$)/g, '$1') // 12 ft., 3 in.
    .replace(/ ?- ?(?=\d)/g, ' ') // 12'-3-1/2"
    .replace(/("|in) ?(\d+\/\d+)$/, ' $2"') // 12' 3" 1/2
    .replace(/ +/g, ' ');
}

/** text is the output of normalizeNumericText. Returns null unless terms cover all of it. */
export function splitLengthTerms(text: string): LengthTerm[] | null {
  const plainText = normalizeNotation(text);
  const matches = [...plainText.matchAll(TERM_PATTERN)];
  if (matches.map(([matchedText]) => matchedText).join('') !== plainText) return null;
  return matches.map(([, decimal, numerator, denominator, unitName]) => ({
    decimal,
    numerator,
    denominator,
    unitName,
  }));
}
