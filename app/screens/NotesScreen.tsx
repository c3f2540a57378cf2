import { useState, type ReactElement } from 'react';
import { NoteList } from '@/components/notes/NoteList';
import { NoteListControls } from '@/components/notes/NoteListControls';
import { NotesExportSheet } from '@/components/notes/NotesExportSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { formatNoteCounts } from '@/domain/plan/notes/noteEntries';
import { EMPTY_NOTE_FILTER } from '@/domain/plan/notes/noteFilter';
import { listNoteGroups } from '@/domain/plan/notes/noteGroups';
import { useNoteActions } from '@/hooks/notes/useNoteActions';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateNoteFilter } from '@/store/noteListSlice';

export function NotesScreen(): ReactElement {
  const plan = useOpenPlan();
  const dispatch = useAppDispatch();
  const { filter, grouping } = useAppSelector((state) => state.noteList);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { startNote } = useNoteActions();
  const isEmpty = plan.notes.length === 0;
  const groups = listNoteGroups(plan, filter, grouping);

  return (
    <Screen>
      <ScreenHeader title="Notes" subtitle={isEmpty ? undefined : formatNoteCounts(plan.notes)}>
        <Button
          label="Export"
          accessibilityLabel="Export notes"
          icon="share-outline"
          isCompact
          isDisabled={groups.length === 0}
          onPress={() => setIsExportOpen(true)}
        />
      </ScreenHeader>
      {isEmpty ? (
        <ScrollContent>
          <EmptyState
            icon="chatbox-outline"
            title="No notes yet"
            message="Pin defects, punch items and progress to the plan, with photos."
          >
            <Button label="Add a note" icon="add" onPress={startNote} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <NoteList
          groups={groups}
          grouping={grouping}
          header={<NoteListControls />}
          emptyState={
            <EmptyState
              icon="filter-outline"
              title="No matching notes"
              message="No note fits all of these filters."
            >
              <Button
                label="Clear filters"
                variant="tinted"
                onPress={() => dispatch(updateNoteFilter(EMPTY_NOTE_FILTER))}
              />
            </EmptyState>
          }
        />
      )}
      {isExportOpen && <NotesExportSheet onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}
