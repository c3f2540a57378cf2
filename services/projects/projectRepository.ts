import type { Plan } from '@/domain/plan/schema';
import { createKeyedQueue } from '@/services/async/createKeyedQueue';
import { createPeriodicYield } from '@/services/async/createPeriodicYield';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import type { Services } from '@/services/Services';
import { createProjectIndex, readFingerprint, type IndexEntry } from './projectIndex';
import { getPhotoPath, getProjectDirectory, getStagingDirectory } from './projectPaths';
import { deleteUnusedPhotos } from './projectPhotos';
import {
  discardStagedProject,
  listPublishedProjectIds,
  stageProject,
  type NewProject,
} from './projectStaging';
import { describeReadError, summarizeProject, type ProjectListEntry } from './projectSummary';
import { readLatestRevision, type LoadedRevision } from './revisions';
import { createRevisionWriter } from './revisionWriter';

/** The operations on one project run one at a time, in the order of their calls. */
export interface ProjectRepository {
  listProjects(): Promise<ProjectListEntry[]>;
  loadProject(projectId: string): Promise<Plan>;
  /** Also deletes unused photos, so the project must have no undo history, form or unsaved edit. */
  loadProjectForEditing(projectId: string): Promise<LoadedRevision>;
  /** Does nothing when plan is the one saved last, or when its project has been deleted. */
  saveProject(plan: Plan): Promise<void>;
  /** Saves plan and updates its index entry, which costs a thumbnail and the area totals. */
  saveAndIndexProject(plan: Plan): Promise<void>;
  /** No project appears until every one is complete on disk. */
  addProjects(newProjects: NewProject[]): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  /** Resolves with the new photo's file name. */
  addPhoto(projectId: string, jpegBytes: Uint8Array): Promise<string>;
}

export function createProjectRepository({
  documentStore,
  keyValueStore,
  createId,
}: Pick<Services, 'documentStore' | 'keyValueStore' | 'createId'>): ProjectRepository {
  const enqueueOperation = createKeyedQueue();
  const index = createProjectIndex(keyValueStore);
  const revisionWriter = createRevisionWriter(documentStore);
  const deletedIds = new Set<string>();

  async function readListEntry(
    projectId: string,
    indexEntry?: IndexEntry,
  ): Promise<ProjectListEntry | null> {
    try {
      const fingerprint = await readFingerprint(documentStore, projectId);
      if (fingerprint === null) return null;
      if (fingerprint === indexEntry?.fingerprint) return indexEntry.summary;
      const summary = summarizeProject((await readLatestRevision(documentStore, projectId)).plan);
      await index.writeEntry({ fingerprint, summary });
      return summary;
    } catch (error) {
      return describeReadError(projectId, error, indexEntry?.summary.name);
    }
  }

  async function indexProject(plan: Plan): Promise<void> {
    const fingerprint = await readFingerprint(documentStore, plan.project.id).catch(() => null);
    if (fingerprint) await index.writeEntry({ fingerprint, summary: summarizeProject(plan) });
  }

  async function saveProject(plan: Plan): Promise<void> {
    if (!deletedIds.has(plan.project.id)) await revisionWriter.savePlan(plan);
  }

  async function publishProject(plan: Plan): Promise<void> {
    const { id } = plan.project;
    await documentStore.moveEntry(getStagingDirectory(id), getProjectDirectory(id));
    await indexProject(plan);
  }

  async function deleteProject(projectId: string): Promise<void> {
    const directory = getProjectDirectory(projectId);
    await index.removeEntry(projectId);
    // A project whose first save failed has no directory.
    if ((await documentStore.listDirectory(directory)).length > 0) {
      await documentStore.moveEntry(directory, getStagingDirectory(projectId));
    }
    deletedIds.add(projectId);
    await discardStagedProject(documentStore, projectId);
    // On a full disk, the first attempt can fail, because the key-value store also needs space.
    await index.removeEntry(projectId);
  }

  return {
    async listProjects() {
      const projectIds = await listPublishedProjectIds(documentStore);
      const indexEntries = await index.readEntries(projectIds);
      const yieldPeriodically = createPeriodicYield();
      const entries: ProjectListEntry[] = [];
      for (const id of projectIds) {
        await yieldPeriodically();
        const entry = await enqueueOperation(id, () => readListEntry(id, indexEntries.get(id)));
        if (entry) entries.push(entry);
      }
      return entries;
    },

    loadProject: (projectId) =>
      enqueueOperation(
        projectId,
        async () => (await readLatestRevision(documentStore, projectId)).plan,
      ),

    loadProjectForEditing: (projectId) =>
      enqueueOperation(projectId, async () => {
        const loaded = await readLatestRevision(documentStore, projectId);
        revisionWriter.registerLoadedRevision(projectId, loaded.revision);
        await ignoreFailure(deleteUnusedPhotos(documentStore, loaded.plan, loaded.revision));
        return loaded;
      }),

    saveProject: (plan) => enqueueOperation(plan.project.id, () => saveProject(plan)),

    saveAndIndexProject: (plan) =>
      enqueueOperation(plan.project.id, async () => {
        await saveProject(plan);
        await indexProject(plan);
      }),

    async addProjects(newProjects) {
      const yieldPeriodically = createPeriodicYield();
      try {
        for (const newProject of newProjects) {
          await yieldPeriodically();
          await stageProject(documentStore, newProject);
        }
        for (const { plan } of newProjects) await publishProject(plan);
      } catch (error) {
        for (const { plan } of newProjects) await ignoreFailure(deleteProject(plan.project.id));
        throw error;
      }
    },

    deleteProject: (projectId) => enqueueOperation(projectId, () => deleteProject(projectId)),

    addPhoto: (projectId, jpegBytes) =>
      enqueueOperation(projectId, async () => {
        if (deletedIds.has(projectId)) throw new Error(`projectId ${projectId} is deleted`);
        const photoFileName = `${createId()}.jpg`;
        await documentStore.writeFile(getPhotoPath(projectId, photoFileName), jpegBytes);
        return photoFileName;
      }),
  };
}
