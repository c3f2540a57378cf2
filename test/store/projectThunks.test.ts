import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { createDiskFileStore } from '@/dev/fakes/createDiskFileStore';
import { flushSaves } from '@/store/autosave';
import { editPlan } from '@/store/editThunks';
import { selectProjectEntries } from '@/store/projectListSlice';
import { deleteProjects, duplicateProject, openProject } from '@/store/projectThunks';
import { createTestServices } from '@/test/fakes/createTestServices';
import {
  createRenameEdit,
  createSeededServices,
  FIXTURE_PHOTOS,
  FIXTURE_PLAN,
  getImportedFixture,
  getListedNames,
  launchStore,
  readStoredProjects,
  seedFixtureProject,
} from '@/test/support/storage';

async function launchWithFixture() {
  const services = await createSeededServices();
  return { services, documentStore: services.documentStore, store: await launchStore(services) };
}

describe('startApp', () => {
  it('loads projects and photos after the document directory has moved', async () => {
    const rootDirectory = mkdtempSync(`${tmpdir()}/cornerwise-`);
    const services = {
      ...createTestServices(),
      documentStore: createDiskFileStore(`${rootDirectory}/old`),
    };
    await seedFixtureProject(services.documentStore);
    await launchStore(services);

    renameSync(`${rootDirectory}/old`, `${rootDirectory}/new`);
    const projects = await readStoredProjects({
      ...services,
      documentStore: createDiskFileStore(`${rootDirectory}/new`),
    });
    rmSync(rootDirectory, { recursive: true });

    expect(projects).toMatchObject([{ plan: FIXTURE_PLAN, photos: FIXTURE_PHOTOS }]);
  });

  it('deletes the exports and the picked file of earlier launches', async () => {
    const services = createTestServices();
    for (const path of ['exports/id-1/Plan.pdf', 'import.zip', 'font.ttf'])
      await services.cacheStore.writeFile(path, '');

    await launchStore(services);

    expect(await services.cacheStore.listDirectory('')).toEqual(['font.ttf']);
  });
});

describe('openProject', () => {
  it('lists a project as unreadable when its file turns out to be damaged', async () => {
    const { documentStore, store } = await launchWithFixture();
    await documentStore.writeFile('projects/format-1/1.json', '');

    expect(await store.dispatch(openProject('format-1'))).toBe(false);
    expect(selectProjectEntries(store.getState())).toEqual([
      { id: 'format-1', name: 'Café Zürich', reason: 'damaged' },
    ]);
  });

  it('lists a project as readable again after a temporary read failure', async () => {
    const { documentStore, store } = await launchWithFixture();
    jest.spyOn(documentStore, 'listDirectory').mockRejectedValueOnce(new Error('access denied'));

    await store.dispatch(openProject('format-1'));
    await store.dispatch(openProject('format-1'));

    expect(selectProjectEntries(store.getState())).toMatchObject([{ roomCount: 1 }]);
  });
});

describe('duplicateProject', () => {
  it('copies every record and photo under a new id', async () => {
    const { services, store } = await launchWithFixture();
    const { project, ...records } = getImportedFixture().plan;

    await store.dispatch(duplicateProject('format-1'));
    await store.dispatch(deleteProjects(['format-1']));

    expect(await readStoredProjects(services)).toMatchObject([
      {
        listedName: 'Café Zürich copy',
        plan: { project: { levels: project.levels }, ...records },
        photos: FIXTURE_PHOTOS,
      },
    ]);
  });

  it('includes an unsaved edit', async () => {
    const { store } = await launchWithFixture();
    await store.dispatch(openProject('format-1'));
    store.dispatch(editPlan(createRenameEdit('Attic')));

    await store.dispatch(duplicateProject('format-1'));

    expect(getListedNames(store)).toContain('Attic copy');
  });

  it('does not copy a capture draft', async () => {
    const { documentStore, store } = await launchWithFixture();
    await documentStore.writeFile('projects/format-1/capture.draft', '{}');

    await store.dispatch(duplicateProject('format-1'));

    expect(await documentStore.listDirectory('projects/id-1')).toEqual(['1.json', 'photos']);
  });

  it('copies the other photos when one is missing', async () => {
    const { documentStore, store } = await launchWithFixture();
    await documentStore.deleteEntry('projects/format-1/photos/photo-1.jpg');

    await store.dispatch(duplicateProject('format-1'));

    expect(await documentStore.listDirectory('projects/id-1/photos')).toEqual(['photo-2.jpg']);
  });

  it('frees the space of a partial copy, and reports the failure', async () => {
    const { documentStore, store } = await launchWithFixture();
    jest.spyOn(documentStore, 'copyFile').mockRejectedValue(new Error('disk is full'));

    await store.dispatch(duplicateProject('format-1'));

    expect(await documentStore.listDirectory('projects')).toEqual(['format-1']);
    expect(store.getState().toast?.message).toMatch(/^Couldn't duplicate/);
  });
});

describe('deleteProjects', () => {
  it('discards an unsaved edit of the deleted project', async () => {
    const { services, store } = await launchWithFixture();
    await store.dispatch(openProject('format-1'));
    store.dispatch(editPlan(createRenameEdit('Attic')));

    await store.dispatch(deleteProjects(['format-1']));
    await store.dispatch(flushSaves());

    expect(getListedNames(store)).toEqual([]);
    expect(await readStoredProjects(services)).toEqual([]);
  });

  it('still lists a project that could not be deleted, and reports the failure', async () => {
    const { documentStore, store } = await launchWithFixture();
    jest.spyOn(documentStore, 'moveEntry').mockRejectedValue(new Error('access denied'));

    await store.dispatch(deleteProjects(['format-1']));

    expect(getListedNames(store)).toEqual(['Café Zürich']);
    expect(store.getState().toast?.message).toBe("Couldn't delete 1 project — try again");
  });
});
