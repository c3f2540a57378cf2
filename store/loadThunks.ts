import type { Plan } from '@/domain/plan/schema';
import {
  describeReadError,
  isReadable,
  summarizeProject,
  type ProjectListEntry,
  type UnreadableProject,
} from '@/services/projects/projectSummary';
import type { AppThunk, RootState } from './createAppStore';
import { UNREADABLE_MESSAGES } from './errorMessages';
import { selectLoadedPlan } from './openProjectSlice';
import {
  addLoadedEntries,
  selectProjectEntries,
  setListStatus,
  upsertEntries,
} from './projectListSlice';
import { showToast } from './toastSlice';

const FALLBACK_MESSAGE =
  'The last save was damaged, so this is an earlier one. Check your latest changes.';

export function loadProjectList(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    dispatch(setListStatus('loading'));
    try {
      dispatch(addLoadedEntries(await repository.listProjects()));
    } catch {
      dispatch(setListStatus('failed'));
    }
  };
}

function selectListEntry(state: RootState, projectId: string): ProjectListEntry | undefined {
  return selectProjectEntries(state).find(({ id }) => id === projectId);
}

/** The list is built from the index, which does not detect damage that retains a file's size. */
function markUnreadable(projectId: string, error: unknown): AppThunk<UnreadableProject> {
  return (dispatch, getState) => {
    const listedEntry = selectListEntry(getState(), projectId);
    const entry = describeReadError(projectId, error, listedEntry?.name);
    // A project that was deleted during the read must not be listed again.
    if (listedEntry) dispatch(upsertEntries([entry]));
    return entry;
  };
}

/** Resolves with null, after showing a toast, when the project cannot be read. */
function loadStoredPlan(projectId: string): AppThunk<Promise<Plan | null>> {
  return async (dispatch, getState, { repository }) => {
    try {
      const { plan, isFallback } = await repository.loadProjectForEditing(projectId);
      const entry = selectListEntry(getState(), projectId);
      const isEntryStale = entry !== undefined && (isFallback || !isReadable(entry));
      if (isEntryStale) dispatch(upsertEntries([summarizeProject(plan)]));
      if (isFallback) dispatch(showToast(FALLBACK_MESSAGE));
      return plan;
    } catch (error) {
      const { reason } = dispatch(markUnreadable(projectId, error));
      dispatch(showToast(UNREADABLE_MESSAGES[reason]));
      return null;
    }
  };
}

/**
 * Loads the project for editing if necessary, then selects its latest plan and calls handlePlan in
 * one step, so that no edit can intervene. Resolves with handlePlan's result, or with false when
 * the project cannot be read.
 */
export function runWithLatestPlan(
  projectId: string,
  handlePlan: (plan: Plan) => boolean,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const getLoadedPlan = (): Plan | undefined => selectLoadedPlan(getState(), projectId);
    const plan = getLoadedPlan() ?? (await dispatch(loadStoredPlan(projectId)));
    // A concurrent call may have edited the project during the load.
    return plan !== null && handlePlan(getLoadedPlan() ?? plan);
  };
}

/** Resolves with the project's latest plan, saved or not, without opening it. */
export function readPlan(projectId: string): AppThunk<Promise<Plan>> {
  return async (dispatch, getState, { repository }) => {
    try {
      return selectLoadedPlan(getState(), projectId) ?? (await repository.loadProject(projectId));
    } catch (error) {
      dispatch(markUnreadable(projectId, error));
      throw error;
    }
  };
}
