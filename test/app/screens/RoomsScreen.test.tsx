import { screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { generateStorey } from '@/dev/samples/generateStorey';
import { expandRoom, openMenuItem } from '@/test/support/editorActions';
import { buildTwoLevelPlan } from '@/test/support/exportSamples';
import { pressButton, readSavedPlan, renderEditor, typeText } from '@/test/support/renderApp';
import { buildRectanglePlan, buildSharedDoorPlan } from '@/test/support/samplePlans';

it('adds a typed rectangle to an empty plan', async () => {
  await renderEditor(buildPlan([]));
  await openMenuItem('Room list');

  await pressButton('Add a room');
  await pressButton(/^Rectangle/);
  await typeText('Width', '4');
  await typeText('Length', '3');
  await pressButton('Add to plan');

  expect(
    await screen.findByRole('button', { name: 'Room 1, 12.00 m² · Perimeter 14.00 m' }),
  ).toBeOnTheScreen();
});

it('names the side and the neighbor of a wall', async () => {
  await renderEditor(buildSharedDoorPlan());

  await expandRoom();

  expect(
    screen.getByRole('button', { name: 'Wall 2 · 3.00 m, Right · Next to Room 2' }),
  ).toBeOnTheScreen();
});

it('deletes a door', async () => {
  const services = await renderEditor(buildSharedDoorPlan());
  await expandRoom();

  await pressButton('Delete Door in Wall 2');

  expect((await readSavedPlan(services)).openings).toEqual([]);
});

it('undoes the deletion of a room', async () => {
  await renderEditor(buildRectanglePlan());
  await expandRoom();
  await pressButton('Delete room');
  await screen.findByText('No rooms yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Room 1,/ })).toBeOnTheScreen();
});

it('switches to the level of the room that it shows on the plan', async () => {
  await renderEditor(buildTwoLevelPlan());
  await expandRoom('Room 2');

  await pressButton('Show on plan');

  expect(await screen.findByRole('button', { name: /^Unit 4B, Attic/ })).toBeOnTheScreen();
});

it('mounts only the rows near the viewport', async () => {
  await renderEditor(generateStorey(116));

  await openMenuItem('Room list');

  expect((await screen.findAllByText(/Perimeter/)).length).toBeLessThan(50);
});

it("lists a neighbor's door under the wall that it leads through", async () => {
  const plan = buildSharedDoorPlan();
  await renderEditor({ ...plan, openings: [plan.openings[0]] });

  await expandRoom('Room 2');

  expect(screen.getByText('Door in Wall 4, seen from Room 1')).toBeOnTheScreen();
});

it('reports rooms that overlap', async () => {
  const cornerLists = [
    getRectangleCorners(0, 0, 4000, 3000),
    getRectangleCorners(3000, 0, 2000, 2000),
  ];
  await renderEditor(buildPlan(cornerLists.map((cornersMm) => ({ cornersMm }))));

  await openMenuItem('Room list');

  expect(await screen.findByText('Rooms overlap by 2.00 m²')).toBeOnTheScreen();
});
