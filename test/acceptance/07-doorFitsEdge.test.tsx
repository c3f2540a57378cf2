import { screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { renderCanvas, tapPlan } from '@/test/support/canvasGestures';
import { pressButton, pressControl, readSavedPlan, typeText } from '@/test/support/renderApp';

async function addDoorToShortEdge() {
  const services = await renderCanvas(
    buildPlan([{ cornersMm: getRectangleCorners(0, 0, 600, 2000) }]),
  );
  await pressControl('tab', 'Door');
  await tapPlan([300, 0]);
  return services;
}

it('clamps a 900 mm door that is placed on a 600 mm edge', async () => {
  await addDoorToShortEdge();

  expect(screen.getByText('0.60 m × 2.10 m · 0.00 m from left')).toBeOnTheScreen();
});

it('clamps a typed width of 900 mm on a 600 mm edge', async () => {
  const services = await addDoorToShortEdge();

  await pressButton('Edit door');
  await typeText('Width', '900');
  expect(screen.getByText('It will be 0.60 m wide and 0.00 m from the left.')).toBeOnTheScreen();
  await pressButton('Save');

  expect((await readSavedPlan(services)).openings).toMatchObject([{ positionMm: 0, widthMm: 600 }]);
});
