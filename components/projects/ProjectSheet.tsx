import type { ReactElement } from 'react';
import { BackupMenuSheet } from './BackupMenuSheet';
import { BackupSheet } from './BackupSheet';
import { EditProjectSheet } from './EditProjectSheet';
import { NewProjectSheet } from './NewProjectSheet';
import { ProjectActionsSheet } from './ProjectActionsSheet';
import type { ProjectSheetProps, ProjectSheetRequest } from './ProjectSheetRequest';

interface RequestedSheetProps extends ProjectSheetProps {
  request: ProjectSheetRequest;
  onImport: () => void;
}

export function ProjectSheet({
  request,
  onImport,
  onOpenSheet,
  onClose,
}: RequestedSheetProps): ReactElement {
  switch (request.kind) {
    case 'menu':
      return <BackupMenuSheet onImport={onImport} onOpenSheet={onOpenSheet} onClose={onClose} />;
    case 'new':
      return <NewProjectSheet onClose={onClose} />;
    case 'actions':
      return (
        <ProjectActionsSheet entry={request.entry} onOpenSheet={onOpenSheet} onClose={onClose} />
      );
    case 'edit':
      return <EditProjectSheet project={request.project} onClose={onClose} />;
    case 'backup':
      return <BackupSheet entries={request.entries} onClose={onClose} />;
  }
}
