import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getLevelBounds } from '@/domain/editor/contentBounds';
import type { DragSession } from '@/domain/editor/dragSession';
import { buildDragBackdrop, buildPlanLayer } from '@/domain/editor/layers/buildPlanLayer';
import { createScene } from '@/domain/editor/layers/scene';
import type { ToolRequest } from '@/domain/editor/tool';
import { OVERSCAN_PT, zoomViewport } from '@/domain/editor/viewport';
import { expandBounds, getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import { useAutoFit } from '@/hooks/canvas/useAutoFit';
import { useViewport } from '@/hooks/canvas/useViewport';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppSelector } from '@/store/hooks';
import { CanvasButtons } from './CanvasButtons';
import { fitBetweenControls } from './canvasLayout';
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
  bottomInset: number;
  onRequest: (request: ToolRequest) => void;
}

export function CanvasLayers({
  canvasBounds,
  bottomInset,
  onRequest,
}: CanvasLayersProps): ReactElement {
  const style = useAppTheme().isDark ? DARK_CANVAS_STYLE : LIGHT_CANVAS_STYLE;
  const plan = useOpenPlan();
  const levelId = useActiveLevel().id;
  const selection = useAppSelector((state) => state.editor.selection);
  const [session, setSession] = useState<DragSession | null>(null);

  const coveredHeightPt = Math.max(bottomInset, useSafeAreaInsets().bottom);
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
    controls.showViewport(zoomViewport(viewport, factor, getBoundsCenter(uncoveredBounds)));
  }

  // Only the first measurement of the panel fits again; later changes of height move nothing.
  const layoutKey = `${canvasBounds.maxX} ${bottomInset > 0}`;
  useAutoFit({ layoutKey, visibleBounds: touchScene.visibleBounds, fitBounds });

  const scene = createScene(levelId, style, viewport, expandBounds(canvasBounds, OVERSCAN_PT));
  const { primitives, regions } = session
    ? buildDragBackdrop(scene, session)
    : buildPlanLayer(scene, plan, selection);

  return (
    <>
      <ViewportTransform renderedViewport={viewport} liveViewport={controls.liveViewport}>
        <SceneView scene={scene} primitives={primitives} isFaded={session !== null} />
        {!session && <DraftView scene={scene} />}
      </ViewportTransform>
      <TouchLayer
        scene={touchScene}
        regions={regions}
        viewport={viewport}
        controls={controls}
        session={session}
        onSessionChange={setSession}
        onRequest={onRequest}
      />
      <ScaleBar
        units={plan.project.units}
        renderedViewport={viewport}
        liveViewport={controls.liveViewport}
        bottomInset={coveredHeightPt}
      />
      <ZoomButtons bottomInset={coveredHeightPt} onZoom={zoomAboutCenter} />
      {!session && <CanvasButtons onFit={() => fitBounds(getLevelBounds(plan, levelId))} />}
    </>
  );
}
