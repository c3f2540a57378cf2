import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { findContourSizesMm, readPdf } from '@/test/support/readPdf';
import { expect, openEditor, tapAndDownload, tapButton, test } from './support/fixtures';

async function openExportSheet(page, roomSizeMm) {
  await openEditor(
    page,
    buildPlan([{ cornersMm: getRectangleCorners(0, 0, roomSizeMm, roomSizeMm) }]),
  );
  await tapButton(page, 'Export');
}

test('saves a plan that exceeds the page at the offered scale', async ({ page }) => {
  await openExportSheet(page, 12_000);

  await tapButton(page, 'Use 1:100');
  const { bytes } = await tapAndDownload(page, 'Save to Files');

  expect(findContourSizesMm(readPdf(bytes).pages[0])).toContain('120.00 × 120.00');
});

test('saves an A4 page to Photos as a 300 dpi PNG', async ({ page }) => {
  await openExportSheet(page, 4000);

  const { bytes } = await tapAndDownload(page, 'Photos');

  const header = { signature: bytes.toString('ascii', 1, 4), widthPx: bytes.readUInt32BE(16) };
  expect(header).toEqual({ signature: 'PNG', widthPx: 2480 });
});

test('shows Save to Files without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openExportSheet(page, 4000);

  await expect(page.getByRole('button', { name: 'Save to Files' })).toBeInViewport({ ratio: 1 });
});
