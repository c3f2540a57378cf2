import { screen, within } from '@testing-library/react-native';
import { dragPlan, renderCanvas } from '@/test/support/canvasGestures';
import { readSavedPlan } from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

async function dragCorner() {
  const services = await renderCanvas(buildRectanglePlan());
  await dragPlan([4000, 0], [5030, -20]);
  return services;
}

it('puts the dragged corner on the grid', async () => {
  const { rooms } = await readSavedPlan(await dragCorner());

  expect(rooms[0].corners[1]).toEqual({ x: 5000, y: 0 });
});

it('updates the auto dimensions of both sides', async () => {
  await dragCorner();

  const canvas = within(screen.getByTestId('plan-canvas'));
  expect(canvas.getByText('5.00 m')).toBeOnTheScreen();
  expect(canvas.getByText('3.16 m')).toBeOnTheScreen();
});

it('recalculates the area', async () => {
  await dragCorner();

  expect(screen.getByText('13.50 m² · Perimeter 15.16 m')).toBeOnTheScreen();
});
