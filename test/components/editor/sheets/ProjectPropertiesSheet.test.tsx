import { screen } from '@testing-library/react-native';
import { updateProject } from '@/domain/plan/edits/updateProject';
import { openMenuItem } from '@/test/support/editorActions';
import {
  pressButton,
  pressControl,
  readSavedPlan,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

async function openProperties(plan = buildRectanglePlan()) {
  const services = await renderEditor(plan);
  await openMenuItem('Project properties');
  return services;
}

it.each([
  ['Inside wall thickness', '90', { interiorWallThicknessMm: 90 }],
  ['Outside wall thickness', '30 cm', { exteriorWallThicknessMm: 300 }],
  ['Grid spacing', '50', { gridSpacingMm: 50 }],
  ['Ceiling height', '2,7', { ceilingHeightMm: 2700 }],
])('saves %s typed as %s', async (title, text, expectedFields) => {
  const services = await openProperties();

  await pressButton(new RegExp(`^${title}`));
  await typeText('Size', text);
  await pressButton('Save');

  expect((await readSavedPlan(services)).project).toMatchObject(expectedFields);
});

it.each([
  ['Rounding', '5 mm', { roundingIncrementMm: 5 }],
  ['Dimension style', 'Arrow', { defaultDimStyle: 'arrow' }],
  ['Scale', '1:100', { scaleDenominator: 100 }],
  ['Paper', 'A3', { paperSize: 'A3' }],
  ['Orientation', 'Landscape', { orientation: 'landscape' }],
])('saves %s chosen as %s', async (title, choice, expectedFields) => {
  const services = await openProperties();

  await pressButton(new RegExp(`^${title}`));
  await pressControl('radio', choice);

  expect((await readSavedPlan(services)).project).toMatchObject(expectedFields);
});

it('keeps the unrounded value when a length is saved without typing', async () => {
  const services = await openProperties(updateProject(buildRectanglePlan(), { units: 'imperial' }));

  await pressButton(`Ceiling height, 7' 10 1/2"`);
  await pressButton('Save');

  expect((await readSavedPlan(services)).project.ceilingHeightMm).toBe(2400);
});

it('names the limit of the grid spacing', async () => {
  await openProperties();

  await pressButton(/^Grid spacing/);
  await typeText('Size', '1001');

  expect(screen.getByText(/The most is 1000 mm/)).toBeOnTheScreen();
});

it('switches snapping off', async () => {
  const services = await openProperties();

  await pressControl('switch', 'Snap');

  expect((await readSavedPlan(services)).project.snapEnabled).toBe(false);
});

it('saves the trimmed details', async () => {
  const services = await openProperties();

  await pressButton(/^Name and details/);
  await typeText('Address', ' 12 Rue Émile ');
  await typeText('Client', 'Okafor');
  await typeText('Prepared by', '李明');
  await pressButton('Save');

  expect((await readSavedPlan(services)).project).toMatchObject({
    address: '12 Rue Émile',
    clientName: 'Okafor',
    preparedBy: '李明',
  });
});
