import type { Plan, Project } from './schema';

/** Returns plan as another project. Record ids are retained: they are local to a project. */
export function copyPlan(plan: Plan, fields: Pick<Project, 'id'> & Partial<Project>): Plan {
  const setProjectId = <T>(record: T): T => ({ ...record, projectId: fields.id });
  return {
    project: { ...plan.project, ...fields },
    rooms: plan.rooms.map(setProjectId),
    dimensions: plan.dimensions.map(setProjectId),
    openings: plan.openings,
    notes: plan.notes.map(setProjectId),
    quickMeasurements: plan.quickMeasurements.map(setProjectId),
  };
}
