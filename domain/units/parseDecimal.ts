const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, then optional decimals after a different separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Parses an unsigned number with a decimal point or comma and optional thousands separators, or
 * returns null. `3,500` is 3500 when groupSeparators includes the comma, and otherwise 3.5.
 */
export function parseDecimal(text: string, groupSeparators: string[] = []): number | null {
  const plainValue = PLAIN_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
  const groupedMatch = GROUPED_PATTERN.exec(text);
  if (!groupedMatch) return plainValue;
  const [, groups, separator, decimals = '0'] = groupedMatch;
  if (plainValue !== null && !groupSeparators.includes(separator)) return plainValue;
  return Number(`${groups.replace(/\D/g, '')}.${decimals}`);
}
