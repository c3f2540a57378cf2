import { findContourSizesMm, readPdf } from '@/test/support/readPdf';
import { expect, fillField, openApp, tapAndDownload, tapButton, test } from './support/fixtures';
import { captureRoom } from './support/simulator';

test('a captured room exports at true scale and persists after a restart', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'New Project');
  await fillField(page, 'Name', 'Unit 4B');
  await tapButton(page, 'Save');
  await tapButton(page, 'Skip');

  await captureRoom(page);
  await tapButton(page, 'Export');
  const { bytes } = await tapAndDownload(page, 'Save to Files');

  expect(findContourSizesMm(readPdf(bytes).pages[0])).toContain('80.00 × 60.00');

  await page.reload();

  await expect(page.getByRole('button', { name: /^Open Unit 4B, 12.00 m²/ })).toBeVisible();
});
