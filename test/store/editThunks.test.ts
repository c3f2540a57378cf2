import { addQuickMeasurement } from '@/domain/plan/edits/quickMeasurements';
import { flushSaves } from '@/store/autosave';
import { editPlan, redoEdit, undoEdit } from '@/store/editThunks';
import { setActiveLevel, selectActiveLevel, selectOpenPlan } from '@/store/openProjectSlice';
import {
  createRenameEdit,
  FIXTURE_PLAN,
  openFixtureProject,
  readStoredProjects,
} from '@/test/support/storage';

const addNanMeasurement = (plan) =>
  addQuickMeasurement(plan, { ...plan.quickMeasurements[0], id: 'nan', lengthMm: NaN });

describe('editPlan', () => {
  it.each([
    ['a NaN length', addNanMeasurement],
    ['a name of 81 characters', createRenameEdit('a'.repeat(81))],
    ['openings without their rooms', (plan) => ({ ...plan, rooms: [] })],
  ])('rejects an edit that results in %s', async (_, edit) => {
    const { store } = await openFixtureProject();

    expect(store.dispatch(editPlan(edit))).toBe(false);
    expect(selectOpenPlan(store.getState())).toEqual(FIXTURE_PLAN);
    expect(store.getState().toast?.message).toBe(
      "Couldn't make that change. Your plan is as it was.",
    );
  });

  it('saves the edits that follow an invalid one', async () => {
    const { services, store } = await openFixtureProject();
    store.dispatch(editPlan(addNanMeasurement));

    store.dispatch(editPlan(createRenameEdit('Attic')));
    await store.dispatch(flushSaves());

    expect(await readStoredProjects(services)).toMatchObject([{ listedName: 'Attic' }]);
  });

  it('accepts a name of 80 emoji', async () => {
    const { store } = await openFixtureProject();

    expect(store.dispatch(editPlan(createRenameEdit('🏠'.repeat(80))))).toBe(true);
  });
});

describe('after an edit on level-2', () => {
  async function editUpperLevel() {
    const { store } = await openFixtureProject();
    store.dispatch(setActiveLevel('level-2'));
    store.dispatch(editPlan(createRenameEdit('Attic')));
    return store;
  }

  it('activates that level on undo', async () => {
    const store = await editUpperLevel();
    store.dispatch(setActiveLevel('level-1'));

    store.dispatch(undoEdit());

    expect(selectActiveLevel(store.getState()).id).toBe('level-2');
  });

  it('activates that level on redo', async () => {
    const store = await editUpperLevel();
    store.dispatch(undoEdit());
    store.dispatch(setActiveLevel('level-1'));

    store.dispatch(redoEdit());

    expect(selectActiveLevel(store.getState()).id).toBe('level-2');
  });
});
