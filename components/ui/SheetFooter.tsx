import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

/** Covers the bottom of its parent. */
export function SheetFooter(props: Pick<ViewProps, 'onLayout' | 'children'>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      {...props}
      style={[
        styles.footer,
        {
          paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg),
          borderColor: colors.separator,
          backgroundColor: colors.cardBackground,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
