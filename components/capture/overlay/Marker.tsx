import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ProjectedScene } from '@/domain/capture/overlay/scene';

const RADIUS_PT = 11;

interface MarkerProps {
  geometry: SharedValue<ProjectedScene>;
  markerIndex: number;
}

export function Marker({ geometry, markerIndex }: MarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const marker = geometry.get().markers[markerIndex];
    if (!marker) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: marker.x }, { translateY: marker.y }] };
  });
  const colorStyle = { backgroundColor: colors.brand, borderColor: colors.onFill };
  return <Animated.View style={[styles.marker, colorStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -RADIUS_PT,
    top: -RADIUS_PT,
    width: 2 * RADIUS_PT,
    height: 2 * RADIUS_PT,
    borderRadius: RADIUS_PT,
    borderWidth: 3,
  },
});
