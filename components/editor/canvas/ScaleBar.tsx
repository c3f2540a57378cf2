import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { COMPACT_MAX_FONT_SCALE } from '@/components/ui/CompactTextScale';
import { joinDetails } from '@/domain/text/joinDetails';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getScaleBarStep } from '@/domain/editor/scaleSteps';
import { getZoomPercent, type Viewport } from '@/domain/editor/viewport';
import type { Units } from '@/domain/units/units';

interface ScaleBarProps {
  units: Units;
  renderedViewport: Viewport;
  liveViewport: SharedValue<Viewport>;
}

/** During a pinch the bar's width follows the zoom, so that its label stays true. */
export function ScaleBar({ units, renderedViewport, liveViewport }: ScaleBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { lengthMm, label } = getScaleBarStep(renderedViewport.ptPerMm, units);
  const zoomPercent = getZoomPercent(renderedViewport);
  const widthStyle = useAnimatedStyle(() => ({ width: lengthMm * liveViewport.get().ptPerMm }));
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale bar ${label}, zoom ${zoomPercent}%`}
      style={[styles.frame, { backgroundColor: colors.canvasBackground }]}
    >
      <Animated.View style={[styles.bar, { borderColor: colors.foreground }, widthStyle]} />
      <Typography variant="caption" isMeasurement maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {joinDetails([label, `${zoomPercent}%`])}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.tile,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
