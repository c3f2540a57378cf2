import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/theme';
import { countUnsavedPoints } from '@/domain/editor/draft';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { removeLastDraftPoint } from '@/store/editorSlice';
import { redoEdit, undoEdit } from '@/store/editThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCanRedo, selectCanUndo } from '@/store/openProjectSlice';
import { AngleLockButton } from './AngleLockButton';

interface CanvasButtonsProps {
  /** Leaves the space to the magnifier. */
  isHidden: boolean;
  onFit: () => void;
}

/** While there is a draft, Undo removes its points and the history of the plan is unavailable. */
export function CanvasButtons({ isHidden, onFit }: CanvasButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const plan = useOpenPlan();
  const draft = useAppSelector((state) => state.editor.draft);
  const canUndoEdit = useAppSelector(selectCanUndo);
  const canRedoEdit = useAppSelector(selectCanRedo);
  const hasDraft = draft.points.length > 0;
  const canUndo = hasDraft ? countUnsavedPoints(draft, plan) > 0 : canUndoEdit;
  return (
    <View style={[styles.column, isHidden && styles.hidden]}>
      <IconButton
        icon="arrow-undo"
        label="Undo"
        variant="floating"
        isDisabled={!canUndo}
        onPress={() => dispatch(hasDraft ? removeLastDraftPoint() : undoEdit())}
      />
      <IconButton
        icon="arrow-redo"
        label="Redo"
        variant="floating"
        isDisabled={hasDraft || !canRedoEdit}
        onPress={() => dispatch(redoEdit())}
      />
      <IconButton icon="expand" label="Fit to screen" variant="floating" onPress={onFit} />
      <AngleLockButton />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: SPACING.md, right: SPACING.sm, gap: SPACING.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
