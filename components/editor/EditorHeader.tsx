import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/BackButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { DETAIL_SEPARATOR } from '@/domain/text/joinDetails';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE_PT, SHADOWS, SPACING } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getLevelTotals } from '@/domain/plan/adjacency/levelTotals';
import { formatArea } from '@/domain/units/formatQuantity';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import type { OpenSheet } from './sheets/EditorSheetRequest';

/** In a narrower window the area would truncate the level's name. */
const MIN_WIDTH_WITH_AREA_PT = 360;

export function EditorHeader({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const plan = useOpenPlan();
  const level = useActiveLevel();
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const { interiorAreaMm2 } = getLevelTotals(plan, level.id);
  const area = formatArea(interiorAreaMm2, plan.project.units);
  const isAreaVisible = interiorAreaMm2 > 0 && width >= MIN_WIDTH_WITH_AREA_PT;

  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.cardBackground, paddingTop: insets.top + SPACING.sm },
      ]}
    >
      <BackButton />
      <Touchable
        aria-label={`${plan.project.name}, ${level.name}, ${area}. Switch level`}
        isLarge
        onPress={() => onOpenSheet({ kind: 'levels' })}
        style={styles.titles}
      >
        <Typography numberOfLines={1} variant="headline">
          {plan.project.name}
        </Typography>
        <View style={styles.levelRow}>
          <Typography numberOfLines={1} variant="caption" style={styles.levelName}>
            {level.name}
          </Typography>
          <Icon name="caret-down" sizePt={12} />
          {isAreaVisible && (
            <Typography numberOfLines={1} variant="caption" isMeasurement style={styles.area}>
              {DETAIL_SEPARATOR.trimStart() + area}
            </Typography>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="share-outline"
        label="Export"
        onPress={() => onOpenSheet({ kind: 'export' })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Menu"
        onPress={() => onOpenSheet({ kind: 'menu' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    boxShadow: SHADOWS.low,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE_PT, justifyContent: 'center' },
  levelRow: { flexDirection: 'row', alignItems: 'center', gap: 3, overflow: 'hidden' },
  levelName: { flexShrink: 1 },
  area: { flexShrink: 0 },
});
