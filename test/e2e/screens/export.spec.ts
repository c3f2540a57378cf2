import { FLAT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { openEditor, tapButton, tapControl } from '../support/fixtures';

const EXPORT_FONT_URL = /NotoSans/;

test('Export', async ({ page, auditScreen }) => {
  await openEditor(page, FLAT_PLAN);
  await page.route(EXPORT_FONT_URL, (route) => route.fulfill({ body: 'not a font' }));
  await tapButton(page, 'Export');
  await auditScreen('export-error', "Couldn't prepare the drawing");

  await page.unroute(EXPORT_FONT_URL);
  await tapButton(page, 'Try again');
  await auditScreen('export-pdf', 'Save to Files');

  await tapButton(page, /^Paper/);
  await auditScreen('export-paper', 'Orientation');
  await tapButton(page, 'Close');

  await tapButton(page, /^Include/);
  await auditScreen('export-include', 'Room schedule');
  await tapButton(page, 'Close');

  await tapControl(page, 'radio', 'DXF');
  await auditScreen('export-dxf', 'a DXF is 1:1');
});
