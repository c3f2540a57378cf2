import type { Contour, Primitive } from '@/domain/drawing/primitives';
import { getBounds, getPointBounds, type Bounds } from '@/domain/geometry/bounds';
import { createSpatialSearch, type SpatialSearch } from '@/domain/geometry/spatialIndex';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import { getOrCreate } from '@/domain/utils/getOrCreate';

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
    return [{ primitive, bounds: getPointBounds(primitive.center, primitive.radius) }];
  }
  const { text, fontSizePt, isBold, position } = primitive;
  const extentPt = measureText(text, fontSizePt, isBold) + fontSizePt;
  return [{ primitive, bounds: getPointBounds(position, extentPt) }];
}

/** Returns a search for the parts of primitives, which are in points, that may touch an area. */
export function createPrimitiveSearch(
  primitives: Primitive[],
  measureText: TextMeasurer,
): SpatialSearch<Primitive> {
  const entries = primitives.flatMap((primitive) => createEntries(primitive, measureText));
  const findEntries = createSpatialSearch(entries, (entry) => entry.bounds);

  return (area) => {
    const contoursByPrimitive = new Map<Primitive, Contour[]>();
    for (const { primitive, contour } of findEntries(area)) {
      const contours = getOrCreate(contoursByPrimitive, primitive, () => []);
      if (contour) contours.push(contour);
    }
    return [...contoursByPrimitive].map(([primitive, contours]) =>
      primitive.kind === 'path' ? { ...primitive, contours } : primitive,
    );
  };
}
