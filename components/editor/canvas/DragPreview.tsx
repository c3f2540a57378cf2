import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

/**
 * The step is computed while rendering. React Native runs all pending pointer events before a
 * render, so a slow device skips steps instead of queueing them.
 */
export function DragPreview({ scene, viewport, session, pointer }: DragPreviewProps): ReactElement {
  const { system } = useServices();
  const { magnifiedView, snapCount, ...content } = buildDragLayer(scene, session, pointer);
  const { minX, minY } = content.scene.visibleBounds;
  const { x: left, y: top } = convertToScreen(viewport, { x: minX, y: minY });

  const previousSnapCountRef = useRef(snapCount);
  useEffect(() => {
    if (snapCount > previousSnapCountRef.current) system.playHaptic('snap');
    previousSnapCountRef.current = snapCount;
  }, [snapCount, system]);

  return (
    <View style={styles.preview}>
      <View style={[styles.content, { left, top }]}>
        <SceneView {...content} />
      </View>
      {magnifiedView && (
        <Magnifier view={magnifiedView} pointerPosition={convertToScreen(viewport, pointer)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  content: { position: 'absolute' },
});
