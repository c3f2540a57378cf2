import { screen } from '@testing-library/react-native';
import { buildPlan } from '@/dev/samples/buildPlan';
import { renderCanvas, tapPlan } from '@/test/support/canvasGestures';
import { selectDrawTool } from '@/test/support/editorActions';
import {
  pressAndroidBack,
  pressButton,
  pressControl,
  readSavedPlan,
} from '@/test/support/renderApp';

const CORNERS_MM = [
  [0, 0],
  [4000, 0],
  [4000, 3000],
];

async function drawThreeCorners() {
  const services = await renderCanvas(buildPlan([]));
  await selectDrawTool();
  for (const cornerMm of CORNERS_MM) await tapPlan(cornerMm);
  return services;
}

it('plays a haptic for a placed corner', async () => {
  const { system } = await drawThreeCorners();
  system.playHaptic.mockClear();

  await tapPlan([0, 3000]);

  expect(system.playHaptic.mock.calls).toEqual([['tap']]);
});

it.each(['Undo last corner', 'Undo'])('removes the last corner on "%s"', async (buttonName) => {
  await drawThreeCorners();

  await pressButton(buttonName);

  expect(screen.getByText('4.00 m')).toBeOnTheScreen();
  expect(screen.queryByText('3.00 m')).toBeNull();
});

it('stores an open chain on "Finish open"', async () => {
  const services = await drawThreeCorners();

  await pressButton('Finish open');

  expect((await readSavedPlan(services)).rooms).toMatchObject([
    { closed: false, perimeterMm: 7000 },
  ]);
});

it.each([
  ['Cancel', () => pressButton('Cancel')],
  ['another tool', () => pressControl('tab', 'Door')],
  ['Back', () => pressButton('Back')],
  ['Android Back', pressAndroidBack],
])('keeps the corners when the user declines to discard them on %s', async (_name, leaveTool) => {
  const { system } = await drawThreeCorners();
  system.requestConfirmation.mockResolvedValue(false);

  await leaveTool();

  expect(system.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByText('3.00 m')).toBeOnTheScreen();
});

it('leaves the editor when the user agrees to discard the corners', async () => {
  await drawThreeCorners();

  await pressButton('Back');

  expect(screen.queryByTestId('plan-canvas')).toBeNull();
});

it('continues an open chain and closes it', async () => {
  await renderCanvas(buildPlan([{ cornersMm: CORNERS_MM, closed: false }]));
  await tapPlan([1000, 0]);

  await pressButton('Continue drawing');
  await tapPlan([0, 3000]);
  await pressButton('Close shape');

  expect(screen.getByText('12.00 m² · Perimeter 14.00 m')).toBeOnTheScreen();
});

it('creates a dimension with the chosen style and angle constraint', async () => {
  const services = await renderCanvas(buildPlan([]));
  await pressControl('tab', 'Dimension');

  await pressControl('radio', 'Arrow');
  await pressButton('Angle constraint: off');
  await tapPlan([0, 0]);
  await tapPlan([4000, 400]);

  expect((await readSavedPlan(services)).dimensions).toMatchObject([
    { style: 'arrow', angleLockDeg: 15, end: { x: 4000, y: 0 } },
  ]);
});
