import { EMPTY_PLAN, FLAT_PLAN, LONG_NAME, LONG_TEXT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { tapPlan } from '../support/canvas';
import { fillField, openEditor, tapButton, tapControl } from '../support/fixtures';
import { openMenuItem } from '../support/openMenuItem';

test('an empty project', async ({ page, auditScreen }) => {
  await openEditor(page, EMPTY_PLAN);
  await auditScreen('editor-empty', 'No rooms yet');

  await openMenuItem(page, 'Room list');
  await auditScreen('rooms-empty', 'No rooms yet');
  await tapButton(page, 'Back');

  await openMenuItem(page, 'Notes');
  await auditScreen('notes-empty', 'No notes yet');
  await tapButton(page, 'Back');

  await openMenuItem(page, 'Takeoff');
  await auditScreen('takeoff-empty', 'Nothing to count yet');
  await tapButton(page, 'Back');

  await openMenuItem(page, 'Measurements');
  await auditScreen('measurements-empty', 'No measurements yet');
  await tapButton(page, 'Close');

  await tapButton(page, 'Export');
  await auditScreen('export-empty', 'Nothing to export yet');
  await tapButton(page, 'Close');

  await tapControl(page, 'tab', 'Add Room');
  await auditScreen('editor-add-room', 'Rectangle');
  await tapButton(page, /^Rectangle/);
  await fillField(page, 'Width', '4');
  await fillField(page, 'Length', 'abc');
  await page.keyboard.press('Enter');
  await auditScreen('editor-rectangle', 'Add to plan');
});

test('Editor selections and tools', async ({ page, auditScreen }) => {
  await openEditor(page, FLAT_PLAN);
  await auditScreen('editor-plan', 'Project total');

  await tapPlan(page, [1500, 1200]);
  await auditScreen('editor-room', 'Perimeter 18.00 m');
  await tapButton(page, 'Edit room');
  await auditScreen('editor-room-properties', 'Room properties');
  await tapButton(page, 'Close');

  await tapPlan(page, [0, 1300]);
  await auditScreen('editor-wall', 'Type length');
  await tapButton(page, 'Type length');
  await auditScreen('editor-wall-length', 'Wall length');
  await tapButton(page, 'Close');

  await tapControl(page, 'tab', 'Door');
  await tapPlan(page, [0, 2000]);
  await auditScreen('editor-door', 'from left');
  await tapButton(page, 'Edit door');
  await auditScreen('editor-door-properties', 'Hinge');
  await tapButton(page, 'Close');

  await tapControl(page, 'tab', 'Dimension');
  await tapPlan(page, [0, 0]);
  await auditScreen('editor-dimension-tool', 'Tap where it ends');
  await tapPlan(page, [3000, 1500]);
  await auditScreen('editor-dimension', 'Stays where you put it');
  await tapButton(page, 'Edit dimension');
  await auditScreen('editor-dimension-properties', 'Dimension properties');
  await tapButton(page, 'Close');

  await tapControl(page, 'tab', 'Add Room');
  await tapButton(page, /^Draw/);
  await tapPlan(page, [1000, 1000]);
  await tapPlan(page, [4000, 1000]);
  await auditScreen('editor-draw-tool', 'Finish open');
});

test('Editor menu', async ({ page, auditScreen }) => {
  await openEditor(page, FLAT_PLAN);
  await tapButton(page, 'Menu');
  await auditScreen('editor-menu', 'Room list');

  await tapButton(page, 'Project properties');
  await auditScreen('properties', 'Units and dimensions');
  await tapButton(page, /^Name and details/);
  await auditScreen('properties-details', 'Prepared by');
  await tapButton(page, 'Close');
  await tapButton(page, /^Grid spacing/);
  await auditScreen('properties-grid-spacing', 'Save');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');

  await openMenuItem(page, 'Room list');
  await tapButton(page, /^Living room/);
  await auditScreen('rooms', 'Wall 1');
  await tapButton(page, 'Move room');
  await auditScreen('rooms-move', 'Move room');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await openMenuItem(page, 'Takeoff');
  await auditScreen('takeoff', 'Wall paint');
  await tapButton(page, /^Wall paint/);
  await auditScreen('takeoff-settings', 'Coats of paint');
  await tapButton(page, 'Close');
  await tapButton(page, 'Export takeoff');
  await auditScreen('takeoff-export', 'Save to Files');
});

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
