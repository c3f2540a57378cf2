import { screen } from '@testing-library/react-native';
import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import {
  addCorners,
  aimCamera,
  captureRoom,
  renderCapture,
  renderThreeCorners,
  startCapture,
} from '@/test/support/captureActions';
import { getProjectButtonName } from '@/test/support/getProjectButtonName';
import {
  createAppServices,
  pressAndroidBack,
  pressButton,
  readSavedPlan,
  restartApp,
  setAppState,
} from '@/test/support/renderApp';

async function readRoomsAfterRestart(services) {
  await restartApp(services);
  await pressButton(getProjectButtonName('Unit 4B'));
  await screen.findByRole('tab', { name: 'Add Room' });
  return (await readSavedPlan(services)).rooms;
}

it('keeps the corners when the user declines to discard them on Android Back', async () => {
  const services = await renderThreeCorners();
  services.system.requestConfirmation.mockResolvedValueOnce(false);

  await pressAndroidBack();

  expect(services.system.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByText('3 corners')).toBeOnTheScreen();
});

it('recovers nothing after a confirmed Cancel', async () => {
  const services = await renderThreeCorners();

  await pressButton('Cancel');

  expect(await readRoomsAfterRestart(services)).toEqual([]);
});

it('recovers three corners as an open chain after the app is killed', async () => {
  const rooms = await readRoomsAfterRestart(await renderThreeCorners());

  expect(rooms).toMatchObject([{ closed: false, perimeterMm: expect.closeTo(7000) }]);
});

it('offers to continue drawing a recovered open chain', async () => {
  await readRoomsAfterRestart(await renderThreeCorners());

  expect(screen.getByRole('button', { name: 'Continue drawing' })).toBeOnTheScreen();
});

it('does not recover a room twice when its draft could not be deleted', async () => {
  const services = await renderCapture();
  const { deleteEntry } = services.documentStore;
  services.documentStore.deleteEntry = (path) =>
    path.includes('capture.draft') ? Promise.reject(new Error('killed')) : deleteEntry(path);
  await captureRoom(services);

  expect(await readRoomsAfterRestart(services)).toHaveLength(1);
});

it('pauses the session in the background', async () => {
  const { scriptedAr } = await renderThreeCorners();

  await setAppState('background');

  expect(scriptedAr.getLiveSessionCount()).toBe(0);
});

it('disables Add corner after the background until a new frame arrives', async () => {
  await renderThreeCorners();

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Add corner' })).toBeDisabled();
});

it('continues with the same anchors after a phone call', async () => {
  const services = await renderThreeCorners();
  await setAppState('background');
  await setAppState('active');

  await addCorners(services, [[0, 3000]]);

  expect(services.scriptedAr.getAnchorCount()).toBe(4);
});

it('keeps the session running behind the tutorial', async () => {
  const { scriptedAr } = await renderThreeCorners();

  await pressButton('How to capture');

  expect(await screen.findByRole('heading', { name: 'Find the floor' })).toBeOnTheScreen();
  expect([scriptedAr.getLiveSessionCount(), scriptedAr.getAnchorCount()]).toEqual([1, 3]);
});

it('has one session inside capture and none outside, over 20 visits', async () => {
  const { scriptedAr } = await renderCapture();
  const sessionCounts = [];

  for (let visitIndex = 0; visitIndex < 20; visitIndex++) {
    const countInside = scriptedAr.getLiveSessionCount();
    await pressButton('Cancel');
    sessionCounts.push([countInside, scriptedAr.getLiveSessionCount()]);
    await startCapture();
  }

  expect(sessionCounts).toEqual(Array(20).fill([1, 0]));
});

it('keeps the screen awake until the capture ends', async () => {
  const services = createAppServices();
  const allowSleep = jest.fn();
  services.system.keepScreenAwake = () => allowSleep;
  await renderCapture({ services });
  expect(allowSleep).not.toHaveBeenCalled();

  await pressButton('Cancel');

  expect(allowSleep).toHaveBeenCalledTimes(1);
});

it('does not render the screen again while the aim moves', async () => {
  const services = createAppServices();
  const ArView = jest.fn(services.ar.ArView as any);
  services.ar = { ...services.ar, ArView: (props) => ArView(props) };
  await renderCapture({ services });
  await addCorners(services, [[0, 0]]);
  ArView.mockClear();

  for (const xMm of [1000, 2000, 3000]) await aimCamera(services, createFloorPoint(xMm, 0));

  expect(screen.getByText('3.00 m')).toBeOnTheScreen();
  expect(ArView).not.toHaveBeenCalled();
});
