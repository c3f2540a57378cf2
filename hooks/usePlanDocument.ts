import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { ExportOptions } from '@/domain/export/exportOptions';
import {
  layoutModelDocument,
  layoutPaperDocument,
  type PlanDocument,
} from '@/domain/export/planDocument';
import type { Plan } from '@/domain/plan/schema';

interface LayoutResult {
  plan: Plan;
  options: ExportOptions;
  hasPaper: boolean;
  /** Null when the layout failed. */
  document: PlanDocument | null;
}

interface PlanDocumentState {
  status: 'loading' | 'ready' | 'failed';
  /** While loading, this is the previous document, so that the preview does not flicker. */
  document: PlanDocument | null;
}

/** Lays the document out again whenever the identity of an argument changes. */
export function usePlanDocument(
  plan: Plan,
  options: ExportOptions,
  hasPaper: boolean,
): PlanDocumentState {
  const { loadFont } = useServices();
  const [result, setResult] = useState<LayoutResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const layoutDocument = hasPaper ? layoutPaperDocument : layoutModelDocument;
    void layoutDocument(plan, options, loadFont, new Date())
      .catch(() => null)
      .then((document) => {
        if (isCurrent) setResult({ plan, options, hasPaper, document });
      });
    return () => {
      isCurrent = false;
    };
  }, [plan, options, hasPaper, loadFont]);

  const document = result?.document ?? null;
  if (result?.plan !== plan || result.options !== options || result.hasPaper !== hasPaper) {
    return { status: 'loading', document };
  }
  return { status: document ? 'ready' : 'failed', document };
}
