import { useServices } from '@/contexts/ServicesContext';
import type { SavedRoom } from '@/domain/capture/room/savedRoom';
import { findLevelIndex } from '@/domain/capture/room/storeys';
import { addLevel } from '@/domain/plan/edits/levels';
import { useActiveLevel, useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppStore } from '@/store/hooks';
import { setActiveLevel, selectActiveLevel } from '@/store/openProjectSlice';

/** The result activates the level whose floor is at floorHeightM, adding any levels up to it. */
export function useLevelSwitch(savedRooms: readonly SavedRoom[]): (floorHeightM: number) => void {
  const store = useAppStore();
  const { createId } = useServices();
  const editPlan = useEditPlan();
  const showToast = useShowToast();
  const levelIds = useOpenPlan().project.levels.map(({ id }) => id);
  const activeLevelId = useActiveLevel().id;

  return (floorHeightM) => {
    const levelIndex = findLevelIndex(floorHeightM, savedRooms, levelIds);
    if (levelIndex === null || levelIds[levelIndex] === activeLevelId) return;

    const position = levelIndex < 0 ? 'below' : 'above';
    const missingLevelCount = Math.max(0, -levelIndex, levelIndex + 1 - levelIds.length);
    const newLevelIds = Array.from({ length: missingLevelCount }, () => createId());
    editPlan((plan) =>
      newLevelIds.reduce((result, id) => addLevel(result, { id, position }), plan),
    );
    store.dispatch(setActiveLevel(newLevelIds.at(-1) ?? levelIds[levelIndex]));
    showToast(`Now capturing on ${selectActiveLevel(store.getState()).name}`);
  };
}
