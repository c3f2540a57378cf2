import { screen } from '@testing-library/react-native';
import { createSampleFlat } from '@/dev/samples/createSampleFlat';
import { createProjectRepository } from '@/services/projects/projectRepository';
import { openMenuItem, selectRoom } from '@/test/support/editorActions';
import { pressButton, renderEditor } from '@/test/support/renderApp';

jest.mock('@/app/screens/TakeoffScreen', () => ({
  TakeoffScreen() {
    throw new Error('Injected rendering error');
  },
}));

// React logs every error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

it('saves the latest edit when a screen throws', async () => {
  const services = await renderEditor(createSampleFlat());
  await selectRoom('Hall');
  await pressButton('Duplicate room');

  await openMenuItem('Takeoff');

  await screen.findByText('Something went wrong');
  expect((await createProjectRepository(services).loadProject('project-1')).rooms).toHaveLength(4);
});

it('returns to a working Projects tab', async () => {
  await renderEditor(createSampleFlat());
  await openMenuItem('Takeoff');

  await pressButton('Back to Projects');

  expect(await screen.findByRole('button', { name: /^Open Unit 4B/ })).toBeOnTheScreen();
});
