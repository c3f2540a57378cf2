import type { ProgressListener } from '@/domain/export/exportFile';
import { copyPlan } from '@/domain/plan/copyPlan';
import { getCopyName } from '@/domain/plan/edits/names';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import { prepareBackup, type PreparedBackup } from '@/services/backup/prepareBackup';
import { readBackup } from '@/services/backup/readBackup';
import { openZipArchive } from '@/services/backup/zipDirectory';
import type { NewProject } from '@/services/projects/projectStaging';
import { summarizeProject } from '@/services/projects/projectSummary';
import type { AppThunk } from './createAppStore';
import { readPlan } from './loadThunks';
import { upsertEntries, selectProjectEntries } from './projectListSlice';

/** The path in the cache store that importBackup reads. */
export const IMPORT_CACHE_PATH = 'import.zip';

export function createBackup(projectIds: string[]): AppThunk<Promise<PreparedBackup>> {
  return (dispatch, _getState, { services }) =>
    prepareBackup(services.documentStore, projectIds, (projectId) => dispatch(readPlan(projectId)));
}

/**
 * Adds each project in the file at IMPORT_CACHE_PATH as a new project, deletes that file, and
 * resolves with the project count. An exception from onProgress cancels the import.
 */
export function importBackup(onProgress: ProgressListener): AppThunk<Promise<number>> {
  return async (dispatch, getState, { services, repository }) => {
    const { cacheStore, documentStore, createId } = services;
    try {
      onProgress(0);
      const projects = await readBackup(
        await openZipArchive(cacheStore, IMPORT_CACHE_PATH),
        onProgress,
      );
      const usedNames = selectProjectEntries(getState()).map(({ name }) => name);
      const newProjects = projects.map(({ plan, extractPhoto }): NewProject => {
        const isNameUsed = usedNames.includes(plan.project.name);
        const name = isNameUsed ? getCopyName(plan.project.name, usedNames) : plan.project.name;
        usedNames.push(name);
        return {
          plan: copyPlan(plan, { id: createId(), name }),
          writePhoto: (fileName, path) =>
            extractPhoto(fileName, (bytes) => documentStore.appendBytes(path, bytes)),
        };
      });
      await repository.addProjects(newProjects);
      dispatch(upsertEntries(newProjects.map(({ plan }) => summarizeProject(plan))));
      return newProjects.length;
    } finally {
      await ignoreFailure(cacheStore.deleteEntry(IMPORT_CACHE_PATH));
    }
  };
}
