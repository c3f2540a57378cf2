import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { isReadable, type ProjectListEntry } from '@/services/projects/projectSummary';
import { UNREADABLE_MESSAGES } from '@/store/errorMessages';
import type { ProjectMenuProps } from './ProjectSheetRequest';

interface ProjectActionsSheetProps extends ProjectMenuProps {
  entry: ProjectListEntry;
}

export function ProjectActionsSheet({
  entry,
  onOpenSheet,
  onClose,
}: ProjectActionsSheetProps): ReactElement {
  const { duplicateProject, confirmAndDeleteProjects } = useProjectActions();
  const canRead = isReadable(entry);

  function duplicateEntry(): void {
    onClose();
    void duplicateProject(entry.id);
  }

  async function deleteEntry(): Promise<void> {
    if (await confirmAndDeleteProjects([entry])) onClose();
  }

  return (
    <Sheet title={entry.name} onClose={onClose}>
      {!canRead && (
        <Notice
          severity="warning"
          title={UNREADABLE_MESSAGES[entry.reason]}
          message="It stays on this device, unchanged, unless you delete it."
        />
      )}
      <RowGroup>
        {canRead && (
          <ListRow
            title="Rename or edit"
            icon="create"
            onPress={() => onOpenSheet({ kind: 'edit', project: entry })}
          />
        )}
        {canRead && (
          <ListRow
            title="Duplicate"
            icon="copy"
            iconColor="purple"
            accessory={null}
            onPress={duplicateEntry}
          />
        )}
        {canRead && (
          <ListRow
            title="Back up"
            icon="archive"
            iconColor="green"
            onPress={() => onOpenSheet({ kind: 'backup', entries: [entry] })}
          />
        )}
        <ListRow title="Delete" icon="trash" isDestructive onPress={deleteEntry} />
      </RowGroup>
    </Sheet>
  );
}
