import type { ReactElement } from 'react';
import { BackupMenuSheet } from './BackupMenuSheet';
import { BackupSheet } from './BackupSheet';
import { EditProjectSheet } from './EditProjectSheet';
import { NewProjectSheet } from './NewProjectSheet';
import { ProjectActionsSheet } from './ProjectActionsSheet';
import type { ProjectSheetRequest } from './ProjectSheetRequest';

interface ProjectSheetProps {
  request: ProjectSheetRequest;
  /** Called with the sheet that replaces this one, or with null to close it. */
  onChange: (request: ProjectSheetRequest | null) => void;
  onImport: () => void;
}

export function ProjectSheet({ request, onChange, onImport }: ProjectSheetProps): ReactElement {
  const onClose = (): void => onChange(null);

  switch (request.kind) {
    case 'menu':
      return <BackupMenuSheet onImport={onImport} onOpenSheet={onChange} onClose={onClose} />;
    case 'new':
      return <NewProjectSheet onClose={onClose} />;
    case 'actions':
      return <ProjectActionsSheet entry={request.entry} onOpenSheet={onChange} onClose={onClose} />;
    case 'edit':
      return <EditProjectSheet project={request.project} onClose={onClose} />;
    case 'backup':
      return <BackupSheet entries={request.entries} onClose={onClose} />;
  }
}
