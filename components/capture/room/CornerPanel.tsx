import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { canCloseShape, undoCaptureStep } from '@/domain/capture/room/captureState';
import { formatCount } from '@/domain/units/formatCount';
import type { RoomCaptureControls } from '@/hooks/capture/useRoomCapture';
import { ArPanel } from '../ArPanel';
import { panelStyles } from '../panelStyles';
import { RoomTitle } from './RoomTitle';

/** On a narrower screen, the icon and the longest label would make their buttons wrap. */
const MIN_FULL_WIDTH_PT = 375;

export interface CapturePanelProps {
  capture: RoomCaptureControls;
  canPlacePoint: boolean;
  bottomInsetPt: number;
  onFinish: () => void;
}

/** The controls of an open shape. */
export function CornerPanel({
  capture,
  canPlacePoint,
  bottomInsetPt,
  onFinish,
}: CapturePanelProps): ReactElement {
  const { state, changeState } = capture;
  const isNarrow = useWindowDimensions().width < MIN_FULL_WIDTH_PT;
  const isBetweenRooms = state.corners.length === 0 && capture.savedRooms.length > 0;
  const actions = (
    <>
      <IconButton
        icon="arrow-undo"
        label="Undo last corner"
        variant="tinted"
        isDisabled={state.corners.length === 0}
        onPress={() => changeState(undoCaptureStep(state))}
      />
      <Button
        label="Add corner"
        icon={isNarrow ? undefined : 'add'}
        isDisabled={!canPlacePoint}
        onPress={capture.addPoint}
        style={panelStyles.mainButton}
      />
      <Button
        label={isBetweenRooms ? 'Done' : 'Close shape'}
        variant="tinted"
        isDisabled={!isBetweenRooms && !canCloseShape(state)}
        onPress={onFinish}
        style={panelStyles.button}
      />
    </>
  );

  return (
    <ArPanel bottomInsetPt={bottomInsetPt} actions={actions}>
      <View style={panelStyles.wrappingRow}>
        <RoomTitle capture={capture} summary={formatCount(state.corners.length, 'corner')} />
        <Chip
          role="checkbox"
          icon="eye-off-outline"
          label="Corner is hidden"
          isSelected={state.isCornerHidden}
          onPress={() => changeState({ ...state, isCornerHidden: !state.isCornerHidden })}
        />
      </View>
      {canCloseShape(state) && (
        <View style={panelStyles.row}>
          <Button
            label="Doors and windows"
            variant="outlined"
            isCompact
            onPress={capture.startMarking}
            style={panelStyles.button}
          />
          <Button
            label={isNarrow ? 'Next room' : 'Close and add next room'}
            accessibilityLabel="Close and add next room"
            variant="outlined"
            isCompact
            onPress={capture.saveRoom}
            style={panelStyles.button}
          />
        </View>
      )}
    </ArPanel>
  );
}
