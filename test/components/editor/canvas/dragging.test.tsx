import { screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import {
  getCanvasPosition,
  layoutCanvas,
  longPressPlan,
  panCanvas,
} from '@/test/support/canvasGestures';
import { pressButton, readSavedPlan, renderEditor } from '@/test/support/renderApp';

async function renderCanvas() {
  const services = await renderEditor(
    buildPlan([{ cornersMm: getRectangleCorners(0, 0, 4000, 3000) }]),
  );
  await layoutCanvas();
  return services;
}

it('undoes a drag of several steps at once', async () => {
  const services = await renderCanvas();
  const [start, ...moves] = [4000, 4300, 4600, 5000].map((xMm) => getCanvasPosition([xMm, 0]));
  await panCanvas(start, moves);

  await pressButton('Undo');

  expect((await readSavedPlan(services)).rooms[0].areaMm2).toBe(12_000_000);
});

it('cancels a drag when a second finger touches', async () => {
  await renderCanvas();
  const end = getCanvasPosition([5000, 0]);

  await panCanvas(getCanvasPosition([4000, 0]), [end, { ...end, numberOfPointers: 2 }, end]);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('inserts a corner on a long press on a wall', async () => {
  const services = await renderCanvas();

  await longPressPlan([1000, 0]);

  expect((await readSavedPlan(services)).rooms[0].corners[1]).toEqual({ x: 1000, y: 0 });
});
