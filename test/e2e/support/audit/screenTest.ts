import { test as baseTest, expect } from '../fixtures';
import { findAxeViolations, findControlFaults, SIMULATOR_SELECTOR } from './findFaults';

const OUTPUT_DIRECTORY = 'output/screens';

/** The schemes differ only in colour, so the other rules run once. */
const AXE_OPTIONS_BY_COLOR_SCHEME = { light: {}, dark: { runOnly: ['color-contrast'] } };

const softExpect = expect.configure({ soft: true });

/** The current scheme comes first, because each change renders the whole app again. */
async function listColorSchemes(page) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  return isDark ? ['dark', 'light'] : ['light', 'dark'];
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The media query event fires in the next frame, and React commits before the one after it.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Waits for expectedText, as text or as a label, on the topmost screen or sheet. */
async function waitForState(page, expectedText) {
  const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
  const exposedElements = page.locator(':not([aria-hidden=true] *)');
  await matches.and(exposedElements).filter({ visible: true }).first().waitFor();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

async function auditScreen(page, stateName, expectedText) {
  const { width, height } = page.viewportSize();
  await waitForState(page, expectedText);
  // Polls because a sheet stays off screen until its content has been measured.
  await softExpect.poll(() => findControlFaults(page), stateName).toEqual([]);

  for (const colorScheme of await listColorSchemes(page)) {
    await setColorScheme(page, colorScheme);
    const violations = await findAxeViolations(page, AXE_OPTIONS_BY_COLOR_SCHEME[colorScheme]);
    softExpect(violations, `${stateName}, ${colorScheme}`).toEqual([]);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${width}x${height}/${colorScheme}/${stateName}.png`,
      style: `${SIMULATOR_SELECTOR} { visibility: hidden }`,
    });
  }
}

/**
 * Adds `auditScreen(stateName, expectedText)`, which waits for expectedText, checks the controls
 * and the axe rules, and writes a light and a dark screenshot.
 */
export const test = baseTest.extend({
  auditScreen: ({ page }, runTest) =>
    runTest((stateName, expectedText) =>
      baseTest.step(stateName, () => auditScreen(page, stateName, expectedText), { box: true }),
    ),
});
