import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ProjectedScene } from '@/domain/capture/overlay/scene';
import { clampValue } from '@/domain/geometry/scalar';

/** The label is centred in a transparent box, so that its own size need not be measured. */
const BOX_WIDTH_PT = 240;
const BOX_HEIGHT_PT = 60;
const SIDE_MARGIN_PT = 56;
const MIN_LABELLED_LENGTH_PT = 80;
const MIN_LIVE_LENGTH_PT = 8;
/** The label of a live edge shorter than this moves up, clear of the reticle. */
const RETICLE_OVERLAP_LENGTH_PT = 160;
const RETICLE_CLEARANCE_PT = 52;

interface EdgeLabelProps {
  geometry: SharedValue<ProjectedScene>;
  edgeIndex: number;
  isLive: boolean;
  text: string;
  viewWidthPt: number;
}

export function EdgeLabel({
  geometry,
  edgeIndex,
  isLive,
  text,
  viewWidthPt,
}: EdgeLabelProps): ReactElement {
  const { colors } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const { edges, liveEdges } = geometry.get();
    const edge = (isLive ? liveEdges : edges)[edgeIndex];
    const minLengthPt = isLive ? MIN_LIVE_LENGTH_PT : MIN_LABELLED_LENGTH_PT;
    if (!edge || edge.lengthPt < minLengthPt) return { opacity: 0 };
    const overlapPt = isLive ? RETICLE_OVERLAP_LENGTH_PT - edge.lengthPt : 0;
    return {
      opacity: 1,
      transform: [
        {
          translateX: clampValue(edge.labelCenter.x, SIDE_MARGIN_PT, viewWidthPt - SIDE_MARGIN_PT),
        },
        { translateY: edge.labelCenter.y - clampValue(overlapPt, 0, RETICLE_CLEARANCE_PT) },
      ],
    };
  });
  const backgroundColor = isLive ? colors.brandFill : colors.cardBackground;
  return (
    <Animated.View style={[styles.box, positionStyle]}>
      <View style={[styles.label, { backgroundColor }]}>
        <Typography variant="label" color={isLive ? 'onFill' : 'foreground'} isMeasurement>
          {text}
        </Typography>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    left: -BOX_WIDTH_PT / 2,
    top: -BOX_HEIGHT_PT / 2,
    width: BOX_WIDTH_PT,
    height: BOX_HEIGHT_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.full },
});
