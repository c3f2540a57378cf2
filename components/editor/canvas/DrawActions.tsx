import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/theme';
import { useServices } from '@/contexts/ServicesContext';
import { finishDraft } from '@/domain/editor/draft';
import { useUnsavedCornerCount } from '@/hooks/editor/useDraftGuard';
import { useActiveLevel } from '@/hooks/useOpenPlan';
import { removeLastDraftPoint } from '@/store/editorSlice';
import { applyToolResult } from '@/store/editThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function DrawActions(): ReactElement {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const levelId = useActiveLevel().id;
  const draft = useAppSelector((state) => state.editor.draft);
  const hasUnsavedCorners = useUnsavedCornerCount() > 0;

  function finishShape(shape: { closed: boolean }): void {
    dispatch(applyToolResult(finishDraft({ draft, levelId, createId }, shape)));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-undo"
        label="Undo last corner"
        variant="tinted"
        isDisabled={!hasUnsavedCorners}
        onPress={() => dispatch(removeLastDraftPoint())}
      />
      <Button
        label="Finish open"
        variant="tinted"
        isCompact
        isDisabled={draft.points.length < 2 || !hasUnsavedCorners}
        onPress={() => finishShape({ closed: false })}
        style={styles.button}
      />
      <Button
        label="Close shape"
        isCompact
        isDisabled={draft.points.length < 3}
        onPress={() => finishShape({ closed: true })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flex: 1 },
});
