import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArAccessGate } from '@/components/capture/ArAccessGate';
import { RoomCaptureView } from '@/components/capture/room/RoomCaptureView';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/config/theme';
import { useContinueChain, useSelectTool } from '@/hooks/useSelectTool';
import { useAppStore } from '@/store/hooks';
import { selectOpenPlan } from '@/store/openProjectSlice';

export function CaptureScreen(): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const selectTool = useSelectTool();
  const continueChain = useContinueChain();

  function selectDrawTool(hasSavedCorners: boolean): void {
    const latestRoom = selectOpenPlan(store.getState()).rooms.at(-1);
    if (hasSavedCorners && latestRoom && !latestRoom.closed) continueChain(latestRoom);
    else void selectTool('draw');
  }

  function drawByHand(): void {
    selectDrawTool(false);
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
      onDrawByHand={drawByHand}
    >
      <RoomCaptureView cancelButton={cancelButton} onSelectDrawTool={selectDrawTool} />
    </ArAccessGate>
  );
}

const styles = StyleSheet.create({ header: { padding: SPACING.md } });
