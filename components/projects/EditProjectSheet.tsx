import type { ReactElement } from 'react';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { ProjectSummary } from '@/services/projects/projectSummary';
import { ProjectFormSheet } from './ProjectFormSheet';

interface EditProjectSheetProps {
  project: ProjectSummary;
  onClose: () => void;
}

export function EditProjectSheet({ project, onClose }: EditProjectSheetProps): ReactElement {
  const { saveProjectFields } = useProjectActions();
  const { id, name, units, scaleDenominator, paperSize } = project;
  return (
    <ProjectFormSheet
      title="Edit Project"
      initialFields={{ name, units, scaleDenominator, paperSize }}
      onSave={(fields) => saveProjectFields(id, fields)}
      onClose={onClose}
    />
  );
}
