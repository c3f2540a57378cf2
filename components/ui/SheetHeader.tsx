import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { useSheet } from './SheetContext';

export function SheetHeader(): ReactElement {
  const { colors } = useAppTheme();
  const { title, subtitle, requestClose } = useSheet();
  return (
    <View style={[styles.header, { borderColor: colors.separator }]}>
      <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      <View style={styles.titleRow}>
        <HeaderTitle title={title} subtitle={subtitle} />
        <IconButton icon="close" label="Close" onPress={requestClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.full },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
