import Flatbush from 'flatbush';
import type { Contour, Primitive } from '@/domain/drawing/primitives';
import { expandBounds, getBounds, type Bounds } from '@/domain/geometry/bounds';
import type { TextMeasurer } from '@/domain/text/textMeasurer';

/** A path has one entry for each contour, because one path can hold every wall of a level. */
interface Entry {
  primitive: Primitive;
  contour?: Contour;
  bounds: Bounds;
}

function createEntries(primitive: Primitive, measureText: TextMeasurer): Entry[] {
  if (primitive.kind === 'path') {
    return primitive.contours.map((contour) => ({
      primitive,
      contour,
      bounds: getBounds(contour.points),
    }));
  }
  if (primitive.kind === 'arc') {
    return [{ primitive, bounds: expandBounds(getBounds([primitive.center]), primitive.radius) }];
  }
  const { text, fontSizePt, isBold, position } = primitive;
  const reachPt = measureText(text, fontSizePt, isBold) + fontSizePt;
  return [{ primitive, bounds: expandBounds(getBounds([position]), reachPt) }];
}

/**
 * Returns a query for the parts of primitives that may touch an area, in paint order.
 * primitives are in points, and must not be empty.
 */
export function createPrimitiveIndex(
  primitives: Primitive[],
  measureText: TextMeasurer,
): (area: Bounds) => Primitive[] {
  const entries = primitives.flatMap((primitive) => createEntries(primitive, measureText));
  const index = new Flatbush(entries.length);
  for (const { bounds } of entries) index.add(bounds.minX, bounds.minY, bounds.maxX, bounds.maxY);
  index.finish();

  return ({ minX, minY, maxX, maxY }) => {
    const contoursByPrimitive = new Map<Primitive, Contour[]>();
    for (const entryIndex of index.search(minX, minY, maxX, maxY).sort((a, b) => a - b)) {
      const { primitive, contour } = entries[entryIndex];
      const contours = contoursByPrimitive.get(primitive) ?? [];
      if (contour) contours.push(contour);
      contoursByPrimitive.set(primitive, contours);
    }
    return [...contoursByPrimitive].map(([primitive, contours]) =>
      primitive.kind === 'path' ? { ...primitive, contours } : primitive,
    );
  };
}
