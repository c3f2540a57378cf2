import type { ToolResult } from '@/domain/editor/tool';
import type { AppThunk } from './createAppStore';
import { updateToolState } from './editorSlice';
import { editPlan } from './editThunks';

/** Applies the result of one gesture. Its edit, if any, is one undo step. */
export function applyToolResult({ edit, state }: ToolResult): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (edit && !dispatch(editPlan(edit))) return;
    if (edit || state?.draft) services.system.playHaptic('tap');
    if (state) dispatch(updateToolState(state));
  };
}
