import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewSize } from '@/domain/capture/overlay/projection';
import { useProjectedScene, type SceneSource } from '@/hooks/capture/useProjectedScene';
import type { ArTracker } from '@/services/capture/arTracker';
import { EdgeLabel } from './EdgeLabel';
import { EdgeLine } from './EdgeLine';
import { LiveEdgeLine } from './LiveEdgeLine';
import { Marker } from './Marker';

interface SceneOverlayProps extends SceneSource {
  tracker: ArTracker;
}

/**
 * Draws the scene as transformed views. A full-screen Svg would be rasterized in software on each
 * frame on Android.
 */
export function SceneOverlay({ tracker, ...sceneSource }: SceneOverlayProps): ReactElement {
  const [viewSize, setViewSize] = useState<ViewSize>({ width: 0, height: 0 });
  const { geometry, content } = useProjectedScene(tracker, sceneSource, viewSize);
  const diagonalPt = Math.hypot(viewSize.width, viewSize.height);

  function renderLabels(labels: (string | null)[], isLive: boolean): ReactElement[] {
    return labels.map((text, edgeIndex) => (
      <Fragment key={edgeIndex}>
        {text !== null && (
          <EdgeLabel
            geometry={geometry}
            edgeIndex={edgeIndex}
            isLive={isLive}
            text={text}
            viewWidthPt={viewSize.width}
          />
        )}
      </Fragment>
    ));
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewSize({ width: layout.width, height: layout.height })
      }
    >
      {content.edgeLabels.map((_, edgeIndex) => (
        <EdgeLine key={edgeIndex} geometry={geometry} edgeIndex={edgeIndex} />
      ))}
      {content.liveEdgeLabels.map((_, edgeIndex) => (
        <LiveEdgeLine
          key={edgeIndex}
          geometry={geometry}
          edgeIndex={edgeIndex}
          maxLengthPt={diagonalPt}
        />
      ))}
      {Array.from({ length: content.markerCount }, (_, markerIndex) => (
        <Marker key={markerIndex} geometry={geometry} markerIndex={markerIndex} />
      ))}
      {renderLabels(content.edgeLabels, false)}
      {renderLabels(content.liveEdgeLabels, true)}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
