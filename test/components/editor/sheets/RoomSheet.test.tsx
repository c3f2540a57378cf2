import { screen } from '@testing-library/react-native';
import { buildPlan } from '@/dev/samples/buildPlan';
import { addLevel } from '@/domain/plan/edits/levels';
import { expandRoom } from '@/test/support/editorActions';
import { matchPoint } from '@/test/support/matchers';
import {
  pressAndroidBack,
  pressButton,
  pressControl,
  readSavedPlan,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';
import { appendCapturedRooms, buildRectanglePlan } from '@/test/support/samplePlans';

async function openRoomSheet(plan = buildRectanglePlan()) {
  const services = await renderEditor(plan);
  await expandRoom();
  await pressButton('Edit room');
  return services;
}

it('saves the name, fill color and ceiling height', async () => {
  const services = await openRoomSheet();

  await typeText('Name', ' Kitchen ');
  await typeText('Ceiling height', '2.7');
  await pressControl('radio', 'Green');
  await pressButton('Save');

  expect((await readSavedPlan(services)).rooms).toMatchObject([
    { name: 'Kitchen', fillColor: '#D1FAE5', ceilingHeightMm: 2700 },
  ]);
});

it('totals an outdoor area separately', async () => {
  await openRoomSheet();

  await pressControl('radio', 'Outdoor');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText('Outdoor 12.00 m²')).toBeOnTheScreen();
});

it('rotates by a typed angle', async () => {
  const services = await openRoomSheet();

  await typeText('Rotate by', '-90');
  await pressButton('Save');

  expect((await readSavedPlan(services)).rooms[0].corners[0]).toEqual(matchPoint(500, 3500));
});

it('switches squaring off', async () => {
  const services = await openRoomSheet(appendCapturedRooms(buildPlan([])));

  await pressControl('switch', 'Square the corners');
  await pressButton('Save');

  expect((await readSavedPlan(services)).rooms[0].capture).toMatchObject({
    isSquaringEnabled: false,
  });
});

it('restores deleted dimensions', async () => {
  const services = await openRoomSheet({ ...buildRectanglePlan(), dimensions: [] });

  await pressControl('switch', 'Restore 4 deleted dimensions');
  await pressButton('Save');

  expect((await readSavedPlan(services)).dimensions).toHaveLength(4);
});

it('blocks an empty name', async () => {
  await openRoomSheet();

  await typeText('Name', '  ');

  expect(screen.getByText('Name required')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('asks before Android Back discards typed text', async () => {
  const services = await openRoomSheet();

  await typeText('Name', 'Kitchen');
  await pressAndroidBack();

  expect(services.system.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Discard changes?' }),
  );
});

it('names the level that the room has moved to', async () => {
  await openRoomSheet(addLevel(buildRectanglePlan(), { id: 'level-2', position: 'above' }));

  await pressButton('Level, Ground floor');
  await pressControl('radio', 'Level 1');
  await pressButton('Save');

  expect(await screen.findByText('Moved to Level 1')).toBeOnTheScreen();
});
