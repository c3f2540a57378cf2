import * as fc from 'fast-check';
import { createIdSequence } from '@/dev/samples/createIdSequence';
import { getEdges } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import { hasSelfIntersection } from '@/domain/geometry/simpleOutline';
import { isRejected } from '@/domain/plan/edit';
import { isPlanValid } from '@/domain/plan/projectFile';
import { getRecord } from '@/domain/plan/recordLists';
import type { Plan } from '@/domain/plan/schema';
import { createAppStore } from '@/store/createAppStore';
import { editPlan, undoEdit } from '@/store/editThunks';
import { selectCanUndo, selectOpenPlan, setOpenPlan } from '@/store/openProjectSlice';
import { createTestServices } from '@/test/fakes/createTestServices';
import { appendCapturedRooms, appendNote, buildSharedDoorPlan } from '@/test/support/samplePlans';
import { applyNamedEdit, EDIT_NAMES, editArbitrary } from './editArbitrary';

const OPTIONS = { seed: 20270107, numRuns: 150 };
const sequenceArbitrary = fc.array(editArbitrary, { maxLength: 40, size: 'max' });
const initialPlan = appendNote(appendCapturedRooms(buildSharedDoorPlan()), 1000, 1000);

/** Returns the name and the resulting plan of each edit that changed the plan. */
function applySequence(sequence) {
  const createId = createIdSequence('new');
  const steps: { name: string; plan: Plan }[] = [];
  for (const [name, parameters] of sequence) {
    const plan = steps.at(-1)?.plan ?? initialPlan;
    const result = applyNamedEdit(plan, name, parameters, createId);
    if (!isRejected(result) && result !== plan) steps.push({ name, plan: result });
  }
  return steps;
}

function assertInvariant(checkPlan: (plan: Plan) => void) {
  fc.assert(
    fc.property(sequenceArbitrary, (sequence) =>
      applySequence(sequence).forEach(({ plan }) => checkPlan(plan)),
    ),
    OPTIONS,
  );
}

function getRoomEdge(plan: Plan, roomId, edgeIndex) {
  const { corners, closed } = getRecord(plan.rooms, roomId);
  return getEdges(corners, closed)[edgeIndex];
}

it('generates an effective instance of every edit', () => {
  const steps = fc
    .sample(sequenceArbitrary, OPTIONS)
    .flatMap((sequence) => applySequence(sequence));

  expect(new Set(steps.map(({ name }) => name))).toEqual(new Set(EDIT_NAMES));
});

it('never produces a self-intersecting room', () => {
  assertInvariant(({ rooms }) => {
    expect(rooms.filter(({ corners, closed }) => hasSelfIntersection(corners, closed))).toEqual([]);
  });
});

it('keeps every opening on its edge', () => {
  assertInvariant((plan) => {
    const overhangsMm = plan.openings.map(
      ({ roomId, edgeIndex, positionMm, widthMm }) =>
        positionMm + widthMm - getSegmentLength(getRoomEdge(plan, roomId, edgeIndex)),
    );
    expect(Math.max(...overhangsMm)).toBeLessThan(1e-6);
  });
});

it('keeps every auto dimension on its edge', () => {
  assertInvariant((plan) => {
    const dimensions = plan.dimensions.filter(({ auto }) => auto);
    expect(dimensions.map(({ start, end }) => ({ start, end }))).toEqual(
      dimensions.map(({ roomId, edgeIndex }) => getRoomEdge(plan, roomId, edgeIndex)),
    );
  });
});

it('links at most one dimension to an edge', () => {
  assertInvariant(({ dimensions }) => {
    const edgeKeys = dimensions
      .filter(({ edgeIndex }) => edgeIndex !== null)
      .map(({ roomId, edgeIndex }) => `${roomId}:${edgeIndex}`);
    expect(new Set(edgeKeys).size).toBe(edgeKeys.length);
  });
});

it('keeps every measured edge at its measured length', () => {
  assertInvariant((plan) => {
    const errorsMm = plan.rooms.flatMap(({ id, measuredLengths }) =>
      measuredLengths.map(({ edgeIndex, lengthMm }) =>
        Math.abs(getSegmentLength(getRoomEdge(plan, id, edgeIndex)) - lengthMm),
      ),
    );
    expect(Math.max(...errorsMm)).toBeLessThan(0.01);
  });
});

it('always produces a plan that can be saved and loaded', () => {
  assertInvariant((plan) => expect(isPlanValid(plan)).toBe(true));
});

it('restores the initial plan when every edit is undone', () => {
  const property = fc.property(sequenceArbitrary, (sequence) => {
    const store = createAppStore(createTestServices());
    const createId = createIdSequence('new');
    store.dispatch(setOpenPlan(initialPlan));
    for (const [name, parameters] of sequence) {
      store.dispatch(editPlan((plan) => applyNamedEdit(plan, name, parameters, createId)));
    }

    while (selectCanUndo(store.getState())) store.dispatch(undoEdit());

    expect(selectOpenPlan(store.getState())).toEqual({
      ...initialPlan,
      project: { ...initialPlan.project, updatedAt: expect.any(String) },
    });
  });
  fc.assert(property, OPTIONS);
});
