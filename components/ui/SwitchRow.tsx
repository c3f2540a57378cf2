import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS, SHADOWS } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { ListRow, type RowLabelProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL_PT = 20;

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is under 44 pt high. */
export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL_PT : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.title}
      aria-checked={value}
      accessibilityHint={labelProps.subtitle}
      isLarge
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...labelProps}
        accessory={
          <View
            style={[
              styles.track,
              { backgroundColor: value ? colors.brandFill : colors.disabledForeground },
            ]}
          >
            <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: RADIUS.full },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.full, boxShadow: SHADOWS.low },
});
