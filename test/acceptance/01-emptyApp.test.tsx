import { screen } from '@testing-library/react-native';
import { renderApp } from '@/test/support/renderApp';

it('shows "No projects yet" with a New Project button on a fresh install', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New Project' })).toBeEnabled();
});
