import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { RADIUS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import {
  buildMiniMap,
  type MiniMapInput,
  type MiniMapPaths,
} from '@/domain/capture/overlay/miniMap';
import { formatCount } from '@/domain/units/formatCount';
import type { ArTracker } from '@/services/capture/arTracker';

const SIZE_PT = 96;
/** Each update formats every room's path and, on Android, rasterizes the Svg in software. */
const UPDATE_INTERVAL_MS = 60;
const EMPTY_PATHS: MiniMapPaths = { savedRooms: '', currentRoom: '', liveEdge: '', camera: '' };
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface MapLayerProps extends PathProps {
  paths: SharedValue<MiniMapPaths>;
  layer: keyof MiniMapPaths;
}

function MapLayer({ paths, layer, ...pathProps }: MapLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[layer] }));
  return <AnimatedPath {...pathProps} animatedProps={animatedProps} />;
}

interface MiniMapProps extends MiniMapInput {
  tracker: ArTracker;
}

export function MiniMap({ tracker, savedRooms, levelId, state }: MiniMapProps): ReactElement {
  const { colors } = useAppTheme();
  const paths = useSharedValue(EMPTY_PATHS);

  useEffect(() => {
    let updateTimestampMs = -Infinity;
    return tracker.subscribe(() => {
      const world = tracker.getWorld();
      if (world?.frame.trackingState !== 'normal') return;
      if (world.frame.timestampMs - updateTimestampMs < UPDATE_INTERVAL_MS) return;
      updateTimestampMs = world.frame.timestampMs;
      paths.set(buildMiniMap({ savedRooms, levelId, state }, world, SIZE_PT));
    });
  }, [tracker, savedRooms, levelId, state, paths]);

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of this capture, ${formatCount(savedRooms.length, 'room')} saved`}
      style={[styles.map, { backgroundColor: colors.overlayFill }]}
    >
      <Svg width={SIZE_PT} height={SIZE_PT}>
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <MapLayer
            paths={paths}
            layer="savedRooms"
            fill={colors.brand}
            fillOpacity={0.3}
            stroke={colors.disabledForeground}
            strokeWidth={1}
          />
          <MapLayer paths={paths} layer="liveEdge" stroke={colors.brand} strokeDasharray="2 4" />
          <MapLayer paths={paths} layer="currentRoom" stroke={colors.onFill} />
          <MapLayer paths={paths} layer="camera" fill={colors.brand} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'flex-end', borderRadius: RADIUS.control, pointerEvents: 'none' },
});
