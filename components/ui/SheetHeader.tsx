import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type Text } from 'react-native';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { useSheet } from './SheetContext';

export function SheetHeader(): ReactElement {
  const { colors } = useAppTheme();
  const { title, subtitle, isOpen, requestClose } = useSheet();
  const titleRef = useRef<Text>(null);

  // Screen reader focus would otherwise stay on the covered control that opened the sheet.
  useEffect(() => {
    if (!isOpen || !titleRef.current) return;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, [isOpen]);

  return (
    <View style={[styles.header, { borderColor: colors.separator }]}>
      <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      <View style={styles.titleRow}>
        <HeaderTitle title={title} subtitle={subtitle} titleRef={titleRef} />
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
