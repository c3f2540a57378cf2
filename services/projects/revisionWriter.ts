import { isPlanValid } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import type { FileStore } from '@/services/files/FileStore';
import { ignoreFailure } from './ignoreFailure';
import { listRevisions, pruneRevisions, readLatestRevision, writeRevision } from './revisions';

interface RevisionWriter {
  /** Records the revision that editing starts from. */
  setBaseRevision(projectId: string, revision: number): void;
  /** Rejects, and changes nothing, when plan is invalid or the stored project is unreadable. */
  savePlan(plan: Plan): Promise<void>;
}

/**
 * Each save retains the previous revision and the base revision. There is no fsync, so a power loss
 * can truncate every recent file; the base revision is older than all of those.
 */
export function createRevisionWriter(fileStore: FileStore): RevisionWriter {
  /** The revisions that are known to be valid, in ascending order. */
  const retainedRevisionsById = new Map<string, number[]>();
  const revisionsByPlan = new WeakMap<Plan, number>();

  async function getRetainedRevisions(projectId: string, isStored: boolean): Promise<number[]> {
    const revisions = retainedRevisionsById.get(projectId);
    if (revisions) return revisions;
    return isStored ? [(await readLatestRevision(fileStore, projectId)).revision] : [];
  }

  return {
    setBaseRevision(projectId, revision) {
      retainedRevisionsById.set(projectId, [revision]);
    },

    async savePlan(plan) {
      const projectId = plan.project.id;
      const [highestRevision = 0] = await listRevisions(fileStore, projectId);
      if (revisionsByPlan.get(plan) === highestRevision) return;
      if (!isPlanValid(plan)) throw new Error(`plan of projectId ${projectId} is invalid`);

      const oldRevisions = await getRetainedRevisions(projectId, highestRevision > 0);
      const revision = highestRevision + 1;
      await writeRevision(fileStore, plan, revision);
      revisionsByPlan.set(plan, revision);

      const [baseRevision, ...laterRevisions] = [...oldRevisions, revision];
      const retainedRevisions = [baseRevision, ...laterRevisions.slice(-2)];
      retainedRevisionsById.set(projectId, retainedRevisions);
      await ignoreFailure(pruneRevisions(fileStore, projectId, retainedRevisions));
    },
  };
}
