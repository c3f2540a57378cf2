import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface ListRowProps extends RowLabelProps {
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row; null removes it. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  value,
  isDestructive = false,
  onPress,
  accessory,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && accessory === undefined && !isDestructive;
  const content = (
    <>
      {icon && <IconTile icon={icon} color={isDestructive ? 'statusError' : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Typography color={isDestructive ? 'statusError' : 'foreground'} numberOfLines={3}>
            {title}
          </Typography>
          {subtitle !== undefined && <Typography variant="caption">{subtitle}</Typography>}
        </View>
        {value !== undefined && (
          <Typography
            color="secondaryForeground"
            isMeasurement
            numberOfLines={2}
            style={styles.value}
          >
            {value}
          </Typography>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="disabledForeground" sizePt={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          isLarge
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
