import type { Level, Project } from '@/domain/plan/schema';
import { computeTakeoff, type Quantities } from '@/domain/takeoff/computeTakeoff';
import {
  DEDUCTION_RULES,
  formatFlooringAssumption,
  formatPaintAssumption,
} from '@/domain/takeoff/formatAssumptions';
import {
  formatColumnHeader,
  formatColumnValue,
  TAKEOFF_COLUMNS,
} from '@/domain/takeoff/takeoffColumns';
import { formatLength } from '@/domain/units/formatLength';
import type { PageFrame, Sheet } from './pageFrame';
import { paginateTables } from './paginateTables';
import type { Table, TableRow } from './table';

function createAssumptionsTable(project: Project): Table {
  const ceilingHeight = formatLength(
    project.ceilingHeightMm,
    project.units,
    project.roundingIncrementMm,
  );
  const assumptions = [
    `Ceilings are ${ceilingHeight} high, unless a room has its own height.`,
    `Flooring includes ${formatFlooringAssumption(project)}.`,
    `Wall paint is ${formatPaintAssumption(project)}.`,
    ...DEDUCTION_RULES,
  ];
  return {
    title: 'Assumptions',
    columns: [{ header: '' }],
    rows: assumptions.map((text) => ({ cells: [text] })),
  };
}

/** Lays out the quantities of levels. Returns no sheet when they have no interior room. */
export function layoutTakeoffSheets(levels: Level[], frame: PageFrame): Sheet[] {
  const { project } = frame.plan;
  const takeoff = computeTakeoff({ ...frame.plan, project: { ...project, levels } });
  if (takeoff.levels.length === 0) return [];

  const columns = [
    { header: 'Room' },
    ...TAKEOFF_COLUMNS.map((column) => ({
      header: formatColumnHeader(column, project.units),
      isNumeric: true,
    })),
  ];
  const createRow = (label: string, quantities: Quantities, isBold: boolean): TableRow => ({
    cells: [
      label,
      ...TAKEOFF_COLUMNS.map((column) => formatColumnValue(column, quantities, project.units)),
    ],
    isBold,
  });
  const tables: Table[] = takeoff.levels.map(({ level, rooms, total }) => ({
    title: `Takeoff: ${level.name}`,
    columns,
    rows: [
      ...rooms.map(({ room, quantities }) => createRow(room.name, quantities, false)),
      createRow('Total', total, true),
    ],
  }));
  if (tables.length > 1) {
    tables.push({
      title: `Takeoff: ${tables.length} levels`,
      columns,
      rows: [createRow('Total', takeoff.total, true)],
    });
  }
  return paginateTables([...tables, createAssumptionsTable(project)], frame).map((content) => ({
    ...content,
    title: 'Takeoff',
  }));
}
