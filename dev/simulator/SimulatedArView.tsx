import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ViewSize } from '@/domain/capture/overlay/projection';
import { convertToWorldPoint } from '@/domain/capture/worldSpace';
import type { ArViewProps } from '@/services/ar/ArService';
import { createCameraRay } from './aimAssist';
import { createAnchorSession } from './anchorSession';
import { CameraImage } from './CameraImage';
import { FLAT_ROOMS } from './flat';
import { simulateFrame } from './simulatedFrame';
import { SimulatorButtons } from './SimulatorButtons';
import {
  advanceTime,
  changeSettings,
  dragView,
  endDrag,
  enterRoom,
  type SimulatorStore,
} from './simulatorStore';
import { createNoisyTracker } from './trackingNoise';

const FRAME_INTERVAL_MS = 33;
const NOISE_SEED = 1;

interface SimulatedArViewProps extends ArViewProps {
  store: SimulatorStore;
}

export function SimulatedArView(props: SimulatedArViewProps): ReactElement {
  const { store, ref, isRunning, onFrame, onError, style } = props;
  const { roomIndex, orientation, isNoisy } = useSyncExternalStore(store.subscribe, store.getState);
  const [session] = useState(createAnchorSession);
  const [viewSize, setViewSize] = useState<ViewSize | null>(null);
  const emitFrame = useEffectEvent(onFrame);
  const emitError = useEffectEvent(onError);
  useImperativeHandle(ref, () => session, [session]);

  // Every session starts at the first corner of the first room.
  useEffect(() => () => void store.dispatch(enterRoom(0)), [store]);

  useEffect(() => {
    if (!isRunning || !viewSize) return;
    const tracker = createNoisyTracker({
      seed: NOISE_SEED,
      noiseLevel: isNoisy ? 1 : 0,
      startPosition: convertToWorldPoint(FLAT_ROOMS[0].standingPosition, 0),
    });
    let previousTimeMs = performance.now();
    const intervalId = setInterval(() => {
      const timeMs = performance.now();
      store.dispatch(advanceTime(timeMs - previousTimeMs));
      previousTimeMs = timeMs;
      const state = store.getState();
      const room = FLAT_ROOMS[state.roomIndex];
      const trueRay = createCameraRay(room, state.orientation);
      tracker.moveCamera(trueRay.cameraPosition);
      emitFrame(
        simulateFrame({
          room,
          trueRay,
          tracker,
          trackingCondition: state.trackingCondition,
          anchors: session.listAnchors(),
          aspectRatio: viewSize.width / viewSize.height,
          timestampMs: timeMs,
        }),
      );
      if (state.trackingCondition === 'Session error') {
        store.dispatch(changeSettings({ trackingCondition: 'Normal' }));
        emitError('Simulated session error');
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [store, session, isRunning, isNoisy, viewSize]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => void store.dispatch(dragView({ x: changeX, y: changeY })))
    .onEnd(() => void store.dispatch(endDrag()));

  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewSize(layout.height > 0 ? { width: layout.width, height: layout.height } : null)
      }
    >
      <GestureDetector gesture={dragGesture}>
        <View accessible role="img" aria-label="Simulated camera" style={StyleSheet.absoluteFill}>
          {viewSize && (
            <CameraImage
              room={FLAT_ROOMS[roomIndex]}
              orientation={orientation}
              viewSize={viewSize}
            />
          )}
        </View>
      </GestureDetector>
      <SimulatorButtons store={store} />
    </View>
  );
}
