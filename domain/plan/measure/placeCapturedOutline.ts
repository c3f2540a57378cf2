import { fitRoom } from '@/domain/capture/fit/fitRoom';
import {
  addPoints,
  getMeanPoint,
  getRotationBetween,
  offsetPoint,
  rotatePoint,
  subtractPoints,
  X_AXIS,
  type Point,
} from '@/domain/geometry/point';
import { getEdgeVectors } from '@/domain/geometry/polygon';
import { convertToRadians } from '@/domain/geometry/scalar';
import { findDominantVector, getSkew } from '@/domain/geometry/skew';
import type { Room } from '../schema';
import type { RoomWithCapture } from './roomCapture';

/** About three standard deviations of the heading error between two fitted rooms. */
const MAX_HEADING_ERROR_RAD = convertToRadians(5);

type Outline = Pick<Room, 'corners' | 'closed'>;

function getDominantVector({ corners, closed }: Outline): Point {
  return findDominantVector(getEdgeVectors(corners, closed));
}

function getSquaringRotation(vector: Point, axis: Point): number {
  return getSkew(getRotationBetween(vector, axis));
}

/** Rotates the first outline of a capture as little as possible to be parallel to the grid. */
export function rotateOntoGrid(outline: Outline): Point[] {
  const rotationRad = getSquaringRotation(getDominantVector(outline), X_AXIS);
  return outline.corners.map((corner) => rotatePoint(corner, rotationRad));
}

/** Returns the center of room in the AR world, and the rotation from that world to the plan. */
function locateInWorld(room: RoomWithCapture): { center: Point; rotationRad: number } {
  const { capture, closed, measuredLengths } = room;
  const { corners } = fitRoom({ ...capture, isClosed: closed, measuredLengths }) ?? room;
  const rotationRad = getRotationBetween(
    getEdgeVectors(corners, closed)[0],
    getEdgeVectors(room.corners, closed)[0],
  );
  return { center: getMeanPoint(corners), rotationRad };
}

/**
 * Maps outline from the AR world to the plan. It is positioned relative to the last of
 * earlierRooms, since which the tracker has drifted least, and turned parallel to a room that it
 * nearly is.
 */
export function placeAfterRooms(
  outline: Outline,
  earlierRooms: readonly RoomWithCapture[],
  scaleFactor: number,
): Point[] {
  const previousRoom = earlierRooms[earlierRooms.length - 1];
  const previous = locateInWorld(previousRoom);
  const dominantVector = rotatePoint(getDominantVector(outline), previous.rotationRad);
  const correctionRad =
    earlierRooms
      .map((room) => getSquaringRotation(dominantVector, getDominantVector(room)))
      .find((rotationRad) => Math.abs(rotationRad) <= MAX_HEADING_ERROR_RAD) ?? 0;

  const worldCenter = getMeanPoint(outline.corners);
  // The heading between the two rooms is the mean of the headings in each.
  const displacement = rotatePoint(
    subtractPoints(worldCenter, previous.center),
    previous.rotationRad + correctionRad / 2,
  );
  const planCenter = offsetPoint(getMeanPoint(previousRoom.corners), displacement, scaleFactor);
  return outline.corners.map((corner) =>
    addPoints(
      planCenter,
      rotatePoint(subtractPoints(corner, worldCenter), previous.rotationRad + correctionRad),
    ),
  );
}
