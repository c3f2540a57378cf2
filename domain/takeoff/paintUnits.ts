import { convertQuantity } from '@/domain/units/formatQuantity';
import { MM_PER_METRE, type Units } from '@/domain/units/units';

/** The imperial unit is the US gallon. */
const LITRES_PER_UNIT: Record<Units, number> = { metric: 1, imperial: 3.785411784 };

export const PAINT_UNIT_SYMBOLS: Record<Units, string> = { metric: 'L', imperial: 'US gal' };

export function convertPaintVolume(paintLitres: number, units: Units): number {
  return paintLitres / LITRES_PER_UNIT[units];
}

/** Returns the factor from m² per litre to the displayed coverage: m²/L or ft²/US gal. */
export function getCoverageFactor(units: Units): number {
  return convertQuantity(MM_PER_METRE ** 2, 'area', units) * LITRES_PER_UNIT[units];
}
