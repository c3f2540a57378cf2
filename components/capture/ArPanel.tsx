import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CARD_TOP_RADII, SHADOWS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

interface ArPanelProps {
  /** The safe area below the panel; 0 above the tab bar. */
  bottomInsetPt?: number;
  /** The bottom row, which stays in position when children grow or scroll. */
  actions: ReactNode;
  children: ReactNode;
}

/** The panel over the bottom of the camera view. Its height limit keeps the reticle visible. */
export function ArPanel({ bottomInsetPt = 0, actions, children }: ArPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const paddingBottom = bottomInsetPt + SPACING.md;
  return (
    <View style={[styles.panel, { backgroundColor: colors.cardBackground, paddingBottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '45%',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    ...CARD_TOP_RADII,
    boxShadow: SHADOWS.high,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
