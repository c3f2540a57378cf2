import { joinDetails } from '@/domain/text/joinDetails';
import type { Note } from '../schema';
import type { NoteEntry } from './noteEntries';
import { NOTE_CATEGORY_STYLES, NOTE_STATUS_LABELS } from './noteLabels';

/** A null field matches every note. An empty assignee matches unassigned notes. */
export interface NoteFilter {
  category: Note['category'] | null;
  status: Note['status'] | null;
  assignee: string | null;
}

export const EMPTY_NOTE_FILTER: NoteFilter = { category: null, status: null, assignee: null };

/** Spellings that differ only in case, spacing or Unicode composition name the same assignee. */
function normalizeAssignee(assignee: string): string {
  return assignee.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the first spelling of each distinct assignee, in order of first use. */
export function listAssignees(notes: readonly Note[]): string[] {
  const assigneesByKey = new Map<string, string>();
  for (const assignee of new Set(notes.map((note) => note.assignee))) {
    const key = normalizeAssignee(assignee);
    if (key !== '' && !assigneesByKey.has(key)) assigneesByKey.set(key, assignee);
  }
  return [...assigneesByKey.values()];
}

export function filterNoteEntries(
  entries: NoteEntry[],
  { category, status, assignee }: NoteFilter,
): NoteEntry[] {
  const assigneeKey = assignee === null ? null : normalizeAssignee(assignee);
  return entries.filter(
    ({ note }) =>
      (category === null || note.category === category) &&
      (status === null || note.status === status) &&
      (assigneeKey === null || normalizeAssignee(note.assignee) === assigneeKey),
  );
}

export function formatNoteFilter({ category, status, assignee }: NoteFilter): string {
  const labels = [
    category && NOTE_CATEGORY_STYLES[category].label,
    status && NOTE_STATUS_LABELS[status],
    assignee === '' ? 'Unassigned' : assignee,
  ];
  return joinDetails(labels) || 'All notes';
}
