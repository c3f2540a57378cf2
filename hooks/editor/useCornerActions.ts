import { useServices } from '@/contexts/ServicesContext';
import { getMidpoint } from '@/domain/geometry/point';
import { getEdge } from '@/domain/geometry/polygon';
import { deleteCorner, insertCorner } from '@/domain/plan/edits/corners';
import type { Room } from '@/domain/plan/schema';
import { useEditPlan } from '@/hooks/useOpenPlan';
import { setSelection } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';

/** Each action returns false when its edit is rejected. */
interface CornerActions {
  /** Inserts a corner at the midpoint of the edge, and selects it. */
  splitEdge: (edgeIndex: number) => boolean;
  /** Selects the room, because cornerIndex then refers to another corner. */
  removeCorner: (cornerIndex: number) => boolean;
}

export function useCornerActions({ id: roomId, corners }: Room): CornerActions {
  const editPlan = useEditPlan();
  const dispatch = useAppDispatch();
  const { createId } = useServices();

  function splitEdge(edgeIndex: number): boolean {
    const { start, end } = getEdge(corners, edgeIndex);
    const corner = { roomId, edgeIndex, position: getMidpoint(start, end) };
    if (!editPlan((plan) => insertCorner(plan, corner, createId))) return false;
    dispatch(setSelection({ kind: 'corner', id: roomId, cornerIndex: edgeIndex + 1 }));
    return true;
  }

  function removeCorner(cornerIndex: number): boolean {
    if (!editPlan((plan) => deleteCorner(plan, { roomId, cornerIndex }))) return false;
    dispatch(setSelection({ kind: 'room', id: roomId }));
    return true;
  }

  return { splitEdge, removeCorner };
}
