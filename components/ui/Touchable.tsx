import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useServices } from '@/contexts/ServicesContext';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { duration: 150, dampingRatio: 0.8 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  /** A row or a card, which scales less when pressed than a button does. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. withSpring skips the animation under Reduce Motion. */
export function Touchable({
  onPress,
  isLarge = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { system } = useServices();
  const pressedScale = isLarge ? 0.98 : 0.96;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    system.playHaptic('tap');
    onPress();
  }

  return (
    <ScalingPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, scaleStyle]}
    />
  );
}
