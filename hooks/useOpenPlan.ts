import type { PlanEdit } from '@/domain/plan/edit';
import type { Level, Plan } from '@/domain/plan/schema';
import { formatLength } from '@/domain/units/formatLength';
import { editPlan } from '@/store/editThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveLevel, selectOpenPlan } from '@/store/openProjectSlice';

export function useOpenPlan(): Plan {
  return useAppSelector(selectOpenPlan);
}

export function useActiveLevel(): Level {
  return useAppSelector(selectActiveLevel);
}

/** Each call of the result is one undo step. It returns false when edit is rejected. */
export function useEditPlan(): (edit: PlanEdit) => boolean {
  const dispatch = useAppDispatch();
  return (edit) => dispatch(editPlan(edit));
}

/** Formats with the open project's units and rounding. */
export function useLengthFormatter(): (lengthMm: number) => string {
  const { units, roundingIncrementMm } = useOpenPlan().project;
  return (lengthMm) => formatLength(lengthMm, units, roundingIncrementMm);
}
