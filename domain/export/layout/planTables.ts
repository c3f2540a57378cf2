import { drawNoteMarker } from '@/domain/drawing/notes/drawNoteMarker';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { ZERO_VECTOR } from '@/domain/geometry/point';
import { getLevelTotals } from '@/domain/plan/adjacency/levelTotals';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { getNoteLocation } from '@/domain/plan/notes/noteEntries';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/notes/noteLabels';
import type { Note, Plan, Room } from '@/domain/plan/schema';
import { isTextRightToLeft } from '@/domain/text/bidiRuns';
import { DETAIL_SEPARATOR, joinDetails } from '@/domain/text/joinDetails';
import { formatLength } from '@/domain/units/formatLength';
import { formatArea } from '@/domain/units/formatQuantity';
import type { Table, TableRow } from './table';

const MARKER_COLUMN_WIDTH_PT = 16;
const ROOM_KIND_SUFFIXES: Record<Room['kind'], string> = {
  interior: '',
  outdoor: ' (outdoor)',
  buildingOutline: ' (outline)',
};

function formatKeyNote(plan: Plan, note: Note): string {
  const details = [
    NOTE_CATEGORY_STYLES[note.category].label + (note.status === 'done' ? ' (done)' : ''),
    getNoteLocation(plan, note).room?.name,
    note.assignee && `Assigned to ${note.assignee}`,
  ];
  // Right-to-left text starts its own line, so that it keeps its base direction.
  const separator = isTextRightToLeft(note.text) ? '\n' : DETAIL_SEPARATOR;
  return [joinDetails(details), note.text.trim()].filter(Boolean).join(separator);
}

export function createKeyNotesTable(plan: Plan, levelId: string): Table {
  const rows = plan.notes
    .filter((note) => note.levelId === levelId)
    .sort((a, b) => a.noteNumber - b.noteNumber)
    .map((note) => ({
      cells: ['', formatKeyNote(plan, note)],
      symbol: drawNoteMarker(note, ZERO_VECTOR, { style: PAPER_STYLE, mmPerPt: 1 }),
    }));
  const columns = [{ header: '', widthPt: MARKER_COLUMN_WIDTH_PT }, { header: '' }];
  return { title: 'Key notes', columns, rows };
}

function createTotalRows(plan: Plan, levelId: string): TableRow[] {
  const totals = getLevelTotals(plan, levelId);
  const interiorLabel = totals.overlapAreaMm2 > 0 ? 'Total, overlaps counted once' : 'Total';
  return [
    { label: interiorLabel, areaMm2: totals.interiorAreaMm2 },
    { label: 'Outdoor total', areaMm2: totals.outdoorAreaMm2 },
    { label: 'Outline total', areaMm2: totals.buildingOutlineAreaMm2 },
  ]
    .filter(({ areaMm2 }) => areaMm2 > 0)
    .map(({ label, areaMm2 }) => ({
      cells: [label, '', formatArea(areaMm2, plan.project.units)],
      isBold: true,
    }));
}

export function createRoomScheduleTable(plan: Plan, levelId: string): Table {
  const { units, roundingIncrementMm } = plan.project;
  const roomRows = getLevelRooms(plan, levelId).map((room) => ({
    cells: [
      room.name + ROOM_KIND_SUFFIXES[room.kind],
      formatLength(room.perimeterMm, units, roundingIncrementMm),
      room.closed ? formatArea(room.areaMm2, units) : '—',
    ],
  }));
  return {
    title: 'Room schedule',
    columns: [
      { header: 'Room' },
      { header: 'Perimeter', isNumeric: true },
      { header: 'Area', isNumeric: true },
    ],
    rows: [...roomRows, ...createTotalRows(plan, levelId)],
  };
}

export function createMeasurementsTable({ project, quickMeasurements }: Plan): Table {
  return {
    title: 'Quick measurements',
    columns: [{ header: 'Label' }, { header: 'Length', isNumeric: true }],
    rows: quickMeasurements.map(({ label, lengthMm }) => ({
      cells: [label, formatLength(lengthMm, project.units, project.roundingIncrementMm)],
    })),
  };
}
