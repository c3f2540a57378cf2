import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumericField } from '@/components/ui/NumericField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { INPUT_RANGES } from '@/config/inputRanges';
import { useServices } from '@/contexts/ServicesContext';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import type { EdgeRef } from '@/domain/plan/elementRef';
import { needsLengthConfirmation } from '@/domain/plan/measure/lengthPlausibility';
import { getScaleCorrectionTargets } from '@/domain/plan/measure/scaleCorrection';
import { removeMeasuredLength, setMeasuredLength } from '@/domain/plan/measure/setMeasuredLength';
import { getRecord } from '@/domain/plan/recordLists';
import { formatCount } from '@/domain/units/formatCount';
import { useLengthInput } from '@/hooks/useNumericInput';
import { useEditPlan, useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { getWallAccuracy } from '../labels';
import { WallSummary } from '../WallSummary';

interface WallLengthSheetProps {
  wall: EdgeRef;
  onClose: () => void;
}

export function WallLengthSheet({ wall, onClose }: WallLengthSheetProps): ReactElement {
  const openPlan = useOpenPlan();
  const editPlan = useEditPlan();
  const formatLength = useLengthFormatter();
  const { system } = useServices();
  const room = getRecord(openPlan.rooms, wall.roomId);
  const currentLengthMm = getRoomGeometry(room).edges[wall.edgeIndex].lengthMm;
  const length = useLengthInput(currentLengthMm, INPUT_RANGES.wallLength);
  const [isCorrectionEnabled, setIsCorrectionEnabled] = useState(true);

  const lengthMm = length.value;
  const otherRoomCount = getScaleCorrectionTargets(openPlan, room.id).length;
  const { isMeasured, uncertainty } = getWallAccuracy(room, wall.edgeIndex, openPlan.project.units);

  function describeWall(): string {
    if (isMeasured) return 'Measured. It stays fixed when you type other lengths.';
    if (uncertainty) return `From the camera, ${uncertainty}. Type your tape or laser reading.`;
    return 'Type the true length. The other walls adjust to match.';
  }

  function confirmLargeDifference(typedLengthMm: number): Promise<boolean> {
    return system.requestConfirmation({
      title: `Use ${formatLength(typedLengthMm)}?`,
      message:
        "That's more than 10% from what the camera measured, so check the number and the wall. Only this room will be resized.",
      confirmLabel: 'Use this length',
    });
  }

  async function saveLength(): Promise<void> {
    if (lengthMm === null) return;
    const isLargeDifference = needsLengthConfirmation(room, wall.edgeIndex, lengthMm);
    if (isLargeDifference && !(await confirmLargeDifference(lengthMm))) return;
    // A large difference indicates a misplaced corner, which the other rooms do not share.
    const shouldCorrectOthers = otherRoomCount > 0 && isCorrectionEnabled && !isLargeDifference;
    const fields = { ...wall, lengthMm, shouldCorrectOthers };
    if (editPlan((plan) => setMeasuredLength(plan, fields))) onClose();
  }

  function unlockLength(): void {
    if (editPlan((plan) => removeMeasuredLength(plan, wall))) onClose();
  }

  const buttons = (
    <FieldRow>
      {isMeasured ? (
        <Button label="Unlock" icon="lock-open-outline" variant="tinted" onPress={unlockLength} />
      ) : (
        <Button
          label="Lock as is"
          variant="tinted"
          isDisabled={length.isEdited}
          onPress={saveLength}
        />
      )}
      <Button
        label="Set length"
        isDisabled={!length.isEdited || lengthMm === null}
        onPress={saveLength}
      />
    </FieldRow>
  );

  return (
    <Sheet
      title="Wall length"
      onClose={onClose}
      hasUnsavedChanges={length.isEdited}
      footer={buttons}
    >
      <WallSummary room={room} edgeIndex={wall.edgeIndex} description={describeWall()} />
      <NumericField
        label="Length"
        input={length}
        autoFocus
        onSubmit={length.isEdited ? saveLength : onClose}
      />
      {otherRoomCount > 0 && (
        <SwitchRow
          title={`Correct ${formatCount(otherRoomCount, 'other room')} too`}
          subtitle="From the same capture"
          value={isCorrectionEnabled}
          onChange={setIsCorrectionEnabled}
        />
      )}
    </Sheet>
  );
}
