import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactTextScale } from '@/components/ui/CompactTextScale';
import { SPACING } from '@/config/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { AimPolicy } from '@/domain/capture/tracking/trackedWorld';
import type { ArTracking } from '@/hooks/capture/useArTracking';
import type { SceneSource } from '@/hooks/capture/useProjectedScene';
import { useHasTimedOut } from '@/hooks/useHasTimedOut';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { Guidance } from './guidance';
import { Reticle } from './overlay/Reticle';
import { SceneOverlay } from './overlay/SceneOverlay';
import { StatusCard } from './StatusCard';

const TRACKING_TIMEOUT_MS = 10_000;
const SESSION_FAILED: Guidance = {
  severity: 'error',
  title: 'Camera stopped',
  message: 'Another app may be using it',
};

interface ArCameraViewProps extends SceneSource {
  tracking: ArTracking;
  aimPolicy: AimPolicy;
  guidance: Guidance;
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
  miniMap?: ReactNode;
  /** Replaces children after a session error, or when tracking times out. */
  restartPanel: ReactNode;
  children: ReactNode;
}

/** Runs one AR session while it is mounted; change its key to restart the session. */
export function ArCameraView(props: ArCameraViewProps): ReactElement {
  const { tracking, aimPolicy, guidance, buildScene, formatLength } = props;
  const { tracker, status, canPlacePoint } = tracking;
  const { attachSession, handleFrame, suspendTracking } = tracker;
  const { ar, system } = useServices();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isInForeground = useIsInForeground();
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = isInForeground && !hasFailed;
  const isAwaitingTracking = status === 'notAvailable' || status === 'relocalizing';
  const hasTimedOut = useHasTimedOut(isRunning && isAwaitingTracking, TRACKING_TIMEOUT_MS);

  useEffect(() => system.keepScreenAwake(), [system]);

  useEffect(() => {
    if (!isRunning) suspendTracking();
  }, [isRunning, suspendTracking]);

  return (
    <CompactTextScale>
      <View style={[styles.screen, { backgroundColor: colors.overlayFill }]}>
        <StatusBar style="light" />
        <ar.ArView
          ref={attachSession}
          isRunning={isRunning}
          onFrame={(frame) => handleFrame(frame, aimPolicy)}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <SceneOverlay tracker={tracker} buildScene={buildScene} formatLength={formatLength} />
        <Reticle canPlacePoint={canPlacePoint} isAtFirstCorner={status === 'atFirstCorner'} />
        <View style={{ height: insets.top, backgroundColor: colors.backdrop }} />
        <View style={[styles.top, { marginLeft: insets.left, marginRight: insets.right }]}>
          <View style={styles.topBar}>
            {props.leadingButton}
            <View style={styles.status}>
              <StatusCard {...(hasFailed ? SESSION_FAILED : guidance)} />
            </View>
            {props.trailingButton}
          </View>
          {props.miniMap}
        </View>
        {hasFailed || hasTimedOut ? props.restartPanel : props.children}
      </View>
    </CompactTextScale>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  top: { flex: 1, gap: SPACING.md, padding: SPACING.md, pointerEvents: 'box-none' },
  topBar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  status: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
