import { createIdSequence } from '@/dev/samples/createIdSequence';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { addDimension } from '@/domain/plan/edits/dimensions';
import { addLevel, deleteLevel, duplicateLevel, renameLevel } from '@/domain/plan/edits/levels';
import type { Plan } from '@/domain/plan/schema';
import { appendNote, buildRectanglePlan } from '@/test/support/samplePlans';

const plan = unwrapPlan(
  addDimension(
    appendNote(
      buildRectanglePlan({ openings: [{ kind: 'door', edgeIndex: 0, positionMm: 0 }] }),
      10,
      10,
    ),
    { id: 'roomless', levelId: 'level-1', start: { x: 0, y: 0 }, end: { x: -900, y: 0 } },
  ),
);

function getLevelNames({ project }: Plan) {
  return project.levels.map((level) => level.name);
}

function duplicateGroundFloor(sourcePlan: Plan) {
  return duplicateLevel(
    sourcePlan,
    { levelId: 'level-1', copyId: 'level-2' },
    createIdSequence('new'),
  );
}

describe('addLevel', () => {
  it.each([
    ['above', ['Ground floor', 'Level 1', 'Level 2']],
    ['below', ['Basement 2', 'Basement', 'Ground floor']],
  ] as const)('adds levels %s with unique names', (position, expectedNames) => {
    const result = addLevel(addLevel(plan, { id: 'a', position }), { id: 'b', position });

    expect(getLevelNames(result)).toEqual(expectedNames);
  });
});

describe('renameLevel', () => {
  it('changes the name', () => {
    expect(getLevelNames(renameLevel(plan, 'level-1', 'Erdgeschoss'))).toEqual(['Erdgeschoss']);
  });
});

describe('duplicateLevel', () => {
  const result = unwrapPlan(duplicateGroundFloor(addLevel(plan, { id: 'top', position: 'above' })));

  it('inserts the copy directly above the original', () => {
    expect(getLevelNames(result)).toEqual(['Ground floor', 'Ground floor copy', 'Level 1']);
  });

  it('copies each room at the same position', () => {
    expect(result.rooms[1]).toEqual({
      ...plan.rooms[0],
      id: expect.stringMatching(/^new-/),
      levelId: 'level-2',
    });
  });

  it('links the copied openings to the copied rooms', () => {
    expect(result.openings.map((opening) => opening.roomId)).toEqual([
      'room-1',
      result.rooms[1].id,
    ]);
  });

  it('copies the dimensions with and without a room', () => {
    expect(result.dimensions.filter(({ levelId }) => levelId === 'level-2')).toHaveLength(5);
  });

  it('does not repeat a note number', () => {
    expect(result.notes.map((note) => note.noteNumber)).toEqual([1]);
  });

  it('rejects a copy that exceeds 2000 rooms', () => {
    const rooms = Array.from({ length: 1001 }, (_, index) => ({
      ...plan.rooms[0],
      id: `room-${index}`,
    }));

    expect(duplicateGroundFloor({ ...plan, rooms })).toEqual({ rejection: 'roomLimit' });
  });
});

describe('deleteLevel', () => {
  it('leaves the other levels unchanged', () => {
    expect(deleteLevel(unwrapPlan(duplicateGroundFloor(plan)), 'level-2')).toEqual(plan);
  });

  it('deletes its notes without reusing their numbers', () => {
    expect(deleteLevel(unwrapPlan(duplicateGroundFloor(plan)), 'level-1')).toMatchObject({
      notes: [],
      project: { nextNoteNumber: 2 },
    });
  });

  it('rejects the only level', () => {
    expect(deleteLevel(plan, 'level-1')).toEqual({ rejection: 'lastLevel' });
  });
});
