import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { addPoints } from '@/domain/geometry/point';
import { moveCorner } from '@/domain/plan/edits/corners';
import { getRecord } from '@/domain/plan/edits/recordLists';
import { useTranslationInput } from '@/hooks/editor/useTranslationInput';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { formatCornerName, SEPARATOR } from '../labels';
import { INPUT_RANGES } from './inputRanges';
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
  const shift = useTranslationInput(INPUT_RANGES.distance);

  function savePosition(): void {
    if (shift.value === null) return;
    const position = addPoints(room.corners[cornerIndex], shift.value);
    if (editPlan((plan) => moveCorner(plan, { roomId, cornerIndex, position }))) onClose();
  }

  return (
    <Sheet
      title="Move corner"
      subtitle={formatCornerName(cornerIndex) + SEPARATOR + room.name}
      onClose={onClose}
      hasUnsavedChanges={shift.isEdited}
      footer={<Button label="Save" isDisabled={shift.value === null} onPress={savePosition} />}
    >
      <TranslationFields input={shift} />
    </Sheet>
  );
}
