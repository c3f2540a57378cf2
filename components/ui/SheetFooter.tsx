import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useSheet } from './SheetContext';

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const { colors } = useAppTheme();
  const { footer } = useSheet();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View
        style={[
          styles.footer,
          {
            paddingBottom: insets.bottom + SPACING.sm,
            borderColor: colors.separator,
            backgroundColor: colors.cardBackground,
          },
        ]}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
