import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  readSavedPlan,
  renderApp,
  typeText,
} from '@/test/support/renderApp';
import { buildNamedPlan } from '@/test/support/storage';

describe('New Project', () => {
  async function typeProjectName(name) {
    const services = await renderApp();
    await pressButton('New Project');
    await typeText('Name', name);
    return services;
  }

  it('saves the trimmed name, units, scale and paper', async () => {
    const services = await typeProjectName('  Unit 4B ');
    await pressControl('radio', 'Imperial');
    await pressButton(`Scale, 1/4" = 1'`);
    await pressControl('radio', `1/8" = 1'`);
    await pressButton('Paper, A4');
    await pressControl('radio', 'Tabloid');

    await pressButton('Save');

    expect((await readSavedPlan(services, 'id-1')).project).toMatchObject({
      name: 'Unit 4B',
      units: 'imperial',
      scaleDenominator: 96,
      paperSize: 'Tabloid',
    });
  });

  it('rejects a name of only spaces', async () => {
    await typeProjectName('   ');

    await pressButton('Save');

    expect(screen.getByText('Name required')).toBeOnTheScreen();
  });

  it('continues through the tutorial to capture for Camera', async () => {
    await typeProjectName('Unit 4B');

    await pressButton('Save');
    await pressButton('Skip');

    expect(await screen.findByRole('button', { name: 'Add corner' })).toBeOnTheScreen();
  });

  it('opens the editor with the drawing tool for Draw', async () => {
    await typeProjectName('Unit 4B');
    await pressControl('radio', 'Draw');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Close shape' })).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    const services = await typeProjectName('Unit 4B');
    services.system.requestConfirmation.mockResolvedValue(false);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('Edit Project', () => {
  async function openEditSheet() {
    const services = await renderApp({ plans: [buildNamedPlan('loft', 'Loft')] });
    await pressButton('Actions for Loft');
    await pressButton('Rename or edit');
    return services;
  }

  it('renames the project in the list', async () => {
    await openEditSheet();

    await typeText('Name', 'Attic');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Open Attic,/ })).toBeOnTheScreen();
  });

  it('moves the scale and rounding to their counterparts with the units', async () => {
    const services = await openEditSheet();

    await pressControl('radio', 'Imperial');
    await pressButton('Save');

    expect((await readSavedPlan(services, 'loft')).project).toMatchObject({
      units: 'imperial',
      scaleDenominator: 48,
      roundingIncrementMm: 12.7,
    });
  });

  it('does not count saving unchanged fields as an edit', async () => {
    const services = await openEditSheet();

    await pressButton('Save');

    expect((await readSavedPlan(services, 'loft')).project.updatedAt).toBe(
      '2027-01-07T09:00:00.000Z',
    );
  });
});
