/** At most three decimals and never an exponent, which PDF does not allow. */
export function formatNumber(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

export function formatNumbers(...values: number[]): string {
  return values.map(formatNumber).join(' ');
}
