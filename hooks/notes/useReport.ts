import { useCallback } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { layoutReport, type Report } from '@/domain/export/report/layoutReport';
import type { NoteFilter } from '@/domain/plan/notes/noteFilter';
import type { NoteGrouping } from '@/domain/plan/notes/noteGroups';
import { useAsyncResult, type AsyncResult } from '@/hooks/useAsyncResult';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { getPhotoPath } from '@/services/projects/projectPaths';

export function useReport(filter: NoteFilter, grouping: NoteGrouping): AsyncResult<Report> {
  const plan = useOpenPlan();
  const { loadFont, documentStore } = useServices();
  const loadReport = useCallback(
    () =>
      layoutReport({
        plan,
        filter,
        grouping,
        date: new Date(),
        loadFont,
        loadPhoto: (photoFileName) =>
          documentStore.readBytes(getPhotoPath(plan.project.id, photoFileName)).catch(() => null),
      }),
    [plan, filter, grouping, loadFont, documentStore],
  );
  return useAsyncResult(loadReport);
}
