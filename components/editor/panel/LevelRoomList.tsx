import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { useShowRoom } from '@/hooks/editor/useShowRoom';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { RoomRow } from '../RoomRow';

/** The rooms of the active level, for the side panel. */
export function LevelRoomList(): ReactElement {
  const plan = useOpenPlan();
  const level = useActiveLevel();
  const showRoom = useShowRoom();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.list, { borderColor: colors.separator }]}>
      <FlashList
        data={getLevelRooms(plan, level.id)}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => <RoomRow room={item} onPress={() => showRoom(item)} />}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: SPACING.lg },
});
