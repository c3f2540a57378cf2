import { buildPlan } from '@/dev/samples/buildPlan';
import { expect, fillField, openEditor, tapButton, tapControl, test } from './support/fixtures';

test('adds a typed rectangle and corrects one wall by touch', async ({ page }) => {
  await openEditor(page, buildPlan([]));
  await tapControl(page, 'tab', 'Add Room');
  await tapButton(page, /^Rectangle/);
  await fillField(page, 'Width', '4');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Length' })).toBeFocused();
  await fillField(page, 'Length', '3');
  await tapButton(page, 'Add to plan');

  await tapButton(page, 'Wall 1, 4.00 m');
  await fillField(page, 'Length', '4200');
  await expect(page.getByText('= 4.200 m')).toBeVisible();
  await tapButton(page, 'Set length');

  await expect(page.getByRole('button', { name: 'Wall 1, 4.20 m, measured' })).toBeVisible();
  await expect(page.getByText('12.60 m² · Perimeter 14.40 m')).toBeVisible();
});
