import { buildRectanglePlan } from '@/test/support/samplePlans';
import { getScreenPosition, tapPlan } from './support/canvas';
import { expect, openEditor, test } from './support/fixtures';

test('keeps the plan in position when a selection enlarges the panel', async ({ page }) => {
  await openEditor(page, buildRectanglePlan());
  const getPanelHeight = async () => (await page.getByTestId('editor-panel').boundingBox()).height;
  const initialPosition = await getScreenPosition(page, [4000, 3000]);
  const initialHeight = await getPanelHeight();

  await tapPlan(page, [1000, 1000]);

  await expect.poll(getPanelHeight).toBeGreaterThan(initialHeight);
  expect(await getScreenPosition(page, [4000, 3000])).toEqual(initialPosition);
});
