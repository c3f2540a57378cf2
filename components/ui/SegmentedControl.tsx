import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE_PT, RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { ChoiceProps } from './Choice';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const MAX_SEGMENTS_PER_ROW = 4;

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
  const rowCount = Math.ceil(choices.length / MAX_SEGMENTS_PER_ROW);
  const columnCount = Math.ceil(choices.length / rowCount);
  // Equal widths, less the gaps. A label that needs more widens its segment or wraps the row.
  const minWidth = `${100 / columnCount - 4}%` as const;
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
              { minWidth },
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
    minHeight: MIN_TOUCH_SIZE_PT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
