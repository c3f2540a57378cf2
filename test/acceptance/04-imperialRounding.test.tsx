import { screen } from '@testing-library/react-native';
import { openMenuItem, selectRoom } from '@/test/support/editorActions';
import { pressButton, pressControl, renderEditor } from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

it('shows a 4000 x 3000 room in feet and inches at 1/2" rounding', async () => {
  await renderEditor(buildRectanglePlan());
  await selectRoom();

  await openMenuItem('Project properties');
  await pressControl('radio', 'Imperial');
  await pressButton(/^Rounding/);
  await pressControl('radio', '1/2"');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Wall 1/ })).toHaveTextContent(`13' 1 1/2"`);
  expect(screen.getByText(`129.17 ft² · Perimeter 45' 11"`)).toBeOnTheScreen();
});
