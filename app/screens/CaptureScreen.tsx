import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArAccessGate } from '@/components/capture/ArAccessGate';
import { RoomCaptureView } from '@/components/capture/room/RoomCaptureView';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/theme';
import { useSelectTool } from '@/hooks/editor/useSelectTool';

export function CaptureScreen(): ReactElement {
  const navigation = useNavigation();
  const selectTool = useSelectTool();

  function startManualDrawing(): void {
    void selectTool('draw');
    navigation.goBack();
  }

  const cancelButton = (
    <IconButton
      icon="close"
      label="Cancel"
      variant="floating"
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <ArAccessGate
      header={<View style={styles.header}>{cancelButton}</View>}
      onStartManualDrawing={startManualDrawing}
    >
      <RoomCaptureView cancelButton={cancelButton} />
    </ArAccessGate>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.md } });
