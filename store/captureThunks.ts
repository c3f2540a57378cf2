import { addCapturedRooms } from '@/domain/plan/measure/addCapturedRooms';
import { getCaptureRooms } from '@/domain/plan/measure/roomCapture';
import {
  deleteCaptureDraft,
  readCaptureDraft,
  writeCaptureDraft,
  type CaptureDraft,
} from '@/services/capture/captureDrafts';
import { ignoreFailure } from '@/services/projects/ignoreFailure';
import { flushSaves } from './autosave';
import type { AppThunk } from './createAppStore';
import { editPlan } from './editThunks';
import { levelActivated, selectOpenPlan } from './openProjectSlice';
import { toastShown } from './toastSlice';

/** A single corner has no length, and no position relative to the plan. */
const MIN_DRAFT_CORNER_COUNT = 2;

export function isDraftUsable({ room }: CaptureDraft): boolean {
  return room.observations.length >= MIN_DRAFT_CORNER_COUNT;
}

export function discardCaptureDraft(canDelete = Promise.resolve(true)): AppThunk {
  return (_dispatch, getState, { services }) => {
    const projectId = selectOpenPlan(getState()).project.id;
    // A draft that cannot be deleted now is handled by the next recoverCaptureDraft.
    void ignoreFailure(deleteCaptureDraft(services.documentStore, projectId, canDelete));
  };
}

export function storeCaptureDraft(draft: CaptureDraft): AppThunk {
  return (dispatch, getState, { services }) => {
    if (!isDraftUsable(draft)) return dispatch(discardCaptureDraft());
    const projectId = selectOpenPlan(getState()).project.id;
    writeCaptureDraft(services.documentStore, projectId, draft).catch(() =>
      dispatch(toastShown("Couldn't save these corners yet. Check that storage isn't full.")),
    );
  };
}

/** Adds draft.room to the open plan, and deletes the stored draft once that plan is on disk. */
export function commitCaptureDraft(draft: CaptureDraft): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    const { levelId, captureId, kind, room } = draft;
    const fields = { levelId, captureId, kind, rooms: [room] };
    if (!dispatch(editPlan((plan) => addCapturedRooms(plan, fields, services.createId)))) {
      return false;
    }
    dispatch(discardCaptureDraft(dispatch(flushSaves())));
    return true;
  };
}

/** Adds the corners of an interrupted capture to the open plan. */
export function recoverCaptureDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const projectId = selectOpenPlan(getState()).project.id;
    const draft = await readCaptureDraft(services.documentStore, projectId);
    const { plan } = getState().openProject;
    if (!draft || plan?.project.id !== projectId) return;

    const isCommitted = getCaptureRooms(plan, draft.captureId).length > draft.savedRoomCount;
    if (isCommitted) return dispatch(discardCaptureDraft(dispatch(flushSaves())));

    // The app may have been killed before a new level was saved.
    const { levels } = plan.project;
    const levelId = (levels.find(({ id }) => id === draft.levelId) ?? levels[0]).id;
    if (!dispatch(commitCaptureDraft({ ...draft, levelId })))
      return dispatch(discardCaptureDraft());
    dispatch(levelActivated(levelId));
    dispatch(toastShown('Your unfinished capture was recovered'));
  };
}
