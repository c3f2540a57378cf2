import type { Plan } from '@/domain/plan/schema';
import {
  describeReadError,
  isReadable,
  summarizeProject,
  type ProjectListEntry,
  type UnreadableProject,
} from '@/services/projects/projectSummary';
import type { AppThunk, RootState } from './createAppStore';
import { selectLoadedPlan } from './openProjectSlice';
import { entriesUpdated, selectProjectEntries } from './projectListSlice';
import { toastShown } from './toastSlice';
import { UNREADABLE_MESSAGES } from './unreadableMessages';

const FALLBACK_MESSAGE =
  'The last save was damaged, so this is an earlier one. Check your latest changes.';

function selectListEntry(state: RootState, projectId: string): ProjectListEntry | undefined {
  return selectProjectEntries(state).find(({ id }) => id === projectId);
}

/** The list is built from the index, which does not detect damage that retains a file's size. */
function markUnreadable(projectId: string, error: unknown): AppThunk<UnreadableProject> {
  return (dispatch, getState) => {
    const listedEntry = selectListEntry(getState(), projectId);
    const entry = describeReadError(projectId, error, listedEntry?.name);
    // A project that was deleted during the read must not be listed again.
    if (listedEntry) dispatch(entriesUpdated([entry]));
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
      if (isEntryStale) dispatch(entriesUpdated([summarizeProject(plan)]));
      if (isFallback) dispatch(toastShown(FALLBACK_MESSAGE));
      return plan;
    } catch (error) {
      const { reason } = dispatch(markUnreadable(projectId, error));
      dispatch(toastShown(UNREADABLE_MESSAGES[reason]));
      return null;
    }
  };
}

/**
 * Loads the project for editing if necessary, then selects its latest plan and calls handlePlan in
 * one step, so that no edit can intervene. Resolves with handlePlan's result, or with false when the
 * project cannot be read.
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
