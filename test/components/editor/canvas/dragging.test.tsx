import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  getCanvasPosition,
  longPressPlan,
  panCanvas,
  renderCanvas,
} from '@/test/support/canvasGestures';
import { pressButton, readSavedPlan } from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

function createEvent(positionMm) {
  return { ...getCanvasPosition(positionMm), numberOfPointers: 1 };
}

/** Renders after each move and leaves the pointer down, which fireGestureHandler cannot do. */
async function holdDrag(startMm, ...movesMm) {
  const getHandlers = () => getByGestureTestId('canvas-pan').handlers;
  await act(async () => getHandlers().onBegin(createEvent(startMm)));
  for (const moveMm of movesMm) await act(async () => getHandlers().onUpdate(createEvent(moveMm)));
}

it('previews a drag without editing the plan', async () => {
  await renderCanvas(buildRectanglePlan());

  await holdDrag([4000, 0], [5000, 0]);

  expect(screen.getByText('5.00 m')).toBeOnTheScreen();
  expect(screen.getByText('12.00 m² · 1 room')).toBeOnTheScreen();
});

it('retains the native views of the plan when a drag starts', async () => {
  await renderCanvas(buildRectanglePlan());
  const getPlanViews = () => screen.getByTestId('rendered-to-plan').queryAll(() => true);
  const viewCount = getPlanViews().length;

  await holdDrag([4000, 0], [5000, 0]);

  expect(getPlanViews()).toHaveLength(viewCount);
});

it("drags although the tool's response to an earlier touch arrives late", async () => {
  await renderCanvas(buildRectanglePlan());
  const { handlers } = getByGestureTestId('canvas-pan');

  await act(async () => {
    handlers.onBegin(createEvent([2000, 1500]));
    // This runs between the responses to the two touches, each of which is a microtask.
    queueMicrotask(() => handlers.onUpdate(createEvent([5000, 0])));
    handlers.onBegin(createEvent([4000, 0]));
  });

  expect(screen.getByText('5.00 m')).toBeOnTheScreen();
});

it('plays one haptic when a corner snaps to a guide and slides along it', async () => {
  const { system } = await renderCanvas(buildRectanglePlan());
  system.playHaptic.mockClear();

  await holdDrag([4000, 0], [5000, 900], [5000, 0], [5300, 0]);

  expect(system.playHaptic.mock.calls).toEqual([['snap']]);
});

it('undoes a drag of several steps at once', async () => {
  const services = await renderCanvas(buildRectanglePlan());
  const [start, ...moves] = [4000, 4300, 4600, 5000].map((xMm) => getCanvasPosition([xMm, 0]));
  await panCanvas(start, moves);

  await pressButton('Undo');

  expect((await readSavedPlan(services)).rooms[0].areaMm2).toBe(12_000_000);
});

it('cancels a drag when a second pointer is added', async () => {
  await renderCanvas(buildRectanglePlan());
  const end = getCanvasPosition([5000, 0]);

  await panCanvas(getCanvasPosition([4000, 0]), [end, { ...end, numberOfPointers: 2 }, end]);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('inserts a corner on a long press on a wall', async () => {
  const services = await renderCanvas(buildRectanglePlan());

  await longPressPlan([1000, 0]);

  expect((await readSavedPlan(services)).rooms[0].corners[1]).toEqual({ x: 1000, y: 0 });
});
