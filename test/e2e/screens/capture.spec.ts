import { EMPTY_PLAN, LONG_TEXT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { openApp, openEditor, tapButton, tapControl } from '../support/fixtures';
import { addCorners, chooseSimulatorSetting, turnToCorner } from '../support/simulator';
import { TUTORIAL_PAGES } from '@/config/tutorial';

async function startCapture(page) {
  await tapControl(page, 'tab', 'Add Room');
  await tapButton(page, /^Camera/);
}

async function reopenCapture(page, deviceCondition) {
  await chooseSimulatorSetting(page, deviceCondition);
  await tapButton(page, 'Cancel');
  await startCapture(page);
}

test('Tutorial and Capture', async ({ page, auditScreen }) => {
  await openEditor(page, EMPTY_PLAN);
  await startCapture(page);
  for (const [pageIndex, { title }] of TUTORIAL_PAGES.entries()) {
    await auditScreen(`capture-tutorial-${pageIndex + 1}`, title);
    await tapButton(page, /^(Next|Start capture)$/);
  }

  await addCorners(page, [1, 2, 3]);
  await turnToCorner(page, 4);
  await auditScreen('capture-corners', '3 corners');

  await tapButton(page, 'Add corner');
  await tapButton(page, 'Doors and windows');
  await auditScreen('capture-openings', 'Marking is optional');

  await tapButton(page, 'Done');
  await auditScreen('capture-measure-prompt', 'Make it more accurate');
});

test('Capture failures', async ({ page, auditScreen }) => {
  await openEditor(page, EMPTY_PLAN);
  await startCapture(page);
  await tapButton(page, 'Skip');

  await reopenCapture(page, 'No AR support');
  await auditScreen('capture-unsupported', "This device can't measure with its camera");
  await tapButton(page, 'Cancel');

  await startCapture(page);
  await reopenCapture(page, 'ARCore missing');
  await auditScreen('capture-install-required', 'Google Play Services for AR');
  await tapButton(page, 'Install');

  await addCorners(page, [1, 2]);
  await chooseSimulatorSetting(page, 'Relocalizing');
  await auditScreen('capture-tracking-lost', 'Tracking lost');
  await auditScreen('capture-tracking-timeout', 'Restart camera');

  await reopenCapture(page, 'Camera denied');
  await auditScreen('capture-permission-denied', 'Camera access needed');
});

test('Quick Measure', async ({ page, auditScreen }) => {
  await openApp(page, [LONG_TEXT_PLAN]);
  await tapControl(page, 'tab', 'Quick Measure');
  await turnToCorner(page, 1);
  await auditScreen('measure-empty', 'Set start');

  await tapButton(page, 'Set start');
  await turnToCorner(page, 2);
  await tapButton(page, 'Set end');
  await auditScreen('measure-result', 'Save to project');

  await tapButton(page, /Save to project$/);
  await auditScreen('measure-save', 'Label');
  await tapButton(page, 'Close');

  await chooseSimulatorSetting(page, 'Session error');
  await auditScreen('measure-camera-stopped', 'Camera stopped');
});
