import { useState, type ReactElement } from 'react';
import { NoteList } from '@/components/notes/NoteList';
import { NoteListControls } from '@/components/notes/NoteListControls';
import { NotesExportSheet } from '@/components/notes/NotesExportSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatNoteCounts } from '@/domain/plan/notes/noteEntries';
import { EMPTY_NOTE_FILTER } from '@/domain/plan/notes/noteFilter';
import { listNoteGroups, type NoteGrouping } from '@/domain/plan/notes/noteGroups';
import { useOpenPlan } from '@/hooks/useOpenPlan';

export function NotesScreen(): ReactElement {
  const plan = useOpenPlan();
  const [filter, setFilter] = useState(EMPTY_NOTE_FILTER);
  const [grouping, setGrouping] = useState<NoteGrouping>('room');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const groups = listNoteGroups(plan, filter, grouping);

  return (
    <Screen>
      <ScreenHeader title="Notes" subtitle={formatNoteCounts(plan.notes)}>
        <Button
          label="Export"
          accessibilityLabel="Export notes"
          icon="share-outline"
          isCompact
          isDisabled={groups.length === 0}
          onPress={() => setIsExportOpen(true)}
        />
      </ScreenHeader>
      {plan.notes.length === 0 ? (
        <EmptyState
          icon="chatbox-outline"
          title="No notes yet"
          message="Choose Note in the plan's toolbar, then tap where you found something."
        />
      ) : (
        <NoteList
          groups={groups}
          grouping={grouping}
          header={
            <NoteListControls
              filter={filter}
              grouping={grouping}
              onFilterChange={setFilter}
              onGroupingChange={setGrouping}
            />
          }
          emptyState={
            <EmptyState
              icon="filter-outline"
              title="No matching notes"
              message="No note fits all of these filters."
            >
              <Button
                label="Clear filters"
                variant="tinted"
                onPress={() => setFilter(EMPTY_NOTE_FILTER)}
              />
            </EmptyState>
          }
        />
      )}
      {isExportOpen && (
        <NotesExportSheet
          filter={filter}
          grouping={grouping}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
