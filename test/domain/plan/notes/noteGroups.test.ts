import { appendNotes } from '@/dev/samples/buildPlan';
import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { EMPTY_NOTE_FILTER } from '@/domain/plan/notes/noteFilter';
import { listNoteGroups } from '@/domain/plan/notes/noteGroups';

const PLAN = appendNotes(createSampleFlat(), [
  {
    category: 'defect',
    assignee: 'Ana Ruiz',
    createdAt: new Date(2027, 0, 6, 23, 59).toISOString(),
  },
  {
    category: 'defect',
    status: 'done',
    position: { x: 1000, y: 5000 },
    createdAt: new Date(2027, 0, 7, 0, 1).toISOString(),
  },
  { category: 'safety', assignee: 'ana  ruiz', createdAt: new Date(2027, 0, 7, 18).toISOString() },
]);

function listNumbers(filter, grouping) {
  return listNoteGroups(PLAN, { ...EMPTY_NOTE_FILTER, ...filter }, grouping).map(
    ({ title, entries }) => [title, entries.map(({ note }) => note.noteNumber)],
  );
}

it('groups by room', () => {
  expect(listNumbers({}, 'room')).toEqual([
    ['Living room', [1, 3]],
    ['Kitchen', [2]],
  ]);
});

it('groups by local day, the latest first', () => {
  expect(listNumbers({}, 'day')).toEqual([
    ['Thursday 7 January 2027', [2, 3]],
    ['Wednesday 6 January 2027', [1]],
  ]);
});

it.each([
  [{ category: 'defect' }, [1, 2]],
  [{ category: 'defect', status: 'open' }, [1]],
  [{ assignee: 'Ana Ruiz' }, [1, 3]],
  [{ assignee: '' }, [2]],
])('applies the filter %j', (filter, expected) => {
  expect(listNumbers(filter, 'room').flatMap(([, noteNumbers]) => noteNumbers)).toEqual(expected);
});
