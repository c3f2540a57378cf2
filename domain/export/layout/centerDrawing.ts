import type { Drawing } from '@/domain/drawing/drawing';
import type { Primitive } from '@/domain/drawing/primitives';
import { getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import { offsetPoint } from '@/domain/geometry/point';
import { getMmPerPt } from '@/domain/units/scales';
import { transformPrimitives } from './transformPrimitives';

/** Converts drawing from plan millimetres to page coordinates at true scale, centered on area. */
export function centerDrawing(
  drawing: Drawing,
  area: Bounds,
  scaleDenominator: number,
): Primitive[] {
  if (!drawing.bounds) return [];
  const scale = 1 / getMmPerPt(scaleDenominator);
  const translation = offsetPoint(getBoundsCenter(area), getBoundsCenter(drawing.bounds), -scale);
  return transformPrimitives(drawing.primitives, translation, scale);
}
