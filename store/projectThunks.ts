import { copyPlan } from '@/domain/plan/copyPlan';
import { createPlan } from '@/domain/plan/createPlan';
import type { PlanEdit } from '@/domain/plan/edit';
import { getCopyName } from '@/domain/plan/edits/names';
import type { Project } from '@/domain/plan/schema';
import { getNearestRoundingMm } from '@/domain/units/counterparts';
import { formatCount } from '@/domain/units/formatCount';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import { deleteExpiredExports } from '@/services/export/exportCache';
import { getPhotoPath } from '@/services/projects/projectPaths';
import { removeMissingPhotos } from '@/services/projects/projectPhotos';
import { summarizeProject } from '@/services/projects/projectSummary';
import { UnreadableProjectError } from '@/services/projects/revisions';
import { flushSaves } from './autosave';
import type { AppThunk } from './createAppStore';
import { applyEdit } from './editThunks';
import { UNREADABLE_MESSAGES } from './errorMessages';
import { readPlan, runWithLatestPlan } from './loadThunks';
import { markOpenPlanDirty, selectOpenPlan, setOpenPlan } from './openProjectSlice';
import { upsertEntries, removeProjects, selectProjectEntries } from './projectListSlice';
import { showToast } from './toastSlice';

/** Resolves with false, after showing a toast, when the project cannot be read. */
export function openProject(projectId: string): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(
      runWithLatestPlan(projectId, (plan) => {
        dispatch(setOpenPlan(plan));
        return true;
      }),
    );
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
    dispatch(setOpenPlan(plan));
    dispatch(markOpenPlanDirty());
    void dispatch(flushSaves());
    return plan.project.id;
  };
}

/** Applies edit and starts a save. Does not open the project: an editor may be showing another. */
export function editProject(projectId: string, edit: PlanEdit): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(
      runWithLatestPlan(projectId, (plan) => {
        const isEdited = dispatch(applyEdit(plan, edit));
        void dispatch(flushSaves());
        return isEdited;
      }),
    );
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
      dispatch(upsertEntries([summarizeProject(plan)]));
      dispatch(showToast('Project duplicated'));
    } catch (error) {
      const message =
        error instanceof UnreadableProjectError
          ? UNREADABLE_MESSAGES[error.reason]
          : "Couldn't duplicate this project — storage may be full";
      dispatch(showToast(message));
    }
  };
}

export function deleteProjects(projectIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, repository }) => {
    const outcomes = await Promise.allSettled(projectIds.map((id) => repository.deleteProject(id)));
    const deletedIds = projectIds.filter((_, index) => outcomes[index].status === 'fulfilled');
    dispatch(removeProjects(deletedIds));
    const failureCount = projectIds.length - deletedIds.length;
    if (failureCount > 0) {
      dispatch(showToast(`Couldn't delete ${formatCount(failureCount, 'project')} — try again`));
    }
    await ignoreFailure(deleteExpiredExports(services.cacheStore));
  };
}

/**
 * Writes a photo to the open project and resolves with its file name, for a note to refer to.
 * A photo that no revision refers to is deleted when the project is next loaded for editing.
 */
export function addPhoto(jpegBytes: Uint8Array): AppThunk<Promise<string>> {
  return (_dispatch, getState, { repository }) =>
    repository.addPhoto(selectOpenPlan(getState()).project.id, jpegBytes);
}
