import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { createDiskFileStore } from '@/dev/fakes/createDiskFileStore';
import { writeToExportCache } from '@/services/export/exportCache';
import { flushSaves } from '@/store/autosave';
import { createBackup } from '@/store/backupThunks';
import { editPlan } from '@/store/editThunks';
import { selectOpenPlan } from '@/store/openProjectSlice';
import { selectProjectEntries } from '@/store/projectListSlice';
import { deleteProjects, duplicateProject, editProject, openProject } from '@/store/projectThunks';
import { createTestServices } from '@/test/fakes/createTestServices';
import {
  buildNamedPlan,
  createRenameEdit,
  FIXTURE_PHOTOS,
  FIXTURE_PLAN,
  getImportedFixture,
  getListedNames,
  launchSeededStore,
  launchStore,
  readStoredProjects,
  seedFixtureProject,
} from '@/test/support/storage';

afterEach(() => jest.useRealTimers());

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
  it('lists a project as unreadable when its file is damaged after indexing', async () => {
    const { documentStore, store } = await launchSeededStore();
    await documentStore.writeFile('projects/format-1/1.json', '');

    expect(await store.dispatch(openProject('format-1'))).toBe(false);
    expect(selectProjectEntries(store.getState())).toEqual([
      { id: 'format-1', name: 'Café Zürich', reason: 'damaged' },
    ]);
  });

  it('lists a project as readable again after a temporary read failure', async () => {
    const { documentStore, store } = await launchSeededStore();
    jest.spyOn(documentStore, 'listDirectory').mockRejectedValueOnce(new Error('access denied'));

    await store.dispatch(openProject('format-1'));
    await store.dispatch(openProject('format-1'));

    expect(selectProjectEntries(store.getState())).toMatchObject([{ roomCount: 1 }]);
  });

  it('reports that a damaged revision was skipped', async () => {
    const { documentStore, store } = await launchSeededStore();
    await documentStore.writeFile('projects/format-1/2.json', '');

    await store.dispatch(openProject('format-1'));

    expect(store.getState().toast?.message).toMatch(/^The last save was damaged/);
  });

  it('shows no message for an intact project', async () => {
    const { store } = await launchSeededStore();

    await store.dispatch(openProject('format-1'));

    expect(store.getState().toast).toBeNull();
  });
});

describe('editProject', () => {
  it('does not replace a project that is opened while it loads', async () => {
    const { store } = await launchSeededStore([buildNamedPlan('loft', 'Loft')]);
    await store.dispatch(openProject('loft'));

    await Promise.all([
      store.dispatch(editProject('format-1', createRenameEdit('Attic'))),
      store.dispatch(openProject('loft')),
    ]);

    expect(selectOpenPlan(store.getState()).project.name).toBe('Loft');
  });

  it('resolves with false when the project is unreadable', async () => {
    const { documentStore, store } = await launchSeededStore();
    await documentStore.writeFile('projects/format-1/1.json', '');

    expect(await store.dispatch(editProject('format-1', createRenameEdit('Attic')))).toBe(false);
  });
});

describe('duplicateProject', () => {
  it('copies every record and photo under a new id', async () => {
    const { services, store } = await launchSeededStore();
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
    const { store } = await launchSeededStore();
    await store.dispatch(openProject('format-1'));
    store.dispatch(editPlan(createRenameEdit('Attic')));

    await store.dispatch(duplicateProject('format-1'));

    expect(getListedNames(store)).toContain('Attic copy');
  });

  it('shortens a name of 80 emoji to a valid one', async () => {
    const { services, store } = await launchSeededStore();
    await store.dispatch(editProject('format-1', createRenameEdit('🏠'.repeat(80))));

    await store.dispatch(duplicateProject('format-1'));

    expect((await readStoredProjects(services)).map(({ listedName }) => listedName)).toContain(
      `${'🏠'.repeat(37)} copy`,
    );
  });

  it('names the cause when the project is damaged', async () => {
    const { documentStore, store } = await launchSeededStore();
    await documentStore.writeFile('projects/format-1/1.json', '');

    await store.dispatch(duplicateProject('format-1'));

    expect(store.getState().toast?.message).toBe("This project's file is damaged");
  });

  it('does not copy a capture draft', async () => {
    const { documentStore, store } = await launchSeededStore();
    await documentStore.writeFile('projects/format-1/capture.draft', '{}');

    await store.dispatch(duplicateProject('format-1'));

    expect(await documentStore.listDirectory('projects/id-1')).toEqual(['1.json', 'photos']);
  });

  it('copies the other photos when one is missing', async () => {
    const { documentStore, store } = await launchSeededStore();
    await documentStore.deleteEntry('projects/format-1/photos/photo-1.jpg');

    await store.dispatch(duplicateProject('format-1'));

    expect(await documentStore.listDirectory('projects/id-1/photos')).toEqual(['photo-2.jpg']);
  });

  it('frees the space of a partial copy, and reports the failure', async () => {
    const { documentStore, store } = await launchSeededStore();
    jest.spyOn(documentStore, 'copyFile').mockRejectedValue(new Error('disk is full'));

    await store.dispatch(duplicateProject('format-1'));

    expect(await documentStore.listDirectory('projects')).toEqual(['format-1']);
    expect(store.getState().toast?.message).toMatch(/^Couldn't duplicate/);
  });
});

describe('deleteProjects', () => {
  it('discards an unsaved edit of the deleted project', async () => {
    const { services, store } = await launchSeededStore();
    await store.dispatch(openProject('format-1'));
    store.dispatch(editPlan(createRenameEdit('Attic')));

    await store.dispatch(deleteProjects(['format-1']));
    await store.dispatch(flushSaves());

    expect(getListedNames(store)).toEqual([]);
    expect(await readStoredProjects(services)).toEqual([]);
  });

  it('removes the index entry when the disk was full until the files were deleted', async () => {
    const { services, store } = await launchSeededStore();
    jest
      .spyOn(services.keyValueStore, 'removeItem')
      .mockRejectedValueOnce(new Error('disk is full'));

    await store.dispatch(deleteProjects(['format-1']));

    expect(await services.keyValueStore.getItem('project:format-1')).toBeNull();
  });

  it.each([
    [14, 1],
    [15, 0],
  ])(
    '%d minutes after an export, leaves %d cached copies of it',
    async (minuteCount, expectedCount) => {
      const { services, store } = await launchSeededStore();
      const { file } = await store.dispatch(createBackup(['format-1']));
      await writeToExportCache(file, services, () => {});
      jest.useFakeTimers({ now: Date.now() + minuteCount * 60_000 });

      await store.dispatch(deleteProjects(['format-1']));

      expect(await services.cacheStore.listDirectory('exports')).toHaveLength(expectedCount);
    },
  );

  it('still lists a project that could not be deleted, and reports the failure', async () => {
    const { documentStore, store } = await launchSeededStore();
    jest.spyOn(documentStore, 'moveEntry').mockRejectedValue(new Error('access denied'));

    await store.dispatch(deleteProjects(['format-1']));

    expect(getListedNames(store)).toEqual(['Café Zürich']);
    expect(store.getState().toast?.message).toBe("Couldn't delete 1 project — try again");
  });
});
