import { LONG_NAME, LONG_TEXT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { tapPlan } from '../support/canvas';
import { openEditor, openMenuItem, tapButton } from '../support/fixtures';

test('a project with long text', async ({ page, auditScreen }) => {
  await openEditor(page, LONG_TEXT_PLAN);
  await auditScreen('long-editor-overlap', 'Rooms overlap');
  await tapPlan(page, [25_000, 10_000]);
  await auditScreen('long-editor-room', 'Perimeter');

  await tapButton(page, /Switch level$/);
  await auditScreen('long-levels', 'Add above');
  await tapButton(page, `Options for ${LONG_NAME}`);
  await auditScreen('long-level-actions', 'Duplicate');
  await tapButton(page, 'Rename');
  await auditScreen('long-level-rename', 'Rename level');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');

  await openMenuItem(page, 'Measurements');
  await auditScreen('long-measurements', LONG_NAME);
  await tapButton(page, 'Close');

  await openMenuItem(page, 'Room list');
  await auditScreen('long-rooms', 'Loading bay');
  await tapButton(page, 'Back');

  await openMenuItem(page, 'Takeoff');
  await auditScreen('long-takeoff', 'Wall paint');
  await tapButton(page, 'Back');

  await tapButton(page, 'Export');
  await auditScreen('export-exceeds-page', 'Plan exceeds page at this scale');
  await tapButton(page, /^Levels/);
  await auditScreen('export-levels', 'Mezzanine');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');

  await openMenuItem(page, 'Notes');
  await auditScreen('long-notes', 'Water has come');
  await tapButton(page, /^Note 1,/);
  await auditScreen('long-editor-note', 'Note 1');
  await tapButton(page, 'Edit note');
  await auditScreen('long-note-properties', 'Delete note');
});
