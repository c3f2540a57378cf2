import type { Plan } from '@/domain/plan/schema';
import type { FileStore } from '@/services/files/FileStore';
import { getPhotoDirectory, getPhotoPath, getProjectDirectory } from './projectPaths';
import { listRevisions, readRevision } from './revisions';

/** Returns each file name that a note of plan refers to, once. */
export function getPhotoFileNames(plan: Plan): string[] {
  return [...new Set(plan.notes.flatMap((note) => note.photoFileNames))];
}

export async function listStoredPhotos(
  fileStore: FileStore,
  projectId: string,
): Promise<Set<string>> {
  return new Set(await fileStore.listDirectory(getPhotoDirectory(getProjectDirectory(projectId))));
}

/** Removes references to photos that have no file, so that the rest of plan can be copied. */
export async function removeMissingPhotos(fileStore: FileStore, plan: Plan): Promise<Plan> {
  const storedFileNames = await listStoredPhotos(fileStore, plan.project.id);
  const notes = plan.notes.map((note) => ({
    ...note,
    photoFileNames: note.photoFileNames.filter((fileName) => storedFileNames.has(fileName)),
  }));
  return { ...plan, notes };
}

/** Deletes the photos that neither plan, read from planRevision, nor another revision refers to. */
export async function deleteUnusedPhotos(
  fileStore: FileStore,
  plan: Plan,
  planRevision: number,
): Promise<void> {
  const projectId = plan.project.id;
  const unusedFileNames = await listStoredPhotos(fileStore, projectId);
  function retainPhotos(retainedPlan: Plan): void {
    for (const fileName of getPhotoFileNames(retainedPlan)) unusedFileNames.delete(fileName);
  }

  retainPhotos(plan);
  for (const revision of await listRevisions(fileStore, projectId)) {
    if (revision === planRevision || unusedFileNames.size === 0) continue;
    const result = await readRevision(fileStore, projectId, revision);
    // The references of an unreadable revision are unknown.
    if ('error' in result) return;
    retainPhotos(result.plan);
  }
  for (const fileName of unusedFileNames)
    await fileStore.deleteEntry(getPhotoPath(projectId, fileName));
}
