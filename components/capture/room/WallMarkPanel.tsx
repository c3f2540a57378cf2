import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/choices';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/domain/text/joinDetails';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { undoCaptureStep } from '@/domain/capture/room/captureState';
import {
  getCeilingHeightMm,
  type WallMark,
  type WallMarkKind,
} from '@/domain/capture/room/wallMarks';
import { formatCount } from '@/domain/units/formatCount';
import { useLengthFormatter } from '@/hooks/useOpenPlan';
import { ArPanel } from '../ArPanel';
import { panelStyles } from '../panelStyles';
import type { CapturePanelProps } from './CornerPanel';
import { RoomTitle } from './RoomTitle';

const MARK_KIND_CHOICES: Choice<WallMarkKind>[] = [
  { value: 'door', label: 'Door' },
  { value: 'window', label: 'Window' },
  { value: 'ceiling', label: 'Ceiling height' },
];

function summarizeMarks(marks: WallMark[], formatLength: (lengthMm: number) => string): string {
  const parts = ['door', 'window'].flatMap((kind) => {
    const markCount = marks.filter((mark) => mark.kind === kind).length;
    return markCount > 0 ? [formatCount(markCount, kind)] : [];
  });
  const ceilingHeightMm = getCeilingHeightMm(marks);
  if (ceilingHeightMm !== null) parts.push(`${formatLength(ceilingHeightMm)} high`);
  return parts.length > 0 ? joinDetails(parts) : 'Marking is optional';
}

/** The controls of a closed shape. */
export function WallMarkPanel({
  capture,
  canPlacePoint,
  bottomInsetPt,
  onFinish,
}: CapturePanelProps): ReactElement {
  const { state, changeState } = capture;
  const formatLength = useLengthFormatter();
  const actions = (
    <>
      <IconButton
        icon="arrow-undo"
        label="Undo last step"
        variant="tinted"
        onPress={() => changeState(undoCaptureStep(state))}
      />
      <Button
        label={state.markKind === 'ceiling' ? 'Mark ceiling' : 'Mark corner'}
        isDisabled={!canPlacePoint}
        onPress={capture.addPoint}
        style={panelStyles.mainButton}
      />
      <Button label="Done" variant="tinted" onPress={onFinish} style={panelStyles.mainButton} />
    </>
  );

  return (
    <ArPanel bottomInsetPt={bottomInsetPt} actions={actions}>
      <View style={panelStyles.wrappingRow}>
        <RoomTitle capture={capture} summary={summarizeMarks(state.marks, formatLength)} />
        <Button label="Add next room" variant="outlined" isCompact onPress={capture.saveRoom} />
      </View>
      <SegmentedControl
        label="What to mark"
        choices={MARK_KIND_CHOICES}
        value={state.markKind}
        onChange={(markKind) => changeState({ ...state, markKind, markStart: null })}
      />
    </ArPanel>
  );
}
