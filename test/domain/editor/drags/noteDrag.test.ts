import { buildPlan } from '@/dev/samples/buildPlan';
import { createNote } from '@/domain/plan/records';
import { createContext, dragPointer, RECTANGLE, selectRoom } from '../toolHarness';

it('moves a note instead of the selected room beneath it', () => {
  const plan = buildPlan([RECTANGLE]);
  const note = createNote(plan.project, {
    id: 'note-1',
    levelId: 'level-1',
    position: { x: 1000, y: 1000 },
    text: 'Crack',
    createdAt: plan.project.createdAt,
  });
  const context = createContext([], { plan: { ...plan, notes: [note] }, ...selectRoom(1) });

  const { notes } = dragPointer(context, [1010, 1020], [2244, 1587]).plan;

  expect(notes[0].position).toEqual({ x: 2234, y: 1567 });
});
