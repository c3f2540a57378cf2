import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlapNotice } from '@/components/editor/OverlapNotice';
import { Card } from '@/components/ui/Card';
import { joinDetails } from '@/domain/text/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import { getProjectTotals } from '@/domain/plan/adjacency/levelTotals';
import type { Quantities } from '@/domain/takeoff/computeTakeoff';
import {
  DEDUCTION_RULES,
  formatFlooringAssumption,
  formatPaintAssumption,
} from '@/domain/takeoff/formatAssumptions';
import {
  FLOORING_COLUMN,
  formatColumnValueWithUnit,
  MEASUREMENT_COLUMNS,
  PAINT_COLUMN,
  type TakeoffColumn,
} from '@/domain/takeoff/takeoffColumns';
import { formatCount } from '@/domain/units/formatCount';
import { useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { QuantityCard } from './QuantityCard';
import { TakeoffSettingsSheet } from './TakeoffSettingsSheet';

export function TakeoffSummary({ total }: { total: Quantities }): ReactElement {
  const plan = useOpenPlan();
  const formatLength = useLengthFormatter();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const { project } = plan;
  const { interiorRoomCount, overlapAreaMm2 } = getProjectTotals(plan);
  const openSettings = (): void => setIsSettingsOpen(true);
  const formatMaterial = (column: TakeoffColumn): string =>
    joinDetails([column.label, formatColumnValueWithUnit(column, total, project.units)]);

  return (
    <View style={styles.column}>
      <OverlapNotice
        areaMm2={overlapAreaMm2}
        message="The totals count that floor once, and the walls of every room."
      />
      <QuantityCard
        title="Project total"
        subtitle={formatCount(interiorRoomCount, 'room')}
        columns={MEASUREMENT_COLUMNS}
        quantities={total}
      />
      <Section title="Materials">
        <Card isPadded={false}>
          <RowGroup>
            <ListRow
              icon="grid"
              iconColor="orange"
              title={formatMaterial(FLOORING_COLUMN)}
              subtitle={formatFlooringAssumption(project)}
              onPress={openSettings}
            />
            <ListRow
              icon="color-fill"
              iconColor="purple"
              title={formatMaterial(PAINT_COLUMN)}
              subtitle={formatPaintAssumption(project)}
              onPress={openSettings}
            />
            <ListRow
              icon="swap-vertical"
              iconColor="green"
              title="Ceiling height"
              value={formatLength(project.ceilingHeightMm)}
              onPress={openSettings}
            />
          </RowGroup>
        </Card>
        <Typography variant="caption">{DEDUCTION_RULES.join(' ')}</Typography>
      </Section>
      {isSettingsOpen && <TakeoffSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.lg } });
