import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingView } from '@/components/drawing/DrawingView';
import type { SceneContent } from '@/domain/editor/layers/scene';

/** Shows scene.visibleBounds from the top left of its parent. */
export function SceneView({ scene, primitives }: SceneContent): ReactElement {
  const { minX, minY, maxX, maxY } = scene.visibleBounds;
  return (
    <View style={styles.layer}>
      <DrawingView
        primitives={primitives}
        origin={{ x: minX, y: minY }}
        unitsPerPt={scene.mmPerPt}
        widthPt={Math.round((maxX - minX) / scene.mmPerPt)}
        heightPt={Math.round((maxY - minY) / scene.mmPerPt)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
