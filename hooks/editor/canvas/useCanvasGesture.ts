import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { convertToPlan, panViewport, zoomViewport } from '@/domain/editor/viewport';
import type { Point } from '@/domain/geometry/point';
import type { PointerHandlers } from './usePointerHandlers';
import type { ViewportControls } from './useViewport';

/** A touch that moves further is a drag or a pan. */
const TOUCH_SLOP_PT = 8;
const LONG_PRESS_DURATION_MS = 500;
/** Below TOUCH_SLOP_PT, so that the slow start of a precise drag is not a long press. */
const LONG_PRESS_SLOP_PT = 5;
/** Any release without movement is a tap, including the release that ends a long press. */
const MAX_TAP_DURATION_MS = 600_000;

/**
 * Every gesture callback is a worklet. Pinch and pan stay on the UI thread; handlers, which run the
 * active tool, are scheduled on the JavaScript thread with points in plan millimetres.
 */
export function useCanvasGesture(
  { liveViewport, moveViewport, renderLiveViewport, showViewport }: ViewportControls,
  handlers: PointerHandlers,
): ComposedGesture {
  const { handleMove, handleTap, cancelDrag } = handlers;
  const currentTouchId = useSharedValue(0);
  // The touch that the tool does not drag with. Its response can arrive during a later touch.
  const panningTouchId = useSharedValue<number | null>(null);
  const isMultiTouch = useSharedValue(false);
  const appliedTranslation = useSharedValue<Point>({ x: 0, y: 0 });
  const focalPoint = useSharedValue<Point>({ x: 0, y: 0 });

  const handleTouchDown = (point: Point, touchId: number): void => {
    if (!handlers.handleTouchDown(point)) panningTouchId.set(touchId);
  };

  const handleLongPress = (point: Point): void => {
    if (handlers.handleLongPress(point)) panningTouchId.set(null);
  };

  const handleRelease = (translation: Point): void => {
    // A quick pan can end before the tool has responded.
    if (!handlers.handleRelease()) showViewport(panViewport(liveViewport.get(), translation));
  };

  const detectMultiTouch = (pointerCount: number): void => {
    'worklet';
    if (pointerCount < 2 || isMultiTouch.get()) return;
    isMultiTouch.set(true);
    scheduleOnRN(cancelDrag);
  };

  const isPanning = (): boolean => {
    'worklet';
    return isMultiTouch.get() || panningTouchId.get() === currentTouchId.get();
  };

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(TOUCH_SLOP_PT)
    .averageTouches(true)
    .onBegin((event) => {
      'worklet';
      currentTouchId.set(currentTouchId.get() + 1);
      isMultiTouch.set(false);
      appliedTranslation.set({ x: 0, y: 0 });
      scheduleOnRN(handleTouchDown, convertToPlan(liveViewport.get(), event), currentTouchId.get());
      detectMultiTouch(event.numberOfPointers);
    })
    .onTouchesDown((event) => {
      'worklet';
      detectMultiTouch(event.numberOfTouches);
    })
    .onUpdate((event) => {
      'worklet';
      detectMultiTouch(event.numberOfPointers);
      if (!isPanning()) {
        scheduleOnRN(handleMove, convertToPlan(liveViewport.get(), event));
        return;
      }
      const applied = appliedTranslation.get();
      const change = { x: event.translationX - applied.x, y: event.translationY - applied.y };
      appliedTranslation.set({ x: event.translationX, y: event.translationY });
      moveViewport(panViewport(liveViewport.get(), change));
    })
    .onEnd((event, success) => {
      'worklet';
      if (success && !isPanning()) {
        scheduleOnRN(handleRelease, { x: event.translationX, y: event.translationY });
        return;
      }
      scheduleOnRN(cancelDrag);
      renderLiveViewport();
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    // Touch positions are relative to the view on every platform; focalX and focalY are not.
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      if (allTouches.length < 2) return;
      const [first, second] = allTouches;
      focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      moveViewport(zoomViewport(liveViewport.get(), scaleChange, focalPoint.get()));
    })
    .onEnd(renderLiveViewport);

  const longPress = Gesture.LongPress()
    .withTestId('canvas-long-press')
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(LONG_PRESS_SLOP_PT)
    .onStart((event) => {
      'worklet';
      if (isMultiTouch.get()) return;
      scheduleOnRN(handleLongPress, convertToPlan(liveViewport.get(), event));
    });

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, success) => {
      'worklet';
      if (!success || isMultiTouch.get()) return;
      scheduleOnRN(handleTap, convertToPlan(liveViewport.get(), event));
    });

  return Gesture.Simultaneous(Gesture.Race(pan, tap), pinch, longPress);
}
