import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.cardBackground }]}>
      <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      <View style={styles.titleRow}>
        <Typography role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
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
  title: { flex: 1 },
});
