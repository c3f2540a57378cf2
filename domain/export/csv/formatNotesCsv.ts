import type { NoteEntry } from '@/domain/plan/notes/noteEntries';
import { NOTE_CATEGORY_STYLES, NOTE_STATUS_LABELS } from '@/domain/plan/notes/noteLabels';
import { formatCsv, type DecimalSeparator } from './formatCsv';

const HEADER_ROW = [
  'Number',
  'Category',
  'Status',
  'Note',
  'Assignee',
  'Level',
  'Room',
  'Date',
  'Photos',
];

export function formatNotesCsv(entries: NoteEntry[], decimalSeparator: DecimalSeparator): string {
  const rows = entries.map(({ note, level, room }) => [
    note.noteNumber,
    NOTE_CATEGORY_STYLES[note.category].label,
    NOTE_STATUS_LABELS[note.status],
    note.text,
    note.assignee,
    level.name,
    room?.name ?? '',
    new Date(note.createdAt),
    note.photoFileNames.length,
  ]);
  return formatCsv([HEADER_ROW, ...rows], decimalSeparator);
}
