import { isRejected, type PlanEdit } from '@/domain/plan/edit';
import { isPlanValid } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import type { AppThunk } from './createAppStore';
import { editRedone, editUndone, planEdited, selectOpenPlan } from './openProjectSlice';
import { REJECTION_MESSAGES } from './rejectionMessages';
import { toastShown } from './toastSlice';

const INVALID_EDIT_MESSAGE = "Couldn't make that change. Your plan is as it was.";

/**
 * A rejection shows a toast and returns false. An invalid result is rejected too, because it would
 * make every later save of the project fail.
 */
export function applyEdit(plan: Plan, edit: PlanEdit): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    const result = edit(plan);
    if (result === plan) return true;
    if (!isRejected(result) && isPlanValid(result)) {
      dispatch(planEdited({ plan: result, updatedAt: new Date().toISOString() }));
      return true;
    }
    const message = isRejected(result)
      ? REJECTION_MESSAGES[result.rejection]
      : INVALID_EDIT_MESSAGE;
    services.system.playHaptic('warning');
    dispatch(toastShown(message));
    return false;
  };
}

/** Applies edit to the open plan as one undo step. Returns false when it is rejected. */
export function editPlan(edit: PlanEdit): AppThunk<boolean> {
  return (dispatch, getState) => dispatch(applyEdit(selectOpenPlan(getState()), edit));
}

export function undoEdit(): AppThunk {
  return (dispatch) => {
    dispatch(editUndone({ updatedAt: new Date().toISOString() }));
  };
}

export function redoEdit(): AppThunk {
  return (dispatch) => {
    dispatch(editRedone({ updatedAt: new Date().toISOString() }));
  };
}
