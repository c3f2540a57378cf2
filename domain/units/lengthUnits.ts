import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE } from './units';

const LENGTH_UNITS = ['m', 'cm', 'mm', 'yd', 'ft', 'in'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** subunits are the units that the next term may have. */
export const UNIT_DEFINITIONS: Record<
  LengthUnit,
  { namePattern: RegExp; mmPerUnit: number; subunits: LengthUnit[] }
> = {
  m: { namePattern: /^(m|met(re|er)s?)$/, mmPerUnit: MM_PER_METRE, subunits: ['cm', 'mm'] },
  cm: { namePattern: /^(cm|centimet(re|er)s?)$/, mmPerUnit: 10, subunits: ['mm'] },
  mm: { namePattern: /^(mm|millimet(re|er)s?)$/, mmPerUnit: 1, subunits: [] },
  yd: { namePattern: /^(yds?|yards?)$/, mmPerUnit: 3 * MM_PER_FOOT, subunits: ['ft', 'in'] },
  ft: { namePattern: /^('|ft|foot|feet)$/, mmPerUnit: MM_PER_FOOT, subunits: ['in'] },
  in: { namePattern: /^("|ins?|inch|inches)$/, mmPerUnit: MM_PER_INCH, subunits: [] },
};

/**
 * The separators that mean thousands in `3,500` and `3.500`. Metres often have three decimals, and
 * centimetres and millimetres never do. Imperial lengths follow US notation.
 */
export const GROUP_SEPARATORS: Record<LengthUnit, string[]> = {
  m: [],
  cm: [',', '.'],
  mm: [',', '.'],
  yd: [','],
  ft: [','],
  in: [','],
};

export function findUnit(unitName: string): LengthUnit | undefined {
  return LENGTH_UNITS.find((unit) => UNIT_DEFINITIONS[unit].namePattern.test(unitName));
}
