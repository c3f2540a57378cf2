import { UNIT_ZOOM_PT_PER_MM } from '@/domain/editor/viewport';
import { dragFingers, startTouch } from './touch';

/** Converts plan millimetres to page coordinates, through the transform that is on screen. */
export function getScreenPosition(page, [xMm, yMm]) {
  return page.getByTestId('plan-to-screen').evaluate(
    async (element, planPoint) => {
      // Reanimated applies a change of viewport on the next frame.
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      const { left, top } = element.parentElement.getBoundingClientRect();
      const { x, y } = new DOMMatrix(getComputedStyle(element).transform).transformPoint(planPoint);
      return { x: left + x, y: top + y };
    },
    { x: xMm * UNIT_ZOOM_PT_PER_MM, y: yMm * UNIT_ZOOM_PT_PER_MM },
  );
}

export async function tapPlan(page, positionMm) {
  const { x, y } = await getScreenPosition(page, positionMm);
  await page.touchscreen.tap(x, y);
}

export async function dragPlan(page, startMm, endMm) {
  const start = await getScreenPosition(page, startMm);
  await dragFingers(page, [start], [await getScreenPosition(page, endMm)]);
}

/** Holds a finger down until the magnifier shows that the long press is recognized. */
export async function longPressPlan(page, positionMm) {
  const touch = await startTouch(page, [await getScreenPosition(page, positionMm)]);
  await page.getByTestId('magnifier').waitFor();
  await touch.endTouch();
}
