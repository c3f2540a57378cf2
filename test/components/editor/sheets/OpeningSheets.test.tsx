import { screen } from '@testing-library/react-native';
import { expandRoom } from '@/test/support/editorActions';
import {
  pressButton,
  pressControl,
  readSavedPlan,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';
import { buildRectanglePlan, buildSharedDoorPlan } from '@/test/support/samplePlans';

async function renderRoomWithDoor() {
  const services = await renderEditor(
    buildRectanglePlan({ openings: [{ kind: 'door', edgeIndex: 0, positionMm: 2503 }] }),
  );
  await expandRoom();
  return services;
}

it('adds a window with typed sizes', async () => {
  const services = await renderRoomWithDoor();

  await pressButton('Add door or window to Wall 3');
  await pressControl('radio', 'Window');
  await typeText('Width', '1.5');
  await typeText('From left', '400');
  await typeText('Sill height', '85 cm');
  await pressButton('Save');

  expect((await readSavedPlan(services)).openings[1]).toMatchObject({
    kind: 'window',
    edgeIndex: 2,
    positionMm: 400,
    widthMm: 1500,
    heightMm: 1200,
    sillHeightMm: 850,
    swing: 'none',
  });
});

it('changes the swing without rounding the position', async () => {
  const services = await renderRoomWithDoor();

  await pressButton(/^Door in Wall 1/);
  await pressControl('radio', 'Right');
  await pressControl('radio', 'Outward');
  await pressButton('Save');

  expect((await readSavedPlan(services)).openings).toMatchObject([
    { swing: 'right', opensOutward: true, positionMm: 2503 },
  ]);
});

it('clamps a typed position to the wall', async () => {
  await renderRoomWithDoor();

  await pressButton(/^Door in Wall 1/);
  await typeText('From left', '3.9');
  await pressButton('Save');

  expect(screen.getByText('0.90 m × 2.10 m · 3.10 m from left')).toBeOnTheScreen();
});

it('shows the typed height again after the type is switched back', async () => {
  await renderRoomWithDoor();

  await pressButton(/^Door in Wall 1/);
  await typeText('Height', '1.98');
  await pressControl('radio', 'Window');
  await pressControl('radio', 'Door');

  expect(screen.getByDisplayValue('1.98')).toBeOnTheScreen();
});

it('reads a door size typed in centimetres without a unit', async () => {
  await renderRoomWithDoor();

  await pressButton(/^Door in Wall 1/);
  await typeText('Width', '80');
  await typeText('Height', '205');
  await pressButton('Save');

  expect(screen.getByText('0.80 m × 2.05 m · 2.50 m from left')).toBeOnTheScreen();
});

it.each([
  ['1.7', 1],
  ['1.603', 0],
])('at %s m from the left, shows %i warnings about the existing door', async (text, count) => {
  await renderRoomWithDoor();

  await pressButton('Add door or window to Wall 1');
  await typeText('From left', text);

  expect(screen.queryAllByText('That overlaps another door or window')).toHaveLength(count);
});

it('shows the drawn swing of a shared door from its second room', async () => {
  await renderEditor(buildSharedDoorPlan());
  await expandRoom('Room 2');

  await pressButton(/^Door in Wall 4/);

  expect(screen.getByRole('radio', { name: 'Outward' })).toBeChecked();
});
