import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getLevelBounds } from '@/domain/editor/contentBounds';
import type { DragSession } from '@/domain/editor/dragSession';
import { getZoomCenter } from '@/domain/editor/getZoomCenter';
import { buildPlanLayer } from '@/domain/editor/layers/buildPlanLayer';
import { createScene } from '@/domain/editor/layers/scene';
import type { ToolRequest } from '@/domain/editor/tool';
import { convertToScreen, OVERSCAN_PT, zoomViewport } from '@/domain/editor/viewport';
import { expandBounds, type Bounds } from '@/domain/geometry/bounds';
import { useAutoFit } from '@/hooks/editor/canvas/useAutoFit';
import { useViewport } from '@/hooks/editor/canvas/useViewport';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppSelector } from '@/store/hooks';
import { CanvasButtons } from './CanvasButtons';
import { fitBetweenControls, hasSpaceForZoomButtons } from './canvasLayout';
import { DARK_CANVAS_STYLE, LIGHT_CANVAS_STYLE } from './canvasStyles';
import { DraftView } from './DraftView';
import { ScaleBar } from './ScaleBar';
import { SceneView } from './SceneView';
import { TouchLayer } from './TouchLayer';
import { ViewportTransform } from './ViewportTransform';
import { ZoomButtons } from './ZoomButtons';

interface CanvasLayersProps {
  /** The whole canvas, in points from its top left. */
  canvasBounds: Bounds;
  bottomInsetPt: number;
  onRequest: (request: ToolRequest) => void;
}

export function CanvasLayers({
  canvasBounds,
  bottomInsetPt,
  onRequest,
}: CanvasLayersProps): ReactElement {
  const style = useAppTheme().isDark ? DARK_CANVAS_STYLE : LIGHT_CANVAS_STYLE;
  const plan = useOpenPlan();
  const levelId = useActiveLevel().id;
  const selection = useAppSelector((state) => state.editor.selection);
  const [session, setSession] = useState<DragSession | null>(null);

  const coveredHeightPt = Math.max(bottomInsetPt, useSafeAreaInsets().bottom);
  const uncoveredBounds = { ...canvasBounds, maxY: canvasBounds.maxY - coveredHeightPt };
  const [viewport, controls] = useViewport(
    () => fitBetweenControls(getLevelBounds(plan, levelId), uncoveredBounds),
    canvasBounds,
  );
  const touchScene = createScene(levelId, style, viewport, uncoveredBounds);

  function fitBounds(planBounds: Bounds): void {
    controls.showViewport(fitBetweenControls(planBounds, uncoveredBounds));
  }

  function zoomAboutCenter(factor: number): void {
    const center = getZoomCenter({ plan, levelId, selection }, touchScene.visibleBounds);
    controls.showViewport(zoomViewport(viewport, factor, convertToScreen(viewport, center)));
  }

  // Only the first measurement of the panel fits again; later changes of height move nothing.
  const layoutKey = `${canvasBounds.maxX} ${bottomInsetPt > 0}`;
  useAutoFit({ layoutKey, visibleBounds: touchScene.visibleBounds, fitBounds });

  const scene = createScene(levelId, style, viewport, expandBounds(canvasBounds, OVERSCAN_PT));
  const { primitives, regions } = buildPlanLayer(scene, plan, selection);

  return (
    <>
      {/* A drag only fades the plan, so its start costs the same in a plan of any size. */}
      <View
        accessible
        role="img"
        aria-label="Floor plan"
        style={[styles.plan, session && styles.faded]}
      >
        <ViewportTransform renderedViewport={viewport} liveViewport={controls.liveViewport}>
          <SceneView scene={scene} primitives={primitives} />
          {!session && <DraftView scene={scene} />}
        </ViewportTransform>
      </View>
      <ScaleBar
        units={plan.project.units}
        renderedViewport={viewport}
        liveViewport={controls.liveViewport}
      />
      <TouchLayer
        scene={touchScene}
        regions={regions}
        viewport={viewport}
        controls={controls}
        session={session}
        onSessionChange={setSession}
        onRequest={onRequest}
      />
      {hasSpaceForZoomButtons(uncoveredBounds) && (
        <ZoomButtons bottomInsetPt={coveredHeightPt} onZoom={zoomAboutCenter} />
      )}
      <CanvasButtons
        isHidden={session !== null}
        onFit={() => fitBounds(getLevelBounds(plan, levelId))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plan: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  faded: { opacity: 0.45 },
});
