import { getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { clampValue } from '@/domain/geometry/scalar';
import { PT_PER_MM } from '@/domain/units/units';

/** Maps plan millimetres to canvas points: screen = plan * ptPerMm + offset. */
export interface Viewport {
  ptPerMm: number;
  offset: Point;
}

/** A zoom of 100% shows the plan at 1:100. */
export const UNIT_ZOOM_PT_PER_MM = PT_PER_MM / 100;
const MIN_PT_PER_MM = UNIT_ZOOM_PT_PER_MM * 0.1;
const MAX_PT_PER_MM = UNIT_ZOOM_PT_PER_MM * 64;
/** Keeps the surroundings of a small element visible when it is fitted. */
const MAX_FIT_PT_PER_MM = UNIT_ZOOM_PT_PER_MM * 4;

/** The plan is rendered this far beyond each side of the canvas, to be revealed by panning. */
export const OVERSCAN_PT = 96;
/** A rendered image that is enlarged further is visibly blurred. */
const MAX_MAGNIFICATION = 2;

export function getZoomPercent({ ptPerMm }: Viewport): number {
  return Math.round((ptPerMm / UNIT_ZOOM_PT_PER_MM) * 100);
}

export function convertToScreen({ ptPerMm, offset }: Viewport, planPoint: Point): Point {
  return { x: planPoint.x * ptPerMm + offset.x, y: planPoint.y * ptPerMm + offset.y };
}

export function convertToPlan({ ptPerMm, offset }: Viewport, screenPoint: Point): Point {
  'worklet';
  return { x: (screenPoint.x - offset.x) / ptPerMm, y: (screenPoint.y - offset.y) / ptPerMm };
}

/** Returns the part of the plan that is shown inside screenBounds. */
export function getVisibleBounds(viewport: Viewport, screenBounds: Bounds): Bounds {
  'worklet';
  const min = convertToPlan(viewport, { x: screenBounds.minX, y: screenBounds.minY });
  const max = convertToPlan(viewport, { x: screenBounds.maxX, y: screenBounds.maxY });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Returns the viewport of the given scale that shows planPoint at screenPoint. */
function createViewport(ptPerMm: number, planPoint: Point, screenPoint: Point): Viewport {
  'worklet';
  return {
    ptPerMm,
    offset: { x: screenPoint.x - planPoint.x * ptPerMm, y: screenPoint.y - planPoint.y * ptPerMm },
  };
}

export function panViewport({ ptPerMm, offset }: Viewport, translationPt: Point): Viewport {
  'worklet';
  return { ptPerMm, offset: { x: offset.x + translationPt.x, y: offset.y + translationPt.y } };
}

/**
 * Scales about focalPoint, a screen position, within 10% to 6400%. A viewport that fitViewport
 * put below 10% is not forced up to it.
 */
export function zoomViewport(viewport: Viewport, factor: number, focalPoint: Point): Viewport {
  'worklet';
  const minPtPerMm = Math.min(MIN_PT_PER_MM, viewport.ptPerMm);
  const ptPerMm = clampValue(viewport.ptPerMm * factor, minPtPerMm, MAX_PT_PER_MM);
  return createViewport(ptPerMm, convertToPlan(viewport, focalPoint), focalPoint);
}

/** Centers planBounds in screenBounds. The zoom has no lower limit, so that any plan fits. */
export function fitViewport(planBounds: Bounds, screenBounds: Bounds): Viewport {
  const ptPerMm = Math.min(
    Math.max(screenBounds.maxX - screenBounds.minX, 1) / (planBounds.maxX - planBounds.minX),
    Math.max(screenBounds.maxY - screenBounds.minY, 1) / (planBounds.maxY - planBounds.minY),
    MAX_FIT_PT_PER_MM,
  );
  return createViewport(ptPerMm, getBoundsCenter(planBounds), getBoundsCenter(screenBounds));
}

/** True when the image rendered for `rendered`, transformed to `live`, is blurred or too small. */
export function isRenderStale(rendered: Viewport, live: Viewport, canvasBounds: Bounds): boolean {
  'worklet';
  const renderedBounds = getVisibleBounds(rendered, canvasBounds);
  const liveBounds = getVisibleBounds(live, canvasBounds);
  const overhangMm = Math.max(
    renderedBounds.minX - liveBounds.minX,
    renderedBounds.minY - liveBounds.minY,
    liveBounds.maxX - renderedBounds.maxX,
    liveBounds.maxY - renderedBounds.maxY,
  );
  return (
    overhangMm * rendered.ptPerMm > OVERSCAN_PT ||
    live.ptPerMm > rendered.ptPerMm * MAX_MAGNIFICATION
  );
}
