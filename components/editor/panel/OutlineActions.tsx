import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Room } from '@/domain/plan/schema';
import { useCornerActions } from '@/hooks/editor/useCornerActions';
import type { OpenSheet } from '../sheets/EditorSheetRequest';

interface CornerActionsProps {
  room: Room;
  cornerIndex: number;
  onOpenSheet: OpenSheet;
}

export function CornerActions({
  room,
  cornerIndex,
  onOpenSheet,
}: CornerActionsProps): ReactElement {
  const { removeCorner } = useCornerActions(room);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete corner"
        variant="plain"
        onPress={() => removeCorner(cornerIndex)}
      />
      <Button
        label="Move"
        accessibilityLabel="Move corner"
        variant="plain"
        isCompact
        onPress={() => onOpenSheet({ kind: 'moveCorner', roomId: room.id, cornerIndex })}
      />
    </>
  );
}

interface WallActionsProps {
  room: Room;
  edgeIndex: number;
  onOpenSheet: OpenSheet;
}

export function WallActions({ room, edgeIndex, onOpenSheet }: WallActionsProps): ReactElement {
  const { splitEdge } = useCornerActions(room);
  return (
    <>
      <Button
        label="Split"
        accessibilityLabel="Split wall"
        variant="plain"
        isCompact
        onPress={() => splitEdge(edgeIndex)}
      />
      <Button
        label="Type length"
        variant="plain"
        isCompact
        onPress={() => onOpenSheet({ kind: 'wallLength', wall: { roomId: room.id, edgeIndex } })}
      />
    </>
  );
}
