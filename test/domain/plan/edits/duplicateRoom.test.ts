import { createIdSequence } from '@/dev/samples/createIdSequence';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { duplicateRoom } from '@/domain/plan/edits/duplicateRoom';
import { appendNote, buildRectanglePlan, CAPTURE } from '@/test/support/samplePlans';

const original = buildRectanglePlan({
  name: 'Kitchen',
  capture: CAPTURE,
  openings: [{ kind: 'door', edgeIndex: 0, positionMm: 2500 }],
});
const plan = unwrapPlan(
  duplicateRoom(
    appendNote(original, 1000, 1000),
    { roomId: 'room-1', copyId: 'room-2' },
    createIdSequence('new'),
  ),
);

describe('duplicateRoom', () => {
  it('adds the copy beside the existing rooms', () => {
    expect(plan.rooms.map(({ name, corners }) => [name, corners[0].x])).toEqual([
      ['Kitchen', 0],
      ['Kitchen copy', 6000],
    ]);
  });

  it('copies the openings', () => {
    expect(plan.openings[1]).toMatchObject({ id: 'new-1', roomId: 'room-2', positionMm: 2500 });
  });

  it('copies the dimensions', () => {
    expect(plan.dimensions[4]).toMatchObject({ roomId: 'room-2', start: { x: 6000, y: 0 } });
  });

  it('drops the capture of the copy only', () => {
    expect(plan.rooms.map((room) => room.capture)).toEqual([CAPTURE, null]);
  });

  it('leaves the notes in the original room', () => {
    expect(plan.notes).toMatchObject([{ position: { x: 1000, y: 1000 } }]);
  });
});
