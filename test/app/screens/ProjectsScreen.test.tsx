import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRowDescriptions, getRowNames } from '@/test/support/projectRows';
import {
  createAppServices,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '@/test/support/renderApp';
import { buildNamedPlan } from '@/test/support/storage';

const plans = [
  buildNamedPlan('loft', 'Loft', { updatedAt: new Date('2025-03-01T12:00').toISOString() }),
  buildNamedPlan('cafe', 'Café Zürich', { updatedAt: new Date('2025-06-01T12:00').toISOString() }),
  buildNamedPlan('shed', 'Shed', { updatedAt: new Date('2024-12-12T12:00').toISOString() }),
];

describe('the list', () => {
  it('shows area, room count and last edit, with the latest first', async () => {
    await renderApp({ plans });
    await screen.findByText('Loft');

    expect(getRowDescriptions()).toEqual([
      'Café Zürich, 12.00 m² · 1 room, Edited 1 Jun 2025',
      'Loft, 12.00 m² · 1 room, Edited 1 Mar 2025',
      'Shed, 12.00 m² · 1 room, Edited 12 Dec 2024',
    ]);
  });

  it('does not count opening a project as an edit', async () => {
    const services = await renderApp({ plans });

    await pressButton(/^Open Shed,/);
    await pressButton('Back');
    await restartApp(services);

    expect(await screen.findByText('Edited 12 Dec 2024')).toBeOnTheScreen();
  });

  it('shows an indicator instead of the empty state while loading', async () => {
    const services = createAppServices();
    let resolveRows;
    jest
      .spyOn(services.keyValueStore, 'multiGet')
      .mockReturnValue(new Promise((resolve) => (resolveRows = resolve)));

    await renderApp({ services });

    expect(screen.getByLabelText('Loading projects')).toBeOnTheScreen();
    await act(async () => resolveRows([]));
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('offers a retry when it cannot be loaded', async () => {
    const services = createAppServices();
    jest
      .spyOn(services.documentStore, 'listDirectory')
      .mockRejectedValueOnce(new Error('access denied'));
    await renderApp({ plans, services });

    await pressButton('Try again');

    expect(await screen.findByText('Loft')).toBeOnTheScreen();
  });

  it.each([
    ['{"formatVer', "This project's file is damaged"],
    ['{"formatVersion":2}', 'Update Cornerwise to open this project'],
  ])('lists the file %s as unreadable, and opens the others', async (text, expectedMessage) => {
    const services = createAppServices();
    await services.documentStore.writeFile('projects/other/1.json', text);
    await renderApp({ plans, services });

    await pressButton(`Open Unreadable project, ${expectedMessage}`);
    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    await pressButton(/^Open Loft,/);
    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('adds a duplicate', async () => {
    await renderApp({ plans });

    await pressButton('Actions for Shed');
    await pressButton('Duplicate');

    expect(
      await screen.findByRole('button', {
        name: 'Open Shed copy, 12.00 m² · 1 room, Edited just now',
      }),
    ).toBeOnTheScreen();
  });

  it('does not show a dismissed tip after a restart', async () => {
    const services = await renderApp({ plans });

    await pressButton('Dismiss tip');
    await restartApp(services);
    await screen.findByText('Loft');

    expect(screen.queryByText('Tip')).toBeNull();
  });
});

describe('search', () => {
  async function searchProjects(query) {
    await renderApp({ plans });
    await pressButton('Search');
    await typeText('Search projects', query);
  }

  it('ignores case and accents', async () => {
    await searchProjects('ZURICH');

    expect(getRowNames()).toEqual(['Café Zürich']);
  });

  it('shows the no-match state', async () => {
    await searchProjects('garage');

    expect(screen.getByText('No matching projects')).toBeOnTheScreen();
  });

  it('ends on Android Back', async () => {
    await searchProjects('loft');

    await pressAndroidBack();

    expect(getRowNames()).toHaveLength(3);
  });

  it('limits Select all to the matches', async () => {
    await searchProjects('loft');

    await pressButton('Select');
    await pressButton('Select all');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});

describe('Select mode', () => {
  async function selectLoftAndShed() {
    const services = await renderApp({ plans });
    await pressButton('Select');
    await pressControl('checkbox', /^Loft,/);
    await pressControl('checkbox', /^Shed,/);
    return services;
  }

  it('deletes the selected projects', async () => {
    await selectLoftAndShed();

    await pressButton('Delete');
    await screen.findByRole('button', { name: 'Select' });

    expect(getRowNames()).toEqual(['Café Zürich']);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const services = await selectLoftAndShed();
    services.system.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('ends on Android Back', async () => {
    await selectLoftAndShed();

    await pressAndroidBack();

    expect(getRowNames()).toHaveLength(3);
  });

  it('starts with a long press on a row', async () => {
    await renderApp({ plans });

    await fireEvent(await screen.findByRole('button', { name: /^Open Loft,/ }), 'longPress');

    expect(screen.getByRole('checkbox', { name: /^Loft,/ })).toBeChecked();
  });
});
