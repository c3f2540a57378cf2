import {
  difference,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  JoinType,
  union,
  type Paths64,
} from 'clipper2-ts';
import {
  CLIPPER_UNITS_PER_MM,
  convertFromClipperPath,
  convertToClipperPath,
} from '@/domain/geometry/clipperPaths';
import { createBox, getBoxCorners, type OrientedBox } from '@/domain/geometry/orientedBox';
import { memoizeByIdentity } from '@/domain/plan/adjacency/memoizeByIdentity';
import { getRoomClipperPath } from '@/domain/plan/adjacency/roomGeometry';
import { MAX_WALL_THICKNESS_MM } from '@/domain/plan/limits';
import type { Room } from '@/domain/plan/schema';
import type { Contour } from '../primitives';

/** Makes shapes that would only touch overlap, so that rounding leaves no sliver between them. */
const OVERLAP_MM = 0.5;
const MITER_LIMIT = 2;

/** Rooms that are inflated by this distance merge across any gap that is a shared wall. */
function getInflationMm(exteriorThicknessMm: number): number {
  return Math.max(MAX_WALL_THICKNESS_MM / 2 + OVERLAP_MM, exteriorThicknessMm);
}

/** Returns the distance from a room within which another room can change its walls. */
export function getWallInfluenceMm(exteriorThicknessMm: number): number {
  return 2 * Math.SQRT2 * getInflationMm(exteriorThicknessMm);
}

function offsetPaths(paths: Paths64, distanceMm: number): Paths64 {
  const delta = distanceMm * CLIPPER_UNITS_PER_MM;
  return inflatePaths(paths, delta, JoinType.Miter, EndType.Polygon, MITER_LIMIT);
}

const inflateRoom = memoizeByIdentity((room: Room, distanceMm: number) =>
  offsetPaths([getRoomClipperPath(room)], distanceMm),
);

const getGapPath = memoizeByIdentity(({ center, direction, halfWidth, halfHeight }: OrientedBox) =>
  convertToClipperPath(
    getBoxCorners(createBox(center, direction, 2 * halfWidth, 2 * (halfHeight + OVERLAP_MM))),
  ),
);

export interface WallInput {
  rooms: Room[];
  /** The other rooms within getWallInfluenceMm of rooms. */
  neighbors: Room[];
  /** The gaps of the openings of rooms and neighbors. */
  openingGaps: OrientedBox[];
  exteriorThicknessMm: number;
}

/**
 * Returns the walls around rooms. The building's footprint is the morphological closing of its
 * rooms, offset by the exterior thickness; the walls are that footprint minus rooms and openings.
 */
export function computeWallOutline(input: WallInput): Contour[] {
  const { rooms, neighbors, openingGaps, exteriorThicknessMm } = input;
  const inflationMm = getInflationMm(exteriorThicknessMm);
  const inflateRooms = (list: Room[]): Paths64 =>
    list.flatMap((room) => inflateRoom(room, inflationMm));
  const deflatePaths = (paths: Paths64): Paths64 =>
    offsetPaths(paths, exteriorThicknessMm - inflationMm);

  const extent = union(inflateRooms(rooms), FillRule.NonZero);
  const footprint =
    neighbors.length === 0
      ? deflatePaths(extent)
      : intersect(
          deflatePaths(union(extent, inflateRooms(neighbors), FillRule.NonZero)),
          extent,
          FillRule.NonZero,
        );
  const voids = [
    ...[...rooms, ...neighbors].map((room) => getRoomClipperPath(room)),
    ...openingGaps.map((gap) => getGapPath(gap)),
  ];
  return difference(footprint, voids, FillRule.NonZero).map((path) => ({
    points: convertFromClipperPath(path),
    isClosed: true,
  }));
}
