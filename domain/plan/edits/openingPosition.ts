import { getEdge, getSignedArea } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { Opening, Room } from '../schema';
import { clampOpening } from './openings';

function isClockwise({ corners }: Room): boolean {
  return getSignedArea(corners) >= 0;
}

/** Left is as seen from inside the room. The edges of a clockwise room start at their left end. */
export function getDistanceFromLeftMm(opening: Opening, room: Room): number {
  if (isClockwise(room)) return opening.positionMm;
  const edgeLengthMm = getSegmentLength(getEdge(room.corners, opening.edgeIndex));
  return edgeLengthMm - opening.widthMm - opening.positionMm;
}

/** The inverse of getDistanceFromLeftMm. The result is clamped to its edge. */
export function setDistanceFromLeft(opening: Opening, room: Room, distanceMm: number): Opening {
  const shiftMm = distanceMm - getDistanceFromLeftMm(opening, room);
  const positionMm = opening.positionMm + (isClockwise(room) ? shiftMm : -shiftMm);
  const edgeLengthMm = getSegmentLength(getEdge(room.corners, opening.edgeIndex));
  return clampOpening({ ...opening, positionMm }, edgeLengthMm);
}
