import { screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import {
  getCanvasPosition,
  layoutCanvas,
  panCanvas,
  pinchPlan,
  renderCanvas,
  tapPlan,
} from '@/test/support/canvasGestures';
import { selectRoom } from '@/test/support/editorActions';
import { pressButton } from '@/test/support/renderApp';

const ROOM = { cornersMm: getRectangleCorners(0, 0, 4000, 3000) };
const FAR_ROOM = { cornersMm: getRectangleCorners(26_000, 0, 4000, 3000) };

function isOnCanvas(positionMm) {
  const { x, y } = getCanvasPosition(positionMm);
  return x > 0 && x < 390 && y > 0 && y < 700;
}

it.each([1, 2])('pans with %d pointer(s)', async (numberOfPointers) => {
  await renderCanvas(buildPlan([ROOM]));
  const { x, y } = getCanvasPosition([0, 0]);

  await panCanvas({ x: 10, y: 10 }, [{ x: 40, y: 60, numberOfPointers }]);

  expect(getCanvasPosition([0, 0])).toEqual({
    x: expect.closeTo(x + 30),
    y: expect.closeTo(y + 50),
  });
});

it('keeps the Svg near the canvas size for a 30 m plan at 6400%', async () => {
  await renderCanvas(buildPlan([ROOM, FAR_ROOM]));

  await pinchPlan([0, 0], [1000]);

  expect(screen.getByText(/ 6400%$/)).toBeOnTheScreen();
  const svgViews = screen
    .getByTestId('plan-canvas')
    .queryAll(({ type }) => type === 'RNSVGSvgView');
  expect(svgViews.map(({ props }) => [props.width, props.height])).toEqual([[582, 892]]);
});

it.each([
  ['Zoom in', 1.6],
  ['Zoom out', 0.625],
])('scales the plan on "%s"', async (buttonName, expectedFactor) => {
  await renderCanvas(buildPlan([ROOM]));
  const getRoomWidthPt = () => getCanvasPosition([4000, 0]).x - getCanvasPosition([0, 0]).x;
  const fittedWidthPt = getRoomWidthPt();

  await pressButton(buttonName);

  expect(getRoomWidthPt() / fittedWidthPt).toBeCloseTo(expectedFactor);
});

it('fits the plan again on "Fit to screen"', async () => {
  await renderCanvas(buildPlan([ROOM]));
  const fittedPosition = getCanvasPosition([4000, 3000]);
  await pinchPlan([0, 0], [5]);
  expect(isOnCanvas([4000, 3000])).toBe(false);

  await pressButton('Fit to screen');

  expect(getCanvasPosition([4000, 3000])).toEqual(fittedPosition);
});

it('does not move the plan when the height of the canvas changes', async () => {
  await renderCanvas(buildPlan([ROOM]));
  const position = getCanvasPosition([4000, 3000]);

  await layoutCanvas({ height: 400 });

  expect(getCanvasPosition([4000, 3000])).toEqual(position);
});

it('brings a room that is added off screen into view', async () => {
  await renderCanvas(buildPlan([ROOM]));
  await tapPlan([800, 800]);

  await pressButton('Duplicate room');

  expect(isOnCanvas([10_000, 3000])).toBe(true);
});

it('zooms to a room that is chosen in the room list', async () => {
  await renderCanvas(buildPlan([ROOM, FAR_ROOM]));

  await selectRoom('Room 2');

  expect([isOnCanvas([4000, 0]), isOnCanvas([30_000, 0])]).toEqual([false, true]);
});

it('hides the zoom buttons where the button column would cover them', async () => {
  await renderCanvas(buildPlan([ROOM]));

  await layoutCanvas({ height: 250 });

  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

it('fits the plan at a legible size on a short canvas', async () => {
  await renderCanvas(buildPlan([ROOM]));
  await layoutCanvas({ height: 170 });

  await pressButton('Fit to screen');

  expect(getCanvasPosition([0, 3000]).y - getCanvasPosition([0, 0]).y).toBeGreaterThan(50);
});

it('fits a captured room that arrives in an empty plan', async () => {
  await renderCanvas(
    buildPlan([{ cornersMm: getRectangleCorners(0, 0, 3000, 2000), source: 'ar' }]),
  );
  const fittedPosition = getCanvasPosition([3000, 2000]);
  await tapPlan([800, 800]);
  await pressButton('Delete room');
  await pressButton('Fit to screen');

  await pressButton('Undo');

  expect(getCanvasPosition([3000, 2000])).toEqual(fittedPosition);
});
