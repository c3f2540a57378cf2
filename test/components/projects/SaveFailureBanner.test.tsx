import { screen, waitFor } from '@testing-library/react-native';
import { createProjectRepository } from '@/services/projects/projectRepository';
import { injectStorageFault } from '@/test/fakes/injectStorageFault';
import { openMenuItem } from '@/test/support/editorActions';
import {
  createAppServices,
  pressButton,
  pressControl,
  renderEditor,
  setAppState,
} from '@/test/support/renderApp';
import { buildNamedPlan } from '@/test/support/storage';

async function openLoft() {
  const services = createAppServices();
  const faults = injectStorageFault(services);
  await renderEditor(buildNamedPlan('loft', 'Loft'), { services: faults.services });
  const readSavedUnits = async () =>
    (await createProjectRepository(services).loadProject('loft')).project.units;
  return { faults, readSavedUnits };
}

async function switchToImperial() {
  await openMenuItem('Project properties');
  await pressControl('radio', 'Imperial');
}

describe('an edit', () => {
  it('is saved without any further action', async () => {
    const { readSavedUnits } = await openLoft();

    await switchToImperial();

    await waitFor(async () => expect(await readSavedUnits()).toBe('imperial'));
  });

  it('is saved when the app moves to the background', async () => {
    const { readSavedUnits } = await openLoft();
    await switchToImperial();

    await setAppState('background');

    expect(await readSavedUnits()).toBe('imperial');
  });

  it('is saved and listed when the user leaves the project', async () => {
    const { readSavedUnits } = await openLoft();
    await switchToImperial();

    await pressButton('Close');
    await pressButton('Back');

    expect(await readSavedUnits()).toBe('imperial');
    expect(
      screen.getByRole('button', { name: 'Open Loft, 129.17 ft² · 1 room, Edited just now' }),
    ).toBeOnTheScreen();
  });
});

describe('a write that fails halfway', () => {
  async function failSave() {
    const context = await openLoft();
    context.faults.startFault('fullDisk');
    await switchToImperial();
    await screen.findByText("Couldn't save changes");
    return context;
  }

  it('leaves the previous revision readable', async () => {
    const { readSavedUnits } = await failSave();

    expect(await readSavedUnits()).toBe('metric');
  });

  it('is repeated by Retry, which removes the banner', async () => {
    const { faults, readSavedUnits } = await failSave();
    faults.stopFault();

    await pressButton('Retry');

    expect(await readSavedUnits()).toBe('imperial');
    expect(screen.queryByText("Couldn't save changes")).toBeNull();
  });

  it('advises freeing storage when Retry fails too', async () => {
    await failSave();

    await pressButton('Retry');

    expect(await screen.findByText(/free up some storage/)).toBeOnTheScreen();
  });
});
