import { screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { dragPlan, layoutCanvas } from '@/test/support/canvasGestures';
import { readSavedPlan, renderEditor } from '@/test/support/renderApp';

it('returns a corner whose edges would cross, with a message', async () => {
  const services = await renderEditor(
    buildPlan([{ cornersMm: getRectangleCorners(0, 0, 4000, 3000) }]),
  );
  await layoutCanvas();

  await dragPlan([4000, 0], [-500, 1500]);

  expect(screen.getByText("Edges can't cross")).toBeOnTheScreen();
  expect((await readSavedPlan(services)).rooms[0].corners[1]).toEqual({ x: 4000, y: 0 });
});
