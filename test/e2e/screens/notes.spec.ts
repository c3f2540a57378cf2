import { FLAT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { tapPlan } from '../support/canvas';
import { openEditor, openMenuItem, tapButton, tapControl } from '../support/fixtures';

test('Notes and photos', async ({ page, auditScreen }) => {
  await openEditor(page, FLAT_PLAN);
  await tapControl(page, 'tab', 'Note');
  await tapPlan(page, [3500, 1000]);
  await auditScreen('notes-new', 'New note');

  await tapButton(page, 'Camera');
  await auditScreen('notes-camera', 'Take photo');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'View photo 1');
  await auditScreen('notes-photo', 'Remove photo');
  await tapButton(page, 'Close');
  await tapButton(page, 'Save');

  await openMenuItem(page, 'Notes');
  await auditScreen('notes-list', 'Crack above the skirting');

  await tapButton(page, 'Export notes');
  await auditScreen('notes-export', 'PDF report');
  await tapButton(page, 'Close');

  await tapButton(page, /^Category/);
  await tapControl(page, 'radio', 'Safety');
  await auditScreen('notes-no-match', 'No matching notes');
});
