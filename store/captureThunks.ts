import { splitIntoChains } from '@/domain/capture/room/splitIntoChains';
import { isRejected, type PlanEdit } from '@/domain/plan/edit';
import { addCapturedRooms } from '@/domain/plan/measure/addCapturedRooms';
import { getCaptureRooms } from '@/domain/plan/measure/roomCapture';
import { ignoreFailure } from '@/services/async/ignoreFailure';
import {
  deleteCaptureDraft,
  readCaptureDraft,
  writeCaptureDraft,
  type CaptureDraft,
} from '@/services/capture/captureDrafts';
import { flushSaves } from './autosave';
import type { AppThunk } from './createAppStore';
import { setSelection } from './editorSlice';
import { editPlan } from './editThunks';
import { setActiveLevel, selectOpenPlan } from './openProjectSlice';
import { showToast } from './toastSlice';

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
      dispatch(showToast("Couldn't save these corners yet. Check that storage isn't full.")),
    );
  };
}

/** Applies edit to the open plan, and deletes the stored draft once that plan is on disk. */
function replaceDraft(edit: PlanEdit): AppThunk<boolean> {
  return (dispatch) => {
    if (!dispatch(editPlan(edit))) return false;
    dispatch(discardCaptureDraft(dispatch(flushSaves())));
    return true;
  };
}

export function commitCaptureDraft({ room, ...fields }: CaptureDraft): AppThunk<boolean> {
  return (dispatch, _getState, { services: { createId } }) =>
    dispatch(
      replaceDraft((plan) => addCapturedRooms(plan, { ...fields, rooms: [room] }, createId)),
    );
}

/** The user can no longer undo these corners, so edges that cross become separate open chains. */
export function commitUnfinishedDraft({ room, ...fields }: CaptureDraft): AppThunk<boolean> {
  return (dispatch, _getState, { services: { createId } }) =>
    dispatch(
      replaceDraft((plan) => {
        const result = addCapturedRooms(plan, { ...fields, rooms: [room] }, createId);
        if (!isRejected(result)) return result;
        return addCapturedRooms(plan, { ...fields, rooms: splitIntoChains(room) }, createId);
      }),
    );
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
    // A draft that exceeds a limit of the plan is retained, until the user has deleted other rooms.
    if (!dispatch(commitUnfinishedDraft({ ...draft, levelId }))) return;
    dispatch(setActiveLevel(levelId));
    // The editor offers to continue an open chain only while it is selected.
    const room = selectOpenPlan(getState()).rooms.at(-1);
    if (room && !room.closed) dispatch(setSelection({ kind: 'room', id: room.id }));
    dispatch(showToast('Your unfinished capture was recovered'));
  };
}
