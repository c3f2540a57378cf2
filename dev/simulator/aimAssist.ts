import { convertToWorldPoint, type CameraRay } from '@/domain/capture/worldSpace';
import type { Point } from '@/domain/geometry/point';
import { getEdge } from '@/domain/geometry/polygon';
import { convertToRadians } from '@/domain/geometry/scalar';
import { getPointAlong } from '@/domain/geometry/segment';
import { getOrientationTowards, getViewDirection, type Orientation } from './camera';
import { CEILING_HEIGHT_MM, type FlatRoom } from './flat';
import { createFlatPoint } from './flatTracking';

const FULL_TURN_RAD = 2 * Math.PI;
const CORNER_SNAP_RAD = convertToRadians(14);
const OPENING_SNAP_RAD = convertToRadians(6);

/** A point that the aim snaps to when a drag ends within snapAngleRad of it. */
export interface AimTarget extends Orientation {
  name: string;
  snapAngleRad: number;
}

export function createCameraRay(room: FlatRoom, orientation: Orientation): CameraRay {
  return {
    cameraPosition: convertToWorldPoint(room.standingPosition, 0),
    cameraDirection: getViewDirection(orientation),
  };
}

export function getOrientationInRoom(
  room: FlatRoom,
  position: Point,
  heightMm: number,
): Orientation {
  const cameraPosition = convertToWorldPoint(room.standingPosition, 0);
  return getOrientationTowards(cameraPosition, createFlatPoint(position, heightMm));
}

/** Returns the shortest rotation from start to end. */
export function getRotationBetween(start: Orientation, end: Orientation): Orientation {
  const yawRad = end.yawRad - start.yawRad;
  return {
    yawRad: yawRad - FULL_TURN_RAD * Math.round(yawRad / FULL_TURN_RAD),
    pitchRad: end.pitchRad - start.pitchRad,
  };
}

export function getAngleBetween(start: Orientation, end: Orientation): number {
  const { yawRad, pitchRad } = getRotationBetween(start, end);
  return Math.hypot(yawRad, pitchRad);
}

export function listCornerTargets(room: FlatRoom, heightMm = 0): AimTarget[] {
  return room.corners.map((corner, cornerIndex) => ({
    name: `${heightMm > 0 ? 'ceiling' : 'corner'} ${cornerIndex + 1}`,
    snapAngleRad: CORNER_SNAP_RAD,
    ...getOrientationInRoom(room, corner, heightMm),
  }));
}

function listOpeningTargets(room: FlatRoom): AimTarget[] {
  return room.openings.flatMap(({ kind, edgeIndex, positionMm, widthMm, ...opening }) => {
    const edge = getEdge(room.corners, edgeIndex);
    return [positionMm, positionMm + widthMm].flatMap((distanceMm) =>
      [opening.sillHeightMm, opening.sillHeightMm + opening.heightMm].map((heightMm) => ({
        name: `${kind} corner`,
        snapAngleRad: OPENING_SNAP_RAD,
        ...getOrientationInRoom(room, getPointAlong(edge, distanceMm), heightMm),
      })),
    );
  });
}

export function findSnapTarget(room: FlatRoom, orientation: Orientation): AimTarget | null {
  const targets = [
    ...listCornerTargets(room),
    ...listCornerTargets(room, CEILING_HEIGHT_MM),
    ...listOpeningTargets(room),
  ].filter((target) => getAngleBetween(orientation, target) <= target.snapAngleRad);
  targets.sort((a, b) => getAngleBetween(orientation, a) - getAngleBetween(orientation, b));
  return targets.at(0) ?? null;
}

/** Returns the first corner that a turn to the right (1) or to the left (-1) reaches. */
export function findAdjacentCorner(
  room: FlatRoom,
  orientation: Orientation,
  turnDirection: 1 | -1,
): AimTarget {
  const getTurnRad = (target: AimTarget): number => {
    const turnRad = getRotationBetween(orientation, target).yawRad * turnDirection;
    return turnRad > 1e-6 ? turnRad : turnRad + FULL_TURN_RAD;
  };
  return listCornerTargets(room).sort((a, b) => getTurnRad(a) - getTurnRad(b))[0];
}
