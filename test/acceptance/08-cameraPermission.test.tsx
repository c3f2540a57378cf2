import { screen } from '@testing-library/react-native';
import { renderCapture } from '@/test/support/captureActions';
import { createAppServices, pressButton, setAppState } from '@/test/support/renderApp';

function renderDeniedCapture() {
  const services = createAppServices();
  services.scriptedAr.setPermission('undetermined', 'denied');
  return renderCapture({ services });
}

it('explains why the camera is needed', async () => {
  await renderDeniedCapture();

  expect(await screen.findByText(/uses the camera to find the floor/)).toBeOnTheScreen();
});

it('links to the system settings', async () => {
  const { scriptedAr } = await renderDeniedCapture();

  await pressButton('Open Settings');

  expect(scriptedAr.getSettingsOpenCount()).toBe(1);
});

it('starts the capture on returning with the permission granted', async () => {
  const { scriptedAr } = await renderDeniedCapture();
  await pressButton('Open Settings');
  await setAppState('background');

  scriptedAr.setPermission('granted');
  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Add corner' })).toBeOnTheScreen();
});
