import { flushSaves } from '@/store/autosave';
import { IMPORT_CACHE_PATH, importBackup } from '@/store/backupThunks';
import { editPlan } from '@/store/editThunks';
import {
  addPhoto,
  createProject,
  deleteProjects,
  duplicateProject,
  editProject,
  openProject,
} from '@/store/projectThunks';
import { FAULT_KINDS, injectStorageFault } from '@/test/fakes/injectStorageFault';
import {
  buildNamedPlan,
  createRenameEdit,
  createSeededServices,
  exportBackupBytes,
  launchStore,
  readStoredProjects,
} from '@/test/support/storage';

const createServices = () => createSeededServices([buildNamedPlan('loft', 'Loft')]);

/** Each resolves with true when the app reports success to the user. */
const OPERATIONS = {
  async create(store) {
    store.dispatch(createProject({ name: 'Shed' }));
    return store.dispatch(flushSaves());
  },
  async save(store) {
    const photoFileNames = [await store.dispatch(addPhoto(Uint8Array.of(1, 2, 3, 4)))];
    store.dispatch(
      editPlan((plan) => ({
        ...createRenameEdit('Saved')(plan),
        notes: [{ ...plan.notes[0], photoFileNames }],
      })),
    );
    return store.dispatch(flushSaves());
  },
  async duplicate(store) {
    await store.dispatch(duplicateProject('format-1'));
    return store.getState().toast.message === 'Project duplicated';
  },
  async delete(store) {
    await store.dispatch(deleteProjects(['format-1']));
    return store.getState().toast === null;
  },
  async import(store) {
    return (await store.dispatch(importBackup(() => {}))) === 2;
  },
};

let backupBytes;

beforeAll(async () => {
  // A fixed clock makes the timestamps of all runs equal.
  jest.useFakeTimers({ now: new Date('2027-02-01T12:00:00Z') });
  backupBytes = await exportBackupBytes(await createServices(), ['format-1', 'loft']);
});

afterAll(() => jest.useRealTimers());

/** Runs an operation with a fault at one storage operation, then restarts without the fault. */
async function runWithFault(runOperation, faultKind, operationIndex) {
  const services = await createServices();
  const faults = injectStorageFault(services);
  const store = await launchStore(faults.services);
  await store.dispatch(openProject('format-1'));
  // With four revisions stored, the next save also deletes one.
  for (const name of ['Second', 'Third', 'Fourth']) {
    await store.dispatch(editProject('format-1', createRenameEdit(name)));
    await store.dispatch(flushSaves());
  }
  const oldProjects = await readStoredProjects(services);
  await services.cacheStore.writeFile(IMPORT_CACHE_PATH, backupBytes);

  faults.startFault(faultKind, operationIndex);
  const isReportedDone = await runOperation(store).catch(() => false);

  const projects = await readStoredProjects(services);
  const directoryNames = await services.documentStore.listDirectory('projects');
  return {
    oldProjects,
    projects,
    isReportedDone,
    directoryNames,
    operationCount: faults.getOperationCount(),
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, runOperation) => {
  describe.each(FAULT_KINDS)('with a %s at each storage operation in turn', (faultKind) => {
    let completeRun;
    const interruptedRuns: Awaited<ReturnType<typeof runWithFault>>[] = [];

    beforeAll(async () => {
      completeRun = await runWithFault(runOperation, faultKind, Infinity);
      for (let index = 0; index < completeRun.operationCount; index++) {
        interruptedRuns.push(await runWithFault(runOperation, faultKind, index));
      }
    });

    it('leaves every project in its complete old or new state', () => {
      const { oldProjects, projects: newProjects } = completeRun;
      expect(newProjects).not.toEqual(oldProjects);

      for (const { projects } of interruptedRuns) {
        for (const { plan } of [...oldProjects, ...newProjects, ...projects]) {
          const findProject = (list) =>
            list.find((project) => project.plan.project.id === plan.project.id);
          expect([findProject(oldProjects), findProject(newProjects)]).toContainEqual(
            findProject(projects),
          );
        }
      }
    });

    it('reports success only when the new state is stored', () => {
      const successfulRuns = interruptedRuns.filter((run) => run.isReportedDone);

      expect(successfulRuns).not.toEqual([]);
      for (const { projects } of successfulRuns) expect(projects).toEqual(completeRun.projects);
    });

    it('leaves no staging directory after the restart', () => {
      const directoryNames = interruptedRuns.flatMap((run) => run.directoryNames);

      expect(directoryNames.filter((name) => name.endsWith('.staging'))).toEqual([]);
    });
  });
});

it('adds no project when an import reports a failure', async () => {
  const { operationCount } = await runWithFault(OPERATIONS.import, 'singleError', Infinity);

  for (let index = 0; index < operationCount; index++) {
    const { isReportedDone, projects } = await runWithFault(
      OPERATIONS.import,
      'singleError',
      index,
    );
    expect(projects).toHaveLength(isReportedDone ? 4 : 2);
  }
});
