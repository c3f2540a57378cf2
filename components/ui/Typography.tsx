import { use, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { MaxFontScaleContext } from './CompactTextScale';

const LARGE_FONT_SIZE_PT = 22;
const LARGE_FONT_MAX_SCALE = 1.5;

interface TypographyProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to secondaryForeground for a caption or a fieldLabel, and otherwise to foreground. */
  color?: ColorName;
  /** Uses tabular figures. */
  isMeasurement?: boolean;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = variant === 'caption' || variant === 'fieldLabel' ? 'secondaryForeground' : 'foreground',
  isMeasurement = false,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useAppTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  const isLarge = font.fontSize >= LARGE_FONT_SIZE_PT;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? Math.min(maxFontScale, LARGE_FONT_MAX_SCALE) : maxFontScale}
      // Unlike View, the native Text does not read aria-live.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        font,
        // With a lineHeight, adjustsFontSizeToFit on iOS can shrink text that fits.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[color] },
        isMeasurement && styles.measurement,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  measurement: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
