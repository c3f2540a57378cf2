import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import { getLevelTotals } from '@/domain/plan/adjacency/levelTotals';
import type { Level } from '@/domain/plan/schema';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { formatTotals } from '../labels';
import { OverlapNotice } from '../OverlapNotice';

export function LevelHeading({ level }: { level: Level }): ReactElement {
  const plan = useOpenPlan();
  const totals = getLevelTotals(plan, level.id);
  return (
    <View style={styles.heading}>
      <View>
        <Typography role="heading" variant="headline">
          {level.name}
        </Typography>
        <Typography variant="caption" isMeasurement>
          {formatTotals(totals, plan.project.units)}
        </Typography>
      </View>
      <OverlapNotice areaMm2={totals.overlapAreaMm2} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
