import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ProjectedScene } from '@/domain/capture/overlay/scene';

const THICKNESS_PT = 4;

interface LiveEdgeLineProps {
  geometry: SharedValue<ProjectedScene>;
  edgeIndex: number;
  maxLengthPt: number;
}

/** A dashed line. Scaling would stretch its dashes, so a static line is cropped to length. */
export function LiveEdgeLine({
  geometry,
  edgeIndex,
  maxLengthPt,
}: LiveEdgeLineProps): ReactElement {
  const { colors } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const edge = geometry.get().liveEdges[edgeIndex];
    if (!edge) return { opacity: 0 };
    return {
      opacity: 1,
      width: edge.lengthPt,
      transform: [
        { translateX: edge.center.x - edge.lengthPt / 2 },
        { translateY: edge.center.y - THICKNESS_PT / 2 },
        { rotate: `${edge.angleRad.toFixed(4)}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.line, { backgroundColor: colors.brandFill }, positionStyle]}>
      <Svg width={maxLengthPt} height={THICKNESS_PT}>
        <Path
          d={`M0 ${THICKNESS_PT / 2}H${maxLengthPt}`}
          stroke={colors.onFill}
          strokeWidth={THICKNESS_PT}
          strokeDasharray="10 8"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, top: 0, height: THICKNESS_PT, overflow: 'hidden' },
});
