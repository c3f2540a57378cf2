import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from '@/contexts/ServicesContext';
import { countUnsavedPoints } from '@/domain/editor/draft';
import { EMPTY_DRAFT } from '@/domain/editor/toolState';
import { updateToolState } from '@/store/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOpenPlan } from '@/store/openProjectSlice';

/** Returns the number of drawn corners that are not yet part of the plan. */
export function useUnsavedCornerCount(): number {
  return useAppSelector((state) =>
    state.editor.activeTool === 'draw'
      ? countUnsavedPoints(state.editor.draft, selectOpenPlan(state))
      : 0,
  );
}

/** The result resolves with true, without a dialog, when there are no unsaved corners. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { system } = useServices();
  const unsavedCornerCount = useUnsavedCornerCount();
  return async () =>
    unsavedCornerCount === 0 ||
    system.requestConfirmation({
      title: 'Discard this shape?',
      message: "The corners you've just placed will be lost.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep drawing',
      isDestructive: true,
    });
}

/** Asks for confirmation before the screen is removed with unsaved corners. */
export function useDraftGuard(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(useUnsavedCornerCount() > 0, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    dispatch(updateToolState({ activeTool: 'select', draft: EMPTY_DRAFT }));
    navigation.dispatch(data.action);
  });
}
