import type { Primitive } from '@/domain/drawing/primitives';

interface TableColumn {
  header: string;
  /** A numeric column is right-aligned and as wide as its cells. The others share the rest. */
  isNumeric?: boolean;
  /** A fixed width, for a column that holds the rows' symbols. */
  widthPt?: number;
}

export interface TableRow {
  cells: string[];
  isBold?: boolean;
  /** Centered on (0, 0); drawn in the first column, beside the first line of text. */
  symbol?: Primitive[];
}

/** The header row is omitted when every header is ''. */
export interface Table {
  title: string;
  columns: TableColumn[];
  rows: TableRow[];
}
