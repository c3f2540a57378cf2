import { act, screen } from '@testing-library/react-native';
import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import {
  addCorners,
  aimCamera,
  renderCapture,
  renderThreeCorners,
  startCapture,
} from '@/test/support/captureActions';
import {
  createAppServices,
  pressButton,
  readSavedPlan,
  setAppState,
} from '@/test/support/renderApp';

function limitTracking(services, trackingFailureReason) {
  return aimCamera(services, createFloorPoint(0, 0), {
    trackingState: 'limited',
    trackingFailureReason,
  });
}

/** Runs the long timeouts directly; under fake timers, a running animation never yields. */
async function loseTracking(services, reason, durationMs) {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  await limitTracking(services, reason);
  const dueTimeouts = setTimeoutSpy.mock.calls.filter(
    ([, delayMs = 0]) => delayMs >= 1000 && delayMs <= durationMs,
  );
  setTimeoutSpy.mockRestore();
  await act(async () => dueTimeouts.forEach(([callback]) => callback()));
}

function getAddCornerButton() {
  return screen.getByRole('button', { name: 'Add corner' });
}

it('disables Add corner until the floor is found', async () => {
  await aimCamera(await renderCapture(), createFloorPoint(0, 0), { planes: [] });

  expect(screen.getByText('Move phone slowly to find the floor')).toBeOnTheScreen();
  expect(getAddCornerButton()).toBeDisabled();
});

it.each([
  ['insufficientLight', 'Too dark'],
  ['excessiveMotion', 'Too fast'],
])('pauses with a specific hint for %s', async (reason, hint) => {
  await limitTracking(await renderCapture(), reason);

  expect(screen.getByText(hint)).toBeOnTheScreen();
  expect(getAddCornerButton()).toBeDisabled();
});

it('allows a distant corner but suggests moving closer', async () => {
  await aimCamera(await renderCapture(), createFloorPoint(6000, 1500));

  expect(screen.getByText(/^Move closer/)).toBeOnTheScreen();
  expect(getAddCornerButton()).toBeEnabled();
});

it('disables Add corner above the horizon', async () => {
  await aimCamera(await renderCapture(), { x: 0, y: 0.5, z: 0 });

  expect(screen.getByText('Aim lower')).toBeOnTheScreen();
  expect(getAddCornerButton()).toBeDisabled();
});

it('continues with the same corners when tracking returns', async () => {
  const services = await renderThreeCorners();
  await loseTracking(services, 'relocalizing', 10_000);

  await aimCamera(services, createFloorPoint(0, 3000));
  await pressButton('Add corner');

  expect(screen.getByText('4 corners')).toBeOnTheScreen();
});

it('does not offer manual drawing before 10 s without tracking', async () => {
  await loseTracking(await renderThreeCorners(), 'cameraUnavailable', 9_900);

  expect(screen.queryByRole('button', { name: 'Draw by hand' })).toBeNull();
});

it('keeps the corners as an open chain when restarting after a failed relocalization', async () => {
  const services = await renderThreeCorners();
  await loseTracking(services, 'relocalizing', 10_000);

  await pressButton('Restart camera');

  expect((await readSavedPlan(services)).rooms).toMatchObject([
    { closed: false, perimeterMm: expect.closeTo(7000) },
  ]);
});

it('starts a new session when restarting after a session error', async () => {
  const services = await renderThreeCorners();
  await act(async () => services.scriptedAr.failSession('camera disconnected'));

  await pressButton('Restart camera');
  await addCorners(services, [[0, 0]]);

  expect(services.scriptedAr.getAnchorCount()).toBe(1);
});

it('lets the user finish the room by hand after a session error', async () => {
  const services = await renderThreeCorners();
  await act(async () => services.scriptedAr.failSession('camera disconnected'));

  await pressButton('Draw by hand');
  await pressButton('Close shape');

  expect((await readSavedPlan(services)).rooms).toMatchObject([
    { closed: true, perimeterMm: expect.closeTo(12_000) },
  ]);
});

it('offers manual drawing on an unsupported device', async () => {
  const services = createAppServices();
  services.scriptedAr.setAvailability('unsupported');
  await renderCapture({ services });

  await pressButton('Draw by hand');

  expect(await screen.findByRole('tab', { name: 'Add Room' })).toBeSelected();
});

it('shows progress while a retried check is pending', async () => {
  const services = createAppServices();
  services.scriptedAr.setAvailability('installRequired');
  services.scriptedAr.setInstallStatus('declined');
  await renderCapture({ services });
  services.ar.requestInstall = () => new Promise(() => {});

  await pressButton('Install');

  expect(screen.getByLabelText('Starting the camera')).toBeOnTheScreen();
});

it('prompts only once when the ARCore install is declined', async () => {
  const services = createAppServices();
  services.scriptedAr.setAvailability('installRequired');
  services.scriptedAr.setInstallStatus('declined');
  await renderCapture({ services });

  await pressButton('Cancel');
  await startCapture();
  await setAppState('background');
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Draw by hand' })).toBeOnTheScreen();
  expect(services.scriptedAr.getInstallPromptCount()).toBe(1);
});
