import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HeaderTitle } from '@/components/ui/HeaderTitle';
import { IconButton } from '@/components/ui/IconButton';
import type { ProjectSelection } from '@/hooks/projects/useProjectSelection';
import type { ProjectListEntry } from '@/services/projects/projectSummary';
import { HeaderBar } from './HeaderBar';

interface SelectionHeaderProps {
  entries: ProjectListEntry[];
  selection: ProjectSelection;
}

export function SelectionHeader({ entries, selection }: SelectionHeaderProps): ReactElement {
  const selectedCount = selection.selectedEntries.length;
  const areAllSelected = selectedCount === entries.length;
  return (
    <HeaderBar>
      <IconButton
        icon="close"
        label="Cancel selection"
        variant="floating"
        onPress={selection.exitSelectMode}
      />
      <HeaderTitle title={`${selectedCount} selected`} />
      <Button
        label={areAllSelected ? 'Select none' : 'Select all'}
        variant="plain"
        isCompact
        onPress={() => selection.selectEntries(areAllSelected ? [] : entries)}
      />
    </HeaderBar>
  );
}
