import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE_PT, RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { Icon } from './Icon';
import { Section } from './Section';
import { Touchable } from './Touchable';

interface ColorFieldProps<Color> {
  label: string;
  /** A null color is displayed as "none". */
  swatches: readonly { color: Color; label: string }[];
  value: Color;
  onChange: (color: Color) => void;
}

export function ColorField<Color extends string | null>({
  label,
  swatches,
  value,
  onChange,
}: ColorFieldProps<Color>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {swatches.map((swatch) => (
          <Touchable
            key={swatch.label}
            role="radio"
            aria-label={swatch.label}
            aria-checked={swatch.color === value}
            onPress={() => onChange(swatch.color)}
            style={[styles.ring, swatch.color === value && { borderColor: colors.brand }]}
          >
            <View
              style={[
                styles.swatch,
                {
                  backgroundColor: swatch.color ?? 'transparent',
                  borderColor: colors.controlBorder,
                },
              ]}
            >
              {swatch.color === null && <Icon name="close" sizePt={18} />}
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  ring: {
    width: MIN_TOUCH_SIZE_PT,
    height: MIN_TOUCH_SIZE_PT,
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
