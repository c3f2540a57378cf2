import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE_PT,
  RADIUS,
  SHADOWS,
  type ColorName,
} from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'neutral' | 'tinted' | 'floating' | 'plain';

const VARIANT_COLORS: Record<IconButtonVariant, { content: ColorName; background?: ColorName }> = {
  neutral: { content: 'secondaryForeground', background: 'controlBackground' },
  tinted: { content: 'brandText', background: 'brandTint' },
  floating: { content: 'secondaryForeground', background: 'cardBackground' },
  plain: { content: 'secondaryForeground' },
};

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'floating' && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE_PT,
    height: MIN_TOUCH_SIZE_PT,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { boxShadow: SHADOWS.medium },
  disabled: { opacity: DISABLED_OPACITY },
});
