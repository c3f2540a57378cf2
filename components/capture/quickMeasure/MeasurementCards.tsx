import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getWallTotalMm, type Measurement } from '@/domain/capture/quickMeasure/measureState';
import type { LabelledMeasurement } from '@/hooks/capture/useSaveMeasurement';

const KIND_LABELS = { line: 'Length', wall: 'Wall' };

interface MeasurementCardsProps {
  measurements: Measurement[];
  formatLength: (lengthMm: number) => string;
  onSave: (measurement: LabelledMeasurement) => void;
}

/** Returns the latest first, after the running total of the walls when there are several. */
function labelMeasurements(measurements: Measurement[]): LabelledMeasurement[] {
  const counts = { line: 0, wall: 0 };
  const cards = measurements.map(({ kind, lengthMm }) => {
    counts[kind]++;
    return { kind, lengthMm, label: `${KIND_LABELS[kind]} ${counts[kind]}` };
  });
  if (counts.wall > 1) {
    const label = `Total of ${counts.wall} walls`;
    cards.push({ kind: 'wall', lengthMm: getWallTotalMm(measurements), label });
  }
  return cards.reverse();
}

export function MeasurementCards({
  measurements,
  formatLength,
  onSave,
}: MeasurementCardsProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.cards}
    >
      {labelMeasurements(measurements).map((measurement, cardIndex) => (
        <Touchable
          key={measurement.label}
          aria-label={`${measurement.label}, ${formatLength(measurement.lengthMm)}, Save to project`}
          isLarge
          onPress={() => onSave(measurement)}
          style={[
            styles.card,
            { backgroundColor: cardIndex === 0 ? colors.brandTint : colors.controlBackground },
          ]}
        >
          <View>
            <Typography variant="caption">{measurement.label}</Typography>
            <Typography variant="headline" isMeasurement>
              {formatLength(measurement.lengthMm)}
            </Typography>
          </View>
          <Typography variant="label" color="brandText">
            {cardIndex === 0 ? 'Save to project' : 'Save'}
          </Typography>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  cards: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
