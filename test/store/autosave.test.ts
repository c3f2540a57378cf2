import { createProjectRepository } from '@/services/projects/projectRepository';
import { flushSaves, startAutosave } from '@/store/autosave';
import { editPlan, undoEdit } from '@/store/editThunks';
import { selectOpenPlan } from '@/store/openProjectSlice';
import { createProject, deleteProjects, openProject } from '@/store/projectThunks';
import { selectHasSaveFailure } from '@/store/saveFailuresSlice';
import { injectStorageFault } from '@/test/fakes/injectStorageFault';
import {
  buildNamedPlan,
  createRenameEdit,
  createSeededServices,
  launchStore,
} from '@/test/support/storage';

async function openLoft() {
  const services = await createSeededServices([buildNamedPlan('loft', 'Loft')]);
  const faults = injectStorageFault(services);
  const store = await launchStore(faults.services);
  await store.dispatch(openProject('loft'));
  return {
    services,
    faults,
    store,
    renameProject: (name) => store.dispatch(editPlan(createRenameEdit(name))),
    readSavedName: async () =>
      (await createProjectRepository(services).loadProject('loft')).project.name,
  };
}

async function openLoftWithFailedSave() {
  const context = await openLoft();
  context.faults.startFault('fullDisk');
  context.renameProject('Attic');
  await context.store.dispatch(flushSaves());
  context.faults.stopFault();
  return context;
}

describe('startAutosave', () => {
  async function openLoftWithAutosave() {
    const context = await openLoft();
    jest.useFakeTimers();
    return { ...context, stopAutosave: startAutosave(context.store) };
  }

  afterEach(() => jest.useRealTimers());

  it('saves 1 s after the last edit', async () => {
    const { renameProject, readSavedName } = await openLoftWithAutosave();

    renameProject('Attic');
    await jest.advanceTimersByTimeAsync(999);
    expect(await readSavedName()).toBe('Loft');
    await jest.advanceTimersByTimeAsync(1);
    expect(await readSavedName()).toBe('Attic');
  });

  it('saves after 5 s of continuous editing', async () => {
    const { renameProject, readSavedName } = await openLoftWithAutosave();

    for (let editNumber = 1; editNumber <= 7; editNumber++) {
      renameProject(`Edit ${editNumber}`);
      await jest.advanceTimersByTimeAsync(900);
    }

    expect(await readSavedName()).toBe('Edit 6');
  });

  it('reports a failed save', async () => {
    const { store, faults, renameProject } = await openLoftWithAutosave();
    faults.startFault('fullDisk');

    renameProject('Attic');
    await jest.advanceTimersByTimeAsync(1000);

    expect(selectHasSaveFailure(store.getState())).toBe(true);
  });

  it('leaves no timer when it is stopped', async () => {
    const { renameProject, stopAutosave } = await openLoftWithAutosave();

    renameProject('Attic');
    stopAutosave();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('flushSaves', () => {
  it('writes nothing for a project that was only opened', async () => {
    const { services, store } = await openLoft();

    await store.dispatch(flushSaves());

    expect(await services.documentStore.listDirectory('projects/loft')).toEqual(['1.json']);
  });

  it('saves an undo', async () => {
    const { store, renameProject, readSavedName } = await openLoft();
    renameProject('Attic');
    await store.dispatch(flushSaves());

    store.dispatch(undoEdit());
    await store.dispatch(flushSaves());

    expect(await readSavedName()).toBe('Loft');
  });

  it('leaves an edit that is made during a save for the next save', async () => {
    const { store, renameProject, readSavedName } = await openLoft();
    renameProject('Attic');

    const flush = store.dispatch(flushSaves());
    renameProject('Cellar');
    await flush;
    await store.dispatch(flushSaves());

    expect(await readSavedName()).toBe('Cellar');
  });

  it('resolves with false when a write fails', async () => {
    const { store, faults, renameProject } = await openLoft();
    faults.startFault('fullDisk');
    renameProject('Attic');

    expect(await store.dispatch(flushSaves())).toBe(false);
  });
});

describe('after a failed save', () => {
  it('saves the edit on a retry while another project is open', async () => {
    const { store, readSavedName } = await openLoftWithFailedSave();

    await store.dispatch(openProject('format-1'));
    await store.dispatch(flushSaves());

    expect(await readSavedName()).toBe('Attic');
  });

  it('reopens the project with the unsaved edit', async () => {
    const { store } = await openLoftWithFailedSave();

    await store.dispatch(openProject('format-1'));
    await store.dispatch(openProject('loft'));

    expect(selectOpenPlan(store.getState()).project.name).toBe('Attic');
  });

  it('clears the failure when a project that was never saved is deleted', async () => {
    const { store, faults } = await openLoft();
    faults.startFault('crash');
    const projectId = store.dispatch(createProject({ name: 'Shed' }));
    await store.dispatch(flushSaves());
    faults.stopFault();

    await store.dispatch(deleteProjects([projectId]));

    expect(selectHasSaveFailure(store.getState())).toBe(false);
  });
});
