import { test as baseTest, expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getProjectButtonName } from '@/test/support/getProjectButtonName';

export { expect };

/** Accepts every confirmation dialog, and fails the test on any console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('dialog', (dialog) => dialog.accept());
    // Disconnects Fast Refresh, so that a source edit cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Loads the app with plans stored, and waits for the Projects tab. */
export async function openApp(page, plans = []) {
  const projectsTab = page.getByRole('tab', { name: 'Projects' });
  await page.goto('/');
  await projectsTab.waitFor();
  if (plans.length === 0) return;
  for (const plan of plans)
    await page.evaluate((json) => window.seedProject(JSON.parse(json)), JSON.stringify(plan));
  await page.reload();
  await projectsTab.waitFor();
}

export async function openEditor(page, plan) {
  await openApp(page, [plan]);
  await tapButton(page, getProjectButtonName(plan.project.name));
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
}

export function tapControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).tap();
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Taps a button that sends a file to a destination, and returns that file. */
export async function tapAndDownload(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Opens an item of the Editor screen's menu. */
export async function openMenuItem(page, name) {
  await tapButton(page, 'Menu');
  await tapButton(page, name);
}
