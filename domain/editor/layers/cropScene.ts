import type { Primitive } from '@/domain/drawing/primitives';
import {
  expandBounds,
  getBounds,
  getPointBounds,
  mergeBounds,
  type Bounds,
} from '@/domain/geometry/bounds';
import { clampValue, roundToIncrement } from '@/domain/geometry/scalar';
import type { Scene } from './scene';

/** The sides move in steps of this size, so that most drag steps cause no layout. */
const CROP_STEP_PT = 24;

function getPrimitiveBounds(primitive: Primitive, mmPerPt: number): Bounds[] {
  switch (primitive.kind) {
    case 'path':
      return primitive.contours.flatMap(({ points }) =>
        points.length > 0 ? getBounds(points) : [],
      );
    case 'arc':
      return [getPointBounds(primitive.center, primitive.radius)];
    case 'text': {
      const { text, position, anchor, fontSizePt } = primitive;
      const extentEm = anchor === 'middle' ? text.length / 2 : text.length;
      return [getPointBounds(position, extentEm * fontSizePt * mmPerPt)];
    }
  }
}

/**
 * Reduces scene.visibleBounds to the part that primitives occupy. On each change, Android allocates
 * and paints a bitmap of the size of the Svg.
 */
export function cropScene(scene: Scene, primitives: readonly Primitive[]): Scene {
  const { minX, minY, maxX, maxY } = scene.visibleBounds;
  const stepMm = CROP_STEP_PT * scene.mmPerPt;
  const boundsList = primitives.flatMap((primitive) =>
    getPrimitiveBounds(primitive, scene.mmPerPt),
  );
  if (boundsList.length === 0) return scene;

  const contentBounds = expandBounds(mergeBounds(boundsList), stepMm);
  const alignSide = (valueMm: number, minMm: number, maxMm: number): number =>
    clampValue(minMm + roundToIncrement(valueMm - minMm, stepMm), minMm, maxMm);
  const visibleBounds = {
    minX: alignSide(contentBounds.minX, minX, maxX),
    minY: alignSide(contentBounds.minY, minY, maxY),
    maxX: alignSide(contentBounds.maxX, minX, maxX),
    maxY: alignSide(contentBounds.maxY, minY, maxY),
  };
  return { ...scene, visibleBounds };
}
