import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CompactTextScale } from '@/components/ui/CompactTextScale';
import { SPACING } from '@/config/theme';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { ProjectSelection } from '@/hooks/projects/useProjectSelection';
import { useContentPadding } from '@/hooks/useContentPadding';
import { isReadable } from '@/services/projects/projectSummary';

interface SelectionActionsProps {
  selection: ProjectSelection;
  onBackUp: () => void;
}

export function SelectionActions({ selection, onBackUp }: SelectionActionsProps): ReactElement {
  const { paddingHorizontal } = useContentPadding();
  const { confirmAndDeleteProjects } = useProjectActions();
  const { selectedEntries, exitSelectMode } = selection;

  async function deleteSelection(): Promise<void> {
    if (await confirmAndDeleteProjects(selectedEntries)) exitSelectMode();
  }

  return (
    <View style={[styles.bar, { paddingHorizontal }]}>
      <CompactTextScale>
        <Button
          label="Back up"
          icon="archive-outline"
          variant="tinted"
          isDisabled={!selectedEntries.some(isReadable)}
          onPress={onBackUp}
          style={styles.button}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructive"
          isDisabled={selectedEntries.length === 0}
          onPress={deleteSelection}
          style={styles.button}
        />
      </CompactTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
