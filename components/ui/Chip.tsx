import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE_PT, RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Smaller text after label. */
  detail?: string;
  icon?: IconName;
  accessibilityLabel?: string;
  /** A checkbox or a radio reports isSelected as its checked state. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  detail,
  icon,
  accessibilityLabel,
  role = 'button',
  isSelected = false,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? 'brandText' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? [label, detail].filter(Boolean).join(' ')}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.brandTint : colors.controlBackground },
      ]}
    >
      {icon && <Icon name={icon} color={contentColor} sizePt={16} />}
      <Typography variant="label" color={contentColor} isMeasurement style={styles.label}>
        {label}
      </Typography>
      {detail !== undefined && (
        <Typography variant="caption" isMeasurement>
          {detail}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
