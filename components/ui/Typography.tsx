import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';

const LARGE_FONT_SIZE_PT = 22;

interface TypographyProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Uses tabular figures. */
  isMeasurement?: boolean;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'foreground',
  isMeasurement = false,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useAppTheme();
  const font = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE_PT ? 1.5 : 2}
      // Unlike View, the native Text does not read aria-live.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        font,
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
