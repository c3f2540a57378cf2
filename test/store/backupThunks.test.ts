import { unzipSync } from 'fflate';
import { createBackup, IMPORT_CACHE_PATH, importBackup } from '@/store/backupThunks';
import { createTestServices } from '@/test/fakes/createTestServices';
import {
  buildNamedPlan,
  createSeededServices,
  exportBackupBytes,
  getImportedFixture,
  importBackupBytes,
  launchSeededStore,
  launchStore,
  readStoredProjects,
} from '@/test/support/storage';

afterEach(() => jest.restoreAllMocks());

describe('createBackup', () => {
  it('contains the latest revision and its photos, and no other file', async () => {
    const services = await createSeededServices();
    await services.documentStore.writeFile('projects/format-1/capture.draft', '{}');
    await services.documentStore.writeFile('projects/format-1/photos/deleted.jpg', 'photo');

    expect(Object.keys(unzipSync(await exportBackupBytes(services)))).toEqual([
      'cornerwise-backup.json',
      'project-1/project.json',
      'project-1/photos/photo-1.jpg',
      'project-1/photos/photo-2.jpg',
    ]);
  });

  it('declares the data descriptor in both headers of an entry, as 7-Zip requires', async () => {
    const archive = Buffer.from(await exportBackupBytes(await createSeededServices()));

    const localFlags = archive.readUInt16LE(6);
    const directoryFlags = archive.readUInt16LE(archive.indexOf('PK\x01\x02') + 8);

    expect([localFlags, directoryFlags]).toEqual([8, 8]);
  });

  it('has a valid file name for a project name with reserved characters', async () => {
    const { store } = await launchSeededStore([buildNamedPlan('loft', 'A/B: "C"')]);

    const { file } = await store.dispatch(createBackup(['loft']));

    expect(file.fileName).toMatch(/^A B C backup \d{4}-\d\d-\d\d\.zip$/);
  });

  it('writes each photo before it reads the next', async () => {
    const services = await createSeededServices();
    const { file } = await (await launchStore(services)).dispatch(createBackup(['format-1']));
    const readBytes = jest.spyOn(services.documentStore, 'readBytes');
    const readCounts = new Set();

    await file.writeContents(
      async () => void readCounts.add(readBytes.mock.calls.length),
      () => {},
    );

    expect([...readCounts]).toEqual([0, 1, 2]);
  });

  it('rejects more than 500 MB', async () => {
    const services = await createSeededServices();
    jest.spyOn(services.documentStore, 'getByteCount').mockResolvedValue(250_000_000);

    await expect(exportBackupBytes(services)).rejects.toMatchObject({ reason: 'backupSizeLimit' });
  });

  it('can be imported when a photo file was missing', async () => {
    const services = await createSeededServices();
    await services.documentStore.deleteEntry('projects/format-1/photos/photo-1.jpg');

    expect(await importBackupBytes(createTestServices(), await exportBackupBytes(services))).toBe(
      1,
    );
  });
});

describe('importBackup', () => {
  it('restores every record and photo on another device', async () => {
    const source = await createSeededServices([buildNamedPlan('loft', 'Loft')]);
    const destination = createTestServices();

    await importBackupBytes(destination, await exportBackupBytes(source, ['loft', 'format-1']));

    expect(await readStoredProjects(destination)).toEqual([
      getImportedFixture('id-2'),
      { listedName: 'Loft', plan: buildNamedPlan('id-1', 'Loft'), photos: {} },
    ]);
  });

  it('adds a suffix to a clashing name instead of overwriting', async () => {
    const services = await createSeededServices();
    const bytes = await exportBackupBytes(services);

    await importBackupBytes(services, bytes);
    await importBackupBytes(services, bytes);

    expect((await readStoredProjects(services)).map(({ listedName }) => listedName)).toEqual([
      'Café Zürich',
      'Café Zürich copy',
      'Café Zürich copy 2',
    ]);
  });

  it('deletes the picked file', async () => {
    const services = await createSeededServices();

    await importBackupBytes(services, await exportBackupBytes(services));

    expect(await services.cacheStore.listDirectory('')).toEqual([]);
  });

  describe('on a slow device', () => {
    async function runSlowImport(services, onProgress) {
      const store = await launchStore(services);
      await services.cacheStore.writeFile(
        IMPORT_CACHE_PATH,
        await exportBackupBytes(await createSeededServices()),
      );
      let nowMs = 0;
      jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
      return store.dispatch(importBackup(onProgress));
    }

    it('reports progress after each entry, up to 1', async () => {
      const onProgress = jest.fn();

      await runSlowImport(createTestServices(), onProgress);

      expect(onProgress).toHaveBeenCalledTimes(5);
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    it('leaves no file when onProgress cancels it during the last photo', async () => {
      const services = createTestServices();
      function cancelAtEnd(progress) {
        if (progress === 1) throw new Error('cancelled');
      }

      await expect(runSlowImport(services, cancelAtEnd)).rejects.toThrow('cancelled');
      expect(await services.documentStore.listDirectory('projects')).toEqual([]);
    });
  });
});
