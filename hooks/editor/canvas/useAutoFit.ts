import { useEffect, useEffectEvent, useRef } from 'react';
import { getFocusBounds, getLevelBounds } from '@/domain/editor/contentBounds';
import { isPointInBounds, type Bounds } from '@/domain/geometry/bounds';
import type { Room } from '@/domain/plan/schema';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { clearFocusRequest } from '@/store/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

interface AutoFitOptions {
  /** The level is fitted again whenever this changes. */
  layoutKey: string;
  /** The part of the plan that is on screen and not covered. */
  visibleBounds: Bounds;
  fitBounds: (planBounds: Bounds) => void;
}

function getAddedRooms(rooms: Room[], previousRooms: Room[]): Room[] {
  if (rooms.length <= previousRooms.length) return [];
  const previousIds = new Set(previousRooms.map(({ id }) => id));
  return rooms.filter(({ id }) => !previousIds.has(id));
}

/** Fits after a level change, a first capture, an off-screen new room or a focus request. */
export function useAutoFit({ layoutKey, visibleBounds, fitBounds }: AutoFitOptions): void {
  const dispatch = useAppDispatch();
  const plan = useOpenPlan();
  const levelId = useActiveLevel().id;
  const focusRequest = useAppSelector((state) => state.editor.focusRequest);
  const previousRoomsRef = useRef(plan.rooms);

  const fitLevel = useEffectEvent(() => fitBounds(getLevelBounds(plan, levelId)));
  useEffect(() => fitLevel(), [levelId, layoutKey]);

  const isOffScreen = useEffectEvent(({ corners }: Room) =>
    corners.some((corner) => !isPointInBounds(corner, visibleBounds)),
  );
  useEffect(() => {
    const addedRooms = getAddedRooms(plan.rooms, previousRoomsRef.current);
    previousRoomsRef.current = plan.rooms;
    const isFirstCapture =
      addedRooms.length === plan.rooms.length && addedRooms.at(0)?.source === 'ar';
    if (isFirstCapture || addedRooms.some((room) => isOffScreen(room))) fitLevel();
  }, [plan.rooms]);

  // This effect is last, so that a focus request overrides the fit of a level change.
  const handleFocusRequest = useEffectEvent(() => {
    if (!focusRequest) return;
    fitBounds(getFocusBounds(plan, levelId, focusRequest));
    dispatch(clearFocusRequest());
  });
  useEffect(() => handleFocusRequest(), [focusRequest]);
}
