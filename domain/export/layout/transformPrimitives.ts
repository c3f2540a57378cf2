import type { Primitive } from '@/domain/drawing/primitives';
import { offsetPoint, type Point } from '@/domain/geometry/point';

/** Maps each position to position * scale + translation. Stroke widths and font sizes are kept. */
export function transformPrimitives(
  primitives: readonly Primitive[],
  translation: Point,
  scale = 1,
): Primitive[] {
  const transformPoint = (point: Point): Point => offsetPoint(translation, point, scale);
  return primitives.map((primitive) => {
    switch (primitive.kind) {
      case 'text':
        return { ...primitive, position: transformPoint(primitive.position) };
      case 'arc':
        return {
          ...primitive,
          center: transformPoint(primitive.center),
          radius: primitive.radius * scale,
        };
      case 'path':
        return {
          ...primitive,
          contours: primitive.contours.map(({ points, isClosed }) => ({
            points: points.map(transformPoint),
            isClosed,
          })),
        };
    }
  });
}
