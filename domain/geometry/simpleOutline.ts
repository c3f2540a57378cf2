import type { Point } from './point';
import { getEdges, hasSelfIntersection } from './polygon';
import { getSegmentLength } from './segment';

/** A computed edge that is shorter has collapsed, and its direction is meaningless. */
export const MIN_EDGE_LENGTH_MM = 1;

/** True when no edge has collapsed and no two edges cross. False for NaN coordinates. */
export function isSimpleOutline(corners: readonly Point[], isClosed: boolean): boolean {
  return (
    getEdges(corners, isClosed).every((edge) => getSegmentLength(edge) >= MIN_EDGE_LENGTH_MM) &&
    !hasSelfIntersection(corners, isClosed)
  );
}
