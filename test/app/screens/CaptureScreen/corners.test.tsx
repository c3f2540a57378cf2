import { screen } from '@testing-library/react-native';
import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import {
  addCorners,
  aimCamera,
  captureRoom,
  renderCapture,
  ROOM_CORNERS_MM,
} from '@/test/support/captureActions';
import { pressButton, pressControl, readSavedPlan } from '@/test/support/renderApp';

const NEXT_ROOM_CORNERS_MM = getRectangleCorners(4100, 0, 3200, 3000);

const BOW_TIE_CORNERS_MM = [0, 1, 3, 2].map((cornerIndex) => ROOM_CORNERS_MM[cornerIndex]);

function getRoundedCorners(room) {
  return room.corners.map(({ x, y }) => [x, y].map((value) => Math.abs(Math.round(value))));
}

it('saves the room and returns to the editor on Close shape', async () => {
  await captureRoom(await renderCapture());

  expect(await screen.findByRole('button', { name: /12\.00 m².*Switch level/ })).toBeOnTheScreen();
});

it('disables Close shape with two corners', async () => {
  await addCorners(await renderCapture(), ROOM_CORNERS_MM.slice(0, 2));

  expect(screen.getByRole('button', { name: 'Close shape' })).toBeDisabled();
});

it('shows the lengths of placed edges and of the live edge', async () => {
  const services = await renderCapture();
  await addCorners(services, ROOM_CORNERS_MM.slice(0, 2));

  await aimCamera(services, createFloorPoint(4000, 1250));

  expect(screen.getByText('4.00 m')).toBeOnTheScreen();
  expect(screen.getByText('1.25 m')).toBeOnTheScreen();
});

it('removes the last corner and its anchor on Undo', async () => {
  const services = await renderCapture();
  await addCorners(services, ROOM_CORNERS_MM.slice(0, 2));

  await pressButton('Undo last corner');

  expect(screen.getByText('1 corner')).toBeOnTheScreen();
  expect(services.scriptedAr.getAnchorCount()).toBe(1);
});

it('rejects a crossing edge', async () => {
  await addCorners(await renderCapture(), [...ROOM_CORNERS_MM.slice(0, 3), [2000, -500]]);

  expect(screen.getByText("Edges can't cross")).toBeOnTheScreen();
  expect(screen.getByText('3 corners')).toBeOnTheScreen();
});

it('saves a room whose short first wall was observed in reverse', async () => {
  const services = await renderCapture();
  await pressControl('checkbox', 'Corner is hidden');

  await addCorners(services, [[50, -10], [-10, 50], ...ROOM_CORNERS_MM.slice(1)]);
  await pressButton('Close shape');

  expect((await readSavedPlan(services)).rooms).toMatchObject([{ closed: true }]);
});

it('keeps a shape that cannot be closed as an open chain to finish by hand', async () => {
  const services = await renderCapture();
  await addCorners(services, BOW_TIE_CORNERS_MM);

  await pressButton('Close shape');

  expect((await readSavedPlan(services)).rooms).toMatchObject([
    { closed: false, perimeterMm: expect.closeTo(13_000) },
  ]);
});

it('continues the capture when the user declines to finish by hand', async () => {
  const services = await renderCapture();
  services.system.requestConfirmation.mockResolvedValueOnce(false);
  await addCorners(services, BOW_TIE_CORNERS_MM);

  await pressButton('Close shape');

  expect(screen.getByText('4 corners')).toBeOnTheScreen();
});

it('keeps the shape when the world shifts by 100 mm after corner 2', async () => {
  const services = await renderCapture();
  await addCorners(services, ROOM_CORNERS_MM.slice(0, 2));

  services.scriptedAr.shiftWorld({ x: 0.06, y: 0, z: 0.08 });
  await addCorners(services, ROOM_CORNERS_MM.slice(2));
  await pressButton('Close shape');

  expect((await readSavedPlan(services)).rooms.map(getRoundedCorners)).toEqual([ROOM_CORNERS_MM]);
});

it('keeps the relative position of two rooms when the world shifts between them', async () => {
  const services = await renderCapture();
  await addCorners(services, ROOM_CORNERS_MM);
  await pressButton('Close and add next room');

  services.scriptedAr.shiftWorld({ x: 0.3, y: 0.05, z: -0.4 });
  await addCorners(services, NEXT_ROOM_CORNERS_MM);
  await pressButton('Close shape');

  const { rooms } = await readSavedPlan(services);
  expect(rooms.map(getRoundedCorners)).toEqual([ROOM_CORNERS_MM, NEXT_ROOM_CORNERS_MM]);
});

it('records which corner was hidden', async () => {
  const services = await renderCapture();

  await pressControl('checkbox', 'Corner is hidden');
  await captureRoom(services);

  const { observations } = (await readSavedPlan(services)).rooms[0].capture;
  expect(observations.map(({ isOccluded }) => isOccluded)).toEqual([true, false, false, false]);
});

it('captures a building outline', async () => {
  const services = await renderCapture();

  await pressButton(/change type$/);
  await pressControl('radio', 'Building outline');
  await captureRoom(services);

  expect((await readSavedPlan(services)).rooms[0].kind).toBe('buildingOutline');
});

it('saves a door that is marked on the closed room', async () => {
  const services = await renderCapture();
  await addCorners(services, ROOM_CORNERS_MM);
  await pressButton('Doors and windows');

  await aimCamera(services, { x: 1, y: -1.4, z: 0 });
  await pressButton('Mark corner');
  await aimCamera(services, { x: 1.8, y: 0.6, z: 0 });
  await pressButton('Mark corner');
  await pressButton('Done');

  expect((await readSavedPlan(services)).openings).toMatchObject([
    { kind: 'door', edgeIndex: 0, positionMm: expect.closeTo(1000), widthMm: expect.closeTo(800) },
  ]);
});

it('saves a ceiling height that is marked after closing at the first corner', async () => {
  const services = await renderCapture();
  await addCorners(services, [...ROOM_CORNERS_MM, [0, 0]]);

  await pressControl('radio', 'Ceiling height');
  await aimCamera(services, { x: 1, y: 1.25, z: 0 });
  await pressButton('Mark ceiling');
  await pressButton('Done');

  expect((await readSavedPlan(services)).rooms[0].ceilingHeightMm).toBeCloseTo(2650);
});
