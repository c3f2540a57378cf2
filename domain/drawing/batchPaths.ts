import { formatPathData, type OutputTransform } from './pathData';
import type { Paint, Primitive } from './primitives';

export interface PathBatch extends Paint {
  pathData: string;
}

function arePaintsEqual(a: Paint, b: Paint): boolean {
  return (
    a.fillColor === b.fillColor &&
    a.stroke?.color === b.stroke?.color &&
    a.stroke?.widthPt === b.stroke?.widthPt &&
    a.stroke?.isDashed === b.stroke?.isDashed
  );
}

/** Lines may be reordered among themselves, but nothing moves past a fill, which could hide it. */
function findBatch(batches: PathBatch[], paint: Paint): PathBatch | null {
  for (let index = batches.length - 1; index >= 0; index--) {
    const batch = batches[index];
    if (arePaintsEqual(batch, paint)) return batch;
    if (paint.fillColor || batch.fillColor) return null;
  }
  return null;
}

/**
 * Merges paths and arcs of the same paint, so that a large drawing needs few native views. The
 * result must be filled with the nonzero rule, because merged shapes may overlap.
 */
export function batchPaths(
  primitives: readonly Primitive[],
  transform: OutputTransform,
): PathBatch[] {
  const batches: PathBatch[] = [];
  for (const primitive of primitives) {
    if (primitive.kind === 'text') continue;
    const { fillColor, stroke } = primitive;
    if (!fillColor && !stroke) continue;
    const pathData = formatPathData(primitive, transform);
    // The fill of an outlined path must hide the outlines beneath it.
    const isOutlinedPath = primitive.kind === 'path' && fillColor && stroke;
    const batch = isOutlinedPath ? null : findBatch(batches, primitive);
    if (batch) batch.pathData += pathData;
    else batches.push({ pathData, fillColor, stroke });
  }
  return batches;
}
