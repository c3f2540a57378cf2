import { useContinueChain, useSelectTool } from '@/hooks/editor/useSelectTool';
import { useAppStore } from '@/store/hooks';
import { selectOpenPlan } from '@/store/openProjectSlice';

/** With hasSavedCorners, the result continues the plan's last room if that is an open chain. */
export function useSelectDrawTool(): (options: { hasSavedCorners: boolean }) => void {
  const store = useAppStore();
  const selectTool = useSelectTool();
  const continueChain = useContinueChain();

  return ({ hasSavedCorners }) => {
    // The room was added in the same event, so the rendered plan does not contain it.
    const latestRoom = selectOpenPlan(store.getState()).rooms.at(-1);
    if (hasSavedCorners && latestRoom && !latestRoom.closed) continueChain(latestRoom);
    else void selectTool('draw');
  };
}
