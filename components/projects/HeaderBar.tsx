import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompactTextScale } from '@/components/ui/CompactTextScale';
import { SPACING } from '@/config/theme';
import { useScreenLayout } from '@/hooks/useScreenLayout';

/** The row above the project list. Its height is the same in every mode. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const { marginPt } = useScreenLayout();
  return (
    <View style={[styles.bar, { paddingHorizontal: marginPt }]}>
      <CompactTextScale>{children}</CompactTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 80, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
