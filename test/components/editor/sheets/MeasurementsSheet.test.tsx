import { screen } from '@testing-library/react-native';
import { buildPlan } from '@/dev/samples/buildPlan';
import { addQuickMeasurement } from '@/domain/plan/edits/quickMeasurements';
import { openMenuItem } from '@/test/support/editorActions';
import { pressButton, readSavedPlan, renderEditor, typeText } from '@/test/support/renderApp';

const plan = addQuickMeasurement(buildPlan([]), {
  id: 'measurement-1',
  label: 'Sofa',
  lengthMm: 2104,
  kind: 'line',
  createdAt: '2027-01-07T09:00:00.000Z',
});

async function openMeasurements() {
  const services = await renderEditor(plan);
  await openMenuItem('Measurements');
  return services;
}

it('lists a measurement with the rounding of the project', async () => {
  await openMeasurements();

  expect(screen.getByText('2.10 m · Line')).toBeOnTheScreen();
});

it('renames a measurement', async () => {
  const services = await openMeasurements();

  await pressButton('Rename Sofa');
  await typeText('Name', 'Sofa width');
  await pressButton('Save');

  expect((await readSavedPlan(services)).quickMeasurements).toMatchObject([
    { label: 'Sofa width', lengthMm: 2104 },
  ]);
});

it('deletes a measurement', async () => {
  await openMeasurements();

  await pressButton('Delete Sofa');

  expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
});

it('keeps a measurement when the deletion is cancelled', async () => {
  const services = await openMeasurements();
  services.system.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete Sofa');

  expect((await readSavedPlan(services)).quickMeasurements).toHaveLength(1);
});
