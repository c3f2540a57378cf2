import { useState, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { AnchoredPoint } from '@/domain/capture/tracking/anchoredPoint';
import type { ArStatus, TrackedWorld } from '@/domain/capture/tracking/trackedWorld';
import { useShowToast } from '@/hooks/useShowToast';
import { createArTracker, type ArTracker } from '@/services/capture/arTracker';

export interface ArTracking {
  tracker: ArTracker;
  /** Changes on restart. */
  sessionId: string;
  status: ArStatus;
  canPlacePoint: boolean;
  /** True while placePoint is pending. Its applyPoint would overwrite an earlier state change. */
  isPlacingPoint: boolean;
  /** Anchors the aim, and calls applyPoint unless no point was placed. */
  placePoint: (applyPoint: (point: AnchoredPoint, world: TrackedWorld) => void) => Promise<void>;
  restartSession: () => void;
}

/** Renders the caller again only when a field of the result changes, not on each frame. */
export function useArTracking(): ArTracking {
  const { createId } = useServices();
  const showToast = useShowToast();
  const [tracker] = useState(createArTracker);
  const [sessionId, setSessionId] = useState(createId);
  const [isPlacingPoint, setIsPlacingPoint] = useState(false);
  const { subscribe, getWorld } = tracker;
  const status = useSyncExternalStore(subscribe, () => getWorld()?.status ?? 'notAvailable');
  const canPlacePoint = useSyncExternalStore(subscribe, () => Boolean(getWorld()?.aimPoint));

  return {
    tracker,
    sessionId,
    status,
    canPlacePoint,
    isPlacingPoint,
    async placePoint(applyPoint) {
      if (isPlacingPoint) return;
      setIsPlacingPoint(true);
      const point = await tracker.anchorAim().catch(() => {
        showToast("Couldn't place that point. Hold still and try again.");
        return null;
      });
      setIsPlacingPoint(false);
      const world = getWorld();
      if (point && world) applyPoint(point, world);
    },
    restartSession() {
      setIsPlacingPoint(false);
      setSessionId(createId());
    },
  };
}
