import { screen } from '@testing-library/react-native';
import { addLevel } from '@/domain/plan/edits/levels';
import { pressButton, pressControl, renderEditor, typeText } from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

const twoLevelPlan = addLevel(buildRectanglePlan(), { id: 'level-2', position: 'above' });

async function openLevels(plan = buildRectanglePlan()) {
  const services = await renderEditor(plan);
  await pressButton(/Switch level$/);
  return services;
}

function findLevelSwitcher() {
  return screen.findByRole('button', { name: /Switch level$/ });
}

it('adds a basement and switches to it', async () => {
  await openLevels();

  await pressButton('Add below');

  expect(await findLevelSwitcher()).toHaveAccessibleName(
    'Unit 4B, Basement, 0.00 m². Switch level',
  );
});

it('switches the level', async () => {
  await openLevels(twoLevelPlan);

  await pressControl('radio', /^Level 1/);

  expect(await findLevelSwitcher()).toHaveAccessibleName('Unit 4B, Level 1, 0.00 m². Switch level');
});

it('renames a level', async () => {
  await openLevels();

  await pressButton('Options for Ground floor');
  await pressButton('Rename');
  await typeText('Name', 'Erdgeschoss');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'Erdgeschoss, 12.00 m² · 1 room' })).toBeChecked();
});

it('adds a duplicated level to the project total', async () => {
  await openLevels();

  await pressButton('Options for Ground floor');
  await pressButton(/^Duplicate/);

  expect(screen.getByText('24.00 m² · 2 rooms')).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 2],
])('after a deletion with confirmation %s, lists %i levels', async (isConfirmed, levelCount) => {
  const services = await openLevels(twoLevelPlan);
  services.system.requestConfirmation.mockResolvedValue(isConfirmed);

  await pressButton('Options for Ground floor');
  await pressButton('Delete');

  expect(screen.getAllByRole('radio', { includeHiddenElements: true })).toHaveLength(levelCount);
});
