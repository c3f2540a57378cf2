import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_BOTTOM_RADII, CARD_TOP_RADII, RADIUS, SHADOWS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useProjectOpener } from '@/hooks/projects/useProjectOpener';
import type { ProjectSelection } from '@/hooks/projects/useProjectSelection';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import type { ProjectListEntry } from '@/services/projects/projectSummary';
import { ProjectRow } from './ProjectRow';

const MIN_COLUMN_WIDTH_PT = 350;
const ROW_THUMBNAIL_SIZE_PT = 64;
const GRID_THUMBNAIL_SIZE_PT = 104;
/** Half of the gap between grid columns. Every cell has it on both sides. */
const CELL_PADDING_PT = SPACING.sm;

interface ProjectListProps {
  entries: ProjectListEntry[];
  selection: ProjectSelection;
  header: ReactElement;
  footer: ReactElement | null;
  onOpenActions: (entry: ProjectListEntry) => void;
}

/** One grouped list on a phone, and a grid of cards on a tablet. */
export function ProjectList({
  entries,
  selection,
  header,
  footer,
  onOpenActions,
}: ProjectListProps): ReactElement {
  const { colors } = useAppTheme();
  const { isWide, marginPt } = useScreenLayout();
  const { width, fontScale } = useWindowDimensions();
  const { openingId, openEditor } = useProjectOpener();
  const nowMs = useCurrentTime();
  const listRef = useRef<FlashListRef<ProjectListEntry>>(null);
  const gridColumnCount = Math.floor(
    (width - 2 * marginPt) / (MIN_COLUMN_WIDTH_PT * Math.max(1, fontScale)),
  );

  // A project that is created, duplicated or edited becomes the first entry.
  const firstId = entries[0].id;
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [firstId]);

  function renderItem({ item: entry, index }: ListRenderItemInfo<ProjectListEntry>): ReactElement {
    const groupedStyle = [
      index === 0 ? CARD_TOP_RADII : styles.laterRow,
      index === entries.length - 1 && CARD_BOTTOM_RADII,
    ];
    return (
      <View
        style={[
          styles.cell,
          isWide ? styles.card : groupedStyle,
          { backgroundColor: colors.cardBackground, borderColor: colors.separator },
        ]}
      >
        <ProjectRow
          entry={entry}
          nowMs={nowMs}
          thumbnailSizePt={isWide ? GRID_THUMBNAIL_SIZE_PT : ROW_THUMBNAIL_SIZE_PT}
          isSelected={selection.selectedIds?.has(entry.id)}
          isOpening={entry.id === openingId}
          onOpen={openEditor}
          onToggle={selection.toggleEntry}
          onOpenActions={onOpenActions}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderItem}
      numColumns={isWide ? Math.max(1, gridColumnCount) : 1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.cell}
      contentContainerStyle={{
        paddingHorizontal: marginPt - CELL_PADDING_PT,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.xl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: CELL_PADDING_PT },
  card: {
    flexGrow: 1,
    marginBottom: 2 * CELL_PADDING_PT,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.low,
  },
  laterRow: { borderTopWidth: StyleSheet.hairlineWidth },
});
