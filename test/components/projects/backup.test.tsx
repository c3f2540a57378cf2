import { act, screen } from '@testing-library/react-native';
import { getRowNames } from '@/test/support/projectRows';
import { createAppServices, pressButton, pressControl, renderApp } from '@/test/support/renderApp';
import {
  buildNamedPlan,
  createSeededServices,
  exportBackupBytes,
  seedFixtureProject,
} from '@/test/support/storage';

async function renderProjects(services = createAppServices()) {
  await seedFixtureProject(services.documentStore);
  return renderApp({
    services,
    plans: [buildNamedPlan('loft', 'Loft'), buildNamedPlan('shed', 'Shed')],
  });
}

async function openFullBackup() {
  await screen.findByText('Loft');
  await pressButton('Backup menu');
  await pressButton('Back up all projects');
}

describe('Back up', () => {
  it('transfers the selected projects to another device', async () => {
    const source = await renderProjects();
    await pressButton('Select');
    await pressControl('checkbox', /^Café Zürich,/);
    await pressControl('checkbox', /^Shed,/);
    await pressButton('Back up');
    await pressButton('Save to Files');
    await screen.findByText('File saved');
    await screen.unmount();

    const destination = await renderApp();
    destination.transfer.setPickedFile(source.transfer.sentFiles[0].bytes);
    await pressButton('Import backup');
    await screen.findByText('Imported 2 projects');

    expect(getRowNames()).toEqual(['Café Zürich', 'Shed']);
  });

  it('warns that an unreadable project is omitted', async () => {
    const services = createAppServices();
    await services.documentStore.writeFile('projects/other/1.json', '');
    await renderProjects(services);

    await openFullBackup();

    expect(await screen.findByText(/^3 projects · 2 photos · \d+ kB$/)).toBeOnTheScreen();
    expect(screen.getByText("1 project can't be opened and won't be included")).toBeOnTheScreen();
  });

  it('is not offered for all projects while the list is incomplete', async () => {
    const services = createAppServices();
    jest
      .spyOn(services.documentStore, 'listDirectory')
      .mockRejectedValue(new Error('access denied'));
    services.transfer.setPickedFile(await exportBackupBytes(await createSeededServices()));
    await renderApp({ services });
    await pressButton('Backup menu');
    await pressButton(/^Import backup/);
    await screen.findByText('Imported 1 project');

    await pressButton('Backup menu');

    await screen.findByText('Backup and transfer');
    expect(screen.queryByText('Back up all projects')).not.toBeOnTheScreen();
  });

  it('names the size limit', async () => {
    const services = await renderProjects();
    await screen.findByText('Loft');
    jest.spyOn(services.documentStore, 'getByteCount').mockResolvedValue(300_000_000);

    await openFullBackup();

    expect(await screen.findByText(/^A backup can hold up to 500 MB/)).toBeOnTheScreen();
  });
});

describe('Import backup', () => {
  it('names the cause of a rejection', async () => {
    const services = await renderApp();
    services.transfer.setPickedFile(new TextEncoder().encode('%PDF-1.7'));

    await pressButton('Import backup');

    expect(await screen.findByText(/^This file isn't a Cornerwise backup/)).toBeOnTheScreen();
  });

  it('names storage as the cause when the disk is full', async () => {
    const services = await renderApp();
    services.transfer.setPickedFile(await exportBackupBytes(await createSeededServices()));
    jest.spyOn(services.documentStore, 'appendBytes').mockRejectedValue(new Error('disk is full'));

    await pressButton('Import backup');

    expect(await screen.findByText(/enough free storage/)).toBeOnTheScreen();
  });

  it('shows no error when the picker is cancelled', async () => {
    await renderApp();

    await pressButton('Import backup');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('imports nothing after Cancel during a slow download', async () => {
    const bytes = await exportBackupBytes(await createSeededServices());
    const services = await renderApp();
    let resolvePick;
    services.transfer.pickFile.mockReturnValue(
      new Promise<'picked'>((resolve) => (resolvePick = resolve)),
    );
    await pressButton('Import backup');

    await pressButton('Cancel');
    await services.cacheStore.writeFile('import.zip', bytes);
    await act(async () => resolvePick('picked'));

    expect(await services.cacheStore.listDirectory('')).toEqual([]);
    expect(await services.documentStore.listDirectory('projects')).toEqual([]);
  });
});
