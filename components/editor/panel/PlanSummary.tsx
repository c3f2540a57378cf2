import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getLevelTotals, getProjectTotals } from '@/domain/plan/adjacency/levelTotals';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { formatArea } from '@/domain/units/formatQuantity';
import { useActiveLevel, useOpenPlan } from '@/hooks/useOpenPlan';
import { formatTotals } from '../labels';
import type { OpenSheet } from '../sheets/SheetRequest';
import { PanelHeading } from './PanelHeading';

/** A smaller overlap would be displayed as 0.00 m². */
const MIN_OVERLAP_MM2 = 5000;

/** The content of the info panel while nothing is selected. */
export function PlanSummary({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const plan = useOpenPlan();
  const level = useActiveLevel();
  const { units, levels } = plan.project;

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
  const projectTotals = getProjectTotals(plan);
  const details =
    levels.length === 1
      ? [formatTotals(levelTotals, units), 'Tap a room to edit it']
      : [formatTotals(projectTotals, units), `This level ${formatTotals(levelTotals, units)}`];
  return (
    <>
      <PanelHeading title="Project total" details={details} />
      {levelTotals.overlapAreaMm2 >= MIN_OVERLAP_MM2 && (
        <Notice
          severity="warning"
          title={`Rooms overlap by ${formatArea(levelTotals.overlapAreaMm2, units)}`}
          message="The total counts that area once."
        />
      )}
    </>
  );
}
