import { addLevel } from '@/domain/plan/edits/levels';
import { setRoomLevel, updateRoom } from '@/domain/plan/edits/updateRoom';
import { appendNote, buildSharedDoorPlan } from '@/test/support/samplePlans';

const planWithNotes = appendNote(appendNote(buildSharedDoorPlan(), 1000, 1000), 5000, 1000);
const plan = addLevel(planWithNotes, { id: 'level-2', position: 'above' });

describe('updateRoom', () => {
  it('returns the same plan when no value changes', () => {
    expect(updateRoom(plan, 'room-1', { name: 'Room 1' })).toBe(plan);
  });
});

describe('setRoomLevel', () => {
  it('moves the room with its own dimensions and notes', () => {
    const { rooms, dimensions, notes } = setRoomLevel(plan, 'room-1', 'level-2');

    const movedRecords = [...rooms, ...dimensions, ...notes].filter(
      ({ levelId }) => levelId === 'level-2',
    );
    expect(movedRecords.map(({ id }) => id)).toEqual([
      'room-1',
      'dimension-1',
      'dimension-2',
      'dimension-3',
      'dimension-4',
      'note-1',
    ]);
  });
});
