import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { getMidpoint } from '@/domain/geometry/point';
import { getEdge } from '@/domain/geometry/polygon';
import { deleteCorner, insertCorner } from '@/domain/plan/edits/corners';
import type { Room } from '@/domain/plan/schema';
import { useEditPlan } from '@/hooks/useOpenPlan';
import { setSelection } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import type { OpenSheet } from '../sheets/SheetRequest';

interface CornerActionsProps {
  roomId: string;
  cornerIndex: number;
}

export function CornerActions({ roomId, cornerIndex }: CornerActionsProps): ReactElement {
  const editPlan = useEditPlan();
  const dispatch = useAppDispatch();

  function deleteSelectedCorner(): void {
    if (!editPlan((plan) => deleteCorner(plan, { roomId, cornerIndex }))) return;
    dispatch(setSelection({ kind: 'room', id: roomId }));
  }

  return (
    <IconButton
      icon="trash-outline"
      label="Delete corner"
      variant="plain"
      onPress={deleteSelectedCorner}
    />
  );
}

interface WallActionsProps {
  room: Room;
  edgeIndex: number;
  onOpenSheet: OpenSheet;
}

export function WallActions({ room, edgeIndex, onOpenSheet }: WallActionsProps): ReactElement {
  const editPlan = useEditPlan();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const wall = { roomId: room.id, edgeIndex };

  function splitWall(): void {
    const { start, end } = getEdge(room.corners, edgeIndex);
    const position = getMidpoint(start, end);
    if (!editPlan((plan) => insertCorner(plan, { ...wall, position }, createId))) return;
    dispatch(setSelection({ kind: 'corner', id: room.id, cornerIndex: edgeIndex + 1 }));
  }

  return (
    <>
      <Button
        label="Split"
        accessibilityLabel="Split wall"
        variant="plain"
        isCompact
        onPress={splitWall}
      />
      <Button
        label="Type length"
        variant="plain"
        isCompact
        onPress={() => onOpenSheet({ kind: 'wallLength', wall })}
      />
    </>
  );
}
