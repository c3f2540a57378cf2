import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { INPUT_RANGES } from '@/config/inputRanges';
import { addPoints } from '@/domain/geometry/point';
import { moveCorner } from '@/domain/plan/edits/corners';
import { getRecord } from '@/domain/plan/recordLists';
import { joinDetails } from '@/domain/text/joinDetails';
import { useTranslationInput } from '@/hooks/editor/useTranslationInput';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { formatCornerName } from '../labels';
import { TranslationFields } from './TranslationFields';

interface MoveCornerSheetProps {
  roomId: string;
  cornerIndex: number;
  onClose: () => void;
}

export function MoveCornerSheet({
  roomId,
  cornerIndex,
  onClose,
}: MoveCornerSheetProps): ReactElement {
  const room = getRecord(useOpenPlan().rooms, roomId);
  const editPlan = useEditPlan();
  const translationInput = useTranslationInput(INPUT_RANGES.distance);

  function savePosition(): void {
    if (translationInput.value === null) return;
    const position = addPoints(room.corners[cornerIndex], translationInput.value);
    if (editPlan((plan) => moveCorner(plan, { roomId, cornerIndex, position }))) onClose();
  }

  return (
    <Sheet
      title="Move corner"
      subtitle={joinDetails([formatCornerName(cornerIndex), room.name])}
      onClose={onClose}
      hasUnsavedChanges={translationInput.isEdited}
      footer={
        <Button label="Save" isDisabled={translationInput.value === null} onPress={savePosition} />
      }
    >
      <TranslationFields input={translationInput} />
    </Sheet>
  );
}
