import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';
import { CanvasLayers } from '@/components/editor/canvas/CanvasLayers';
import { ServicesContext } from '@/contexts/ServicesContext';
import { generateStorey } from '@/dev/samples/generateStorey';
import { createAppStore } from '@/store/createAppStore';
import { setOpenPlan } from '@/store/openProjectSlice';
import { createTestServices } from '@/test/fakes/createTestServices';

const CANVAS_BOUNDS = { minX: 0, minY: 0, maxX: 390, maxY: 700 };

/** Returns a mock that is called for each later React commit. */
async function renderProfiledCanvas() {
  const services = createTestServices();
  const store = createAppStore(services);
  store.dispatch(setOpenPlan(generateStorey(6)));
  const onRender = jest.fn();
  await render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <Profiler id="canvas" onRender={onRender}>
            <CanvasLayers canvasBounds={CANVAS_BOUNDS} bottomInsetPt={0} onRequest={jest.fn()} />
          </Profiler>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>,
  );
  return onRender.mockClear();
}

/** fireGestureHandler sends all frames at once, and React would batch a render per frame into one. */
async function fireFrames(testId, callbackName, frameCount, createEvent) {
  for (let frameNumber = 1; frameNumber <= frameCount; frameNumber++) {
    await act(async () =>
      getByGestureTestId(testId).handlers[callbackName](createEvent(frameNumber)),
    );
  }
}

function createPanEvent(frameNumber) {
  return { numberOfPointers: 2, translationX: frameNumber, translationY: 0 };
}

it('renders nothing during 60 frames of a pinch', async () => {
  const onRender = await renderProfiledCanvas();

  await fireFrames('canvas-pinch', 'onChange', 60, () => ({ scaleChange: 1.01 }));

  expect(onRender).not.toHaveBeenCalled();
});

it('renders nothing during 60 frames of a pan', async () => {
  const onRender = await renderProfiledCanvas();

  await fireFrames('canvas-pan', 'onUpdate', 60, createPanEvent);

  expect(onRender).not.toHaveBeenCalled();
});

it('renders once when a pan of 150 frames passes the overscan', async () => {
  const onRender = await renderProfiledCanvas();

  await fireFrames('canvas-pan', 'onUpdate', 150, createPanEvent);

  expect(onRender).toHaveBeenCalledTimes(1);
});
