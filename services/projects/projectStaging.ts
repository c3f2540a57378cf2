import { serializeProjectFile } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import type { FileStore } from '@/services/files/FileStore';
import {
  getPhotoDirectory,
  getRevisionPath,
  getStagingDirectory,
  PROJECTS_DIRECTORY,
  STAGING_SUFFIX,
} from './projectPaths';
import { getPhotoFileNames } from './projectPhotos';

/** A complete project with an unused id, such as a duplicate or an import. */
export interface NewProject {
  plan: Plan;
  /** Creates the file destinationPath in the document store. */
  writePhoto(photoFileName: string, destinationPath: string): Promise<void>;
}

/** Builds the project's directory where the project list does not find it. */
export async function stageProject(
  fileStore: FileStore,
  { plan, writePhoto }: NewProject,
): Promise<void> {
  const directory = getStagingDirectory(plan.project.id);
  await fileStore.writeFile(getRevisionPath(directory, 1), serializeProjectFile(plan));
  for (const fileName of getPhotoFileNames(plan)) {
    await writePhoto(fileName, `${getPhotoDirectory(directory)}/${fileName}`);
  }
}

export function discardStagedProject(fileStore: FileStore, projectId: string): Promise<void> {
  return ignoreFailure(fileStore.deleteEntry(getStagingDirectory(projectId)));
}

/** Call only at launch, when no project is being added. */
export async function discardStagedProjects(fileStore: FileStore): Promise<void> {
  for (const name of await fileStore.listDirectory(PROJECTS_DIRECTORY)) {
    if (name.endsWith(STAGING_SUFFIX)) await fileStore.deleteEntry(`${PROJECTS_DIRECTORY}/${name}`);
  }
}

export async function listPublishedProjectIds(fileStore: FileStore): Promise<string[]> {
  const names = await fileStore.listDirectory(PROJECTS_DIRECTORY);
  return names.filter((name) => !name.endsWith(STAGING_SUFFIX));
}
