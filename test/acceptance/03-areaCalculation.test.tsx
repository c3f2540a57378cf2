import { screen, within } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { renderCanvas, tapPlan } from '@/test/support/canvasGestures';
import { selectDrawTool } from '@/test/support/editorActions';
import { pressButton } from '@/test/support/renderApp';

beforeEach(async () => {
  await renderCanvas(buildPlan([]));
  await selectDrawTool();
  for (const cornerMm of getRectangleCorners(0, 0, 4000, 3000)) await tapPlan(cornerMm);
  await pressButton('Close shape');
});

it('shows the area and perimeter of a drawn room', () => {
  expect(screen.getByText('12.00 m² · Perimeter 14.00 m')).toBeOnTheScreen();
});

it('draws an auto dimension for each side', () => {
  const canvas = within(screen.getByTestId('plan-canvas'));

  expect(canvas.getAllByText('4.00 m')).toHaveLength(2);
  expect(canvas.getAllByText('3.00 m')).toHaveLength(2);
});
