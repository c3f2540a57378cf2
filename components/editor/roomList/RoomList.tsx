import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_BOTTOM_RADII, CARD_TOP_RADII, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { RoomRow } from '../RoomRow';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { ActionsRow } from './ActionsRow';
import { LevelHeading } from './LevelHeading';
import { OpeningRow } from './OpeningRow';
import { CornerRow, WallRow } from './OutlineRows';
import { getRoomListItems, type RoomListItem } from './roomListItems';

export function RoomList({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const plan = useOpenPlan();
  const contentPadding = useContentPadding();
  const { colors } = useAppTheme();
  const [expandedRoomId, setExpandedRoomId] = useState<string | null>(null);
  const items = getRoomListItems(plan, expandedRoomId);

  function renderContent(item: RoomListItem): ReactElement {
    switch (item.type) {
      case 'level':
        return <LevelHeading level={item.level} />;
      case 'room': {
        const isExpanded = item.room.id === expandedRoomId;
        return (
          <RoomRow
            room={item.room}
            isExpanded={isExpanded}
            onPress={() => setExpandedRoomId(isExpanded ? null : item.room.id)}
          />
        );
      }
      case 'actions':
        return <ActionsRow room={item.room} onOpenSheet={onOpenSheet} />;
      case 'wall':
        return <WallRow room={item.room} edgeIndex={item.edgeIndex} onOpenSheet={onOpenSheet} />;
      case 'corner':
        return (
          <CornerRow room={item.room} cornerIndex={item.cornerIndex} onOpenSheet={onOpenSheet} />
        );
      case 'opening':
        return <OpeningRow wallOpening={item.wallOpening} onOpenSheet={onOpenSheet} />;
    }
  }

  /** The rows between two level headings are styled as one card. */
  function renderItem({ item, index }: ListRenderItemInfo<RoomListItem>): ReactElement {
    if (item.type === 'level') return renderContent(item);
    const isFirst = items[index - 1].type === 'level';
    const isLast = (items.at(index + 1)?.type ?? 'level') === 'level';
    return (
      <View
        style={[
          styles.row,
          { backgroundColor: colors.cardBackground, borderColor: colors.separator },
          isFirst ? CARD_TOP_RADII : item.type === 'room' && styles.separatedRow,
          isLast && CARD_BOTTOM_RADII,
        ]}
      >
        {renderContent(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  separatedRow: { borderTopWidth: StyleSheet.hairlineWidth },
});
