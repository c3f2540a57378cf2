import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { Choice } from '@/components/ui/Choice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/config/theme';
import { listAssignees, type NoteFilter } from '@/domain/plan/notes/noteFilter';
import type { NoteGrouping } from '@/domain/plan/notes/noteGroups';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { FilterChip } from './FilterChip';
import { CATEGORY_CHOICES, STATUS_CHOICES } from './noteChoices';

const GROUPING_CHOICES: Choice<NoteGrouping>[] = [
  { value: 'room', label: 'By room' },
  { value: 'day', label: 'By day' },
];

interface NoteListControlsProps {
  filter: NoteFilter;
  grouping: NoteGrouping;
  onFilterChange: (filter: NoteFilter) => void;
  onGroupingChange: (grouping: NoteGrouping) => void;
}

export function NoteListControls({
  filter,
  grouping,
  onFilterChange,
  onGroupingChange,
}: NoteListControlsProps): ReactElement {
  const assigneeChoices = [
    ...listAssignees(useOpenPlan().notes).map((assignee) => ({ value: assignee, label: assignee })),
    { value: '', label: 'Unassigned' },
  ];
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Grouping"
        choices={GROUPING_CHOICES}
        value={grouping}
        onChange={onGroupingChange}
      />
      <View style={styles.filters}>
        <FilterChip
          title="Status"
          choices={STATUS_CHOICES}
          value={filter.status}
          onChange={(status) => onFilterChange({ ...filter, status })}
        />
        <FilterChip
          title="Category"
          choices={CATEGORY_CHOICES}
          value={filter.category}
          onChange={(category) => onFilterChange({ ...filter, category })}
        />
        <FilterChip
          title="Assignee"
          choices={assigneeChoices}
          value={filter.assignee}
          onChange={(assignee) => onFilterChange({ ...filter, assignee })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm, gap: SPACING.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
