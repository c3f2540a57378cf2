import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { useShowRoom } from '@/hooks/editor/useShowRoom';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppSelector } from '@/store/hooks';
import { RoomRow } from '../RoomRow';

/** The rooms of the active level, for the side panel. */
export function LevelRoomList(): ReactElement {
  const plan = useOpenPlan();
  const level = useActiveLevel();
  const showRoom = useShowRoom();
  const selectedId = useAppSelector((state) => state.editor.selection?.id);
  const { colors } = useAppTheme();
  const rooms = getLevelRooms(plan, level.id);
  return (
    <View style={[styles.list, { borderColor: colors.separator }]}>
      {rooms.length > 0 && (
        <Typography role="heading" variant="fieldLabel" style={styles.heading}>
          Rooms
        </Typography>
      )}
      <FlashList
        data={rooms}
        extraData={selectedId}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => (
          <RoomRow room={item} isSelected={item.id === selectedId} onPress={() => showRoom(item)} />
        )}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  content: { paddingHorizontal: SPACING.lg },
});
