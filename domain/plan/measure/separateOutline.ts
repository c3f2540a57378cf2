import { getMagnitude, ZERO_VECTOR } from '@/domain/geometry/edgeVectors';
import { createSegmentBox, expandBox, overlapsAnyBox } from '@/domain/geometry/orientedBox';
import { addPoints, type Point } from '@/domain/geometry/point';
import { getEdges } from '@/domain/geometry/polygon';
import { getRoomGeometry } from '../adjacency/roomGeometry';
import type { Room } from '../schema';

/** The thinnest plausible partition, then bare contact for a room between two close neighbours. */
const CLEARANCES_MM = [50, 0.5];
const SEARCH_STEP_MM = 20;
/** A larger overlap is not drift: the user has captured the same floor area twice. */
const MAX_SHIFT_MM = 400;

/** Returns a square grid of translations, the shortest first. */
function listTranslations(): Point[] {
  const offsetsMm = Array.from(
    { length: (2 * MAX_SHIFT_MM) / SEARCH_STEP_MM + 1 },
    (_, index) => index * SEARCH_STEP_MM - MAX_SHIFT_MM,
  );
  return offsetsMm
    .flatMap((x) => offsetsMm.map((y) => ({ x, y })))
    .sort((a, b) => getMagnitude(a) - getMagnitude(b));
}

/** Shifts a closed outline as little as possible to leave space for a wall next to neighbors. */
export function separateOutline(corners: Point[], neighbors: readonly Room[]): Point[] {
  const edges = getEdges(corners, true);
  const neighborBoxes = neighbors.flatMap((room) => getRoomGeometry(room).edgeBoxes);
  for (const clearanceMm of CLEARANCES_MM) {
    const obstacles = neighborBoxes.map((box) => expandBox(box, clearanceMm));
    const isClear = (translation: Point): boolean =>
      edges.every(({ start, end }) => {
        const edge = { start: addPoints(start, translation), end: addPoints(end, translation) };
        return !overlapsAnyBox(createSegmentBox(edge), obstacles);
      });
    if (isClear(ZERO_VECTOR)) return corners;
    const translation = listTranslations().find(isClear);
    if (translation) return corners.map((corner) => addPoints(corner, translation));
  }
  return corners;
}
