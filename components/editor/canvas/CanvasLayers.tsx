import { useState, type ReactElement } from 'react';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getLevelBounds } from '@/domain/editor/contentBounds';
import type { DragSession } from '@/domain/editor/dragSession';
import { buildPlanLayer } from '@/domain/editor/layers/buildPlanLayer';
import { createScene } from '@/domain/editor/layers/scene';
import type { ToolRequest } from '@/domain/editor/tool';
import { fitViewport, OVERSCAN_PT, type Viewport } from '@/domain/editor/viewport';
import { expandBounds, type Bounds } from '@/domain/geometry/bounds';
import { useAutoFit } from '@/hooks/canvas/useAutoFit';
import { useViewport } from '@/hooks/canvas/useViewport';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppSelector } from '@/store/hooks';
import { BUTTON_COLUMN_WIDTH_PT, CanvasButtons } from './CanvasButtons';
import { DARK_CANVAS_STYLE, LIGHT_CANVAS_STYLE } from './canvasStyles';
import { DraftView } from './DraftView';
import { ScaleBar } from './ScaleBar';
import { SceneView } from './SceneView';
import { TouchLayer } from './TouchLayer';
import { ViewportTransform } from './ViewportTransform';

/** Space around a fitted plan for its outer dimensions and the rotation handle. */
const FIT_MARGIN_PT = 42;
const SCALE_BAR_HEIGHT_PT = 20;

interface CanvasLayersProps {
  /** The whole canvas, in points from its top left. */
  canvasBounds: Bounds;
  bottomInset: number;
  onRequest: (request: ToolRequest) => void;
}

function fitBesideControls(planBounds: Bounds, uncoveredBounds: Bounds): Viewport {
  const freeBounds = {
    ...uncoveredBounds,
    maxX: uncoveredBounds.maxX - BUTTON_COLUMN_WIDTH_PT,
    maxY: uncoveredBounds.maxY - SCALE_BAR_HEIGHT_PT,
  };
  return fitViewport(planBounds, expandBounds(freeBounds, -FIT_MARGIN_PT));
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

  const uncoveredBounds = { ...canvasBounds, maxY: canvasBounds.maxY - bottomInset };
  const [viewport, controls] = useViewport(
    () => fitBesideControls(getLevelBounds(plan, levelId), uncoveredBounds),
    canvasBounds,
  );
  const touchScene = createScene(levelId, style, viewport, uncoveredBounds);

  function fitBounds(planBounds: Bounds): void {
    controls.showViewport(fitBesideControls(planBounds, uncoveredBounds));
  }

  // Only the first measurement of the panel fits again; later changes of height move nothing.
  const layoutKey = `${canvasBounds.maxX} ${bottomInset > 0}`;
  useAutoFit({ layoutKey, visibleBounds: touchScene.visibleBounds, fitBounds });

  const scene = createScene(levelId, style, viewport, expandBounds(canvasBounds, OVERSCAN_PT));
  const { primitives, regions } = session
    ? buildPlanLayer(scene, session.rest, null)
    : buildPlanLayer(scene, plan, selection);

  return (
    <>
      <ViewportTransform renderedViewport={viewport} liveViewport={controls.liveViewport}>
        <SceneView scene={scene} primitives={primitives} />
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
        bottomInset={bottomInset}
      />
      {!session && <CanvasButtons onFit={() => fitBounds(getLevelBounds(plan, levelId))} />}
    </>
  );
}
