const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
/** Booleans and error values. */
const CONSTANT_PATTERN =
  /^(true|false|wahr|falsch|vrai|faux|verdadero|falso|#n\/a|#[a-z\d/]+[!?])$/i;
/** A spreadsheet displays such a number as it was typed, so room `101` needs no escape. */
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;
/** Digits, the punctuation of amounts, dates and times, and an exponent or ISO time marker. */
const NUMERIC_SEPARATOR_PATTERN = /\d ?[et](?= ?[+-]?\d)|[\d\s.,:/+\-()%\p{Sc}]/u;
/** English weekdays, and the months in English, German, French and Spanish. */
const DATE_WORDS = new Set(
  `am pm mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday sunday
  jan feb mar apr jun jul aug sep sept oct nov dec
  january february march april may june july august september october november december
  mär mrz okt dez januar februar märz mai juni juli oktober dezember
  janv févr avr juil déc janvier février mars avril juin juillet août septembre octobre novembre
  décembre ene abr ago dic enero febrero marzo abril mayo junio julio agosto septiembre octubre
  noviembre diciembre`.split(/\s+/),
);

/** True for text such as `1.01`, `1 1/2`, `007`, `(3)`, `$5` or `Jan 5`. */
function isReadAsNumber(text: string): boolean {
  if (!/\d/.test(text) || PLAIN_INTEGER_PATTERN.test(text)) return false;
  const words = text.toLowerCase().split(NUMERIC_SEPARATOR_PATTERN);
  return words.every((word) => word === '' || DATE_WORDS.has(word));
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert to another type. */
export function escapeCellText(text: string): string {
  const trimmedText = text.trim();
  const isConverted = CONSTANT_PATTERN.test(trimmedText) || isReadAsNumber(trimmedText);
  return isConverted || FORMULA_PATTERN.test(text) ? `'${text}` : text;
}
