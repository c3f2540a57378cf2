import { act, screen } from '@testing-library/react-native';
import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import { addCorners, aimCamera, renderThreeCorners } from '@/test/support/captureActions';
import { pressButton, readSavedPlan } from '@/test/support/renderApp';

/** Taps Add corner at the fourth corner, and leaves its addAnchor call unresolved. */
async function renderPendingCorner() {
  const services = await renderThreeCorners();
  const resolveAnchors = services.scriptedAr.deferAnchors();
  await addCorners(services, [[0, 3000]]);
  return { services, resolveAnchor: () => act(async () => resolveAnchors()) };
}

it.each(['Close shape', 'Close and add next room'])(
  'saves no room without the pending corner on %s',
  async (buttonName) => {
    const { services, resolveAnchor } = await renderPendingCorner();

    await pressButton(buttonName);
    await resolveAnchor();
    await pressButton('Close shape');

    expect((await readSavedPlan(services)).rooms).toMatchObject([
      { perimeterMm: expect.closeTo(14_000) },
    ]);
  },
);

it('keeps an anchor for every corner when Undo is tapped while one is pending', async () => {
  const { services, resolveAnchor } = await renderPendingCorner();

  await pressButton('Undo last corner');
  await resolveAnchor();

  expect(screen.getByText('4 corners')).toBeOnTheScreen();
  expect(services.scriptedAr.getAnchorCount()).toBe(4);
});

it('drops a corner whose anchor resolves after the camera was restarted', async () => {
  const { services, resolveAnchor } = await renderPendingCorner();
  await act(async () => services.scriptedAr.failSession('camera disconnected'));
  await pressButton('Restart camera');
  await aimCamera(services, createFloorPoint(0, 0));

  await resolveAnchor();

  expect(screen.getByText('0 corners')).toBeOnTheScreen();
});
