import type { ArFrame } from '@/domain/capture/arFrame';
import { getMedianSample } from '@/domain/capture/tracking/aimFilter';
import type { AnchoredPoint } from '@/domain/capture/tracking/anchoredPoint';
import {
  suspendWorld,
  trackFrame,
  type AimPolicy,
  type TrackedWorld,
} from '@/domain/capture/tracking/trackedWorld';
import type { ArSession } from '@/services/ar/ArService';

/** Receives a session's frames outside React and Redux, and manages its anchors. */
export interface ArTracker {
  /** The ref callback of the ArView. Every session starts a new world. */
  attachSession(session: ArSession | null): void;
  handleFrame(frame: ArFrame, policy: AimPolicy): void;
  /** Call when the session pauses or fails, because no frame reports that. */
  suspendTracking(): void;
  getWorld(): TrackedWorld | null;
  /** Calls listener after each frame. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Anchors the filtered aim. Resolves with null without an aim, or while a call is pending. */
  anchorAim(): Promise<AnchoredPoint | null>;
  /** Removes every anchor that none of points refers to. */
  retainAnchors(points: readonly AnchoredPoint[]): void;
}

export function createArTracker(): ArTracker {
  const listeners = new Set<() => void>();
  const anchorIds = new Set<string>();
  let session: ArSession | null = null;
  let world: TrackedWorld | null = null;
  let isAnchorPending = false;

  function setWorld(nextWorld: TrackedWorld | null): void {
    world = nextWorld;
    for (const listener of listeners) listener();
  }

  return {
    attachSession(nextSession) {
      session = nextSession;
      isAnchorPending = false;
      anchorIds.clear();
      setWorld(null);
    },

    handleFrame: (frame, policy) => setWorld(trackFrame(world, frame, policy)),

    suspendTracking: () => setWorld(world && suspendWorld(world)),

    getWorld: () => world,

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async anchorAim() {
      const sample = world && getMedianSample(world.aimSamples);
      if (!session || !sample || isAnchorPending) return null;
      isAnchorPending = true;
      try {
        const anchorId = await session.addAnchor(sample.hitPoint);
        anchorIds.add(anchorId);
        return { ...sample, anchorId };
      } finally {
        isAnchorPending = false;
      }
    },

    retainAnchors(points) {
      const retainedIds = new Set(points.map(({ anchorId }) => anchorId));
      for (const anchorId of anchorIds) {
        if (retainedIds.has(anchorId)) continue;
        anchorIds.delete(anchorId);
        // An anchor that cannot be removed is harmless, and is released with its session.
        session?.removeAnchor(anchorId).catch(() => undefined);
      }
    },
  };
}
