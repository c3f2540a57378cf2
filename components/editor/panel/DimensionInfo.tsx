import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { joinDetails } from '@/domain/text/joinDetails';
import { Notice } from '@/components/ui/Notice';
import { getSegmentLength } from '@/domain/geometry/segment';
import { followWall, isDimensionStale } from '@/domain/plan/edits/dimensions';
import type { Dimension } from '@/domain/plan/schema';
import { useEditPlan, useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { ElementActions } from '../ElementActions';
import type { OpenSheet } from '../sheets/EditorSheetRequest';
import { PanelHeading } from './PanelHeading';

interface DimensionInfoProps {
  dimension: Dimension;
  onOpenSheet: OpenSheet;
}

export function DimensionInfo({ dimension, onOpenSheet }: DimensionInfoProps): ReactElement {
  const { rooms } = useOpenPlan();
  const editPlan = useEditPlan();
  const formatLength = useLengthFormatter();
  const room = rooms.find(({ id }) => id === dimension.roomId);
  const behavior = dimension.auto ? 'Follows its wall' : 'Stays where you put it';
  return (
    <>
      <PanelHeading
        title="Dimension"
        details={[joinDetails([formatLength(getSegmentLength(dimension)), behavior])]}
      >
        <ElementActions
          element={{ kind: 'dimension', id: dimension.id }}
          noun="Dimension"
          onOpenSheet={onOpenSheet}
        />
      </PanelHeading>
      {room && isDimensionStale(dimension, room) && (
        <Notice severity="warning" title="Its wall has moved">
          <Button
            label="Follow wall"
            isCompact
            onPress={() => editPlan((plan) => followWall(plan, dimension.id))}
          />
        </Notice>
      )}
    </>
  );
}
