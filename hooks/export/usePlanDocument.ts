import { useCallback } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { ExportOptions } from '@/domain/export/exportOptions';
import {
  layoutModelDocument,
  layoutPaperDocument,
  type PlanDocument,
} from '@/domain/export/planDocument';
import type { Plan } from '@/domain/plan/schema';
import { useAsyncResult, type AsyncResult } from '@/hooks/useAsyncResult';

/** Lays the document out again whenever the identity of an argument changes. */
export function usePlanDocument(
  plan: Plan,
  options: ExportOptions,
  hasPaper: boolean,
): AsyncResult<PlanDocument> {
  const { loadFont } = useServices();
  const layoutDocument = useCallback(
    () =>
      hasPaper
        ? layoutPaperDocument(plan, options, loadFont, new Date())
        : layoutModelDocument(plan, options, loadFont),
    [plan, options, hasPaper, loadFont],
  );
  return useAsyncResult(layoutDocument);
}
