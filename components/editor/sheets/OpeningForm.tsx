import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/choices';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumericField } from '@/components/ui/NumericField';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import { INPUT_RANGES } from '@/config/inputRanges';
import { EPSILON_MM } from '@/domain/geometry/point';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { getDistanceFromLeftMm, setDistanceFromLeft } from '@/domain/plan/edits/openingPosition';
import { getRecord } from '@/domain/plan/recordLists';
import { DEFAULT_OPENING_SIZES } from '@/domain/plan/records';
import type { Opening } from '@/domain/plan/schema';
import { useFormFields } from '@/hooks/useFormFields';
import { useLengthInput } from '@/hooks/useNumericInput';
import { useLengthFormatter, useOpenPlan } from '@/hooks/useOpenPlan';
import { OPENING_KIND_LABELS } from '../labels';
import { WallSummary } from '../WallSummary';
import { OpeningNotice } from './OpeningNotice';

const KIND_CHOICES: Choice<Opening['kind']>[] = [
  { value: 'door', label: OPENING_KIND_LABELS.door },
  { value: 'window', label: OPENING_KIND_LABELS.window },
];

const HINGE_CHOICES: Choice<Opening['swing']>[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'none', label: 'None' },
];

const DIRECTION_CHOICES: Choice<boolean>[] = [
  { value: false, label: 'Inward' },
  { value: true, label: 'Outward' },
];

interface OpeningFormProps {
  title: string;
  initialOpening: Opening;
  onSave: (opening: Opening) => void;
  onClose: () => void;
}

export function OpeningForm({
  title,
  initialOpening,
  onSave,
  onClose,
}: OpeningFormProps): ReactElement {
  const { project, rooms } = useOpenPlan();
  const formatLength = useLengthFormatter();
  const room = getRecord(rooms, initialOpening.roomId);
  const edgeLengthMm = getRoomGeometry(room).edges[initialOpening.edgeIndex].lengthMm;
  // Each kind has its own height fields, so a change of kind shows that kind's defaults.
  const sizes = { ...DEFAULT_OPENING_SIZES[project.units], [initialOpening.kind]: initialOpening };

  const { fields, isEdited, setFields } = useFormFields({
    kind: initialOpening.kind,
    swing: initialOpening.kind === 'door' ? initialOpening.swing : 'left',
    opensOutward: initialOpening.opensOutward,
  });
  const width = useLengthInput(initialOpening.widthMm, INPUT_RANGES.openingSize);
  const distance = useLengthInput(
    getDistanceFromLeftMm(initialOpening, room),
    INPUT_RANGES.distance,
  );
  const doorHeight = useLengthInput(sizes.door.heightMm, INPUT_RANGES.doorHeight);
  const windowHeight = useLengthInput(sizes.window.heightMm, INPUT_RANGES.openingSize);
  const sillHeight = useLengthInput(sizes.window.sillHeightMm, INPUT_RANGES.sillHeight);
  const isDoor = fields.kind === 'door';
  const height = isDoor ? doorHeight : windowHeight;

  function readOpening(): Opening | null {
    const sillHeightMm = isDoor ? sizes.door.sillHeightMm : sillHeight.value;
    if (width.value === null || distance.value === null) return null;
    if (height.value === null || sillHeightMm === null) return null;
    const size = { widthMm: width.value, heightMm: height.value, sillHeightMm };
    const swing = isDoor ? fields.swing : 'none';
    return setDistanceFromLeft(
      { ...initialOpening, ...fields, ...size, swing },
      room,
      distance.value,
    );
  }

  const opening = readOpening();
  const isClamped = (distance.value ?? 0) + (width.value ?? 0) > edgeLengthMm + EPSILON_MM;
  const inputs = [width, distance, doorHeight, windowHeight, sillHeight];

  function saveOpening(): void {
    if (!opening) return;
    onSave(opening);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={isEdited || inputs.some((input) => input.isEdited)}
      footer={<Button label="Save" isDisabled={!opening} onPress={saveOpening} />}
    >
      <WallSummary
        room={room}
        edgeIndex={initialOpening.edgeIndex}
        description={`${formatLength(edgeLengthMm)} long. Left and right are as seen from inside the room.`}
      />
      <SegmentedField
        label="Type"
        choices={KIND_CHOICES}
        value={fields.kind}
        onChange={(kind) => setFields({ kind })}
      />
      <FieldRow>
        <NumericField label="Width" input={width} />
        <NumericField label="From left" input={distance} />
      </FieldRow>
      {opening && <OpeningNotice opening={opening} room={room} isClamped={isClamped} />}
      <FieldRow key={fields.kind}>
        <NumericField label="Height" input={height} />
        {!isDoor && <NumericField label="Sill height" input={sillHeight} />}
      </FieldRow>
      {isDoor && (
        <SegmentedField
          label="Hinge"
          choices={HINGE_CHOICES}
          value={fields.swing}
          onChange={(swing) => setFields({ swing })}
        />
      )}
      {isDoor && fields.swing !== 'none' && (
        <SegmentedField
          label="Opens"
          choices={DIRECTION_CHOICES}
          value={fields.opensOutward}
          onChange={(opensOutward) => setFields({ opensOutward })}
        />
      )}
    </Sheet>
  );
}
