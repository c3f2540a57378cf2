import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useStartCapture } from '@/hooks/capture/useStartCapture';
import { useSelectTool } from '@/hooks/editor/useSelectTool';
import { useActiveLevel } from '@/hooks/useOpenPlan';
import { setSelection } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import type { OpenSheet } from './EditorSheetRequest';

interface AddRoomSheetProps {
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function AddRoomSheet({ onOpenSheet, onClose }: AddRoomSheetProps): ReactElement {
  const level = useActiveLevel();
  const navigation = useNavigation();
  const selectTool = useSelectTool();
  const startCapture = useStartCapture();
  const dispatch = useAppDispatch();

  async function openCamera(): Promise<void> {
    onClose();
    if (!(await selectTool('select'))) return;
    // A selection would hide MeasurePrompt when the capture returns.
    dispatch(setSelection(null));
    startCapture();
  }

  async function startDrawing(): Promise<void> {
    onClose();
    if (await selectTool('draw')) navigation.dispatch(StackActions.popTo('Editor'));
  }

  async function openRectangleSheet(): Promise<void> {
    if (await selectTool('select')) onOpenSheet({ kind: 'rectangle' });
    else onClose();
  }

  return (
    <Sheet title="Add room" subtitle={level.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          title="Camera"
          subtitle="Mark each corner in the room"
          icon="camera"
          onPress={openCamera}
        />
        <ListRow
          title="Draw"
          subtitle="Tap each corner on the plan"
          icon="pencil"
          iconColor="purple"
          onPress={startDrawing}
        />
        <ListRow
          title="Rectangle"
          subtitle="Type its width and length"
          icon="square-outline"
          iconColor="orange"
          onPress={openRectangleSheet}
        />
      </RowGroup>
    </Sheet>
  );
}
