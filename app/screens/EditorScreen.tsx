import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlanCanvas } from '@/components/editor/canvas/PlanCanvas';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { EditorPanel } from '@/components/editor/EditorPanel';
import { EditorSheet } from '@/components/editor/sheets/EditorSheet';
import type { EditorSheetRequest } from '@/components/editor/sheets/EditorSheetRequest';
import { CompactTextScale } from '@/components/ui/CompactTextScale';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useCaptureDraftRecovery } from '@/hooks/capture/useCaptureDraftRecovery';
import { useScreenLayout } from '@/hooks/useScreenLayout';

export function EditorScreen(): ReactElement {
  const { colors } = useAppTheme();
  const { isWide } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const [sheetRequest, setSheetRequest] = useState<EditorSheetRequest | null>(null);
  const [panelHeightPt, setPanelHeightPt] = useState(0);
  useCaptureDraftRecovery();

  function handlePanelLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Behind another screen, the panel can be laid out with no height, which would refit the plan.
    if (layout.height > 0) setPanelHeightPt(layout.height);
  }

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.cardBackground,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <CompactTextScale>
        <EditorHeader onOpenSheet={setSheetRequest} />
      </CompactTextScale>
      <View style={styles.body}>
        <PlanCanvas
          bottomInsetPt={isWide ? 0 : panelHeightPt}
          onEditLength={(wall) => setSheetRequest({ kind: 'wallLength', wall })}
          onOpenProperties={setSheetRequest}
          onCreateNote={(position) => setSheetRequest({ kind: 'newNote', position })}
        />
        <CompactTextScale>
          <EditorPanel onOpenSheet={setSheetRequest} onLayout={handlePanelLayout} />
        </CompactTextScale>
      </View>
      {sheetRequest && <EditorSheet request={sheetRequest} onChange={setSheetRequest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
});
