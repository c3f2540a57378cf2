import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/config/theme';
import type { Room } from '@/domain/plan/schema';
import { useShowRoom } from '@/hooks/editor/useShowRoom';
import { RoomActions } from '../RoomActions';
import type { OpenSheet } from '../sheets/EditorSheetRequest';

interface ActionsRowProps {
  room: Room;
  onOpenSheet: OpenSheet;
}

export function ActionsRow({ room, onOpenSheet }: ActionsRowProps): ReactElement {
  const showRoom = useShowRoom();
  return (
    <View style={styles.row}>
      <View style={[styles.group, styles.buttons]}>
        <Button
          label="Show"
          accessibilityLabel="Show on plan"
          variant="tinted"
          isCompact
          onPress={() => showRoom(room)}
          style={styles.button}
        />
        <Button
          label="Move"
          accessibilityLabel="Move room"
          variant="tinted"
          isCompact
          onPress={() => onOpenSheet({ kind: 'moveRoom', roomId: room.id })}
          style={styles.button}
        />
      </View>
      <View style={styles.group}>
        <RoomActions roomId={room.id} onOpenSheet={onOpenSheet} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  group: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttons: { gap: SPACING.sm },
  button: { flexGrow: 1 },
});
