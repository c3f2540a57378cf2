import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import { createProjectIndex } from '@/services/projects/projectIndex';
import { createProjectRepository } from '@/services/projects/projectRepository';
import { summarizeProject } from '@/services/projects/projectSummary';
import {
  buildNamedPlan,
  createRenameEdit,
  createSeededServices,
  FIXTURE_PLAN,
} from '@/test/support/storage';

const FIXTURE_SUMMARY = { id: 'format-1', name: 'Café Zürich', areaMm2: 12_000_000, roomCount: 1 };

const listProjects = (services) => createProjectRepository(services).listProjects();

async function createIndexedServices(otherPlans?) {
  const services = await createSeededServices(otherPlans);
  await listProjects(services);
  return services;
}

describe('the project index', () => {
  it('is rebuilt when it is missing', async () => {
    const services = await createSeededServices();

    expect(await listProjects(services)).toMatchObject([FIXTURE_SUMMARY]);
    expect(await services.keyValueStore.getItem('project:format-1')).toContain('Café Zürich');
  });

  it('lists a project without reading its file', async () => {
    const services = await createIndexedServices();
    const readText = jest.spyOn(services.documentStore, 'readText');

    expect(await listProjects(services)).toMatchObject([FIXTURE_SUMMARY]);
    expect(readText).not.toHaveBeenCalled();
  });

  it('is rebuilt when the project has a later revision of the same size', async () => {
    const services = await createIndexedServices();
    await createProjectRepository(services).saveProject(
      createRenameEdit('Café Genève')(FIXTURE_PLAN),
    );

    expect(await listProjects(services)).toMatchObject([{ name: 'Café Genève' }]);
  });

  it('is rebuilt when an entry is damaged', async () => {
    const services = await createIndexedServices();
    await services.keyValueStore.setItem('project:format-1', '{"summary":');

    expect(await listProjects(services)).toMatchObject([FIXTURE_SUMMARY]);
  });

  it('does not list a project whose files were deleted', async () => {
    const services = await createIndexedServices();
    await services.documentStore.deleteEntry('projects/format-1');

    expect(await listProjects(services)).toEqual([]);
  });

  it('is not needed when the key-value store fails', async () => {
    const services = await createSeededServices();
    jest
      .spyOn(services.keyValueStore, 'multiGet')
      .mockRejectedValue(new Error('database is corrupt'));
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('database is full'));

    expect(await listProjects(services)).toMatchObject([FIXTURE_SUMMARY]);
  });

  it('supplies the name of a project whose file has become unreadable', async () => {
    const services = await createIndexedServices();
    await services.documentStore.writeFile('projects/format-1/1.json', '');

    expect(await listProjects(services)).toEqual([
      { id: 'format-1', name: 'Café Zürich', reason: 'damaged' },
    ]);
  });

  it("writes only the saved project's entry", async () => {
    const services = await createIndexedServices([buildNamedPlan('loft', 'Loft')]);
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await createProjectRepository(services).saveAndIndexProject(FIXTURE_PLAN);

    expect(setItem.mock.calls).toEqual([['project:format-1', expect.not.stringContaining('Loft')]]);
  });

  it('holds at most 1000 entries', async () => {
    const values = new Map();
    const index = createProjectIndex(createMemoryKeyValueStore(values));

    for (let number = 1; number <= 1001; number++) {
      await index.writeEntry({
        fingerprint: '1:1',
        summary: { ...summarizeProject(FIXTURE_PLAN), id: `id-${number}` },
      });
    }

    expect(values.size).toBe(1000);
  });
});
