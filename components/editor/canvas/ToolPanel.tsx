import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DIMENSION_STYLE_CHOICES } from '@/components/ui/planChoices';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import type { ToolId } from '@/domain/editor/toolState';
import { useSelectTool } from '@/hooks/editor/useSelectTool';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { updateToolState } from '@/store/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { DrawActions } from './DrawActions';

interface ToolText {
  title: string;
  /** Indexed by the number of points placed; the last one applies from there on. */
  hints: string[];
}

const TOOL_TEXTS: Record<Exclude<ToolId, 'select'>, ToolText> = {
  draw: {
    title: 'Draw a room',
    hints: [
      'Tap to place the first corner',
      'Tap or drag to the next corner',
      'Two fingers move the plan',
      'Tap the first corner to close',
    ],
  },
  dimension: {
    title: 'Add a dimension',
    hints: ['Tap or drag from its start', 'Tap where it ends'],
  },
  door: { title: 'Add a door', hints: ['Tap the wall where it goes'] },
  window: { title: 'Add a window', hints: ['Tap the wall where it goes'] },
  note: { title: 'Add a note', hints: ['Tap the plan where it goes'] },
};

/** The instructions and controls of the active tool. Select has none. */
export function ToolPanel(): ReactElement | null {
  const dispatch = useAppDispatch();
  const selectTool = useSelectTool();
  const { project } = useOpenPlan();
  const { activeTool, draft, dimensionStyle } = useAppSelector((state) => state.editor);
  if (activeTool === 'select') return null;

  const { title, hints } = TOOL_TEXTS[activeTool];
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.text}>
          <Typography variant="headline" role="heading">
            {title}
          </Typography>
          <Typography variant="caption" aria-live="polite">
            {hints[Math.min(draft.points.length, hints.length - 1)]}
          </Typography>
        </View>
        <Button label="Cancel" variant="plain" isCompact onPress={() => selectTool('select')} />
      </View>
      {activeTool === 'draw' && <DrawActions />}
      {activeTool === 'dimension' && (
        <SegmentedControl
          label="Dimension style"
          choices={DIMENSION_STYLE_CHOICES}
          value={dimensionStyle ?? project.defaultDimStyle}
          onChange={(style) => dispatch(updateToolState({ dimensionStyle: style }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
