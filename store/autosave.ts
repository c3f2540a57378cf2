import type { Plan } from '@/domain/plan/schema';
import { summarizeProject } from '@/services/projects/projectSummary';
import type { AppStore, AppThunk } from './createAppStore';
import { markPlanFlushed } from './openProjectSlice';
import { upsertEntries } from './projectListSlice';
import { recordSaveResult } from './saveFailuresSlice';

const DEBOUNCE_MS = 1000;
/** Continuous editing postpones a save by at most this long. */
const MAX_DELAY_MS = 5000;

function trackSave(plan: Plan, save: Promise<void>): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isSaved = await save.then(
      () => true,
      () => false,
    );
    dispatch(recordSaveResult({ projectId: plan.project.id, isSaved }));
    return isSaved;
  };
}

/** Writes only the project files, because the project list is not visible during editing. */
function saveDirtyPlans(): AppThunk {
  return (dispatch, getState, { repository }) => {
    for (const plan of Object.values(getState().openProject.dirtyPlans)) {
      void dispatch(trackSave(plan, repository.saveProject(plan)));
    }
  };
}

function flushPlan(plan: Plan): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    const save = dispatch(trackSave(plan, repository.saveAndIndexProject(plan)));
    dispatch(upsertEntries([summarizeProject(plan)]));
    const isSaved = await save;
    if (isSaved) dispatch(markPlanFlushed(plan));
    return isSaved;
  };
}

/**
 * Saves every changed project now, and updates the project list. Resolves with true when every edit
 * that was made before the call is on disk.
 */
export function flushSaves(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const plans = Object.values(getState().openProject.dirtyPlans);
    const outcomes = await Promise.all(plans.map((plan) => dispatch(flushPlan(plan))));
    return outcomes.every(Boolean);
  };
}

/** Saves after each pause in editing. Returns the function that stops it. */
export function startAutosave(store: AppStore): () => void {
  let { dirtyPlans } = store.getState().openProject;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
  }

  function handleTimeout(): void {
    clearTimers();
    store.dispatch(saveDirtyPlans());
  }

  const unsubscribe = store.subscribe(() => {
    if (store.getState().openProject.dirtyPlans === dirtyPlans) return;
    dirtyPlans = store.getState().openProject.dirtyPlans;
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(handleTimeout, DEBOUNCE_MS);
    deadlineTimer ??= setTimeout(handleTimeout, MAX_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimers();
  };
}
