import { deleteElement } from '@/domain/plan/edits/deleteElement';
import type { ElementRef } from '@/domain/plan/elementRef';
import { useEditPlan } from '@/hooks/useOpenPlan';
import { useShowToast } from '@/hooks/useShowToast';

/** The result asks for no confirmation, because a deletion can be undone. */
export function useDeleteElement(): (element: ElementRef, displayName: string) => void {
  const editPlan = useEditPlan();
  const showToast = useShowToast();
  return (element, displayName) => {
    editPlan((plan) => deleteElement(plan, element));
    showToast(`${displayName} deleted`);
  };
}
