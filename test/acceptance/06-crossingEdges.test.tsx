import { screen } from '@testing-library/react-native';
import { dragPlan, renderCanvas } from '@/test/support/canvasGestures';
import { readSavedPlan } from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

it('returns a corner whose edges would cross, with a message', async () => {
  const services = await renderCanvas(buildRectanglePlan());

  await dragPlan([4000, 0], [-500, 1500]);

  expect(screen.getByText("Edges can't cross")).toBeOnTheScreen();
  expect((await readSavedPlan(services)).rooms[0].corners[1]).toEqual({ x: 4000, y: 0 });
});
