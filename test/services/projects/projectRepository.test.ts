import { serializeProjectFile } from '@/domain/plan/projectFile';
import { createProjectRepository } from '@/services/projects/projectRepository';
import { createRenameEdit, createSeededServices, FIXTURE_PLAN } from '@/test/support/storage';

const DIRECTORY = 'projects/format-1';
const NEWER_FILE = '{"formatVersion":2}';

const createRenamedPlan = (name) => createRenameEdit(name)(FIXTURE_PLAN);

async function setUpRepository() {
  const services = await createSeededServices();
  const listFiles = async () => (await services.documentStore.listDirectory(DIRECTORY)).sort();
  return { ...services, repository: createProjectRepository(services), listFiles };
}

beforeEach(() => jest.useFakeTimers());

describe('loading', () => {
  it('orders revisions numerically', async () => {
    const { documentStore, repository } = await setUpRepository();
    await documentStore.writeFile(
      `${DIRECTORY}/10.json`,
      serializeProjectFile(createRenamedPlan('Tenth')),
    );
    await documentStore.writeFile(
      `${DIRECTORY}/9.json`,
      serializeProjectFile(createRenamedPlan('Ninth')),
    );

    expect((await repository.loadProject('format-1')).project.name).toBe('Tenth');
  });

  it('falls back from a truncated revision', async () => {
    const { documentStore, repository } = await setUpRepository();
    await documentStore.writeFile(`${DIRECTORY}/2.json`, '{"formatVersion":1,"proj');

    expect(await repository.loadProject('format-1')).toEqual(FIXTURE_PLAN);
  });

  it('falls back from a revision that the platform cannot decode', async () => {
    const { documentStore, repository } = await setUpRepository();
    await documentStore.writeFile(`${DIRECTORY}/2.json`, Uint8Array.of(123, 34, 195));
    jest.spyOn(documentStore, 'readText').mockRejectedValueOnce(new Error('invalid UTF-8'));

    expect(await repository.loadProject('format-1')).toEqual(FIXTURE_PLAN);
  });

  it('does not fall back from a newer version', async () => {
    const { documentStore, repository } = await setUpRepository();
    await documentStore.writeFile(`${DIRECTORY}/2.json`, NEWER_FILE);

    await expect(repository.loadProject('format-1')).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });

  it('does not fall back from an inaccessible revision', async () => {
    const { documentStore, repository } = await setUpRepository();
    await repository.saveProject(createRenamedPlan('Latest'));
    jest.spyOn(documentStore, 'readText').mockRejectedValueOnce(new Error('access denied'));
    jest.spyOn(documentStore, 'readBytes').mockRejectedValueOnce(new Error('access denied'));

    await expect(repository.loadProject('format-1')).rejects.toThrow('access denied');
  });

  it('does not fall back from an intact revision whose first read fails', async () => {
    const { documentStore, repository } = await setUpRepository();
    await repository.saveProject(createRenamedPlan('Latest'));
    jest.spyOn(documentStore, 'readText').mockRejectedValueOnce(new Error('too many open files'));

    expect((await repository.loadProject('format-1')).project.name).toBe('Latest');
  });

  it("rejects a file with another project's id", async () => {
    const { documentStore, repository } = await setUpRepository();
    await documentStore.copyFile(`${DIRECTORY}/1.json`, 'projects/other/1.json');

    await expect(repository.loadProject('other')).rejects.toMatchObject({ reason: 'damaged' });
  });
});

describe('saving', () => {
  it('retains at most four revisions', async () => {
    const { repository, listFiles } = await setUpRepository();

    for (const name of 'BCDEF') await repository.saveProject(createRenamedPlan(name));

    expect(await listFiles()).toEqual(['1.json', '2.json', '5.json', '6.json', 'photos']);
  });

  it('deletes the predecessors of a revision that is a minute old', async () => {
    const { repository, listFiles } = await setUpRepository();
    await repository.saveProject(createRenamedPlan('B'));

    jest.advanceTimersByTime(60_000);
    await repository.saveProject(createRenamedPlan('C'));

    expect(await listFiles()).toEqual(['2.json', '3.json', 'photos']);
  });

  it('retains a recent revision that is a minute old throughout a long session', async () => {
    const { repository, listFiles } = await setUpRepository();

    // Revision n is saved 10 × (n - 1) s after the start.
    for (let revision = 2; revision <= 30; revision++) {
      jest.advanceTimersByTime(10_000);
      await repository.saveProject(createRenamedPlan(`Revision ${revision}`));
    }

    expect(await listFiles()).toEqual(['22.json', '26.json', '29.json', '30.json', 'photos']);
  });

  it('retains the old revision when the project is reloaded just after a save', async () => {
    const { repository, listFiles } = await setUpRepository();
    await repository.saveProject(createRenamedPlan('B'));

    await repository.loadProjectForEditing('format-1');
    await repository.saveProject(createRenamedPlan('C'));

    expect(await listFiles()).toContain('1.json');
  });

  it('deletes damaged revisions and temporary files, and no other file', async () => {
    const { documentStore, repository, listFiles } = await setUpRepository();
    for (const name of ['2.json', '7.tmp', 'capture.draft'])
      await documentStore.writeFile(`${DIRECTORY}/${name}`, '');

    await repository.saveProject(createRenamedPlan('B'));

    expect(await listFiles()).toEqual(['1.json', '3.json', 'capture.draft', 'photos']);
  });

  it('applies concurrent saves in the order of their calls', async () => {
    const { repository } = await setUpRepository();

    await Promise.all(
      ['B', 'C', 'D'].map((name) => repository.saveProject(createRenamedPlan(name))),
    );

    expect((await repository.loadProject('format-1')).project.name).toBe('D');
  });

  it('writes the same plan only once', async () => {
    const { repository, listFiles } = await setUpRepository();
    const plan = createRenamedPlan('B');

    await Promise.all([repository.saveProject(plan), repository.saveAndIndexProject(plan)]);

    expect(await listFiles()).toEqual(['1.json', '2.json', 'photos']);
  });

  it.each([NEWER_FILE, 'damaged'])('never writes to a project whose file is %s', async (text) => {
    const { documentStore, repository, listFiles } = await setUpRepository();
    await documentStore.writeFile(`${DIRECTORY}/1.json`, text);

    await expect(repository.saveProject(FIXTURE_PLAN)).rejects.toThrow('is unreadable');
    expect(await listFiles()).toEqual(['1.json', 'photos']);
  });

  it('rejects a plan that the reader would reject', async () => {
    const { repository, listFiles } = await setUpRepository();

    await expect(repository.saveProject({ ...FIXTURE_PLAN, rooms: [] })).rejects.toThrow(
      'is invalid',
    );
    expect(await listFiles()).toEqual(['1.json', 'photos']);
  });

  it('does not recreate a project whose deletion was requested first', async () => {
    const { documentStore, repository } = await setUpRepository();

    await Promise.all([
      repository.deleteProject('format-1'),
      repository.saveAndIndexProject(createRenamedPlan('B')),
    ]);

    expect(await documentStore.listDirectory('projects')).toEqual([]);
  });
});
