import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

/** Ignores the second tap of a double tap on the control that opened the sheet. */
export function SheetBackdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useAppTheme();
  const [mountTimeMs] = useState(Date.now);

  function handlePress(): void {
    if (Date.now() - mountTimeMs > DOUBLE_TAP_TIMEOUT_MS) onPress();
  }

  return (
    <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
    </Animated.View>
  );
}
