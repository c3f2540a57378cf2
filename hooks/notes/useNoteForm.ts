import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Point } from '@/domain/geometry/point';
import { deleteElement } from '@/domain/plan/edits/deleteElement';
import {
  addNote,
  getNewNoteContent,
  updateNote,
  type NoteContent,
} from '@/domain/plan/notes/noteEdits';
import { applyChanges, getRecord } from '@/domain/plan/recordLists';
import { createNote } from '@/domain/plan/records';
import type { Note, Plan } from '@/domain/plan/schema';
import { useActiveLevel, useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { useSaveOnBackground } from '@/hooks/useSaveOnBackground';
import { setSelection } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';

/** An existing note, or the position of a new one on the active level. */
export type NoteTarget = { noteId: string } | { position: Point };

interface NoteForm {
  /** The note with the form's unsaved changes. */
  note: Note;
  isNew: boolean;
  hasUnsavedChanges: boolean;
  error?: string;
  changeContent: (changes: Partial<NoteContent>) => void;
  appendPhoto: (photoFileName: string) => void;
  removePhoto: (photoFileName: string) => void;
  saveNote: () => void;
  deleteNote: () => void;
  /** Also reverts what was saved when the app left the foreground. */
  discardChanges: () => void;
}

function hasNote(plan: Plan, noteId: string): boolean {
  return plan.notes.some((note) => note.id === noteId);
}

export function useNoteForm(target: NoteTarget, onClose: () => void): NoteForm {
  const { createId } = useServices();
  const dispatch = useAppDispatch();
  const plan = useOpenPlan();
  const level = useActiveLevel();
  const editPlan = useEditPlan();
  const isNew = 'position' in target;

  const [initialNote] = useState(() => {
    if ('noteId' in target) return getRecord(plan.notes, target.noteId);
    return createNote(plan.project, {
      ...getNewNoteContent(plan),
      id: createId(),
      levelId: level.id,
      position: target.position,
      createdAt: new Date().toISOString(),
    });
  });
  const [note, setNote] = useState(initialNote);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmpty = note.text.trim() === '' && note.photoFileNames.length === 0;

  function updatePhotos(getFileNames: (photoFileNames: string[]) => string[]): void {
    setNote((current) => ({ ...current, photoFileNames: getFileNames(current.photoFileNames) }));
  }

  function commitNote(): boolean {
    const trimmedNote = { ...note, text: note.text.trim(), assignee: note.assignee.trim() };
    return editPlan((current) =>
      hasNote(current, note.id)
        ? updateNote(current, note.id, trimmedNote)
        : addNote(current, trimmedNote),
    );
  }

  useSaveOnBackground(() => {
    if (!isEmpty) commitNote();
  });

  function saveNote(): void {
    setWasSubmitted(true);
    if (isEmpty || !commitNote()) return;
    dispatch(setSelection({ kind: 'note', id: note.id }));
    onClose();
  }

  function deleteNote(): void {
    onClose();
    editPlan((current) =>
      hasNote(current, note.id) ? deleteElement(current, { kind: 'note', id: note.id }) : current,
    );
  }

  function restoreNote(): void {
    onClose();
    editPlan((current) => updateNote(current, note.id, initialNote));
  }

  return {
    note,
    isNew,
    hasUnsavedChanges: applyChanges(initialNote, note) !== initialNote,
    error: wasSubmitted && isEmpty ? 'Add some text or a photo' : undefined,
    changeContent: (changes) => setNote((current) => ({ ...current, ...changes })),
    appendPhoto: (photoFileName) => updatePhotos((fileNames) => [...fileNames, photoFileName]),
    removePhoto: (photoFileName) =>
      updatePhotos((fileNames) => fileNames.filter((fileName) => fileName !== photoFileName)),
    saveNote,
    deleteNote,
    discardChanges: isNew ? deleteNote : restoreNote,
  };
}
