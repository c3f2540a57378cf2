import { MIN_TOUCH_SIZE_PT, SPACING } from '@/config/theme';
import { fitViewport, type Viewport } from '@/domain/editor/viewport';
import { expandBounds, type Bounds } from '@/domain/geometry/bounds';

/** Space around a fitted plan for its outer dimensions and the rotation handle. */
const FIT_MARGIN_PT = 44;
/** Leaves space for the plan when large text makes the bottom panel tall. */
const MAX_MARGIN_RATIO = 0.15;
const BUTTON_PITCH_PT = MIN_TOUCH_SIZE_PT + SPACING.sm;
const COLUMN_HEIGHT_PT = SPACING.xs + 4 * BUTTON_PITCH_PT;
export const SCALE_BAR_HEIGHT_PT = 26;
/** The bottom panel grows by one row of chips when a room is selected. */
const PANEL_GROWTH_PT = BUTTON_PITCH_PT;

export function hasSpaceForZoomButtons({ minY, maxY }: Bounds): boolean {
  return maxY - minY >= COLUMN_HEIGHT_PT + BUTTON_PITCH_PT + SPACING.sm;
}

/** Fits planBounds beside the button column or below it, whichever gives the larger zoom. */
export function fitBetweenControls(planBounds: Bounds, uncoveredBounds: Bounds): Viewport {
  const heightPt = uncoveredBounds.maxY - uncoveredBounds.minY;
  const marginPt = Math.min(FIT_MARGIN_PT, heightPt * MAX_MARGIN_RATIO);
  const { minX, minY, maxX, maxY } = expandBounds(uncoveredBounds, -marginPt);
  const bottomPt = hasSpaceForZoomButtons(uncoveredBounds) ? maxY - PANEL_GROWTH_PT : maxY;
  const beside = fitViewport(planBounds, {
    minX,
    minY: minY + SCALE_BAR_HEIGHT_PT,
    maxX: maxX - BUTTON_PITCH_PT,
    maxY: bottomPt,
  });
  const topPt = minY + COLUMN_HEIGHT_PT;
  const below = fitViewport(planBounds, {
    minX,
    minY: topPt,
    maxX,
    maxY: bottomPt - BUTTON_PITCH_PT,
  });
  if (beside.ptPerMm >= below.ptPerMm) return beside;
  // Aligning the top leaves the spare height for the bottom panel to grow into.
  return { ...below, offset: { x: below.offset.x, y: topPt - planBounds.minY * below.ptPerMm } };
}
