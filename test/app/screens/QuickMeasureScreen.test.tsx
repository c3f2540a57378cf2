import { screen } from '@testing-library/react-native';
import { buildPlan } from '@/dev/samples/buildPlan';
import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import { aimCamera } from '@/test/support/captureActions';
import {
  createAppServices,
  pressButton,
  pressControl,
  readSavedPlan,
  renderApp,
  typeText,
} from '@/test/support/renderApp';

const TABLE_FOOT = { x: 1, y: -1.4, z: 1 };
const TABLE_TOP = { x: 1, y: -0.638, z: 1 };

async function renderQuickMeasure(options = {}) {
  const services = await renderApp(options);
  await pressControl('tab', 'Quick Measure');
  return services;
}

async function setPoints(services, points) {
  for (const point of points) {
    await aimCamera(services, point);
    await pressButton(/^Set (start|end)$/);
  }
}

async function renderTableHeight(options = {}) {
  const services = await renderQuickMeasure(options);
  await setPoints(services, [TABLE_FOOT, TABLE_TOP]);
  return services;
}

it('shows the live 3D length from the start point', async () => {
  const services = await renderQuickMeasure();
  await setPoints(services, [TABLE_FOOT]);

  await aimCamera(services, TABLE_TOP);

  expect(screen.getByText('0.76 m')).toBeOnTheScreen();
});

it('switches units', async () => {
  await renderTableHeight();

  await pressButton('Metric, switch units');

  expect(screen.getByRole('button', { name: /^Length 1, 2' 6"/ })).toBeOnTheScreen();
});

it('chains walls with a running total', async () => {
  const services = await renderQuickMeasure();
  await pressControl('radio', 'Wall');

  await setPoints(services, [
    createFloorPoint(0, 0),
    createFloorPoint(4000, 0),
    createFloorPoint(4000, 3000),
  ]);

  expect(screen.getByRole('button', { name: /^Total of 2 walls, 7\.00 m/ })).toBeOnTheScreen();
});

it('saves a labelled measurement to an existing project', async () => {
  const services = await renderTableHeight({ plans: [buildPlan([])] });

  await pressButton(/Save to project$/);
  await typeText('Label', ' Table height ');
  await pressButton('Save');

  expect((await readSavedPlan(services)).quickMeasurements).toMatchObject([
    { label: 'Table height', kind: 'line', lengthMm: expect.closeTo(762) },
  ]);
});

it('creates a project for the measurement when none exists', async () => {
  const services = await renderTableHeight();

  await pressButton(/Save to project$/);
  await typeText('New project name', 'Home');
  await pressButton('Save');
  await pressControl('tab', 'Projects');

  const [projectId] = await services.documentStore.listDirectory('projects');
  expect(await readSavedPlan(services, projectId)).toMatchObject({
    project: { name: 'Home' },
    quickMeasurements: [{ label: 'Length 1' }],
  });
});

it('requires a name for a new project', async () => {
  await renderTableHeight();

  await pressButton(/Save to project$/);
  await pressButton('Save');

  expect(screen.getByText('Name required')).toBeOnTheScreen();
});

it('releases the session on switching tabs', async () => {
  const { scriptedAr } = await renderTableHeight();

  await pressControl('tab', 'Settings');

  expect(scriptedAr.getLiveSessionCount()).toBe(0);
});

it('keeps unsaved measurements across a tab switch', async () => {
  await renderTableHeight();

  await pressControl('tab', 'Settings');
  await pressControl('tab', 'Quick Measure');

  expect(await screen.findByRole('button', { name: /^Length 1, 0\.76 m/ })).toBeOnTheScreen();
});

it('explains a denied camera permission', async () => {
  const services = createAppServices();
  services.scriptedAr.setPermission('denied');

  await renderQuickMeasure({ services });

  expect(await screen.findByRole('heading', { name: 'Camera access needed' })).toBeOnTheScreen();
});
