import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { OVERSCAN_PT, type Viewport } from '@/domain/editor/viewport';

interface ViewportTransformProps {
  /** The viewport at which children are drawn, with OVERSCAN_PT on each side. */
  renderedViewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  children: ReactNode;
}

/**
 * The inner view maps children to plan coordinates, and the outer view maps those to the screen on
 * the UI thread. React commits the inner transform together with children, so the image does not
 * jump when it is rendered again. A single transform would be updated by two threads.
 */
export function ViewportTransform({
  renderedViewport,
  liveViewport,
  children,
}: ViewportTransformProps): ReactElement {
  const planToScreenStyle = useAnimatedStyle(() => {
    const { ptPerMm, offset } = liveViewport.get();
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale: ptPerMm }] };
  });
  const renderedToPlanTransform = [
    { scale: 1 / renderedViewport.ptPerMm },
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
