import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS, SPACING, type ColorName } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

type Severity = 'info' | 'warning' | 'error';

const SEVERITY_STYLES: Record<Severity, { icon: IconName; color: ColorName }> = {
  info: { icon: 'information-circle', color: 'brand' },
  warning: { icon: 'warning', color: 'statusWarning' },
  error: { icon: 'alert-circle', color: 'statusError' },
};

interface NoticeProps {
  severity?: Severity;
  title: string;
  message?: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

/** An inline message on a tinted background. */
export function Notice({ severity = 'info', title, message, children }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { icon, color } = SEVERITY_STYLES[severity];
  useAnnouncement(severity === 'info' ? undefined : title);
  return (
    <View style={[styles.notice, { backgroundColor: colors.cardBackground }]}>
      <View style={[styles.tint, { backgroundColor: getTint(colors[color]) }]} />
      <View style={styles.row}>
        <Icon name={icon} color={color} sizePt={20} />
        <View style={styles.texts}>
          <Typography variant="label">{title}</Typography>
          {message !== undefined && <Typography variant="caption">{message}</Typography>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  tint: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
});
