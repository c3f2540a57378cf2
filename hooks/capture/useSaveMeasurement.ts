import { useServices } from '@/contexts/ServicesContext';
import { addQuickMeasurement } from '@/domain/plan/edits/quickMeasurements';
import type { Project, QuickMeasurement } from '@/domain/plan/schema';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/store/hooks';
import { createProject, editProject } from '@/store/projectThunks';

export type LabelledMeasurement = Pick<QuickMeasurement, 'label' | 'kind' | 'lengthMm'>;

/** Without an id, a project is created with this name and these units. */
type TargetProject = Pick<Project, 'name' | 'units'> & { id?: string };

/** The result resolves with false, after showing a toast, when the project cannot be opened. */
export function useSaveMeasurement(): (
  measurement: LabelledMeasurement,
  project: TargetProject,
) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const showToast = useShowToast();

  return async (measurement, { id, name, units }) => {
    const projectId = id ?? dispatch(createProject({ name, units }));
    const fields = { ...measurement, id: createId(), createdAt: new Date().toISOString() };
    const isSaved = await dispatch(
      editProject(projectId, (plan) => addQuickMeasurement(plan, fields)),
    );
    if (isSaved) showToast(`Saved to ${name}`);
    return isSaved;
  };
}
