import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getCaptureAimPolicy } from '@/domain/capture/room/captureAim';
import { buildCaptureScene } from '@/domain/capture/room/captureScene';
import { useArTracking } from '@/hooks/capture/useArTracking';
import { useCaptureExit } from '@/hooks/capture/useCaptureExit';
import { useRoomCapture } from '@/hooks/capture/useRoomCapture';
import { useSelectDrawTool } from '@/hooks/capture/useSelectDrawTool';
import { useActiveLevel, useLengthFormatter } from '@/hooks/useOpenPlan';
import { ArCameraView } from '../ArCameraView';
import { getCaptureGuidance } from '../guidance';
import { MiniMap } from '../overlay/MiniMap';
import { RestartPanel } from '../RestartPanel';
import { TutorialPager } from '../tutorial/TutorialPager';
import { CornerPanel } from './CornerPanel';
import { WallMarkPanel } from './WallMarkPanel';

export function RoomCaptureView({ cancelButton }: { cancelButton: ReactNode }): ReactElement {
  const { system } = useServices();
  const levelId = useActiveLevel().id;
  const { statusBarStyle } = useAppTheme();
  const insets = useSafeAreaInsets();
  const formatLength = useLengthFormatter();
  const tracking = useArTracking();
  const capture = useRoomCapture(tracking);
  const { state, savedRooms } = capture;
  const selectDrawTool = useSelectDrawTool();
  const exitCapture = useCaptureExit(state.corners.length);
  const [isTutorialOpen, setIsTutorialOpen] = useState(false);
  const closeTutorial = (): void => setIsTutorialOpen(false);
  const hasWall = state.corners.length > 1;
  const hasProgress = state.corners.length > 0 || savedRooms.length > 0;
  const Panel = state.isClosed ? WallMarkPanel : CornerPanel;

  function restartCamera(): void {
    if (capture.saveUnfinishedRoom()) tracking.restartSession();
  }

  function startManualDrawing(): void {
    if (!capture.saveUnfinishedRoom()) return;
    selectDrawTool({ hasSavedCorners: hasWall });
    exitCapture();
  }

  async function finishCapture(): Promise<void> {
    if (tracking.isPlacingPoint) return;
    if (state.corners.length === 0 || capture.saveRoom()) return exitCapture();
    const isConfirmed = await system.requestConfirmation({
      title: "This shape can't be closed",
      message: 'Add or undo corners and try again, or keep these corners and finish on the plan.',
      confirmLabel: 'Finish by hand',
      cancelLabel: 'Keep capturing',
    });
    if (isConfirmed) startManualDrawing();
  }

  return (
    <>
      <ArCameraView
        key={tracking.sessionId}
        tracking={tracking}
        aimPolicy={getCaptureAimPolicy(state)}
        guidance={getCaptureGuidance(tracking.status, state)}
        buildScene={(world) => buildCaptureScene(state, world)}
        formatLength={formatLength}
        leadingButton={cancelButton}
        trailingButton={
          <IconButton
            icon="help"
            label="How to capture"
            variant="floating"
            onPress={() => setIsTutorialOpen(true)}
          />
        }
        miniMap={
          hasProgress && (
            <MiniMap
              tracker={tracking.tracker}
              savedRooms={savedRooms}
              levelId={levelId}
              state={state}
            />
          )
        }
        restartPanel={
          <RestartPanel
            message={
              hasWall
                ? 'Whichever you choose, your corners are added to the plan.'
                : 'Restart it, or draw the room instead.'
            }
            bottomInsetPt={insets.bottom}
            onRestart={restartCamera}
            onStartManualDrawing={startManualDrawing}
          />
        }
      >
        <Panel
          capture={capture}
          canPlacePoint={tracking.canPlacePoint}
          bottomInsetPt={insets.bottom}
          onFinish={finishCapture}
        />
      </ArCameraView>
      {/* Pushing the Tutorial screen would detach the camera view and interrupt tracking. */}
      {isTutorialOpen && (
        <Overlay label="Tutorial" onRequestClose={closeTutorial}>
          <StatusBar style={statusBarStyle} />
          <TutorialPager finishLabel="Back to capture" onFinish={closeTutorial} />
        </Overlay>
      )}
    </>
  );
}
