import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING, type ColorName } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { Guidance } from './guidance';

/** Guidance that changes sooner than this is not announced to screen readers. */
const ANNOUNCEMENT_DELAY_MS = 1000;

const SEVERITY_STYLES: Record<Guidance['severity'], { icon: IconName; color: ColorName }> = {
  ok: { icon: 'checkmark-circle', color: 'statusOk' },
  warning: { icon: 'scan-circle', color: 'statusWarning' },
  error: { icon: 'alert-circle', color: 'statusError' },
};

export function StatusCard({ severity, title, message }: Guidance): ReactElement {
  const { colors } = useAppTheme();
  const { icon, color } = SEVERITY_STYLES[severity];

  useEffect(() => {
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [title, message]);

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.overlayFill }]}>
      <View style={[styles.stateEdge, { backgroundColor: colors[color] }]} />
      <Icon name={icon} color={color} sizePt={20} />
      <View style={styles.texts}>
        <Typography variant="label" color="onFill">
          {title}
        </Typography>
        <Typography variant="caption" color="onFill" style={styles.message}>
          {message}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  stateEdge: { width: 4, alignSelf: 'stretch' },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  message: { opacity: 0.85 },
});
