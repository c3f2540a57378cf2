import { appendNotes } from '@/dev/samples/buildPlan';
import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { deleteElement } from '@/domain/plan/edits/deleteElement';
import { addNote, getNewNoteContent, updateNote } from '@/domain/plan/notes/noteEdits';

const FIELDS = {
  id: 'new',
  levelId: 'level-1',
  position: { x: 0, y: 0 },
  createdAt: '2027-01-07T09:00:00.000Z',
};

it('does not reuse the number of a deleted note', () => {
  const plan = deleteElement(appendNotes(createSampleFlat(), [{}, {}]), {
    kind: 'note',
    id: 'note-2',
  });

  expect(addNote(plan, FIELDS).notes.map((note) => note.noteNumber)).toEqual([1, 3]);
});

it('rejects note 5001', () => {
  const plan = appendNotes(createSampleFlat(), Array(5000).fill({}));

  expect(addNote(plan, FIELDS)).toEqual({ rejection: 'noteLimit' });
});

it('rejects a position beyond the coordinate limit', () => {
  const plan = appendNotes(createSampleFlat(), [{}]);

  expect(updateNote(plan, 'note-1', { position: { x: 2e6, y: 0 } })).toEqual({
    rejection: 'coordinateLimit',
  });
});

it('starts a new note with the category and display mode of the latest one', () => {
  const plan = appendNotes(createSampleFlat(), [
    { text: 'Crack', category: 'defect', displayMode: 'marker' },
  ]);

  expect(getNewNoteContent(plan)).toMatchObject({
    text: '',
    category: 'defect',
    displayMode: 'marker',
  });
});
