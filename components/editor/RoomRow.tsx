import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import type { Room } from '@/domain/plan/schema';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { formatRoomSize } from './labels';
import { RoomDiagram } from './RoomDiagram';

interface RoomRowProps {
  room: Room;
  /** Undefined for a row that cannot be expanded. */
  isExpanded?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function RoomRow({
  room,
  isExpanded,
  isSelected = false,
  onPress,
}: RoomRowProps): ReactElement {
  const size = formatRoomSize(room, useOpenPlan().project);
  return (
    <Touchable
      aria-label={`${room.name}, ${size}${isSelected ? ', selected' : ''}`}
      aria-expanded={isExpanded}
      isLarge
      onPress={onPress}
      style={styles.row}
    >
      <RoomDiagram room={room} />
      <View style={styles.texts}>
        <Typography
          variant="headline"
          color={isSelected ? 'brandText' : 'foreground'}
          numberOfLines={2}
        >
          {room.name}
        </Typography>
        <Typography variant="caption" isMeasurement>
          {size}
        </Typography>
      </View>
      {isSelected && <Icon name="checkmark" color="brand" />}
      {isExpanded !== undefined && (
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="disabledForeground"
          sizePt={20}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
