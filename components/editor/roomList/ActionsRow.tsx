import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Room } from '@/domain/plan/schema';
import { useShowRoom } from '@/hooks/editor/useShowRoom';
import { RoomActions } from '../RoomActions';
import type { OpenSheet } from '../sheets/SheetRequest';

interface ActionsRowProps {
  room: Room;
  onOpenSheet: OpenSheet;
}

export function ActionsRow({ room, onOpenSheet }: ActionsRowProps): ReactElement {
  const showRoom = useShowRoom();
  return (
    <View style={styles.row}>
      <Button
        label="Show"
        accessibilityLabel="Show on plan"
        variant="tinted"
        isCompact
        onPress={() => showRoom(room)}
      />
      <View style={styles.row}>
        <IconButton
          icon="move"
          label="Move room"
          variant="plain"
          onPress={() => onOpenSheet({ kind: 'moveRoom', roomId: room.id })}
        />
        <RoomActions roomId={room.id} onOpenSheet={onOpenSheet} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
