import type { TextMeasurer } from '@/domain/text/textMeasurer';
import type { PageContent } from '../page';
import type { PageFrame } from './pageFrame';
import { getLineHeightPt, TEXT_STYLES } from './pagePrimitives';
import type { Size } from './planSize';
import type { Table } from './table';
import { layoutTableRows } from './tableRows';
import { getTotalHeightPt, layoutParagraphs, type Block } from './textBlock';
import { transformPrimitives } from './transformPrimitives';

export const TABLE_GAP_PT = 18;
/** A row may break across columns when it is taller than this fraction of a column. */
const MAX_UNBROKEN_ROW_FRACTION = 0.25;

/** Fills as many columns as tables need. A table's title and header repeat in each column. */
export function flowTables(
  tables: readonly Table[],
  { widthPt, heightPt }: Size,
  measureText: TextMeasurer,
): Block[] {
  const maxLineCount = Math.ceil(
    (heightPt * MAX_UNBROKEN_ROW_FRACTION) / getLineHeightPt(TEXT_STYLES.body),
  );
  const columns: Block[] = [];

  /** Appends blocks to the last column if they fit, and else newColumnBlocks to a new column. */
  function appendBlocks(blocks: Block[], newColumnBlocks: Block[]): void {
    const usedHeightPt = columns.at(-1)?.heightPt ?? Infinity;
    const doesFit = usedHeightPt + getTotalHeightPt(blocks) <= heightPt;
    if (!doesFit) columns.push({ primitives: [], heightPt: 0 });
    const column = columns[columns.length - 1];
    for (const block of doesFit ? blocks : newColumnBlocks) {
      column.primitives.push(
        ...transformPrimitives(block.primitives, { x: 0, y: column.heightPt }),
      );
      column.heightPt += block.heightPt;
    }
  }

  const layoutTitle = (text: string): Block =>
    layoutParagraphs([{ text, style: TEXT_STYLES.heading }], widthPt, measureText);
  const gap: Block = { primitives: [], heightPt: TABLE_GAP_PT };
  for (const table of tables) {
    const { headerRows, bodyRows } = layoutTableRows(table, widthPt, maxLineCount, measureText);
    const heading = [layoutTitle(table.title), ...headerRows];
    const repeatedHeading = [layoutTitle(`${table.title} (continued)`), ...headerRows];
    bodyRows.forEach((row, rowIndex) => {
      if (rowIndex === 0) appendBlocks([gap, ...heading, row], [...heading, row]);
      else appendBlocks([row], [...repeatedHeading, row]);
    });
  }
  return columns;
}

/** Returns the width of each of columnCount columns that share totalWidthPt. */
export function getColumnWidthPt(totalWidthPt: number, columnCount: number): number {
  return (totalWidthPt - (columnCount - 1) * TABLE_GAP_PT) / columnCount;
}

/** Flows tables over pages that each have columnCount columns. A table with no rows is omitted. */
export function paginateTables(
  tables: readonly Table[],
  { contentBounds: { minX, minY, maxX, maxY }, measureText }: PageFrame,
  columnCount = 1,
): PageContent[] {
  const widthPt = getColumnWidthPt(maxX - minX, columnCount);
  const columns = flowTables(tables, { widthPt, heightPt: maxY - minY }, measureText);
  return Array.from({ length: Math.ceil(columns.length / columnCount) }, (_, pageIndex) => ({
    primitives: columns
      .slice(pageIndex * columnCount, (pageIndex + 1) * columnCount)
      .flatMap(({ primitives }, index) =>
        transformPrimitives(primitives, { x: minX + index * (widthPt + TABLE_GAP_PT), y: minY }),
      ),
  }));
}
