import type { ToolResult } from '@/domain/editor/tool';
import { isRejected, type PlanEdit } from '@/domain/plan/edit';
import { isPlanValid } from '@/domain/plan/projectFile';
import type { Plan } from '@/domain/plan/schema';
import type { AppThunk } from './createAppStore';
import { updateToolState } from './editorSlice';
import { REJECTION_MESSAGES } from './errorMessages';
import { applyRedoStep, applyUndoStep, recordEdit, selectOpenPlan } from './openProjectSlice';
import { showToast } from './toastSlice';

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
      dispatch(recordEdit({ plan: result, updatedAt: new Date().toISOString() }));
      return true;
    }
    const message = isRejected(result)
      ? REJECTION_MESSAGES[result.rejection]
      : INVALID_EDIT_MESSAGE;
    services.system.playHaptic('warning');
    dispatch(showToast(message));
    return false;
  };
}

/** Applies edit to the open plan as one undo step. Returns false when it is rejected. */
export function editPlan(edit: PlanEdit): AppThunk<boolean> {
  return (dispatch, getState) => dispatch(applyEdit(selectOpenPlan(getState()), edit));
}

export function undoEdit(): AppThunk {
  return (dispatch) => {
    dispatch(applyUndoStep({ updatedAt: new Date().toISOString() }));
  };
}

export function redoEdit(): AppThunk {
  return (dispatch) => {
    dispatch(applyRedoStep({ updatedAt: new Date().toISOString() }));
  };
}

/** Applies the result of one gesture. Its edit, if any, is one undo step. */
export function applyToolResult({ edit, state }: ToolResult): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (edit && !dispatch(editPlan(edit))) return;
    if (edit || state?.draft) services.system.playHaptic('tap');
    if (state) dispatch(updateToolState(state));
  };
}
