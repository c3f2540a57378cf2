import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { getLevelTotals, getProjectTotals } from '@/domain/plan/adjacency/levelTotals';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { formatTotals } from '../labels';
import { OverlapNotice } from '../OverlapNotice';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { PanelHeading } from './PanelHeading';

/** The content of the info panel while nothing is selected. */
export function PlanSummary({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const plan = useOpenPlan();
  const level = useActiveLevel();
  const { units } = plan.project;

  if (getLevelRooms(plan, level.id).length === 0) {
    return (
      <>
        <PanelHeading
          title="No rooms yet"
          details={['Capture one with the camera, draw it, or type its size.']}
        />
        <Button
          label="Add a room"
          icon="add"
          isCompact
          onPress={() => onOpenSheet({ kind: 'addRoom' })}
        />
      </>
    );
  }

  const levelTotals = getLevelTotals(plan, level.id);
  const levelSummary = formatTotals(levelTotals, units);
  const projectSummary = formatTotals(getProjectTotals(plan), units);
  const details = [
    projectSummary,
    levelSummary === projectSummary ? 'Tap a room to edit it' : `This level ${levelSummary}`,
  ];
  return (
    <>
      <PanelHeading title="Project total" details={details} />
      <OverlapNotice areaMm2={levelTotals.overlapAreaMm2} />
    </>
  );
}
