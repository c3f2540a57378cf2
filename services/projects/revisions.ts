import {
  parseProjectFile,
  serializeProjectFile,
  type ProjectFileResult,
  type UnreadableReason,
} from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import type { FileStore } from '@/services/files/FileStore';
import { getProjectDirectory, getRevisionPath } from './projectPaths';

const REVISION_FILE_PATTERN = /^[1-9]\d*\.json$/;
const TEMPORARY_FILE_PATTERN = /^\d+\.tmp$/;

export interface LoadedRevision {
  plan: Plan;
  revision: number;
  /** True when a higher revision exists but is damaged. */
  isFallback: boolean;
}

export class UnreadableProjectError extends Error {
  constructor(
    projectId: string,
    readonly reason: UnreadableReason,
    readonly projectName: string | null,
  ) {
    super(`projectId ${projectId} is unreadable: ${reason}`);
  }
}

/** Returns the revision numbers in descending order. */
export async function listRevisions(fileStore: FileStore, projectId: string): Promise<number[]> {
  const fileNames = await fileStore.listDirectory(getProjectDirectory(projectId));
  return fileNames
    .filter((fileName) => REVISION_FILE_PATTERN.test(fileName))
    .map((fileName) => parseInt(fileName, 10))
    .sort((a, b) => b - a);
}

/** Rejects when the file is inaccessible, which is no evidence that it is damaged. */
export async function readRevision(
  fileStore: FileStore,
  projectId: string,
  revision: number,
): Promise<ProjectFileResult> {
  const path = getRevisionPath(getProjectDirectory(projectId), revision);
  // On iOS, readText also rejects for a file that is truncated within a UTF-8 sequence.
  const text = await fileStore
    .readText(path)
    .catch(async () => new TextDecoder().decode(await fileStore.readBytes(path)));
  const result = parseProjectFile(text);
  // Saving a plan with another id would overwrite that project.
  if ('plan' in result && result.plan.project.id !== projectId) {
    return { error: 'damaged', projectName: result.plan.project.name };
  }
  return result;
}

/** Skips damaged revisions only: skipping an intact one would discard the user's latest work. */
export async function readLatestRevision(
  fileStore: FileStore,
  projectId: string,
): Promise<LoadedRevision> {
  let projectName: string | null = null;
  const revisions = await listRevisions(fileStore, projectId);
  for (const revision of revisions) {
    const result = await readRevision(fileStore, projectId, revision);
    if ('plan' in result) {
      return { plan: result.plan, revision, isFallback: revision !== revisions[0] };
    }
    projectName ??= result.projectName;
    if (result.error !== 'damaged')
      throw new UnreadableProjectError(projectId, result.error, projectName);
  }
  throw new UnreadableProjectError(projectId, 'damaged', projectName);
}

/** revision must be unused. The file appears under its final name only when it is complete. */
export async function writeRevision(
  fileStore: FileStore,
  plan: Plan,
  revision: number,
): Promise<void> {
  const directory = getProjectDirectory(plan.project.id);
  const temporaryPath = `${directory}/${revision}.tmp`;
  await fileStore.writeFile(temporaryPath, serializeProjectFile(plan));
  await fileStore.moveEntry(temporaryPath, getRevisionPath(directory, revision));
}

/** Deletes temporary files and every revision except retainedRevisions. */
export async function pruneRevisions(
  fileStore: FileStore,
  projectId: string,
  retainedRevisions: number[],
): Promise<void> {
  const directory = getProjectDirectory(projectId);
  for (const fileName of await fileStore.listDirectory(directory)) {
    const isObsolete = REVISION_FILE_PATTERN.test(fileName)
      ? !retainedRevisions.includes(parseInt(fileName, 10))
      : TEMPORARY_FILE_PATTERN.test(fileName);
    if (isObsolete) await fileStore.deleteEntry(`${directory}/${fileName}`);
  }
}
