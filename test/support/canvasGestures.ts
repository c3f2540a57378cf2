import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { OVERSCAN_PT, UNIT_ZOOM_PT_PER_MM } from '@/domain/editor/viewport';
import { renderEditor } from './renderApp';

/** Gives the canvas its size, because Jest performs no layout. */
export async function layoutCanvas({ width = 390, height = 700 } = {}) {
  const layout = { x: 0, y: 0, width, height };
  await fireEvent(await screen.findByTestId('plan-canvas'), 'layout', { nativeEvent: { layout } });
}

export async function renderCanvas(plan) {
  const services = await renderEditor(plan);
  await layoutCanvas();
  return services;
}

/** Converts plan millimetres to canvas points, by inverting the transform of the rendered plan. */
export function getCanvasPosition([xMm, yMm]) {
  const { transform } = StyleSheet.flatten(screen.getByTestId('rendered-to-plan').props.style);
  const { scale, translateX, translateY } = Object.assign({}, ...transform);
  const ptPerMm = UNIT_ZOOM_PT_PER_MM / scale;
  return {
    x: xMm * ptPerMm - translateX - OVERSCAN_PT,
    y: yMm * ptPerMm - translateY - OVERSCAN_PT,
  };
}

function fireGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export function tapPlan(positionMm) {
  return fireGesture('canvas-tap', [getCanvasPosition(positionMm)]);
}

export async function longPressPlan(positionMm) {
  await fireGesture('canvas-long-press', [
    { state: State.ACTIVE, ...getCanvasPosition(positionMm) },
  ]);
  await tapPlan(positionMm);
}

/** Pans from start through moves; each is a canvas position with an optional numberOfPointers. */
export function panCanvas(start, moves) {
  const updates = moves.map((move) => ({
    state: State.ACTIVE,
    translationX: move.x - start.x,
    translationY: move.y - start.y,
    ...move,
  }));
  return fireGesture('canvas-pan', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    ...updates,
    { ...updates.at(-1), state: State.END },
  ]);
}

export function dragPlan(startMm, endMm) {
  return panCanvas(getCanvasPosition(startMm), [getCanvasPosition(endMm)]);
}

/** Each of scales is one frame, relative to the start of the pinch. */
export function pinchPlan(focalPointMm, scales) {
  const touch = getCanvasPosition(focalPointMm);
  // fireGestureHandler sends no touch events.
  getByGestureTestId('canvas-pinch').handlers.onTouchesMove({ allTouches: [touch, touch] });
  const frames = [1, ...scales].map((scale) => ({ state: State.ACTIVE, scale }));
  return fireGesture('canvas-pinch', [{ state: State.BEGAN }, ...frames, { state: State.END }]);
}
