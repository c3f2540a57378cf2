import { MIN_TOUCH_SIZE_PT, SPACING } from '@/config/theme';
import { fitViewport, type Viewport } from '@/domain/editor/viewport';
import { expandBounds, type Bounds } from '@/domain/geometry/bounds';

/** Space around a fitted plan for its outer dimensions and the rotation handle. */
const FIT_MARGIN_PT = 44;
const BUTTON_PITCH_PT = MIN_TOUCH_SIZE_PT + SPACING.sm;
const COLUMN_BUTTON_COUNT = 4;

/** Fits planBounds above the zoom buttons, and beside or below the button column. */
export function fitBetweenControls(planBounds: Bounds, uncoveredBounds: Bounds): Viewport {
  const { minY, maxX, maxY } = uncoveredBounds;
  const aboveZoomButtons = { ...uncoveredBounds, maxY: maxY - MIN_TOUCH_SIZE_PT };
  const [besideColumn, belowColumn] = [
    { ...aboveZoomButtons, maxX: maxX - BUTTON_PITCH_PT },
    { ...aboveZoomButtons, minY: minY + COLUMN_BUTTON_COUNT * BUTTON_PITCH_PT },
  ].map((freeBounds) => fitViewport(planBounds, expandBounds(freeBounds, -FIT_MARGIN_PT)));
  return belowColumn.ptPerMm > besideColumn.ptPerMm ? belowColumn : besideColumn;
}
