import { exportFile, renderExportSheet } from '@/test/support/exportActions';
import { buildRoomPlan } from '@/test/support/exportSamples';
import { findContourSizesMm, readPdf } from '@/test/support/readPdf';

it('saves a PDF on which a 4000 mm wall is 80 mm at 1:50 on A4', async () => {
  const services = await renderExportSheet(buildRoomPlan());

  const [page] = readPdf((await exportFile('Save to Files', services)).bytes).pages;

  expect(page).toMatchObject({ widthMm: expect.closeTo(210), heightMm: expect.closeTo(297) });
  expect(findContourSizesMm(page)).toContain('80.00 × 60.00');
});

it('prints on A4 with scaling turned off', async () => {
  const services = await renderExportSheet(buildRoomPlan());

  const { paper, bytes } = await exportFile('Print', services);

  expect(paper).toEqual({ widthMm: 210, heightMm: 297 });
  expect(readPdf(bytes).printScaling).toBe('None');
});
