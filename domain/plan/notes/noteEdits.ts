import type { EditResult } from '../edit';
import { isWithinCoordinateLimit, MAX_NOTE_COUNT } from '../limits';
import { applyChanges, updateRecord } from '../recordLists';
import { createNote } from '../records';
import type { Note, Plan } from '../schema';

/** The fields that the note form edits. */
export type NoteContent = Pick<
  Note,
  'text' | 'category' | 'displayMode' | 'status' | 'assignee' | 'photoFileNames'
>;

type NewNoteFields = Pick<Note, 'id' | 'levelId' | 'position' | 'createdAt'> & Partial<NoteContent>;

/** Assigns project.nextNoteNumber, which only increases, so a number is never reused. */
export function addNote(plan: Plan, fields: NewNoteFields): EditResult {
  if (plan.notes.length >= MAX_NOTE_COUNT) return { rejection: 'noteLimit' };
  if (!isWithinCoordinateLimit(fields.position)) return { rejection: 'coordinateLimit' };
  return {
    ...plan,
    project: { ...plan.project, nextNoteNumber: plan.project.nextNoteNumber + 1 },
    notes: [...plan.notes, createNote(plan.project, fields)],
  };
}

export function updateNote(
  plan: Plan,
  noteId: string,
  changes: Partial<NoteContent & Pick<Note, 'position'>>,
): EditResult {
  if (changes.position && !isWithinCoordinateLimit(changes.position)) {
    return { rejection: 'coordinateLimit' };
  }
  return applyChanges(plan, { notes: updateRecord(plan.notes, noteId, changes) });
}

/** A new note repeats the latest note's category and display mode. */
export function getNewNoteContent(plan: Plan): NoteContent {
  const { category = 'general', displayMode = 'box' } = plan.notes.at(-1) ?? {};
  return { text: '', category, displayMode, status: 'open', assignee: '', photoFileNames: [] };
}
