import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  CONTROL_HEIGHT_PT,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE_PT,
  RADIUS,
  SPACING,
  type ColorName,
} from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'destructive' | 'plain';

interface VariantColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  filled: { content: 'onFill', background: 'brandFill' },
  tinted: { content: 'brandText', background: 'brandTint' },
  outlined: { content: 'foreground', border: 'controlBorder' },
  destructive: { content: 'statusError', background: 'cardBackground', border: 'statusError' },
  plain: { content: 'brandText' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} sizePt={isCompact ? 18 : 22} />}
      <Typography
        variant={isCompact ? 'label' : 'headline'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT_PT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE_PT, paddingHorizontal: SPACING.md, gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
