import type { Primitive } from '@/domain/drawing/primitives';
import type { Bounds } from '@/domain/geometry/bounds';
import type { PageFrame } from './pageFrame';
import { flowTables, getColumnWidthPt, TABLE_GAP_PT } from './paginateTables';
import { getSize, type Size } from './planSize';
import type { Table } from './table';
import { transformPrimitives } from './transformPrimitives';

const MIN_SIDE_PANEL_WIDTH_PT = 190;
const MAX_SIDE_PANEL_WIDTH_PT = 250;
const MAX_BOTTOM_COLUMN_WIDTH_PT = 540;

/** Tables that share a page with the plan, and the area that they leave for it. */
export interface TablePanel {
  primitives: Primitive[];
  planArea: Bounds;
}

function layoutSidePanel(groups: Table[][], planSize: Size, frame: PageFrame): TablePanel | null {
  const { contentBounds } = frame;
  const content = getSize(contentBounds);
  const freeWidthPt = content.widthPt - planSize.widthPt - TABLE_GAP_PT;
  if (freeWidthPt < MIN_SIDE_PANEL_WIDTH_PT) return null;

  const widthPt = Math.min(freeWidthPt, MAX_SIDE_PANEL_WIDTH_PT);
  const columns = flowTables(groups.flat(), { ...content, widthPt }, frame.measureText);
  if (columns.length > 1) return null;

  const leftPt = contentBounds.maxX - widthPt;
  return {
    primitives: transformPrimitives(columns[0].primitives, { x: leftPt, y: contentBounds.minY }),
    planArea: { ...contentBounds, maxX: leftPt - TABLE_GAP_PT },
  };
}

function layoutBottomPanel(groups: Table[][], planSize: Size, frame: PageFrame): TablePanel | null {
  const { contentBounds } = frame;
  const content = getSize(contentBounds);
  const widthPt = Math.min(
    getColumnWidthPt(content.widthPt, groups.length),
    MAX_BOTTOM_COLUMN_WIDTH_PT,
  );
  const columns = groups.flatMap((tables) =>
    flowTables(tables, { ...content, widthPt }, frame.measureText),
  );
  const heightPt = Math.max(...columns.map((column) => column.heightPt));
  const freeHeightPt = content.heightPt - planSize.heightPt - TABLE_GAP_PT;
  if (columns.length > groups.length || heightPt > freeHeightPt) return null;

  const topPt = contentBounds.maxY - heightPt;
  return {
    primitives: columns.flatMap(({ primitives }, index) => {
      const leftPt = contentBounds.minX + index * (widthPt + TABLE_GAP_PT);
      return transformPrimitives(primitives, { x: leftPt, y: topPt });
    }),
    planArea: { ...contentBounds, maxY: topPt - TABLE_GAP_PT },
  };
}

/**
 * Places every table beside or below a plan of planSize, or returns null when they do not fit.
 * Below the plan, each group of tables is one column. No group may be empty.
 */
export function layoutTablePanel(
  groups: Table[][],
  planSize: Size,
  frame: PageFrame,
): TablePanel | null {
  if (groups.length === 0) return { primitives: [], planArea: frame.contentBounds };
  return frame.orientation === 'landscape'
    ? (layoutSidePanel(groups, planSize, frame) ?? layoutBottomPanel(groups, planSize, frame))
    : (layoutBottomPanel(groups, planSize, frame) ?? layoutSidePanel(groups, planSize, frame));
}
