import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '@/contexts/ThemeContext';

/** Centred in the free space of its parent. label is the accessibility label. */
export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.brand}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1 } });
