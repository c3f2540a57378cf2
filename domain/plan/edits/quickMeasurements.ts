import { applyChanges, removeRecords, updateRecord } from '../recordLists';
import type { Plan, QuickMeasurement } from '../schema';

export function addQuickMeasurement(plan: Plan, fields: Omit<QuickMeasurement, 'projectId'>): Plan {
  const measurement = { ...fields, projectId: plan.project.id };
  return { ...plan, quickMeasurements: [...plan.quickMeasurements, measurement] };
}

export function renameQuickMeasurement(plan: Plan, measurementId: string, label: string): Plan {
  const quickMeasurements = updateRecord(plan.quickMeasurements, measurementId, { label });
  return applyChanges(plan, { quickMeasurements });
}

export function deleteQuickMeasurement(plan: Plan, measurementId: string): Plan {
  const quickMeasurements = removeRecords(plan.quickMeasurements, ({ id }) => id === measurementId);
  return applyChanges(plan, { quickMeasurements });
}
