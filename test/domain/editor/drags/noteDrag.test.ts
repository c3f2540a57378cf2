import { appendNotes, buildPlan } from '@/dev/samples/buildPlan';
import { ROOM } from '@/test/support/samplePlans';
import { createContext, dragPointer, selectRoom } from '../toolHarness';

it('moves a note instead of the selected room beneath it', () => {
  const plan = appendNotes(buildPlan([ROOM]), [{ position: { x: 1000, y: 1000 }, text: 'Crack' }]);
  const context = createContext([], { plan, ...selectRoom(1) });

  const { notes } = dragPointer(context, [1010, 1020], [2244, 1587]).plan;

  expect(notes[0].position).toEqual({ x: 2234, y: 1567 });
});
