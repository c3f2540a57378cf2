import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';
import { roundToIncrement } from '@/domain/geometry/scalar';
import { escapeCellText } from './escapeCellText';

export type CsvCell = string | number | Date;
export type DecimalSeparator = '.' | ',';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCell(cell: CsvCell, decimalSeparator: DecimalSeparator): string {
  if (cell instanceof Date) return lightFormat(cell, 'yyyy-MM-dd');
  if (typeof cell === 'number') {
    const roundedValue = Number(roundToIncrement(cell, 0.01).toFixed(2));
    return String(roundedValue).replace('.', decimalSeparator);
  }
  return escapeCellText(cell);
}

/** In a region with a decimal comma, Excel expects semicolons between fields. */
export function formatCsv(rows: CsvCell[][], decimalSeparator: DecimalSeparator): string {
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  const body = unparse(textRows, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
  });
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}
