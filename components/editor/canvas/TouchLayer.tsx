import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Region } from '@/domain/drawing/drawing';
import type { DragSession } from '@/domain/editor/dragSession';
import type { Scene } from '@/domain/editor/layers/scene';
import type { ToolRequest } from '@/domain/editor/tool';
import type { Viewport } from '@/domain/editor/viewport';
import type { Point } from '@/domain/geometry/point';
import { useCanvasGesture } from '@/hooks/editor/canvas/useCanvasGesture';
import { usePointerHandlers } from '@/hooks/editor/canvas/usePointerHandlers';
import type { ViewportControls } from '@/hooks/editor/canvas/useViewport';
import { DragPreview } from './DragPreview';

interface TouchLayerProps {
  scene: Scene;
  regions: readonly Region[];
  viewport: Viewport;
  controls: ViewportControls;
  session: DragSession | null;
  onSessionChange: (session: DragSession | null) => void;
  onRequest: (request: ToolRequest) => void;
}

/** Holds the pointer position, so that a drag step renders nothing outside this layer. */
export function TouchLayer({
  scene,
  regions,
  viewport,
  controls,
  session,
  onSessionChange,
  onRequest,
}: TouchLayerProps): ReactElement {
  const [pointer, setPointer] = useState<Point | null>(null);
  const handlers = usePointerHandlers({
    view: { mmPerPt: scene.mmPerPt, visibleBounds: scene.visibleBounds, regions },
    onRequest,
    onSessionChange,
    onPointerMove: setPointer,
  });
  const gesture = useCanvasGesture(controls, handlers);
  // The preview is not a child, because GestureDetector reconfigures its gestures on each render.
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {session && pointer && (
        <DragPreview scene={scene} viewport={viewport} session={session} pointer={pointer} />
      )}
    </>
  );
}
