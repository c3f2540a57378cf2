import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE_PT, RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ChoiceProps } from './choices';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_SINGLE_ROW_COUNT = 4;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** The accessibility label of the group. */
  label: string;
}

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              choices.length > MAX_SINGLE_ROW_COUNT && styles.threePerRow,
              { backgroundColor: isSelected ? colors.brandFill : colors.controlBackground },
            ]}
          >
            <Typography
              variant="label"
              color={isSelected ? 'onFill' : 'secondaryForeground'}
              isCentered
            >
              {choice.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE_PT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  threePerRow: { minWidth: '28%' },
});
