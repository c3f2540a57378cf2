import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_TOP_RADII, SHADOWS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useMeasurePrompt } from '@/hooks/editor/useMeasurePrompt';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppSelector } from '@/store/hooks';
import { ToolPanel } from './canvas/ToolPanel';
import { InfoPanel } from './panel/InfoPanel';
import { LevelRoomList } from './panel/LevelRoomList';
import { MeasurePrompt } from './panel/MeasurePrompt';
import { PlanSummary } from './panel/PlanSummary';
import type { OpenSheet } from './sheets/EditorSheetRequest';
import { Toolbar } from './Toolbar';

interface EditorPanelProps extends Pick<ViewProps, 'onLayout'> {
  onOpenSheet: OpenSheet;
}

/**
 * A side panel on a wide screen. On a narrow one it overlays the bottom of the canvas, so that a
 * change of its height never resizes the canvas.
 */
export function EditorPanel({ onOpenSheet, onLayout }: EditorPanelProps): ReactElement {
  const activeTool = useAppSelector((state) => state.editor.activeTool);
  const measurePrompt = useMeasurePrompt();
  const { isWide } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();

  const overview = measurePrompt ? (
    <MeasurePrompt {...measurePrompt} onOpenSheet={onOpenSheet} />
  ) : (
    <PlanSummary onOpenSheet={onOpenSheet} />
  );

  return (
    <View
      testID="editor-panel"
      onLayout={onLayout}
      style={[
        isWide ? styles.sidePanel : styles.bottomPanel,
        {
          backgroundColor: colors.cardBackground,
          borderColor: colors.separator,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.scrollView, isWide && styles.sideScrollView]}
        contentContainerStyle={styles.content}
      >
        {activeTool === 'select' ? (
          <InfoPanel fallback={overview} onOpenSheet={onOpenSheet} />
        ) : (
          <ToolPanel />
        )}
      </ScrollView>
      {isWide && <LevelRoomList />}
      <Toolbar onOpenSheet={onOpenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  bottomPanel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '60%',
    ...CARD_TOP_RADII,
    boxShadow: SHADOWS.high,
  },
  sidePanel: {
    width: 360,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  scrollView: { flexGrow: 0 },
  // Fits two rows of chips, so that selecting a room in the list below does not move the list.
  sideScrollView: { minHeight: 188 },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
