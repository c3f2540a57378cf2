import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { updateOpening } from '@/domain/plan/edits/openings';
import type { Opening, Room } from '@/domain/plan/schema';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { ElementActions } from '../ElementActions';
import { formatOpeningSize, OPENING_KIND_LABELS } from '../labels';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { PanelHeading } from './PanelHeading';

interface OpeningInfoProps {
  opening: Opening;
  room: Room;
  onOpenSheet: OpenSheet;
}

export function OpeningInfo({ opening, room, onOpenSheet }: OpeningInfoProps): ReactElement {
  const { project } = useOpenPlan();
  const editPlan = useEditPlan();
  const { id, swing, opensOutward } = opening;
  const noun = OPENING_KIND_LABELS[opening.kind];

  function saveChanges(changes: Partial<Opening>): void {
    editPlan((plan) => updateOpening(plan, id, changes));
  }

  return (
    <PanelHeading title={noun} details={[formatOpeningSize(opening, room, project)]}>
      {swing !== 'none' && (
        <>
          <IconButton
            icon="swap-horizontal"
            label="Swap hinge side"
            variant="plain"
            onPress={() => saveChanges({ swing: swing === 'left' ? 'right' : 'left' })}
          />
          <IconButton
            icon="swap-vertical"
            label={opensOutward ? 'Open inward' : 'Open outward'}
            variant="plain"
            onPress={() => saveChanges({ opensOutward: !opensOutward })}
          />
        </>
      )}
      <ElementActions element={{ kind: 'opening', id }} noun={noun} onOpenSheet={onOpenSheet} />
    </PanelHeading>
  );
}
