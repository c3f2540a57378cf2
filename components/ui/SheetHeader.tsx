import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.cardBackground }]}>
      <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      <View style={styles.titleRow}>
        <HeaderTitle title={title} subtitle={subtitle} />
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.full },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
