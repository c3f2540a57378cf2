import { copyPlan } from '@/domain/plan/copyPlan';
import { createPlan } from '@/domain/plan/createPlan';
import type { PlanEdit } from '@/domain/plan/edit';
import { getCopyName } from '@/domain/plan/edits/names';
import type { Plan, Project } from '@/domain/plan/schema';
import { getNearestRoundingMm } from '@/domain/units/counterparts';
import { formatCount } from '@/domain/units/formatCount';
import { getPhotoPath } from '@/services/projects/projectPaths';
import { removeMissingPhotos } from '@/services/projects/projectPhotos';
import {
  describeReadError,
  isReadable,
  summarizeProject,
  type ProjectListEntry,
  type UnreadableProject,
} from '@/services/projects/projectSummary';
import { flushSaves } from './autosave';
import type { AppThunk, RootState } from './createAppStore';
import { editPlan } from './editThunks';
import { openPlanMarkedDirty, projectOpened, selectLoadedPlan } from './openProjectSlice';
import { entriesUpdated, projectsDeleted, selectProjectEntries } from './projectListSlice';
import { toastShown } from './toastSlice';
import { UNREADABLE_MESSAGES } from './unreadableMessages';

function selectListEntry(state: RootState, projectId: string): ProjectListEntry | undefined {
  return selectProjectEntries(state).find(({ id }) => id === projectId);
}

/** The list is built from the index, which does not detect damage that retains a file's size. */
function markUnreadable(projectId: string, error: unknown): AppThunk<UnreadableProject> {
  return (dispatch, getState) => {
    const entry = describeReadError(projectId, error, selectListEntry(getState(), projectId)?.name);
    dispatch(entriesUpdated([entry]));
    return entry;
  };
}

/** Resolves with false, after showing a toast, when the project cannot be read. */
export function openProject(projectId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repository }) => {
    const getLoadedPlan = (): Plan | undefined => selectLoadedPlan(getState(), projectId);
    try {
      const plan = getLoadedPlan() ?? (await repository.loadProjectForEditing(projectId));
      // A concurrent call may have opened and edited the project during the load.
      dispatch(projectOpened(getLoadedPlan() ?? plan));
      const entry = selectListEntry(getState(), projectId);
      if (entry && !isReadable(entry)) dispatch(entriesUpdated([summarizeProject(plan)]));
      return true;
    } catch (error) {
      const { reason } = dispatch(markUnreadable(projectId, error));
      dispatch(toastShown(UNREADABLE_MESSAGES[reason]));
      return false;
    }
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

/** Creates and opens a project, and returns its id. Omitted fields come from the settings. */
export function createProject(fields: Pick<Project, 'name'> & Partial<Project>): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const { settings } = getState();
    const units = fields.units ?? settings.defaultUnits;
    const plan = createPlan(
      {
        units,
        paperSize: settings.defaultPaperSize,
        roundingIncrementMm: getNearestRoundingMm(settings.defaultRoundingMm, units),
        defaultDimStyle: settings.defaultDimStyle,
        createdAt: new Date().toISOString(),
        ...fields,
      },
      services.createId,
    );
    dispatch(projectOpened(plan));
    dispatch(openPlanMarkedDirty());
    void dispatch(flushSaves());
    return plan.project.id;
  };
}

/** Opens the project and applies edit to it, so that every change takes the same path to disk. */
export function editProject(projectId: string, edit: PlanEdit): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isOpen =
      getState().openProject.plan?.project.id === projectId ||
      (await dispatch(openProject(projectId)));
    const isEdited = isOpen && dispatch(editPlan(edit));
    void dispatch(flushSaves());
    return isEdited;
  };
}

export function duplicateProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { documentStore, createId }, repository }) => {
    const writePhoto = (fileName: string, destinationPath: string): Promise<void> =>
      documentStore.copyFile(getPhotoPath(projectId, fileName), destinationPath);
    try {
      const source = await removeMissingPhotos(documentStore, await dispatch(readPlan(projectId)));
      const usedNames = selectProjectEntries(getState()).map(({ name }) => name);
      const name = getCopyName(source.project.name, usedNames);
      const createdAt = new Date().toISOString();
      const plan = copyPlan(source, { id: createId(), name, createdAt, updatedAt: createdAt });
      await repository.addProjects([{ plan, writePhoto }]);
      dispatch(entriesUpdated([summarizeProject(plan)]));
      dispatch(toastShown('Project duplicated'));
    } catch {
      dispatch(toastShown("Couldn't duplicate this project — storage may be full"));
    }
  };
}

export function deleteProjects(projectIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    const outcomes = await Promise.allSettled(projectIds.map((id) => repository.deleteProject(id)));
    const deletedIds = projectIds.filter((_, index) => outcomes[index].status === 'fulfilled');
    dispatch(projectsDeleted(deletedIds));
    const failureCount = projectIds.length - deletedIds.length;
    if (failureCount > 0) {
      dispatch(toastShown(`Couldn't delete ${formatCount(failureCount, 'project')} — try again`));
    }
  };
}
