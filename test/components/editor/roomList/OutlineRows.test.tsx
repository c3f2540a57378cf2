import { screen } from '@testing-library/react-native';
import { getRectangleCorners } from '@/dev/samples/buildPlan';
import { expandRoom } from '@/test/support/editorActions';
import { pressButton, pressControl, renderEditor, typeText } from '@/test/support/renderApp';
import { buildRectanglePlan } from '@/test/support/samplePlans';

async function renderCornerRows(roomFields = {}) {
  await renderEditor(buildRectanglePlan(roomFields));
  await expandRoom();
}

it('names the walls and the interior angle of a corner in a counterclockwise room', async () => {
  await renderCornerRows({ cornersMm: getRectangleCorners(0, 0, 4000, 3000).reverse() });

  expect(screen.getByRole('button', { name: 'Corner 1, Walls 4, 1 · 90°' })).toBeOnTheScreen();
});

it('marks both ends of an open chain', async () => {
  await renderCornerRows({ closed: false });

  expect(screen.getAllByText('Open end')).toHaveLength(2);
});

it('deletes a corner', async () => {
  await renderCornerRows();

  await pressButton('Delete Corner 2');

  expect(screen.getByText('6.00 m² · Perimeter 12.00 m')).toBeOnTheScreen();
});

it('adds a corner at the midpoint of the next wall', async () => {
  await renderCornerRows();

  await pressButton('Add corner after Corner 1');

  expect(screen.getByText('Wall 2 · 2.00 m')).toBeOnTheScreen();
});

it('moves a corner by typed distances', async () => {
  await renderCornerRows();

  await pressButton(/^Corner 2/);
  await pressControl('radio', 'Left');
  await typeText('Left by', '1.6');
  await typeText('Down by', '0.7');
  await pressButton('Save');

  expect(screen.getByText('Wall 1 · 2.50 m')).toBeOnTheScreen();
});
