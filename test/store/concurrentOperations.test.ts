import * as fc from 'fast-check';
import { setImmediate as waitForTick } from 'node:timers/promises';
import { createRandomSource } from '@/dev/samples/random';
import { addQuickMeasurement } from '@/domain/plan/edits/quickMeasurements';
import { flushSaves } from '@/store/autosave';
import { editPlan, undoEdit } from '@/store/editThunks';
import { selectProjectEntries } from '@/store/projectListSlice';
import {
  addPhoto,
  deleteProjects,
  duplicateProject,
  editProject,
  openProject,
} from '@/store/projectThunks';
import {
  buildNamedPlan,
  createRenameEdit,
  createSeededServices,
  launchStore,
  readStoredProjects,
} from '@/test/support/storage';

const MAX_DELAY_TICK_COUNT = 4;

async function waitForTicks(tickCount) {
  for (let index = 0; index < tickCount; index++) await waitForTick();
}

/** Each storage operation takes a random time, so concurrent ones complete in any order. */
function addStorageDelays(services, seed) {
  const getRandom = createRandomSource(seed);
  function wrapStore(store) {
    const methods = Object.keys(store).map((name) => [
      name,
      async (...args) => {
        await waitForTicks(Math.floor(getRandom() * MAX_DELAY_TICK_COUNT));
        return store[name](...args);
      },
    ]);
    return Object.fromEntries(methods);
  }
  return {
    ...services,
    documentStore: wrapStore(services.documentStore),
    keyValueStore: wrapStore(services.keyValueStore),
  };
}

function createMeasurementEdit(id) {
  const fields = { id, label: 'Sofa', lengthMm: 2000, createdAt: '2027-02-01T12:00:00.000Z' };
  return (plan) => addQuickMeasurement(plan, { ...fields, kind: 'line' });
}

const isOpen = (store, projectId) => store.getState().openProject.plan?.project.id === projectId;

const OPERATIONS = {
  open: (store, projectId) => store.dispatch(openProject(projectId)),
  measureInEditor: (store, projectId, measurementId) =>
    isOpen(store, projectId) && store.dispatch(editPlan(createMeasurementEdit(measurementId))),
  measureFromTab: (store, projectId, measurementId) =>
    store.dispatch(editProject(projectId, createMeasurementEdit(measurementId))),
  rename: (store, projectId, name) =>
    store.dispatch(editProject(projectId, createRenameEdit(name))),
  addPhoto: (store, projectId) =>
    isOpen(store, projectId) && store.dispatch(addPhoto(Uint8Array.of(1))).catch(() => null),
  undo: (store) => store.dispatch(undoEdit()),
  flush: (store) => store.dispatch(flushSaves()),
  duplicate: (store, projectId) => store.dispatch(duplicateProject(projectId)),
  delete: (store, projectId) => store.dispatch(deleteProjects([projectId])),
};

const scenarioArbitrary = fc.record({
  seed: fc.nat(),
  steps: fc.array(
    fc.record({
      operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
      projectId: fc.constantFrom('format-1', 'loft', 'shed'),
      delayTickCount: fc.constantFrom(0, 0, 1, 3, 10),
    }),
    { minLength: 8, maxLength: 16 },
  ),
});

/** Starts each step without waiting for the earlier ones, then flushes and restarts. */
async function runScenario({ seed, steps }) {
  const plans = [buildNamedPlan('loft', 'Loft'), buildNamedPlan('shed', 'Shed')];
  const services = await createSeededServices(plans);
  const store = await launchStore(addStorageDelays(services, seed));
  const pendingResults: unknown[] = [];
  for (const [index, { operationName, projectId, delayTickCount }] of steps.entries()) {
    await waitForTicks(delayTickCount);
    pendingResults.push(OPERATIONS[operationName](store, projectId, `step-${index}`));
  }
  const results = await Promise.all(pendingResults);
  await store.dispatch(flushSaves());

  const deletedIds = steps
    .filter((step) => step.operationName === 'delete')
    .map((step) => step.projectId);
  const acceptedMeasurements = steps.flatMap(({ operationName, projectId }, index) =>
    operationName.startsWith('measure') && results[index] && !deletedIds.includes(projectId)
      ? [{ projectId, id: `step-${index}` }]
      : [],
  );
  return {
    deletedIds,
    acceptedMeasurements,
    entries: selectProjectEntries(store.getState()),
    directoryNames: await services.documentStore.listDirectory('projects'),
    storedPlans: (await readStoredProjects(services)).map(({ plan }) => plan),
  };
}

describe('concurrent operations on slow storage', () => {
  const runs: Awaited<ReturnType<typeof runScenario>>[] = [];

  beforeAll(async () => {
    for (const scenario of fc.sample(scenarioArbitrary, { seed: 1, numRuns: 100 })) {
      runs.push(await runScenario(scenario));
    }
  });

  it('store each accepted edit in the project that it was made for', () => {
    expect(runs.flatMap((run) => run.acceptedMeasurements)).not.toEqual([]);
    for (const { acceptedMeasurements, storedPlans } of runs) {
      const storedMeasurements = storedPlans.flatMap(({ project, quickMeasurements }) =>
        quickMeasurements.map(({ id }) => ({ projectId: project.id, id })),
      );
      expect(storedMeasurements).toEqual(expect.arrayContaining(acceptedMeasurements));
    }
  });

  it('leave no directory of a deleted project', () => {
    for (const { deletedIds, directoryNames } of runs) {
      expect(directoryNames.filter((name) => deletedIds.includes(name))).toEqual([]);
    }
  });

  it('leave a project list that matches the stored projects', () => {
    for (const { entries, storedPlans } of runs) {
      expect(entries.map(({ id, name }) => [id, name])).toEqual(
        storedPlans.map(({ project }) => [project.id, project.name]),
      );
    }
  });
});
