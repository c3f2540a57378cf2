import { getEdgeLength, isClockwise } from '@/domain/geometry/polygon';
import type { Opening, Room } from '../schema';
import { clampOpening } from './openings';

/** Left is as seen from inside the room. The edges of a clockwise room start at their left end. */
export function getDistanceFromLeftMm(opening: Opening, room: Room): number {
  if (isClockwise(room.corners)) return opening.positionMm;
  const edgeLengthMm = getEdgeLength(room.corners, opening.edgeIndex);
  return edgeLengthMm - opening.widthMm - opening.positionMm;
}

/** The inverse of getDistanceFromLeftMm. The result is clamped to its edge. */
export function setDistanceFromLeft(opening: Opening, room: Room, distanceMm: number): Opening {
  const shiftMm = distanceMm - getDistanceFromLeftMm(opening, room);
  const positionMm = opening.positionMm + (isClockwise(room.corners) ? shiftMm : -shiftMm);
  const edgeLengthMm = getEdgeLength(room.corners, opening.edgeIndex);
  return clampOpening({ ...opening, positionMm }, edgeLengthMm);
}
