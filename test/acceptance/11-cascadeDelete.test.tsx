import { screen } from '@testing-library/react-native';
import { createAppServices, pressButton, renderApp } from '@/test/support/renderApp';
import { seedFixtureProject } from '@/test/support/storage';

it('deletes a project with all of its records, photos and its index entry', async () => {
  const services = createAppServices();
  await seedFixtureProject(services.documentStore);
  await renderApp({ services });
  await pressButton(/^Open Café Zürich,/);
  await pressButton('Back');

  await pressButton('Actions for Café Zürich');
  await pressButton('Delete');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(services.system.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Delete “Café Zürich”?' }),
  );
  expect(await services.documentStore.listDirectory('projects')).toEqual([]);
  expect(await services.keyValueStore.getItem('project:format-1')).toBeNull();
});
