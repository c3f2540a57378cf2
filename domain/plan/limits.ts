import type { Point } from '@/domain/geometry/point';

export const MAX_ROOM_COUNT = 2000;
export const MAX_CORNER_COUNT = 500;
export const MAX_NOTE_COUNT = 5000;
export const MAX_COORDINATE_MM = 1_000_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MIN_GRID_SPACING_MM = 10;
export const MAX_GRID_SPACING_MM = 1000;
/** Applies when the user places a corner; stored rooms may have shorter edges. */
export const MIN_CORNER_DISTANCE_MM = 50;
/** A gap of up to this width between two rooms is one shared wall. */
export const MAX_WALL_THICKNESS_MM = 600;

export function isWithinCoordinateLimit({ x, y }: Point): boolean {
  return Math.abs(x) <= MAX_COORDINATE_MM && Math.abs(y) <= MAX_COORDINATE_MM;
}
