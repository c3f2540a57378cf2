/** Arabic-Indic, Persian, Devanagari and Thai digits, each from 0 to 9. */
const NON_LATIN_DIGITS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९', '๐๑๒๓๔๕๖๗๘๙'].join('');
const NON_LATIN_DIGIT_PATTERN = new RegExp(`[${NON_LATIN_DIGITS}]`, 'g');
/** Zero-width characters and bidirectional controls, which pasted text often contains. */
const FORMAT_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Maps the digits, quotes, dashes, fractions and spaces of phone keyboards to lowercase ASCII. */
export function normalizeNumericText(text: string): string {
  return (
    text
      // The space keeps NFKC from turning `3½` or `3¹⁄₂` into `31/2`.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄/])/g, ' $&')
      // NFKC would also turn the exponent of `m²` into a digit, and `´` into a combining mark.
      .replace(/[²³](?![⁰¹²³⁴-⁹]*[⁄/])/g, '^')
      .replace(/[‘’‛′ʹʼ´`׳]/g, "'")
      .replace(/[“”„‟″ʺ״]/g, '"')
      .normalize('NFKC')
      .replace(/''/g, '"')
      .replace(FORMAT_CHARACTERS, '')
      .replace(NON_LATIN_DIGIT_PATTERN, (digit) => String(NON_LATIN_DIGITS.indexOf(digit) % 10))
      .replace(/[٫。]/g, '.')
      .replace(/[‐-―−]/g, '-')
      .replace(/\s+/g, ' ')
      .replace(/ ?[⁄∕/] ?/g, '/')
      .trim()
      .toLowerCase()
  );
}
