import { roundToIncrement } from '@/domain/geometry/scalar';
import { MM_PER_FOOT, MM_PER_METRE, type Units } from './units';

export type Quantity = 'length' | 'area' | 'volume';

const EXPONENTS: Record<Quantity, number> = { length: 1, area: 2, volume: 3 };
const MM_PER_DISPLAY_UNIT: Record<Units, number> = { metric: MM_PER_METRE, imperial: MM_PER_FOOT };

export const UNIT_SYMBOLS: Record<Units, Record<Quantity, string>> = {
  metric: { length: 'm', area: 'm²', volume: 'm³' },
  imperial: { length: 'ft', area: 'ft²', volume: 'ft³' },
};

/** Converts value from mm, mm² or mm³ to the matching unit of UNIT_SYMBOLS. */
export function convertQuantity(value: number, quantity: Quantity, units: Units): number {
  return value / MM_PER_DISPLAY_UNIT[units] ** EXPONENTS[quantity];
}

/** Two decimals with thousands separators. Intl is not used, because its output varies by OS. */
export function formatDecimal(value: number): string {
  return roundToIncrement(value, 0.01)
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',');
}

export function formatQuantity(value: number, quantity: Quantity, units: Units): string {
  const displayedValue = convertQuantity(value, quantity, units);
  return `${formatDecimal(displayedValue)} ${UNIT_SYMBOLS[units][quantity]}`;
}

export function formatArea(areaMm2: number, units: Units): string {
  return formatQuantity(areaMm2, 'area', units);
}
