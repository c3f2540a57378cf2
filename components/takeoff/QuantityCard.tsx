import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { COMPACT_MAX_FONT_SCALE } from '@/components/ui/CompactTextScale';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import type { Quantities } from '@/domain/takeoff/computeTakeoff';
import { formatColumnValueWithUnit, type TakeoffColumn } from '@/domain/takeoff/takeoffColumns';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { useScreenLayout } from '@/hooks/useScreenLayout';

interface QuantityCardProps {
  title: string;
  subtitle: string;
  columns: TakeoffColumn[];
  quantities: Quantities;
}

export function QuantityCard({
  title,
  subtitle,
  columns,
  quantities,
}: QuantityCardProps): ReactElement {
  const { units } = useOpenPlan().project;
  const { isWide } = useScreenLayout();
  const isTextLarge = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  const columnCount = (isWide ? 4 : 2) / (isTextLarge ? 2 : 1);
  return (
    <Card>
      <View>
        <Typography role="heading" variant="headline">
          {title}
        </Typography>
        <Typography variant="caption">{subtitle}</Typography>
      </View>
      <View style={styles.grid}>
        {columns.map((column) => (
          <View key={column.key} accessible style={{ width: `${100 / columnCount}%` }}>
            <Typography variant="caption">{column.label}</Typography>
            <Typography isMeasurement>
              {formatColumnValueWithUnit(column, quantities, units)}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
});
