export type DecimalError = 'malformedNumber';

const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, then optional decimals after a different separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Parses an unsigned number with a decimal point or comma and optional thousands separators.
 * prefersGrouping selects the reading of `3,500` and `3.500`: 3500 when true, and 3.5 when false.
 */
export function parseDecimal(text: string, prefersGrouping = false): number | DecimalError {
  const isPlain = PLAIN_PATTERN.test(text);
  const groupedMatch = GROUPED_PATTERN.exec(text);
  if (groupedMatch && (prefersGrouping || !isPlain)) {
    const [, groups, , decimals = '0'] = groupedMatch;
    return Number(`${groups.replace(/\D/g, '')}.${decimals}`);
  }
  return isPlain ? Number(text.replace(',', '.')) : 'malformedNumber';
}
