import { FLAT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { tapPlan } from '../support/canvas';
import { openEditor, tapButton, tapControl } from '../support/fixtures';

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
  await tapButton(page, /^Angle constraint/);
  await auditScreen('editor-toast', 'Angle constraint: 15°');
});
