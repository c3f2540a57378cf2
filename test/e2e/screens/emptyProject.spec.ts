import { EMPTY_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import {
  expect,
  fillField,
  openEditor,
  openMenuItem,
  tapButton,
  tapControl,
} from '../support/fixtures';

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
  await expect(page.getByRole('textbox', { name: 'Width' })).toBeFocused();
  await fillField(page, 'Width', '4');
  await fillField(page, 'Length', 'abc');
  await page.keyboard.press('Enter');
  await auditScreen('editor-rectangle', "That isn't a length");
});
