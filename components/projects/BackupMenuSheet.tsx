import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { isReadable } from '@/services/projects/projectSummary';
import { useAppSelector } from '@/store/hooks';
import { selectIsListLoaded, selectProjectEntries } from '@/store/projectListSlice';
import type { ProjectMenuProps } from './ProjectSheetRequest';

interface BackupMenuSheetProps extends ProjectMenuProps {
  onImport: () => void;
}

export function BackupMenuSheet({
  onImport,
  onOpenSheet,
  onClose,
}: BackupMenuSheetProps): ReactElement {
  const entries = useAppSelector(selectProjectEntries);
  const isListComplete = useAppSelector(selectIsListLoaded);

  function startImport(): void {
    onClose();
    onImport();
  }

  return (
    <Sheet title="Backup and transfer" onClose={onClose}>
      <Typography color="secondaryForeground">
        Your projects are stored on this device. Keep a backup somewhere else, or use one to move
        them to another device.
      </Typography>
      <RowGroup>
        {isListComplete && entries.some(isReadable) && (
          <ListRow
            title="Back up all projects"
            icon="archive"
            iconColor="green"
            onPress={() => onOpenSheet({ kind: 'backup', entries })}
          />
        )}
        <ListRow
          title="Import backup"
          subtitle="Never replaces a project"
          icon="download"
          onPress={startImport}
        />
      </RowGroup>
    </Sheet>
  );
}
