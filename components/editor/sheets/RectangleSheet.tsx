import { useRef, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumericField } from '@/components/ui/NumericField';
import { Sheet } from '@/components/ui/Sheet';
import type { TextFieldHandle } from '@/components/ui/TextField';
import { INPUT_RANGES } from '@/config/inputRanges';
import { useServices } from '@/contexts/ServicesContext';
import { addRectangleRoom } from '@/domain/plan/edits/addRoom';
import { useLengthInput } from '@/hooks/useNumericInput';
import { useActiveLevel, useEditPlan } from '@/hooks/useOpenPlan';
import { setSelection } from '@/store/editorSlice';
import { useAppDispatch } from '@/store/hooks';

export function RectangleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const level = useActiveLevel();
  const editPlan = useEditPlan();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const width = useLengthInput(null, INPUT_RANGES.roomSide);
  const length = useLengthInput(null, INPUT_RANGES.roomSide);
  const lengthFieldRef = useRef<TextFieldHandle>(null);

  function saveRoom(): void {
    if (width.value === null || length.value === null) return;
    const fields = {
      id: createId(),
      levelId: level.id,
      widthMm: width.value,
      lengthMm: length.value,
    };
    if (!editPlan((plan) => addRectangleRoom(plan, fields, createId))) return;
    dispatch(setSelection({ kind: 'room', id: fields.id }));
    onClose();
  }

  return (
    <Sheet
      title="Rectangle"
      onClose={onClose}
      hasUnsavedChanges={width.isEdited || length.isEdited}
      footer={
        <Button
          label="Add to plan"
          isDisabled={width.value === null || length.value === null}
          onPress={saveRoom}
        />
      }
    >
      <FieldRow>
        <NumericField
          label="Width"
          input={width}
          hint="Across the plan"
          autoFocus
          onSubmit={() => lengthFieldRef.current?.focus()}
        />
        <NumericField
          ref={lengthFieldRef}
          label="Length"
          input={length}
          hint="Down the plan"
          onSubmit={saveRoom}
        />
      </FieldRow>
    </Sheet>
  );
}
