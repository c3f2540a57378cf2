import { NOTE_CATEGORY_STYLES } from '@/domain/plan/noteCategories';
import { NOTE_STATUS_LABELS, type NoteEntry } from '@/domain/plan/notes/noteEntries';
import { writeCsv, type DecimalSeparator } from './writeCsv';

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

export function writeNotesCsv(entries: NoteEntry[], decimalSeparator: DecimalSeparator): string {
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
  return writeCsv([HEADER_ROW, ...rows], decimalSeparator);
}
