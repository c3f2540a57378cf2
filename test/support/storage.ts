import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { seedProject } from '@/dev/samples/seedProject';
import { updateProject } from '@/domain/plan/edits/updateProject';
import { planSchema, type Plan } from '@/domain/plan/schema';
import { getPhotoPath } from '@/services/projects/projectPaths';
import { createProjectRepository } from '@/services/projects/projectRepository';
import { createBackup, IMPORT_CACHE_PATH, importBackup } from '@/store/backupThunks';
import { createAppStore } from '@/store/createAppStore';
import { selectProjectEntries } from '@/store/projectListSlice';
import { openProject } from '@/store/projectThunks';
import { startApp } from '@/store/startApp';
import { createTestServices } from '@/test/fakes/createTestServices';
import formatFixture from '@/test/fixtures/projectFormat1.json';
import { readExportFile } from './readExportFile';

export const FIXTURE_PLAN = planSchema.parse(formatFixture);

/** The first photo contains the signatures of a data descriptor, a local header and an end record. */
export const FIXTURE_PHOTOS = {
  'photo-1.jpg': Uint8Array.of(255, 216, 80, 75, 7, 8, 80, 75, 3, 4, 80, 75, 5, 6, 255, 217),
  'photo-2.jpg': Uint8Array.from({ length: 301 }, (_, index) => index % 7),
};

/** Returns a plan with one room of 4000 × 3000 mm. */
export function buildNamedPlan(id: string, name: string, projectFields = {}) {
  return buildPlan([{ cornersMm: getRectangleCorners(0, 0, 4000, 3000) }], {
    id,
    name,
    ...projectFields,
  });
}

export function createRenameEdit(name: string) {
  return (plan: Plan) => updateProject(plan, { name });
}

export async function seedFixtureProject(documentStore) {
  await seedProject(documentStore, FIXTURE_PLAN);
  for (const [fileName, bytes] of Object.entries(FIXTURE_PHOTOS)) {
    await documentStore.writeFile(getPhotoPath('format-1', fileName), bytes);
  }
}

/** Returns services that store FIXTURE_PLAN, with its photos, and otherPlans. */
export async function createSeededServices(otherPlans: Plan[] = []) {
  const services = createTestServices();
  await seedFixtureProject(services.documentStore);
  for (const plan of otherPlans) await seedProject(services.documentStore, plan);
  return services;
}

/** Starts a store as the app does, and waits for the project list. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await new Promise<void>((resolve) => {
    store.subscribe(() => store.getState().projectList.status !== 'loading' && resolve());
    store.dispatch(startApp());
  });
  return store;
}

export async function launchSeededStore(otherPlans: Plan[] = []) {
  const services = await createSeededServices(otherPlans);
  return { services, documentStore: services.documentStore, store: await launchStore(services) };
}

export async function openFixtureProject(otherPlans: Plan[] = []) {
  const context = await launchSeededStore(otherPlans);
  await context.store.dispatch(openProject('format-1'));
  return context;
}

export function getListedNames(store) {
  return selectProjectEntries(store.getState()).map(({ name }) => name);
}

/** Returns each project that a new launch lists, with the photos that it refers to. */
export async function readStoredProjects(services) {
  const entries = selectProjectEntries((await launchStore(services)).getState());
  const projects = entries.map(async ({ id, name }) => {
    const plan = await createProjectRepository(services).loadProject(id);
    const photos = {};
    for (const fileName of plan.notes.flatMap((note) => note.photoFileNames)) {
      photos[fileName] = await services.documentStore.readBytes(getPhotoPath(id, fileName));
    }
    return { listedName: name, plan, photos };
  });
  return Promise.all(projects);
}

export async function exportBackupBytes(services, projectIds = ['format-1']) {
  const store = await launchStore(services);
  return readExportFile((await store.dispatch(createBackup(projectIds))).file);
}

export async function importBackupBytes(services, bytes) {
  const store = await launchStore(services);
  await services.cacheStore.writeFile(IMPORT_CACHE_PATH, bytes);
  return store.dispatch(importBackup(() => {}));
}

/** Returns the stored form of the fixture project after an import under projectId. */
export function getImportedFixture(projectId = 'id-1') {
  const plan = JSON.parse(JSON.stringify(FIXTURE_PLAN).replaceAll('format-1', projectId));
  return { listedName: 'Café Zürich', plan, photos: FIXTURE_PHOTOS };
}
