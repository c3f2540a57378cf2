import type { Primitive } from '@/domain/drawing/primitives';
import type { DrawingStyle } from '@/domain/drawing/styles';
import type { Bounds } from '@/domain/geometry/bounds';
import { getVisibleBounds, type Viewport } from '../viewport';

/** Adds the colors of the editing aids. */
export interface CanvasStyle extends DrawingStyle {
  gridColor: string;
  guideColor: string;
  errorColor: string;
  handleFillColor: string;
  labelFillColor: string;
  labelTextColor: string;
}

/** What one layer of the canvas shows, and at which scale. */
export interface Scene {
  levelId: string;
  style: CanvasStyle;
  mmPerPt: number;
  visibleBounds: Bounds;
}

export interface SceneContent {
  scene: Scene;
  primitives: readonly Primitive[];
}

export function createScene(
  levelId: string,
  style: CanvasStyle,
  viewport: Viewport,
  screenBounds: Bounds,
): Scene {
  const visibleBounds = getVisibleBounds(viewport, screenBounds);
  return { levelId, style, mmPerPt: 1 / viewport.ptPerMm, visibleBounds };
}
