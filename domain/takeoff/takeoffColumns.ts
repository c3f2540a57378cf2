import {
  convertQuantity,
  formatDecimal,
  UNIT_SYMBOLS,
  type Quantity,
} from '@/domain/units/formatQuantity';
import type { Units } from '@/domain/units/units';
import type { Quantities } from './computeTakeoff';
import { convertPaintVolume, PAINT_UNIT_SYMBOLS } from './paintUnits';

export interface TakeoffColumn {
  key: keyof Quantities;
  label: string;
  kind: Quantity | 'count' | 'paint';
}

export const MEASUREMENT_COLUMNS: TakeoffColumn[] = [
  { key: 'floorAreaMm2', label: 'Floor area', kind: 'area' },
  { key: 'perimeterMm', label: 'Perimeter', kind: 'length' },
  { key: 'grossWallAreaMm2', label: 'Gross wall area', kind: 'area' },
  { key: 'netWallAreaMm2', label: 'Net wall area', kind: 'area' },
  { key: 'skirtingLengthMm', label: 'Skirting', kind: 'length' },
  { key: 'volumeMm3', label: 'Volume', kind: 'volume' },
  { key: 'doorCount', label: 'Doors', kind: 'count' },
  { key: 'windowCount', label: 'Windows', kind: 'count' },
];
export const FLOORING_COLUMN: TakeoffColumn = {
  key: 'flooringAreaMm2',
  label: 'Flooring',
  kind: 'area',
};
export const PAINT_COLUMN: TakeoffColumn = {
  key: 'paintLitres',
  label: 'Wall paint',
  kind: 'paint',
};

/** The quantities in the order in which the screen, the CSV and the PDF list them. */
export const TAKEOFF_COLUMNS = [...MEASUREMENT_COLUMNS, FLOORING_COLUMN, PAINT_COLUMN];

function getUnitSymbol({ kind }: TakeoffColumn, units: Units): string | null {
  if (kind === 'count') return null;
  return kind === 'paint' ? PAINT_UNIT_SYMBOLS[units] : UNIT_SYMBOLS[units][kind];
}

/** Returns the label with its unit, as in `Floor area (m²)`. */
export function formatColumnHeader(column: TakeoffColumn, units: Units): string {
  const unitSymbol = getUnitSymbol(column, units);
  return unitSymbol ? `${column.label} (${unitSymbol})` : column.label;
}

/** Returns the value in the unit of the column's header. */
export function getColumnValue(
  { key, kind }: TakeoffColumn,
  quantities: Quantities,
  units: Units,
): number {
  if (kind === 'count') return quantities[key];
  if (kind === 'paint') return convertPaintVolume(quantities[key], units);
  return convertQuantity(quantities[key], kind, units);
}

export function formatColumnValue(
  column: TakeoffColumn,
  quantities: Quantities,
  units: Units,
): string {
  const value = getColumnValue(column, quantities, units);
  return column.kind === 'count' ? String(value) : formatDecimal(value);
}

export function formatColumnValueWithUnit(
  column: TakeoffColumn,
  quantities: Quantities,
  units: Units,
): string {
  return [formatColumnValue(column, quantities, units), getUnitSymbol(column, units)]
    .filter(Boolean)
    .join(' ');
}
