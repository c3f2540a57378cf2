import { test } from '../support/audit/screenTest';
import { openApp, tapButton, tapControl } from '../support/fixtures';

test('Settings and its pages', async ({ page, auditScreen }) => {
  await openApp(page);
  await tapControl(page, 'tab', 'Settings');
  await auditScreen('settings', 'Appearance');

  await tapButton(page, /^Rounding/);
  await auditScreen('settings-rounding', '50 mm');
  await tapButton(page, 'Close');

  await tapButton(page, 'Help');
  await auditScreen('settings-help', 'Help');
  await tapButton(page, 'Back');

  await tapButton(page, 'Privacy');
  await auditScreen('settings-privacy', 'Privacy');
  await tapButton(page, 'Back');

  await tapButton(page, /^App info/);
  await auditScreen('settings-app-info', 'Open-source licences');
});
