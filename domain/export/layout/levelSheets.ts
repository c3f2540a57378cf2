import type { Level, Plan } from '@/domain/plan/schema';
import { buildPaperDrawing } from '../buildPaperDrawing';
import { getExportedLevels, type ExportOptions } from '../exportOptions';
import { buildFittingDrawing } from './buildFittingDrawing';
import { centerDrawing } from './centerDrawing';
import type { PageFrame, Sheet } from './pageFrame';
import { paginateTables } from './paginateTables';
import { getPrintedSize, getSize, type Size } from './planSize';
import {
  createKeyNotesTable,
  createMeasurementsTable,
  createRoomScheduleTable,
} from './planTables';
import type { Table } from './table';
import { layoutTablePanel, type TablePanel } from './tablePanel';
import { layoutTileSheets } from './tileSheets';

const MIN_TABLE_PAGE_COLUMN_WIDTH_PT = 330;

/** Quick measurements belong to no level, so they follow the schedule of the last one. */
function createTableGroups(plan: Plan, level: Level, options: ExportOptions): Table[][] {
  const { notes, roomSchedule } = options.content;
  const isLastLevel = getExportedLevels(plan, options).at(-1)?.id === level.id;
  const measurementTables = isLastLevel ? [createMeasurementsTable(plan)] : [];
  return [
    notes ? [createKeyNotesTable(plan, level.id)] : [],
    roomSchedule ? [createRoomScheduleTable(plan, level.id), ...measurementTables] : [],
  ]
    .map((tables) => tables.filter((table) => table.rows.length > 0))
    .filter((tables) => tables.length > 0);
}

/** Keeps as many leading groups as fit on the plan's page; the rest overflow to later pages. */
function splitTableGroups(
  groups: Table[][],
  planSize: Size,
  frame: PageFrame,
): { panel: TablePanel; overflowTables: Table[] } {
  const panel = layoutTablePanel(groups, planSize, frame);
  if (panel) return { panel, overflowTables: [] };
  const split = splitTableGroups(groups.slice(0, -1), planSize, frame);
  return { ...split, overflowTables: [...split.overflowTables, ...groups[groups.length - 1]] };
}

function layoutTableSheets(tables: Table[], level: Level, frame: PageFrame): Sheet[] {
  const { widthPt } = getSize(frame.contentBounds);
  const columnCount = Math.floor(widthPt / MIN_TABLE_PAGE_COLUMN_WIDTH_PT);
  return paginateTables(tables, frame, columnCount).map((content) => ({
    ...content,
    title: 'Schedules',
    level,
  }));
}

/** Lays out one level of frame.plan and its tables. A plan that exceeds the page is tiled. */
export function layoutLevelSheets(level: Level, options: ExportOptions, frame: PageFrame): Sheet[] {
  const { scaleDenominator } = options;
  const fittingDrawing = buildFittingDrawing(level.id, options, frame);
  const drawing =
    fittingDrawing ?? buildPaperDrawing(frame.plan, level.id, options, frame.measureText);
  const planSize = getPrintedSize(drawing.bounds, scaleDenominator);
  const groups = createTableGroups(frame.plan, level, options);

  if (!fittingDrawing) {
    const area = { minX: 0, minY: 0, maxX: planSize.widthPt, maxY: planSize.heightPt };
    const tiles = layoutTileSheets(centerDrawing(drawing, area, scaleDenominator), area, frame);
    return [
      ...tiles.map((tile) => ({ ...tile, level, scaleDenominator })),
      ...layoutTableSheets(groups.flat(), level, frame),
    ];
  }

  const { panel, overflowTables } = splitTableGroups(groups, planSize, frame);
  const planPrimitives = centerDrawing(drawing, panel.planArea, scaleDenominator);
  const primitives = [...planPrimitives, ...panel.primitives];
  return [
    { title: 'Floor plan', level, scaleDenominator, primitives },
    ...layoutTableSheets(overflowTables, level, frame),
  ];
}
