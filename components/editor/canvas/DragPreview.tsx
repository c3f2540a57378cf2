import { useEffect, useRef, type ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { DragSession } from '@/domain/editor/dragSession';
import { buildDragLayer } from '@/domain/editor/layers/buildDragLayer';
import type { Scene } from '@/domain/editor/layers/scene';
import { convertToScreen, type Viewport } from '@/domain/editor/viewport';
import type { Point } from '@/domain/geometry/point';
import { Magnifier } from './Magnifier';
import { SceneView } from './SceneView';

interface DragPreviewProps {
  scene: Scene;
  viewport: Viewport;
  session: DragSession;
  /** In plan millimetres. */
  pointer: Point;
}

/** The step is computed while rendering, so pointer moves that React batches cost nothing. */
export function DragPreview({ scene, viewport, session, pointer }: DragPreviewProps): ReactElement {
  const { system } = useServices();
  const { primitives, magnifiedView, snapCount } = buildDragLayer(scene, session, pointer);

  const previousSnapCountRef = useRef(snapCount);
  useEffect(() => {
    if (snapCount > previousSnapCountRef.current) system.playHaptic('snap');
    previousSnapCountRef.current = snapCount;
  }, [snapCount, system]);

  return (
    <>
      <SceneView scene={scene} primitives={primitives} />
      {magnifiedView && (
        <Magnifier view={magnifiedView} fingerPosition={convertToScreen(viewport, pointer)} />
      )}
    </>
  );
}
