import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOWS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { hideToast } from '@/store/toastSlice';
import { Typography } from './Typography';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;
const HEADER_HEIGHT_PT = 68;

/** Shows the current toast below the header, where neither a sheet nor the keyboard covers it. */
export function Toast(): ReactElement | null {
  const toast = useAppSelector((state) => state.toast);
  const dispatch = useAppDispatch();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(() => dispatch(hideToast()), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dispatch]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT_PT }]}>
      <Animated.View
        entering={FadeInUp}
        style={[styles.toast, { backgroundColor: colors.overlayFill }]}
      >
        <Typography role="alert" variant="label" color="onFill" isCentered>
          {toast.message}
        </Typography>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.high,
  },
});
