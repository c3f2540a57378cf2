import axe from 'axe-core';
import { inspectControls } from './inspectControls';

/** The AR simulator's buttons, which are not part of the app. */
export const SIMULATOR_SELECTOR =
  '[aria-label="Simulator"], [aria-label^="Turn to "], [aria-label^="Walk to "]';

const FAILING_IMPACTS = ['serious', 'critical'];

export function findControlFaults(page) {
  return page.evaluate(inspectControls, SIMULATOR_SELECTOR);
}

/** Returns one message per element with a serious or critical violation. options go to axe.run. */
export async function findAxeViolations(page, options = {}) {
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  const violations = await page.evaluate(
    async ([context, runOptions]) => (await window.axe.run(context, runOptions)).violations,
    [
      { exclude: SIMULATOR_SELECTOR },
      { ...options, resultTypes: ['violations'], selectors: false },
    ],
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
