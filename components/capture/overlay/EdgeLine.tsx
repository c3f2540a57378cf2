import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ProjectedScene } from '@/domain/capture/overlay/scene';

const UNSCALED_LENGTH_PT = 100;
const THICKNESS_PT = 5;

interface EdgeLineProps {
  geometry: SharedValue<ProjectedScene>;
  edgeIndex: number;
}

/** The coloured borders keep the line visible against a white wall or floor. */
export function EdgeLine({ geometry, edgeIndex }: EdgeLineProps): ReactElement {
  const { colors } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const edge = geometry.get().edges[edgeIndex];
    if (!edge) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: edge.center.x },
        { translateY: edge.center.y },
        { rotate: `${edge.angleRad.toFixed(4)}rad` },
        { scaleX: edge.lengthPt / UNSCALED_LENGTH_PT },
      ],
    };
  });
  const colorStyle = { backgroundColor: colors.onFill, borderColor: colors.brand };
  return <Animated.View style={[styles.line, colorStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -UNSCALED_LENGTH_PT / 2,
    top: -THICKNESS_PT / 2,
    width: UNSCALED_LENGTH_PT,
    height: THICKNESS_PT,
    borderWidth: 1,
  },
});
