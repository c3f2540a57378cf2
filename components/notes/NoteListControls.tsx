import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { Choice } from '@/components/ui/choices';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/theme';
import { listAssignees } from '@/domain/plan/notes/noteFilter';
import type { NoteGrouping } from '@/domain/plan/notes/noteGroups';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setNoteGrouping, updateNoteFilter } from '@/store/noteListSlice';
import { FilterChip } from './FilterChip';
import { CATEGORY_CHOICES, STATUS_CHOICES } from './noteChoices';

const GROUPING_CHOICES: Choice<NoteGrouping>[] = [
  { value: 'room', label: 'By room' },
  { value: 'day', label: 'By day' },
];

export function NoteListControls(): ReactElement {
  const dispatch = useAppDispatch();
  const { filter, grouping } = useAppSelector((state) => state.noteList);
  // The selected assignee remains a choice after its last note has been reassigned or deleted.
  const assignees = new Set(listAssignees(useOpenPlan().notes));
  if (filter.assignee) assignees.add(filter.assignee);
  const assigneeChoices = [
    ...[...assignees].map((assignee) => ({ value: assignee, label: assignee })),
    { value: '', label: 'Unassigned' },
  ];
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Grouping"
        choices={GROUPING_CHOICES}
        value={grouping}
        onChange={(value) => dispatch(setNoteGrouping(value))}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        <FilterChip
          title="Status"
          choices={STATUS_CHOICES}
          value={filter.status}
          onChange={(status) => dispatch(updateNoteFilter({ status }))}
        />
        <FilterChip
          title="Category"
          choices={CATEGORY_CHOICES}
          value={filter.category}
          onChange={(category) => dispatch(updateNoteFilter({ category }))}
        />
        <FilterChip
          title="Assignee"
          choices={assigneeChoices}
          value={filter.assignee}
          onChange={(assignee) => dispatch(updateNoteFilter({ assignee }))}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm, gap: SPACING.sm },
  filters: { gap: SPACING.sm },
});
