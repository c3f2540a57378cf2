import { appendNotes, buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { dragPlan, getScreenPosition, longPressPlan, tapPlan } from './support/canvas';
import {
  expect,
  fillField,
  openEditor,
  openMenuItem,
  tapButton,
  tapControl,
  test,
} from './support/fixtures';
import { dragFingers } from './support/touch';

const ROOM = { cornersMm: getRectangleCorners(0, 0, 4000, 3000) };

function getCanvasText(page, text) {
  return page.getByTestId('plan-canvas').getByText(text, { exact: true });
}

async function getRoomWidthPt(page) {
  return (await getScreenPosition(page, [4000, 0])).x - (await getScreenPosition(page, [0, 0])).x;
}

test('draws a room by tapping its corners', async ({ page }) => {
  await openEditor(page, buildPlan([]));
  await tapControl(page, 'tab', 'Add Room');
  await tapButton(page, /^Draw/);

  for (const cornerMm of [...ROOM.cornersMm, [0, 0]]) await tapPlan(page, cornerMm);

  await expect(page.getByText('12.00 m² · Perimeter 14.00 m')).toBeVisible();
});

test('drags a corner', async ({ page }) => {
  await openEditor(page, buildPlan([ROOM]));

  await dragPlan(page, [4000, 0], [3020, 30]);

  await expect(getCanvasText(page, '10.50 m²')).toBeVisible();
});

test('inserts a corner with a long press', async ({ page }) => {
  await openEditor(page, buildPlan([ROOM]));

  await longPressPlan(page, [1500, 0]);

  await expect(getCanvasText(page, '1.50 m')).toBeVisible();
  await expect(getCanvasText(page, '2.50 m')).toBeVisible();
});

test('types a length that is tapped on the canvas', async ({ page }) => {
  await openEditor(page, buildPlan([ROOM]));
  await getScreenPosition(page, [0, 0]);
  const { x, y, width, height } = await getCanvasText(page, '4.00 m').first().boundingBox();

  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await fillField(page, 'Length', '4.2');
  await tapButton(page, 'Set length');

  await expect(getCanvasText(page, '12.60 m²')).toBeVisible();
});

test('zooms about the focal point of a pinch', async ({ page }) => {
  await openEditor(page, buildPlan([ROOM]));
  const { x, y } = await getScreenPosition(page, [1500, 1000]);
  const fittedWidthPt = await getRoomWidthPt(page);
  const getFingers = (radiusPt) =>
    [-radiusPt, radiusPt].map((offsetPt) => ({ x, y: y + offsetPt }));

  await dragFingers(page, getFingers(40), getFingers(160));

  const focalPoint = await getScreenPosition(page, [1500, 1000]);
  expect(Math.hypot(focalPoint.x - x, focalPoint.y - y)).toBeLessThan(15);
  expect(await getRoomWidthPt(page)).toBeGreaterThan(2 * fittedWidthPt);
});

test('pans with one finger on an unselected room', async ({ page }) => {
  await openEditor(page, buildPlan([ROOM]));
  const { x, y } = await getScreenPosition(page, [2000, 1500]);

  await dragFingers(page, [{ x, y }], [{ x, y: y - 180 }]);

  // The activation threshold absorbs the start of the movement.
  expect((await getScreenPosition(page, [2000, 1500])).y).toBeCloseTo(y - 180, -2);
});

test('assembles two rooms one wall thickness apart', async ({ page }) => {
  await openEditor(
    page,
    buildPlan([ROOM, { cornersMm: getRectangleCorners(6000, 500, 2000, 2000) }]),
  );
  await tapPlan(page, [7000, 1500]);

  await dragPlan(page, [7000, 1500], [5300, 1200]);

  await tapControl(page, 'tab', 'Dimension');
  await dragPlan(page, [0, 0], [6200, 0]);
  await expect(page.getByTestId('editor-panel')).toContainText('6.10 m');
});

test('zooms with a mouse wheel in the preview', async ({ page }) => {
  await openEditor(page, buildPlan([ROOM]));
  const { x, y } = await getScreenPosition(page, [2000, 1500]);
  const fittedWidthPt = await getRoomWidthPt(page);

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -120);

  await expect.poll(() => getRoomWidthPt(page)).toBeCloseTo(1.6 * fittedWidthPt, 0);
});

test('zooms to the room of a note that is chosen in Notes', async ({ page }) => {
  const plan = buildPlan([ROOM, { cornersMm: getRectangleCorners(26_000, 0, 4000, 3000) }]);
  await openEditor(page, appendNotes(plan, [{ text: 'Crack', position: { x: 700, y: 700 } }]));
  await openMenuItem(page, 'Notes');

  await tapButton(page, /^Note 1,/);

  // The whole plan would show this room under 52 pt wide, and the note alone over 390 pt.
  await expect.poll(() => getRoomWidthPt(page)).toBeGreaterThan(150);
  expect(await getRoomWidthPt(page)).toBeCloseTo(230, -2);
});
