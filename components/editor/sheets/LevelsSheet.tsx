import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { getLevelTotals, getProjectTotals } from '@/domain/plan/adjacency/levelTotals';
import { addLevel } from '@/domain/plan/edits/levels';
import type { Level } from '@/domain/plan/schema';
import { useSelectTool } from '@/hooks/editor/useSelectTool';
import { useActiveLevel, useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { useAppDispatch } from '@/store/hooks';
import { setActiveLevel } from '@/store/openProjectSlice';
import { formatTotals } from '../labels';
import { LevelActionsSheet } from './LevelActionsSheet';

export function LevelsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const openPlan = useOpenPlan();
  const activeLevel = useActiveLevel();
  const editPlan = useEditPlan();
  const selectTool = useSelectTool();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const [actionsLevel, setActionsLevel] = useState<Level | null>(null);
  const { levels, units } = openPlan.project;

  async function activateLevel(levelId: string): Promise<void> {
    if (levelId !== activeLevel.id && (await selectTool('select')))
      dispatch(setActiveLevel(levelId));
    onClose();
  }

  async function addAndActivateLevel(position: 'above' | 'below'): Promise<void> {
    const id = createId();
    editPlan((plan) => addLevel(plan, { id, position }));
    await activateLevel(id);
  }

  return (
    <>
      <Sheet title="Levels" onClose={onClose}>
        <RowGroup>
          {levels.toReversed().map((level) => {
            const isActive = level.id === activeLevel.id;
            const totals = formatTotals(getLevelTotals(openPlan, level.id), units);
            return (
              <View key={level.id} style={styles.row}>
                <Touchable
                  role="radio"
                  aria-label={`${level.name}, ${totals}`}
                  aria-checked={isActive}
                  isLarge
                  onPress={() => activateLevel(level.id)}
                  style={styles.level}
                >
                  <ListRow
                    title={level.name}
                    subtitle={totals}
                    icon={isActive ? 'checkmark' : 'layers-outline'}
                    iconColor={isActive ? 'brand' : 'disabledForeground'}
                  />
                </Touchable>
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Options for ${level.name}`}
                  variant="plain"
                  onPress={() => setActionsLevel(level)}
                />
              </View>
            );
          })}
          {levels.length > 1 && (
            <ListRow
              title="Project total"
              subtitle={formatTotals(getProjectTotals(openPlan), units)}
            />
          )}
        </RowGroup>
        <FieldRow>
          <Button
            label="Add above"
            icon="arrow-up"
            variant="tinted"
            isCompact
            onPress={() => addAndActivateLevel('above')}
          />
          <Button
            label="Add below"
            icon="arrow-down"
            variant="tinted"
            isCompact
            onPress={() => addAndActivateLevel('below')}
          />
        </FieldRow>
      </Sheet>
      {actionsLevel && (
        <LevelActionsSheet level={actionsLevel} onClose={() => setActionsLevel(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  level: { flex: 1 },
});
