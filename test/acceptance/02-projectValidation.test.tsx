import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '@/test/support/renderApp';

it('blocks saving a project without a name', async () => {
  const services = await renderApp();
  await pressButton('New Project');

  await pressButton('Save');

  expect(screen.getByText('Name required')).toBeOnTheScreen();
  expect(await services.documentStore.listDirectory('projects')).toEqual([]);
});

it('lists the project once it is saved with a name', async () => {
  await renderApp();
  await pressButton('New Project');
  await pressControl('radio', 'Draw');
  await pressButton('Save');

  await typeText('Name', 'Unit 4B');
  await pressButton('Save');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Open Unit 4B, No rooms yet, Edited just now' }),
  ).toBeOnTheScreen();
});
