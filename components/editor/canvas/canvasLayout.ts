import { MIN_TOUCH_SIZE_PT, SPACING } from '@/config/theme';
import { fitViewport, type Viewport } from '@/domain/editor/viewport';
import { expandBounds, type Bounds } from '@/domain/geometry/bounds';

/** Space around a fitted plan for its outer dimensions and the rotation handle. */
const FIT_MARGIN_PT = 44;
const BUTTON_PITCH_PT = MIN_TOUCH_SIZE_PT + SPACING.sm;
const COLUMN_BUTTON_COUNT = 4;

/** Fits planBounds above the zoom buttons, and beside or below the button column. */
export function fitBetweenControls(planBounds: Bounds, uncoveredBounds: Bounds): Viewport {
  const freeBounds = expandBounds(
    { ...uncoveredBounds, maxY: uncoveredBounds.maxY - MIN_TOUCH_SIZE_PT },
    -FIT_MARGIN_PT,
  );
  const topPt = freeBounds.minY + COLUMN_BUTTON_COUNT * BUTTON_PITCH_PT;
  const beside = fitViewport(planBounds, {
    ...freeBounds,
    maxX: freeBounds.maxX - BUTTON_PITCH_PT,
  });
  const below = fitViewport(planBounds, { ...freeBounds, minY: topPt });
  if (beside.ptPerMm >= below.ptPerMm) return beside;
  // Aligning the top leaves the spare height for the bottom panel to grow into.
  return { ...below, offset: { x: below.offset.x, y: topPt - planBounds.minY * below.ptPerMm } };
}
