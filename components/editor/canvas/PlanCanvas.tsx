import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ToolRequest } from '@/domain/editor/tool';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import type { ElementRef } from '@/domain/plan/elementRef';
import { useDraftGuard } from '@/hooks/editor/useDraftGuard';
import { useShowToast } from '@/hooks/useShowToast';
import { CanvasLayers } from './CanvasLayers';

interface PlanCanvasProps {
  /** The height, in points, of the lower part of the canvas that a panel covers. */
  bottomInsetPt: number;
  onEditLength: (edge: { roomId: string; edgeIndex: number }) => void;
  onOpenProperties: (element: ElementRef) => void;
  onCreateNote: (position: Point) => void;
}

/** The active level of the open plan, edited by touch with the active tool. */
export function PlanCanvas({
  bottomInsetPt,
  onEditLength,
  onOpenProperties,
  onCreateNote,
}: PlanCanvasProps): ReactElement {
  const { colors } = useAppTheme();
  const showToast = useShowToast();
  const [canvasBounds, setCanvasBounds] = useState<Bounds | null>(null);
  useDraftGuard();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another one can be laid out with no size.
    if (layout.width === 0 || layout.height === 0) return;
    setCanvasBounds({ minX: 0, minY: 0, maxX: layout.width, maxY: layout.height });
  }

  function handleRequest(request: ToolRequest): void {
    switch (request.kind) {
      case 'editLength':
        return onEditLength({ roomId: request.roomId, edgeIndex: request.edgeIndex });
      case 'openProperties':
        return onOpenProperties(request.element);
      case 'createNote':
        return onCreateNote(request.position);
      case 'showWallHint':
        return showToast('Doors and windows go on a wall');
      case 'showRotationHint':
        return showToast('Drag this handle to turn the room');
    }
  }

  return (
    <View
      testID="plan-canvas"
      onLayout={handleLayout}
      style={[styles.canvas, { backgroundColor: colors.canvasBackground }]}
    >
      {canvasBounds && (
        <CanvasLayers
          canvasBounds={canvasBounds}
          bottomInsetPt={bottomInsetPt}
          onRequest={handleRequest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
