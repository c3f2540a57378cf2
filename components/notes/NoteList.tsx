import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import { formatNoteLocation, type NoteEntry } from '@/domain/plan/notes/noteEntries';
import type { NoteGroup, NoteGrouping } from '@/domain/plan/notes/noteGroups';
import { formatDate } from '@/domain/units/formatDate';
import { useNoteActions } from '@/hooks/notes/useNoteActions';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { NoteCard } from './NoteCard';

/** A NoteGroup item is rendered as its title. */
type ListItem = NoteGroup | NoteEntry;

interface NoteListProps {
  groups: NoteGroup[];
  grouping: NoteGrouping;
  header: ReactElement;
  emptyState: ReactElement;
}

export function NoteList({ groups, grouping, header, emptyState }: NoteListProps): ReactElement {
  const plan = useOpenPlan();
  const contentPadding = useContentPadding();
  const { showNote, toggleStatus } = useNoteActions();

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('title' in item) {
      return (
        <Typography role="heading" variant="headline" numberOfLines={2} style={styles.title}>
          {item.title}
        </Typography>
      );
    }
    const { note } = item;
    return (
      <NoteCard
        note={note}
        detail={grouping === 'room' ? formatDate(note.createdAt) : formatNoteLocation(plan, item)}
        onPress={() => showNote(note)}
        onToggleStatus={() => toggleStatus(note)}
      />
    );
  }

  return (
    <FlashList
      data={groups.flatMap((group): ListItem[] => [group, ...group.entries])}
      renderItem={renderItem}
      keyExtractor={(item) => ('title' in item ? `title:${item.entries[0].note.id}` : item.note.id)}
      getItemType={(item) => ('title' in item ? 'title' : 'note')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.lg } });
