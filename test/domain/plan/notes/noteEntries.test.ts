import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { formatNoteLocation, getNoteLocation } from '@/domain/plan/notes/noteEntries';
import { TWO_LEVELS } from '@/test/support/samplePlans';

function formatLocationAt(plan, position) {
  return formatNoteLocation(plan, getNoteLocation(plan, { levelId: 'level-1', position }));
}

it.each([
  ['inside a room', { x: 1000, y: 5000 }, 'Kitchen'],
  ['on an exterior wall', { x: 1000, y: -100 }, 'Living room'],
  ['on a shared wall', { x: 2980, y: 6000 }, 'Hall'],
  ['beyond the walls', { x: 1000, y: -500 }, 'Outside'],
])('locates a note %s', (_, position, expected) => {
  expect(formatLocationAt(createSampleFlat(), position)).toBe(expected);
});

it('names the level when the plan has several', () => {
  expect(formatLocationAt(createSampleFlat({ levels: TWO_LEVELS }), { x: 1000, y: 5000 })).toBe(
    'Kitchen, Ground floor',
  );
});
