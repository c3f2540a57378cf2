import type { Plan } from '@/domain/plan/schema';
import { computeTakeoff, type Quantities } from '@/domain/takeoff/computeTakeoff';
import {
  formatColumnHeader,
  getColumnValue,
  TAKEOFF_COLUMNS,
} from '@/domain/takeoff/takeoffColumns';
import { convertQuantity, UNIT_SYMBOLS } from '@/domain/units/formatQuantity';
import { formatCsv, type CsvCell, type DecimalSeparator } from './formatCsv';

export function formatTakeoffCsv(plan: Plan, decimalSeparator: DecimalSeparator): string {
  const { units } = plan.project;
  const takeoff = computeTakeoff(plan);
  const getValues = (quantities: Quantities): number[] =>
    TAKEOFF_COLUMNS.map((column) => getColumnValue(column, quantities, units));

  const rows: CsvCell[][] = [
    [
      'Level',
      'Room',
      `Ceiling height (${UNIT_SYMBOLS[units].length})`,
      ...TAKEOFF_COLUMNS.map((column) => formatColumnHeader(column, units)),
    ],
  ];
  for (const { level, rooms, total } of takeoff.levels) {
    for (const { room, ceilingHeightMm, quantities } of rooms) {
      rows.push([
        level.name,
        room.name,
        convertQuantity(ceilingHeightMm, 'length', units),
        ...getValues(quantities),
      ]);
    }
    if (takeoff.levels.length > 1) rows.push([level.name, 'Level total', '', ...getValues(total)]);
  }
  rows.push(['', 'Project total', '', ...getValues(takeoff.total)]);
  return formatCsv(rows, decimalSeparator);
}
