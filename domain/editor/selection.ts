import type { ElementRef } from '@/domain/plan/elementRef';
import type { Dimension, Plan, Room } from '@/domain/plan/schema';

/** For a corner or an edge, id is that of its room. */
export type Selection =
  | ElementRef
  | { kind: 'corner'; id: string; cornerIndex: number }
  | { kind: 'edge'; id: string; edgeIndex: number };

export interface SelectionContext {
  plan: Plan;
  levelId: string;
  selection: Selection | null;
}

/** Returns the record that selection names; for a corner or an edge, its room. */
export function getSelectedElement(selection: Selection | null): ElementRef | null {
  if (selection?.kind === 'corner' || selection?.kind === 'edge') {
    return { kind: 'room', id: selection.id };
  }
  return selection;
}

export function findSelectedRoom({ plan, levelId, selection }: SelectionContext): Room | undefined {
  const element = getSelectedElement(selection);
  if (element?.kind !== 'room') return undefined;
  return plan.rooms.find((room) => room.id === element.id && room.levelId === levelId);
}

export function findSelectedDimension({
  plan,
  levelId,
  selection,
}: SelectionContext): Dimension | undefined {
  if (selection?.kind !== 'dimension') return undefined;
  return plan.dimensions.find(
    (dimension) => dimension.id === selection.id && dimension.levelId === levelId,
  );
}
