import polylabel from 'polylabel';
import { getDistanceToBox } from '@/domain/geometry/orientedBox';
import { getPerpendicular, offsetPoint, X_AXIS, type Point } from '@/domain/geometry/point';
import { getRoomGeometry, type RoomEdge } from '@/domain/plan/adjacency/roomGeometry';
import type { Room } from '@/domain/plan/schema';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import { getTextDirection } from '../shapes';

/** The precision of the pole, as a fraction of the room's area-to-perimeter ratio. */
const POLE_PRECISION_RATIO = 0.3;
/** Bounds the search in a sliver, as a fraction of the perimeter. */
const MIN_POLE_PRECISION_RATIO = 0.002;
/** Centering may reduce the distance to the nearest wall to this fraction of the pole's. */
const MIN_CLEARANCE_RATIO = 0.75;
/** A direction within about 3° of horizontal is not tried separately. */
const MIN_ROTATION_SINE = 0.05;

export interface LabelOrientation {
  direction: Point;
  /** Upper bounds for the size of a box that is centered on the anchor and inside the room. */
  maxWidthMm: number;
  maxHeightMm: number;
}

export interface LabelAnchor {
  center: Point;
  /** Horizontal first, then along and across the longest edge. */
  orientations: LabelOrientation[];
}

/** Returns the distances from origin to the outline, against and along direction. */
function measureChord(edges: RoomEdge[], origin: Point, direction: Point): [number, number] {
  let backwardMm = Infinity;
  let forwardMm = Infinity;
  for (const { start, end } of edges) {
    const startSide = direction.x * (start.y - origin.y) - direction.y * (start.x - origin.x);
    const endSide = direction.x * (end.y - origin.y) - direction.y * (end.x - origin.x);
    if (startSide > 0 === endSide > 0) continue;
    const ratio = startSide / (startSide - endSide);
    const distanceMm =
      direction.x * (start.x + (end.x - start.x) * ratio - origin.x) +
      direction.y * (start.y + (end.y - start.y) * ratio - origin.y);
    if (distanceMm >= 0) forwardMm = Math.min(forwardMm, distanceMm);
    else backwardMm = Math.min(backwardMm, -distanceMm);
  }
  return [backwardMm, forwardMm];
}

/** The pole can lie anywhere on the ridge of an oblong room, so it is centered along axis. */
function findCenter(room: Room, edges: RoomEdge[], axis: Point): Point {
  const precisionMm = Math.max(
    (POLE_PRECISION_RATIO * room.areaMm2) / room.perimeterMm,
    MIN_POLE_PRECISION_RATIO * room.perimeterMm,
  );
  const pole = polylabel([room.corners.map(({ x, y }) => [x, y])], precisionMm);
  const minClearanceMm = pole.distance * MIN_CLEARANCE_RATIO;
  let center = { x: pole[0], y: pole[1] };
  for (const direction of [axis, getPerpendicular(axis)]) {
    const [backwardMm, forwardMm] = measureChord(edges, center, direction);
    const midpoint = offsetPoint(center, direction, (forwardMm - backwardMm) / 2);
    if (edges.every(({ bounds }) => getDistanceToBox(bounds, midpoint) > minClearanceMm)) {
      center = midpoint;
    }
  }
  return center;
}

/** Steep text is harder to read, so it is used only along the longer side of a room. */
function isReadable({ direction, maxWidthMm, maxHeightMm }: LabelOrientation): boolean {
  return Math.abs(direction.y) < Math.abs(direction.x) || maxWidthMm > maxHeightMm;
}

/** Returns a point well inside the closed room, also when it is concave. */
export const getLabelAnchor = memoizeByIdentity((room: Room): LabelAnchor => {
  const { edges } = getRoomGeometry(room);
  const longestEdge = edges.reduce((a, b) => (b.lengthMm > a.lengthMm ? b : a));
  const axis = getTextDirection(longestEdge.direction);
  const center = findCenter(room, edges, axis);
  const getSpanMm = (direction: Point): number =>
    2 * Math.min(...measureChord(edges, center, direction));
  const roomAxes = [axis, getTextDirection(getPerpendicular(axis))];
  const directions = [X_AXIS, ...roomAxes.filter(({ y }) => Math.abs(y) > MIN_ROTATION_SINE)];
  const orientations = directions.map((direction) => ({
    direction,
    maxWidthMm: getSpanMm(direction),
    maxHeightMm: getSpanMm(getPerpendicular(direction)),
  }));
  return { center, orientations: orientations.filter(isReadable) };
});
