import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { getRecordChoices } from '@/components/ui/choices';
import { ColorField } from '@/components/ui/ColorField';
import { FieldRow } from '@/components/ui/FieldRow';
import { NameField } from '@/components/ui/NameField';
import { NumericField } from '@/components/ui/NumericField';
import { ROOM_KIND_CHOICES } from '@/components/ui/planChoices';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { INPUT_RANGES } from '@/config/inputRanges';
import { useServices } from '@/contexts/ServicesContext';
import { convertToRadians } from '@/domain/geometry/scalar';
import { combineEdits, type PlanEdit } from '@/domain/plan/edit';
import { getUndimensionedEdgeIndexes, restoreDimensions } from '@/domain/plan/edits/dimensions';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import { setRoomLevel, updateRoom } from '@/domain/plan/edits/updateRoom';
import { setSquaringEnabled } from '@/domain/plan/measure/setSquaringEnabled';
import { getRecord } from '@/domain/plan/recordLists';
import { ROOM_FILL_COLORS } from '@/domain/plan/records';
import { formatCount } from '@/domain/units/formatCount';
import { useFormFields } from '@/hooks/useFormFields';
import { useLengthInput, useNumberInput } from '@/hooks/useNumericInput';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { useShowToast } from '@/hooks/useShowToast';

interface RoomSheetProps {
  roomId: string;
  onClose: () => void;
}

export function RoomSheet({ roomId, onClose }: RoomSheetProps): ReactElement {
  const openPlan = useOpenPlan();
  const editPlan = useEditPlan();
  const showToast = useShowToast();
  const { createId } = useServices();
  const room = getRecord(openPlan.rooms, roomId);
  const { levels, ceilingHeightMm: defaultHeightMm } = openPlan.project;
  const deletedDimensionCount = getUndimensionedEdgeIndexes(openPlan, room).length;

  const { fields, isEdited, setFields } = useFormFields({
    name: room.name,
    fillColor: room.fillColor,
    kind: room.kind,
    levelId: room.levelId,
    isSquaringEnabled: room.capture?.isSquaringEnabled ?? false,
    shouldRestoreDimensions: false,
  });
  const height = useLengthInput(
    room.ceilingHeightMm ?? defaultHeightMm,
    INPUT_RANGES.ceilingHeight,
  );
  const defaultHeight = useLengthInput(defaultHeightMm, INPUT_RANGES.ceilingHeight).initialText;
  const rotation = useNumberInput(0, { min: -360, max: 360 });
  const hasCeiling = room.closed && fields.kind === 'interior';
  const isValid =
    fields.name !== '' && rotation.value !== null && (!hasCeiling || height.value !== null);

  function saveRoom(): void {
    const { levelId, isSquaringEnabled, shouldRestoreDimensions, ...changes } = fields;
    const edits: PlanEdit[] = [
      (plan) => updateRoom(plan, roomId, changes),
      (plan) => setRoomLevel(plan, roomId, levelId),
    ];
    if (hasCeiling && height.isEdited) {
      const ceilingHeightMm = height.value === defaultHeightMm ? null : height.value;
      edits.push((plan) => updateRoom(plan, roomId, { ceilingHeightMm }));
    }
    if (room.capture && room.capture.isSquaringEnabled !== isSquaringEnabled) {
      edits.push((plan) => setSquaringEnabled(plan, { roomId, isSquaringEnabled }));
    }
    if (rotation.value) {
      const rotationRad = convertToRadians(rotation.value);
      edits.push((plan) => transformRoom(plan, { roomId, rotationRad }));
    }
    if (shouldRestoreDimensions) edits.push((plan) => restoreDimensions(plan, roomId, createId));
    if (!editPlan(combineEdits(edits))) return;
    if (levelId !== room.levelId) showToast(`Moved to ${getRecord(levels, levelId).name}`);
    onClose();
  }

  return (
    <Sheet
      title="Room properties"
      onClose={onClose}
      hasUnsavedChanges={isEdited || height.isEdited || rotation.isEdited}
      footer={<Button label="Save" isDisabled={!isValid} onPress={saveRoom} />}
    >
      <NameField name={fields.name} onChange={(name) => setFields({ name })} />
      <FieldRow>
        {hasCeiling && (
          <NumericField label="Ceiling height" input={height} hint={`Default ${defaultHeight}`} />
        )}
        <NumericField label="Rotate by" input={rotation} hint="Degrees clockwise" />
      </FieldRow>
      {room.closed && (
        <>
          <ColorField
            label="Fill colour"
            swatches={ROOM_FILL_COLORS}
            value={fields.fillColor}
            onChange={(fillColor) => setFields({ fillColor })}
          />
          <SegmentedField
            label="Counts as"
            choices={ROOM_KIND_CHOICES}
            value={fields.kind}
            onChange={(kind) => setFields({ kind })}
          />
        </>
      )}
      {levels.length > 1 && (
        <ChoiceRow
          title="Level"
          choices={getRecordChoices(levels)}
          value={fields.levelId}
          onChange={(levelId) => setFields({ levelId })}
        />
      )}
      {room.capture && (
        <SwitchRow
          title="Square the corners"
          subtitle="Makes near right angles exact"
          value={fields.isSquaringEnabled}
          onChange={(isSquaringEnabled) => setFields({ isSquaringEnabled })}
        />
      )}
      {deletedDimensionCount > 0 && (
        <SwitchRow
          title={`Restore ${formatCount(deletedDimensionCount, 'deleted dimension')}`}
          value={fields.shouldRestoreDimensions}
          onChange={(shouldRestoreDimensions) => setFields({ shouldRestoreDimensions })}
        />
      )}
    </Sheet>
  );
}
