import { deleteElement } from '@/domain/plan/edits/deleteElement';
import { appendNote, buildSharedDoorPlan } from '@/test/support/samplePlans';

const plan = appendNote(buildSharedDoorPlan(), 1000, 1000);

it('deletes a room with its own openings and dimensions', () => {
  const { openings, dimensions } = deleteElement(plan, { kind: 'room', id: 'room-1' });

  expect([...openings, ...dimensions].map(({ roomId }) => roomId)).toEqual(Array(5).fill('room-2'));
});

it('keeps the notes of a deleted room', () => {
  expect(deleteElement(plan, { kind: 'room', id: 'room-1' }).notes).toBe(plan.notes);
});

it('deletes both records of a door recorded from both sides', () => {
  expect(deleteElement(plan, { kind: 'opening', id: 'opening-1' }).openings).toEqual([]);
});

it('does not release the number of a deleted note', () => {
  expect(deleteElement(plan, { kind: 'note', id: 'note-1' })).toMatchObject({
    notes: [],
    project: { nextNoteNumber: 2 },
  });
});
