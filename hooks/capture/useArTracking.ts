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
  /** Anchors the aim. Resolves with null when no point was placed. */
  placePoint: () => Promise<{ point: AnchoredPoint; world: TrackedWorld } | null>;
  restartSession: () => void;
}

/** Renders the caller again only when status or canPlacePoint changes, not on each frame. */
export function useArTracking(): ArTracking {
  const { createId } = useServices();
  const showToast = useShowToast();
  const [tracker] = useState(createArTracker);
  const [sessionId, setSessionId] = useState(createId);
  const { subscribe, getWorld } = tracker;
  const status = useSyncExternalStore(subscribe, () => getWorld()?.status ?? 'notAvailable');
  const canPlacePoint = useSyncExternalStore(subscribe, () => Boolean(getWorld()?.aimPoint));

  return {
    tracker,
    sessionId,
    status,
    canPlacePoint,
    async placePoint() {
      const point = await tracker.anchorAim().catch(() => {
        showToast("Couldn't place that point. Hold still and try again.");
        return null;
      });
      const world = getWorld();
      return point && world && { point, world };
    },
    restartSession: () => setSessionId(createId()),
  };
}
