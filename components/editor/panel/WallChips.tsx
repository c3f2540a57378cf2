import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/config/theme';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import { useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { formatWallName, getWallAccuracy } from '../labels';
import type { OpenSheet } from '../sheets/EditorSheetRequest';

/** More chips than this are virtualized in one scrolling row, also in the side panel. */
const MAX_WRAPPED_CHIP_COUNT = 12;

interface WallChipsProps {
  room: Room;
  onOpenSheet: OpenSheet;
}

function WallChip({
  room,
  edgeIndex,
  onOpenSheet,
}: WallChipsProps & { edgeIndex: number }): ReactElement {
  const { units } = useOpenPlan().project;
  const formatLength = useLengthFormatter();
  const length = formatLength(getRoomGeometry(room).edges[edgeIndex].lengthMm);
  const { isMeasured, uncertainty } = getWallAccuracy(room, edgeIndex, units);
  const labelParts = [formatWallName(edgeIndex), length, isMeasured ? 'measured' : uncertainty];
  return (
    <Chip
      label={length}
      detail={uncertainty}
      icon={isMeasured ? 'lock-closed' : undefined}
      isSelected={isMeasured}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpenSheet({ kind: 'wallLength', wall: { roomId: room.id, edgeIndex } })}
    />
  );
}

export function WallChips({ room, onOpenSheet }: WallChipsProps): ReactElement {
  const { isWide } = useScreenLayout();
  const { edges } = getRoomGeometry(room);

  function renderChip(edgeIndex: number): ReactElement {
    return <WallChip key={edgeIndex} room={room} edgeIndex={edgeIndex} onOpenSheet={onOpenSheet} />;
  }

  if (isWide && edges.length <= MAX_WRAPPED_CHIP_COUNT) {
    return <View style={styles.wrapped}>{edges.map((_, edgeIndex) => renderChip(edgeIndex))}</View>;
  }
  return (
    <FlashList
      horizontal
      data={edges}
      renderItem={({ index }) => <View style={styles.listItem}>{renderChip(index)}</View>}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  list: { marginHorizontal: -SPACING.lg },
  listContent: { paddingHorizontal: SPACING.md },
  listItem: { paddingHorizontal: SPACING.xs },
});
