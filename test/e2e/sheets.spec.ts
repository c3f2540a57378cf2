import { buildPlan } from '@/dev/samples/buildPlan';
import {
  expect,
  fillField,
  openApp,
  openEditor,
  tapButton,
  tapControl,
  test,
} from './support/fixtures';
import { dragFingers } from './support/touch';

test.use({ viewport: { width: 320, height: 568 } });

async function openNewProjectSheet(page) {
  await openApp(page);
  await tapButton(page, 'New Project');
  // A trial tap waits until the sheet has stopped moving.
  await page.getByRole('button', { name: 'Close' }).tap({ trial: true });
}

async function dragHeaderDown(page) {
  const { x, y } = await page.getByRole('heading', { name: 'New Project' }).boundingBox();
  await dragFingers(page, [{ x, y }], [{ x, y: 560 }]);
}

test('unmounts its controls before the next event can be dispatched', async ({ page }) => {
  await openNewProjectSheet(page);

  const isMounted = await page
    .getByRole('button', { name: 'Close' })
    .evaluate(async (button: HTMLElement) => {
      button.click();
      await Promise.resolve();
      return button.isConnected;
    });

  expect(isMounted).toBe(false);
});

test('stays open when the second tap of a double tap hits its backdrop', async ({ page }) => {
  await openEditor(page, buildPlan([]));
  const { x, y } = await page.getByRole('button', { name: 'Menu' }).boundingBox();
  await page.clock.setFixedTime(Date.now());
  await tapButton(page, 'Menu');
  await page.getByRole('dialog').waitFor();

  await page.touchscreen.tap(x + 22, y + 1);

  await tapButton(page, 'Room list');
  await expect(page.getByRole('heading', { name: 'No rooms yet' })).toBeVisible();
});

test('focuses a field only when it is on screen', async ({ page }) => {
  await openEditor(page, buildPlan([]));
  await tapControl(page, 'tab', 'Add Room');
  const fieldBottomPx = page.evaluate(
    () =>
      new Promise((resolve) => {
        document.addEventListener('focusin', ({ target }) => {
          if (target instanceof HTMLInputElement) resolve(target.getBoundingClientRect().bottom);
        });
      }),
  );

  await tapButton(page, /^Rectangle/);

  expect(await fieldBottomPx).toBeLessThan(568);
});

test('shows a field that takes focus below the header', async ({ page }) => {
  await openNewProjectSheet(page);

  await tapButton(page, 'Save');

  await page.getByText('Name required').waitFor();
  const closeButton = await page.getByRole('button', { name: 'Close' }).boundingBox();
  const field = await page.getByRole('textbox', { name: 'Name' }).boundingBox();
  expect(field.y).toBeGreaterThan(closeButton.y + closeButton.height);
});

test('closes when its header is dragged down while its content is scrolled', async ({ page }) => {
  await openNewProjectSheet(page);
  await page.getByRole('button', { name: 'Save' }).scrollIntoViewIfNeeded();

  await dragHeaderDown(page);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('keeps typed text when its header is dragged down', async ({ page }) => {
  await openNewProjectSheet(page);
  await fillField(page, 'Name', 'Unit 4B');

  await dragHeaderDown(page);

  await page.getByRole('button', { name: 'Close' }).tap({ trial: true });
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Unit 4B');
});

test('keeps its footer at the bottom when a control is scrolled into view', async ({ page }) => {
  await openNewProjectSheet(page);
  const saveButton = page.getByRole('button', { name: 'Save' });

  await saveButton.evaluate((button) => button.scrollIntoView());

  const { y, height } = await saveButton.boundingBox();
  expect(y + height).toBeGreaterThan(545);
});
