import { isRejected, type PlanEdit } from '@/domain/plan/edit';
import type { AppThunk } from './createAppStore';
import { editRedone, editUndone, planEdited, selectOpenPlan } from './openProjectSlice';
import { REJECTION_MESSAGES } from './rejectionMessages';
import { toastShown } from './toastSlice';

/** Applies edit to the open plan as one undo step. A rejection shows a toast and returns false. */
export function editPlan(edit: PlanEdit): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const plan = selectOpenPlan(getState());
    const result = edit(plan);
    if (isRejected(result)) {
      services.system.playHaptic('warning');
      dispatch(toastShown(REJECTION_MESSAGES[result.rejection]));
      return false;
    }
    if (result !== plan)
      dispatch(planEdited({ plan: result, updatedAt: new Date().toISOString() }));
    return true;
  };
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
