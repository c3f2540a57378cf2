import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { duplicateRoom } from '@/domain/plan/edits/duplicateRoom';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import { useEditPlan } from '@/hooks/useOpenPlan';
import { useShowToast } from '@/hooks/useShowToast';
import { setSelection } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import { ElementActions } from './ElementActions';
import type { OpenSheet } from './sheets/EditorSheetRequest';

interface RoomActionsProps {
  roomId: string;
  onOpenSheet: OpenSheet;
}

export function RoomActions({ roomId, onOpenSheet }: RoomActionsProps): ReactElement {
  const editPlan = useEditPlan();
  const showToast = useShowToast();
  const dispatch = useAppDispatch();
  const { createId } = useServices();

  function rotateRoom(): void {
    editPlan((plan) => transformRoom(plan, { roomId, rotationRad: Math.PI / 2 }));
  }

  function addCopy(): void {
    const copyId = createId();
    if (!editPlan((plan) => duplicateRoom(plan, { roomId, copyId }, createId))) return;
    dispatch(setSelection({ kind: 'room', id: copyId }));
    showToast('Room duplicated');
  }

  return (
    <>
      <IconButton
        icon="refresh-outline"
        label="Rotate room 90°"
        variant="plain"
        onPress={rotateRoom}
      />
      <IconButton icon="copy-outline" label="Duplicate room" variant="plain" onPress={addCopy} />
      <ElementActions
        element={{ kind: 'room', id: roomId }}
        noun="Room"
        onOpenSheet={onOpenSheet}
      />
    </>
  );
}
