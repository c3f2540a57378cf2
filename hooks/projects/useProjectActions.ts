import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/contexts/ServicesContext';
import { updateProject } from '@/domain/plan/edits/updateProject';
import type { Project } from '@/domain/plan/schema';
import { useStartCapture } from '@/hooks/capture/useStartCapture';
import type { ProjectListEntry } from '@/services/projects/projectSummary';
import type { Confirmation } from '@/services/system/SystemService';
import { updateToolState } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';
import {
  createProject,
  deleteProjects,
  duplicateProject,
  editProject,
} from '@/store/projectThunks';

export type ProjectFields = Pick<Project, 'name' | 'units' | 'scaleDenominator' | 'paperSize'>;
export type StartMethod = 'camera' | 'draw';

interface ProjectActions {
  startProject: (fields: ProjectFields, method: StartMethod) => void;
  saveProjectFields: (projectId: string, fields: ProjectFields) => void;
  duplicateProject: (projectId: string) => Promise<void>;
  /** Resolves with false when the user cancels. */
  confirmAndDeleteProjects: (entries: ProjectListEntry[]) => Promise<boolean>;
}

function createDeleteConfirmation(entries: ProjectListEntry[]): Confirmation {
  const isSingle = entries.length === 1;
  return {
    title: isSingle ? `Delete “${entries[0].name}”?` : `Delete ${entries.length} projects?`,
    message: `${isSingle ? 'Its' : 'Their'} rooms, notes, photos and measurements will be deleted too. This can't be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

export function useProjectActions(): ProjectActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const startCapture = useStartCapture();

  function startProject(fields: ProjectFields, method: StartMethod): void {
    dispatch(createProject(fields));
    navigation.navigate('Editor');
    if (method === 'camera') startCapture();
    else dispatch(updateToolState({ activeTool: 'draw' }));
  }

  async function confirmAndDeleteProjects(entries: ProjectListEntry[]): Promise<boolean> {
    if (!(await system.requestConfirmation(createDeleteConfirmation(entries)))) return false;
    await dispatch(deleteProjects(entries.map(({ id }) => id)));
    return true;
  }

  return {
    startProject,
    saveProjectFields: (projectId, fields) =>
      void dispatch(editProject(projectId, (plan) => updateProject(plan, fields))),
    duplicateProject: (projectId) => dispatch(duplicateProject(projectId)),
    confirmAndDeleteProjects,
  };
}
