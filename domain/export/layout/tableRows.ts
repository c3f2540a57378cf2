import { clampValue, sumValues } from '@/domain/geometry/scalar';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { wrapText } from '@/domain/text/wrapText';
import {
  drawLine,
  drawTextLines,
  getLineHeightPt,
  RULE_STROKE,
  TEXT_STYLES,
  type TextStyle,
} from './pagePrimitives';
import type { Table, TableRow } from './table';
import type { Block } from './textBlock';
import { transformPrimitives } from './transformPrimitives';

const COLUMN_GAP_PT = 10;
/** Numeric columns are padded only with the width that text columns have beyond this. */
const PREFERRED_TEXT_WIDTH_PT = 120;
const MAX_NUMERIC_PADDING_PT = 14;
const ROW_PADDING_PT = 2;
const SYMBOL_ROW_PADDING_PT = 4;

interface PositionedColumn {
  leftPt: number;
  widthPt: number;
  isNumeric: boolean;
}

function getRowStyle(row: TableRow): TextStyle {
  return row.isBold ? TEXT_STYLES.strong : TEXT_STYLES.body;
}

/** The header may wrap between words; the cells do not wrap. */
function measureNumericColumn(table: Table, index: number, measureText: TextMeasurer): number {
  const getWidthPt = (text: string, style: TextStyle): number =>
    Math.ceil(measureText(text, style.fontSizePt, style.isBold) + 0.5);
  const headerWords = table.columns[index].header.split(' ');
  return Math.max(
    ...headerWords.map((word) => getWidthPt(word, TEXT_STYLES.caption)),
    ...table.rows.map((row) => getWidthPt(row.cells[index], getRowStyle(row))),
  );
}

function positionColumns(
  table: Table,
  tableWidthPt: number,
  measureText: TextMeasurer,
): PositionedColumn[] {
  const fixedWidthsPt = table.columns.map(({ isNumeric, widthPt }, index) =>
    isNumeric ? measureNumericColumn(table, index, measureText) : (widthPt ?? 0),
  );
  const gapsPt = (table.columns.length - 1) * COLUMN_GAP_PT;
  const textColumnCount = fixedWidthsPt.filter((widthPt) => widthPt === 0).length;
  const numericColumnCount = table.columns.filter((column) => column.isNumeric).length;
  const freeWidthPt = tableWidthPt - gapsPt - sumValues(fixedWidthsPt);
  const surplusWidthPt = freeWidthPt - textColumnCount * PREFERRED_TEXT_WIDTH_PT;
  const numericPaddingPt = clampValue(
    surplusWidthPt / Math.max(numericColumnCount, 1),
    0,
    MAX_NUMERIC_PADDING_PT,
  );
  const textWidthPt = (freeWidthPt - numericColumnCount * numericPaddingPt) / textColumnCount;
  let leftPt = 0;
  return table.columns.map(({ isNumeric = false, widthPt = textWidthPt }, index) => {
    const column = {
      leftPt,
      widthPt: isNumeric ? fixedWidthsPt[index] + numericPaddingPt : widthPt,
      isNumeric,
    };
    leftPt += column.widthPt + COLUMN_GAP_PT;
    return column;
  });
}

/** Lays out the header and each row. A row of more than maxLineCount lines becomes several. */
export function layoutTableRows(
  table: Table,
  widthPt: number,
  maxLineCount: number,
  measureText: TextMeasurer,
): { headerRows: Block[]; bodyRows: Block[] } {
  const columns = positionColumns(table, widthPt, measureText);

  function layoutRow({ cells, symbol }: TableRow, style: TextStyle): Block[] {
    const cellLines = cells.map((text, index) =>
      wrapText(text, columns[index].widthPt, style, measureText),
    );
    const lineCount = Math.max(...cellLines.map((lines) => lines.length));
    const lineHeightPt = getLineHeightPt(style);
    const paddingPt = symbol ? SYMBOL_ROW_PADDING_PT : ROW_PADDING_PT;
    const parts: Block[] = [];
    for (let startIndex = 0; startIndex < lineCount; startIndex += maxLineCount) {
      const endIndex = Math.min(startIndex + maxLineCount, lineCount);
      const y = startIndex === 0 ? paddingPt : 0;
      const primitives = columns.flatMap((column, index) => {
        const lines = cellLines[index].slice(startIndex, endIndex);
        return column.isNumeric
          ? drawTextLines(lines, { x: column.leftPt + column.widthPt, y }, style, 'end')
          : drawTextLines(lines, { x: column.leftPt, y }, style);
      });
      parts.push({ primitives, heightPt: y + (endIndex - startIndex) * lineHeightPt });
    }

    const symbolCenter = { x: columns[0].widthPt / 2, y: paddingPt + lineHeightPt / 2 };
    parts[0].primitives.unshift(...transformPrimitives(symbol ?? [], symbolCenter));
    const lastPart = parts[parts.length - 1];
    lastPart.heightPt += paddingPt;
    const ruleYPt = lastPart.heightPt;
    lastPart.primitives.push(
      drawLine({ x: 0, y: ruleYPt }, { x: widthPt, y: ruleYPt }, RULE_STROKE),
    );
    return parts;
  }

  const headers = table.columns.map((column) => column.header);
  return {
    headerRows: headers.some(Boolean) ? layoutRow({ cells: headers }, TEXT_STYLES.caption) : [],
    bodyRows: table.rows.flatMap((row) => layoutRow(row, getRowStyle(row))),
  };
}
