import { FLAT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { fillField, openEditor, openMenuItem, tapButton, tapControl } from '../support/fixtures';

/** The Room list is virtualized, so a row exists only once its predecessor is on screen. */
async function scrollPastWalls(page) {
  for (const wallNumber of [1, 2, 3, 4])
    await page
      .getByLabel(`Add door or window to Wall ${wallNumber}`)
      .evaluate((button) => button.scrollIntoView());
}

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
  await tapButton(page, 'Add door or window to Wall 1');
  await tapControl(page, 'radio', 'Window');
  await fillField(page, 'Width', '6 m');
  await auditScreen('rooms-new-window', 'past the end of the wall');
  await tapButton(page, 'Close');
  await scrollPastWalls(page);
  await tapButton(page, /^Corner 1/);
  await auditScreen('rooms-move-corner', 'Move corner');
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
