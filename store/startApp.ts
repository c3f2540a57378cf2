import { ignoreFailure } from '@/services/async/ignoreFailure';
import { clearExportCache } from '@/services/export/exportCache';
import { discardStagedProjects } from '@/services/projects/projectStaging';
import { IMPORT_CACHE_PATH } from './backupThunks';
import type { AppThunk } from './createAppStore';
import { loadProjectList } from './loadThunks';
import { loadSettings } from './settingsThunks';

/**
 * Resolves when the settings are loaded. The project list loads afterwards, while the temporary
 * files of earlier launches are deleted.
 */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { cacheStore, documentStore } }) => {
    await dispatch(loadSettings());
    void dispatch(loadProjectList());
    void ignoreFailure(clearExportCache(cacheStore));
    void ignoreFailure(cacheStore.deleteEntry(IMPORT_CACHE_PATH));
    void ignoreFailure(discardStagedProjects(documentStore));
  };
}
