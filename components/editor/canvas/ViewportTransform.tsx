import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { OVERSCAN_PT, UNIT_ZOOM_PT_PER_MM, type Viewport } from '@/domain/editor/viewport';

interface ViewportTransformProps {
  /** The viewport at which children are drawn, with OVERSCAN_PT on each side. */
  renderedViewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  children: ReactNode;
}

/**
 * The inner view maps children to the plan at 100% zoom, and the outer view maps that to the screen
 * on the UI thread. React commits the inner transform together with children, so the image does not
 * jump when it is rendered again, as it would with one transform that two threads update.
 *
 * The space between them is not millimetres, because Android ignores a transform whose determinant
 * is below 1e-5, which ptPerMm squared is at 10% zoom.
 */
export function ViewportTransform({
  renderedViewport,
  liveViewport,
  children,
}: ViewportTransformProps): ReactElement {
  const planToScreenStyle = useAnimatedStyle(() => {
    const { ptPerMm, offset } = liveViewport.get();
    return {
      transform: [
        { translateX: offset.x },
        { translateY: offset.y },
        { scale: ptPerMm / UNIT_ZOOM_PT_PER_MM },
      ],
    };
  });
  const renderedToPlanTransform = [
    { scale: UNIT_ZOOM_PT_PER_MM / renderedViewport.ptPerMm },
    { translateX: -renderedViewport.offset.x - OVERSCAN_PT },
    { translateY: -renderedViewport.offset.y - OVERSCAN_PT },
  ];
  return (
    <Animated.View testID="plan-to-screen" style={[styles.layer, planToScreenStyle]}>
      <View
        testID="rendered-to-plan"
        style={[styles.layer, { transform: renderedToPlanTransform }]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'top left', pointerEvents: 'none' },
});
