import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A centred message for empty, denied and error states. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} color="disabledForeground" sizePt={64} />
      <Typography role="heading" variant="title" isCentered>
        {title}
      </Typography>
      <Typography color="secondaryForeground" isCentered style={styles.message}>
        {message}
      </Typography>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  message: { maxWidth: 360 },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.sm, marginTop: SPACING.lg },
});
