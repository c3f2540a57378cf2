import { DOUBLE_TAP_TIMEOUT_MS } from '@/config/theme';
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
  /**
   * Anchors the filtered aim. Resolves with null without an aim, for the second tap of a double
   * tap, and when the session ends before the anchor is added.
   */
  anchorAim(): Promise<AnchoredPoint | null>;
  /** Removes every anchor that none of points refers to. */
  retainAnchors(points: readonly AnchoredPoint[]): void;
}

export function createArTracker(): ArTracker {
  const listeners = new Set<() => void>();
  const anchorIds = new Set<string>();
  let session: ArSession | null = null;
  let world: TrackedWorld | null = null;
  let tapTimestampMs = -Infinity;

  function setWorld(nextWorld: TrackedWorld | null): void {
    world = nextWorld;
    for (const listener of listeners) listener();
  }

  return {
    attachSession(nextSession) {
      session = nextSession;
      tapTimestampMs = -Infinity;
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
      if (!session || !world) return null;
      const sample = getMedianSample(world.aimSamples);
      // Hand jitter would otherwise turn the second tap of a double tap into a separate point.
      if (!sample || world.frame.timestampMs - tapTimestampMs < DOUBLE_TAP_TIMEOUT_MS) return null;
      tapTimestampMs = world.frame.timestampMs;

      const anchoringSession = session;
      const anchorId = await anchoringSession.addAnchor(sample.hitPoint);
      if (session !== anchoringSession) return null;
      anchorIds.add(anchorId);
      return { ...sample, anchorId };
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
