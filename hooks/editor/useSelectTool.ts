import { EMPTY_DRAFT, type ToolId } from '@/domain/editor/toolState';
import type { Room } from '@/domain/plan/schema';
import { setSelection, updateToolState } from '@/store/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useConfirmDiscard } from './useDraftGuard';

/** The result resolves with false when the user declines to discard an unfinished room. */
export function useSelectTool(): (toolId: ToolId) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const activeTool = useAppSelector((state) => state.editor.activeTool);
  const confirmDiscard = useConfirmDiscard();
  return async (toolId) => {
    if (toolId === activeTool) return true;
    if (!(await confirmDiscard())) return false;
    dispatch(updateToolState({ activeTool: toolId, draft: EMPTY_DRAFT }));
    if (toolId !== 'select') dispatch(setSelection(null));
    return true;
  };
}

/** The result starts drawing from the last corner of an open chain. */
export function useContinueChain(): (room: Room) => void {
  const dispatch = useAppDispatch();
  return (room) => {
    const draft = { points: room.corners, roomId: room.id };
    dispatch(updateToolState({ activeTool: 'draw', selection: null, draft }));
  };
}
