import { buildPlan } from '@/dev/samples/buildPlan';
import { FLAT_ROOMS } from '@/dev/simulator/flat';
import { getProjectButtonName } from '@/test/support/getProjectButtonName';
import {
  expect,
  fillField,
  openApp,
  openEditor,
  openMenuItem,
  tapButton,
  tapControl,
  test,
} from './support/fixtures';
import {
  addCorners,
  chooseSimulatorSetting,
  dragAim,
  turnToCorner,
  waitForAim,
} from './support/simulator';

async function openCapture(page) {
  await openEditor(page, buildPlan([]));
  await tapControl(page, 'tab', 'Add Room');
  await tapButton(page, /^Camera/);
  await tapButton(page, 'Skip');
}

async function markDoorCorner(page, startMm, endMm) {
  await dragAim(page, FLAT_ROOMS[1], startMm, endMm);
  await waitForAim(page, 'door corner');
  await tapButton(page, 'Mark corner');
}

test('captures two adjoining rooms with a hidden corner and a door', async ({ page }) => {
  await openCapture(page);

  await addCorners(page, [1, 2, 3, 4]);
  await tapButton(page, 'Close and add next room');
  await chooseSimulatorSetting(page, 'Bedroom');
  await addCorners(page, [1]);
  await tapControl(page, 'checkbox', 'Corner is hidden');
  await addCorners(page, [2, 3, 4]);
  await tapButton(page, 'Doors and windows');
  await markDoorCorner(page, [4100, 3000, 0], [4100, 2700, 0]);
  await markDoorCorner(page, [4100, 2700, 0], [4100, 1800, 2050]);
  await expect(page.getByText('1 door', { exact: true })).toBeVisible();
  await expect(page.getByText('0.90 m', { exact: true })).toBeVisible();
  await tapButton(page, 'Done');

  // 4.0 × 3.0 plus 3.2 × 3.0; the total is a union, so any overlap would reduce it.
  await expect(page.getByRole('button', { name: /Switch level$/ })).toContainText('21.60 m²');
});

test('captures the whole flat within 10% of its area with tracking noise', async ({ page }) => {
  test.slow();
  await openCapture(page);
  await chooseSimulatorSetting(page, 'Typical noise');

  for (const { corners } of FLAT_ROOMS) {
    await addCorners(
      page,
      corners.map((_, cornerIndex) => cornerIndex + 1),
    );
    await tapButton(page, 'Close and add next room');
    await tapButton(page, /^Walk to/);
  }
  await tapButton(page, 'Done');

  // 12 + 9.6 + 11.36 + 5.42 = 38.38 m²
  const levelText = await page.getByRole('button', { name: /Switch level$/ }).innerText();
  const areaM2 = Number(/([\d.]+)\sm²/.exec(levelText)[1]);
  expect(Math.abs(areaM2 / 38.38 - 1)).toBeLessThan(0.1);
});

test('keeps the corners when the device rotates', async ({ page }) => {
  await openCapture(page);
  await addCorners(page, [1, 2, 3]);

  await page.setViewportSize({ width: 1180, height: 820 });
  await addCorners(page, [4]);
  await tapButton(page, 'Close shape');

  await expect(page.getByRole('button', { name: /Switch level$/ })).toContainText('12.00 m²');
});

test('saves a quick measurement when no project exists', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'tab', 'Quick Measure');

  await turnToCorner(page, 1);
  await tapButton(page, 'Set start');
  await turnToCorner(page, 2);
  await tapButton(page, 'Set end');
  await tapButton(page, /Save to project$/);
  await fillField(page, 'Label', 'Window wall');
  await fillField(page, 'New project name', 'Home');
  await tapButton(page, 'Save');

  await tapControl(page, 'tab', 'Projects');
  await tapButton(page, getProjectButtonName('Home'));
  await openMenuItem(page, /^Measurements/);
  await expect(page.getByRole('dialog', { name: 'Measurements' })).toContainText(
    /Window wall.*4\.00 m/,
  );
});
