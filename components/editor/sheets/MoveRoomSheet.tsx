import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { getRecordChoices, type Choice } from '@/components/ui/choices';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import { INPUT_RANGES } from '@/config/inputRanges';
import { addPoints, type Point } from '@/domain/geometry/point';
import { hasFloor } from '@/domain/plan/adjacency/roomGeometry';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import { getWallThicknessMm } from '@/domain/plan/adjacency/sharedWalls';
import { getAdjoiningTranslation, type Side } from '@/domain/plan/edits/adjoiningPosition';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import { getRecord } from '@/domain/plan/recordLists';
import { useTranslationInput } from '@/hooks/editor/useTranslationInput';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';
import { TranslationFields } from './TranslationFields';

const SIDE_CHOICES: Choice<Side>[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'top', label: 'Above' },
  { value: 'bottom', label: 'Below' },
];

interface MoveRoomSheetProps {
  roomId: string;
  onClose: () => void;
}

export function MoveRoomSheet({ roomId, onClose }: MoveRoomSheetProps): ReactElement {
  const openPlan = useOpenPlan();
  const editPlan = useEditPlan();
  const [neighborId, setNeighborId] = useState<string | null>(null);
  const [side, setSide] = useState<Side>('right');
  const translationInput = useTranslationInput(INPUT_RANGES.distance);
  const room = getRecord(openPlan.rooms, roomId);
  const otherRooms = getLevelRooms(openPlan, room.levelId).filter(
    (other) => other !== room && hasFloor(other),
  );

  function getTranslationToNeighbor(): Point {
    if (neighborId === null) return { x: 0, y: 0 };
    const neighbor = getRecord(openPlan.rooms, neighborId);
    const gapMm = getWallThicknessMm(openPlan.project, room, neighbor);
    return getAdjoiningTranslation(room, neighbor, { side, gapMm });
  }

  function savePosition(): void {
    if (translationInput.value === null) return;
    const translation = addPoints(getTranslationToNeighbor(), translationInput.value);
    if (editPlan((plan) => transformRoom(plan, { roomId, translation }))) onClose();
  }

  return (
    <Sheet
      title="Move room"
      subtitle={room.name}
      onClose={onClose}
      hasUnsavedChanges={neighborId !== null || translationInput.isEdited}
      footer={
        <Button label="Save" isDisabled={translationInput.value === null} onPress={savePosition} />
      }
    >
      {otherRooms.length > 0 && (
        <ChoiceRow
          title="Next to"
          choices={[{ value: null, label: 'None' }, ...getRecordChoices(otherRooms)]}
          value={neighborId}
          onChange={setNeighborId}
        />
      )}
      {neighborId !== null && (
        <SegmentedField label="Side" choices={SIDE_CHOICES} value={side} onChange={setSide} />
      )}
      <TranslationFields input={translationInput} />
    </Sheet>
  );
}
