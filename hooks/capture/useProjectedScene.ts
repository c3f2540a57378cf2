import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ViewSize } from '@/domain/capture/overlay/projection';
import {
  projectScene,
  type ProjectedScene,
  type OverlayScene,
  type SceneEdge,
} from '@/domain/capture/overlay/scene';
import type { TrackedWorld } from '@/domain/capture/tracking/trackedWorld';
import type { ArTracker } from '@/services/capture/arTracker';

/** Digits that change faster than this are unreadable. */
const TEXT_UPDATE_INTERVAL_MS = 125;

export interface SceneSource {
  buildScene: (world: TrackedWorld) => OverlayScene;
  formatLength: (lengthMm: number) => string;
}

/** One entry for each edge of the scene; null is an edge without a label. */
interface SceneContent {
  markerCount: number;
  edgeLabels: (string | null)[];
  liveEdgeLabels: (string | null)[];
}

const EMPTY_GEOMETRY: ProjectedScene = { markers: [], edges: [], liveEdges: [] };
const EMPTY_CONTENT: SceneContent = { markerCount: 0, edgeLabels: [], liveEdgeLabels: [] };

function getContent(scene: OverlayScene, formatLength: SceneSource['formatLength']): SceneContent {
  const getLabel = ({ lengthMm }: SceneEdge): string | null =>
    lengthMm === null ? null : formatLength(lengthMm);
  return {
    markerCount: scene.markers.length,
    edgeLabels: scene.edges.map(getLabel),
    liveEdgeLabels: scene.liveEdges.map(getLabel),
  };
}

/**
 * geometry follows every frame without a React render. Text needs a layout pass, so content is
 * React state, which is set at a limited rate and only when it differs.
 */
export function useProjectedScene(
  tracker: ArTracker,
  { buildScene, formatLength }: SceneSource,
  viewSize: ViewSize,
): { geometry: SharedValue<ProjectedScene>; content: SceneContent } {
  const geometry = useSharedValue(EMPTY_GEOMETRY);
  const [content, setContent] = useState(EMPTY_CONTENT);

  useEffect(() => {
    let contentTimestampMs = -Infinity;
    let contentKey = '';

    function updateScene(): void {
      const world = tracker.getWorld();
      if (!world) return;
      const { timestampMs, trackingState, viewProjectionMatrix } = world.frame;
      const scene = buildScene(world);
      const isPoseValid = trackingState === 'normal';
      geometry.set(
        isPoseValid ? projectScene(scene, viewProjectionMatrix, viewSize) : EMPTY_GEOMETRY,
      );

      if (timestampMs - contentTimestampMs < TEXT_UPDATE_INTERVAL_MS) return;
      const nextContent = getContent(scene, formatLength);
      const nextContentKey = JSON.stringify(nextContent);
      if (nextContentKey !== contentKey) setContent(nextContent);
      contentTimestampMs = timestampMs;
      contentKey = nextContentKey;
    }

    updateScene();
    return tracker.subscribe(updateScene);
  }, [tracker, buildScene, formatLength, viewSize, geometry]);

  return { geometry, content };
}
