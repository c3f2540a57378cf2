import { isPlanValid } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import type { FileStore } from '@/services/files/FileStore';
import { listRevisions, pruneRevisions, readLatestRevision, writeRevision } from './revisions';

/** There is no fsync, so a power loss can truncate any file that is younger than this. */
const WRITEBACK_DELAY_MS = 60_000;

interface ValidRevision {
  revision: number;
  /** From performance.now(). -Infinity for a revision of an earlier launch. */
  writtenAtMs: number;
}

interface RevisionWriter {
  /** Records that revision is valid, so that the first save does not read it again. */
  registerLoadedRevision(projectId: string, revision: number): void;
  /** Rejects, and changes nothing, when plan is invalid or the stored project is unreadable. */
  savePlan(plan: Plan): Promise<void>;
}

/**
 * Of ascending revisions, returns the latest durable one, the next one to become durable, and the
 * last two.
 */
function selectRetainedRevisions(revisions: ValidRevision[], nowMs: number): ValidRevision[] {
  const durableIndex = revisions.findLastIndex(
    ({ writtenAtMs }) => nowMs - writtenAtMs >= WRITEBACK_DELAY_MS,
  );
  const candidates = revisions.slice(Math.max(durableIndex, 0));
  return candidates.filter((_, index) => index < 2 || index >= candidates.length - 2);
}

export function createRevisionWriter(fileStore: FileStore): RevisionWriter {
  const retainedRevisionsById = new Map<string, ValidRevision[]>();
  const revisionsByPlan = new WeakMap<Plan, number>();

  function registerLoadedRevision(projectId: string, revision: number): void {
    if (retainedRevisionsById.get(projectId)?.at(-1)?.revision === revision) return;
    retainedRevisionsById.set(projectId, [{ revision, writtenAtMs: -Infinity }]);
  }

  async function savePlan(plan: Plan): Promise<void> {
    const projectId = plan.project.id;
    const [highestRevision = 0] = await listRevisions(fileStore, projectId);
    if (revisionsByPlan.get(plan) === highestRevision) return;
    if (!isPlanValid(plan)) throw new Error(`plan of projectId ${projectId} is invalid`);
    if (highestRevision > 0 && !retainedRevisionsById.has(projectId)) {
      registerLoadedRevision(projectId, (await readLatestRevision(fileStore, projectId)).revision);
    }

    const revision = highestRevision + 1;
    await writeRevision(fileStore, plan, revision);
    revisionsByPlan.set(plan, revision);

    const nowMs = performance.now();
    const retainedRevisions = selectRetainedRevisions(
      [...(retainedRevisionsById.get(projectId) ?? []), { revision, writtenAtMs: nowMs }],
      nowMs,
    );
    retainedRevisionsById.set(projectId, retainedRevisions);
    const retainedNumbers = retainedRevisions.map((retained) => retained.revision);
    await ignoreFailure(pruneRevisions(fileStore, projectId, retainedNumbers));
  }

  return { registerLoadedRevision, savePlan };
}
