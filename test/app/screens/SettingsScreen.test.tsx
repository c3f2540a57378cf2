import { screen } from '@testing-library/react-native';
import {
  createAppServices,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@/test/support/renderApp';

async function renderSettings(services = createAppServices()) {
  await renderApp({ services });
  await pressControl('tab', 'Settings');
  return services;
}

function createServicesForRegion(regionCode, measurementSystem) {
  const services = createAppServices();
  services.system.getRegionCode.mockReturnValue(regionCode);
  services.system.getMeasurementSystem.mockReturnValue(measurementSystem);
  return services;
}

it.each([
  ['DE', 'metric', 'Metric', 'A4'],
  ['CA', 'metric', 'Metric', 'Letter'],
  ['US', 'us', 'Imperial', 'Letter'],
])(
  'in region %s with system %s, defaults to %s and %s',
  async (regionCode, system, units, paper) => {
    await renderSettings(createServicesForRegion(regionCode, system));

    expect(screen.getByRole('radio', { name: units })).toBeChecked();
    expect(screen.getByRole('button', { name: `Paper, ${paper}` })).toBeOnTheScreen();
  },
);

it('moves the rounding to its nearest counterpart when the units change', async () => {
  await renderSettings();

  await pressControl('radio', 'Imperial');

  expect(screen.getByRole('button', { name: 'Rounding, 1/2"' })).toBeOnTheScreen();
});

it('retains a changed default after a restart', async () => {
  const services = await renderSettings();
  await pressButton('Rounding, 10 mm');
  await pressControl('radio', '5 mm');

  await restartApp(services);
  await pressControl('tab', 'Settings');

  expect(screen.getByRole('button', { name: 'Rounding, 5 mm' })).toBeOnTheScreen();
});

it('applies the dark appearance to the app and to system UI', async () => {
  const services = await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
  expect(services.system.setAppearance).toHaveBeenLastCalledWith('dark');
});

it('closes only the sheet on Android Back', async () => {
  await renderSettings();
  await pressButton('Rounding, 10 mm');

  await pressAndroidBack();

  expect(screen.queryByRole('radio', { name: '5 mm' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
