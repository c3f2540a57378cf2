import { serializeProjectFile } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import type { FileStore } from '@/services/files/FileStore';
import { getProjectDirectory } from '@/services/projects/projectPaths';

/** Writes plan as the first revision of a project. The app indexes it at the next launch. */
export function seedProject(documentStore: FileStore, plan: Plan): Promise<void> {
  const path = `${getProjectDirectory(plan.project.id)}/1.json`;
  return documentStore.writeFile(path, serializeProjectFile(plan));
}
