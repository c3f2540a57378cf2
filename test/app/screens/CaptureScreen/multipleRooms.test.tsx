import { screen } from '@testing-library/react-native';
import { createPlane } from '@/dev/simulator/scriptedFrames';
import { aimCamera, renderCapture, ROOM_CORNERS_MM } from '@/test/support/captureActions';
import { pressButton, pressControl, readSavedPlan } from '@/test/support/renderApp';

/** Captures a 4000 × 3000 room whose floor is riseM above the first, which remains detected. */
async function captureOffsetRoom(services, { offsetM = 0, riseM = 0 }) {
  const center = { x: offsetM + 2, y: riseM - 1.4, z: 1.5 };
  const frameFields = {
    cameraPosition: { ...center, y: riseM },
    planes: [createPlane(), createPlane({ id: `floor at ${riseM}`, center })],
  };
  await screen.findByRole('button', { name: 'Add corner' });
  for (const [xMm, yMm] of ROOM_CORNERS_MM) {
    await aimCamera(services, { x: offsetM + xMm / 1000, y: center.y, z: yMm / 1000 }, frameFields);
    await pressButton('Add corner');
  }
  await pressButton('Close and add next room');
}

async function captureRooms(...positions) {
  const services = await renderCapture();
  for (const position of positions) await captureOffsetRoom(services, position);
  return services;
}

async function readLevelIndexes(services) {
  const { project, rooms } = await readSavedPlan(services);
  return rooms.map(({ levelId }) => project.levels.findIndex(({ id }) => id === levelId));
}

it('measures a room one step up against its own floor', async () => {
  const services = await captureRooms({}, { offsetM: 4.1, riseM: 0.18 });

  expect((await readSavedPlan(services)).rooms[1].perimeterMm).toBeCloseTo(14_000);
});

it('adds a level for a room upstairs', async () => {
  expect(await readLevelIndexes(await captureRooms({}, { riseM: 2.8 }))).toEqual([0, 1]);
});

it('adds a level below for a room downstairs', async () => {
  expect(await readLevelIndexes(await captureRooms({}, { riseM: -2.6 }))).toEqual([1, 0]);
});

it('names the new level to the user', async () => {
  await captureRooms({}, { riseM: -2.6 });

  expect(screen.getByText('Now capturing on Basement')).toBeOnTheScreen();
});

it('positions a room beside the first after a visit upstairs', async () => {
  const services = await captureRooms({}, { riseM: 2.8 }, { offsetM: 4.1 });

  const { rooms } = await readSavedPlan(services);
  expect(rooms[2].levelId).toBe(rooms[0].levelId);
  expect(rooms[2].corners[0]).toEqual({ x: expect.closeTo(4100), y: expect.closeTo(0) });
});

it('retains only the anchors of the latest room', async () => {
  const { scriptedAr } = await captureRooms({}, { offsetM: 4.1 });

  expect(scriptedAr.getAnchorCount()).toBe(4);
});

it('captures an interior room after a balcony', async () => {
  const services = await renderCapture();
  await pressButton(/change type$/);
  await pressControl('radio', 'Outdoor');
  await captureOffsetRoom(services, {});

  await captureOffsetRoom(services, { offsetM: 4.1 });

  const { rooms } = await readSavedPlan(services);
  expect(rooms.map(({ kind }) => kind)).toEqual(['outdoor', 'interior']);
});
