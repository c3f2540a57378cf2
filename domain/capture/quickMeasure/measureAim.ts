import {
  getHorizontalDistance,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/domain/geometry/vector3';
import type { ArPlane } from '../arFrame';
import { aimAtFloor, type Aim } from '../tracking/aim';
import type { AimContext, AimPolicy } from '../tracking/trackedWorld';
import type { MeasureMode } from './measureState';

const SNAP_DISTANCE_M = 0.06;
/** Frames carry no plane outlines, so this radius approximates a wall plane's extent. */
const WALL_PLANE_RADIUS_M = 3;
/** The cosine of 30°. Planes at a smaller angle to each other are fragments of one wall. */
const SAME_WALL_COSINE = 0.87;
const MAX_WALL_BASE_HEIGHT_M = 0.15;

function getSignedDistance({ center, normal }: ArPlane, point: Vector3): number {
  return (point.x - center.x) * normal.x + (point.z - center.z) * normal.z;
}

function getNormalCosine(a: ArPlane, b: ArPlane): number {
  return a.normal.x * b.normal.x + a.normal.z * b.normal.z;
}

/** Returns the vertical planes within snapping distance of point, nearest first. */
function findNearbyWalls(point: Vector3, planes: readonly ArPlane[]): ArPlane[] {
  const getPlaneDistance = (plane: ArPlane): number => Math.abs(getSignedDistance(plane, point));
  return planes
    .filter((plane) => plane.alignment === 'vertical' && getPlaneDistance(plane) <= SNAP_DISTANCE_M)
    .filter(({ center }) => getHorizontalDistance(center, point) < WALL_PLANE_RADIUS_M)
    .sort((a, b) => getPlaneDistance(a) - getPlaneDistance(b));
}

/** Moves point onto the nearest of walls, or into the corner that it forms with another. */
function snapToWalls(point: Vector3, walls: readonly ArPlane[]): Vector3 {
  const wall = walls.at(0);
  if (!wall) return point;
  const wallPoint = subtractVectors(
    point,
    scaleVector(wall.normal, getSignedDistance(wall, point)),
  );
  const sideWall = walls.find((other) => Math.abs(getNormalCosine(wall, other)) < SAME_WALL_COSINE);
  if (!sideWall) return wallPoint;

  const tangent = { x: -wall.normal.z, y: 0, z: wall.normal.x };
  const approachRate = tangent.x * sideWall.normal.x + tangent.z * sideWall.normal.z;
  const distanceM = getSignedDistance(sideWall, wallPoint) / approachRate;
  return subtractVectors(wallPoint, scaleVector(tangent, distanceM));
}

function aimAtSurface({ frame }: AimContext): Aim {
  return { status: frame.hitPoint ? 'ready' : 'noSurface', point: frame.hitPoint };
}

/** A plain wall yields no vertical plane, so it is measured along its base, on the floor. */
function aimAtWall({ frame, floor }: AimContext): Aim {
  const { hitPoint, planeId, planeAlignment, planes } = frame;
  if (hitPoint) {
    const walls = findNearbyWalls(hitPoint, planes);
    const isVertical = planeAlignment === 'vertical';
    if (walls.length > 0 || (isVertical && planeId !== null)) {
      return { status: 'ready', point: snapToWalls(hitPoint, walls) };
    }
    // This ray would meet the floor behind the wall.
    const isAboveBase = floor && isVertical && hitPoint.y > floor.heightM + MAX_WALL_BASE_HEIGHT_M;
    if (isAboveBase) return { status: 'wallBase', point: null };
  }

  const aim = aimAtFloor(frame, floor);
  const isHintSpecific = aim.status !== 'ready' && aim.status !== 'aboveHorizon';
  return isHintSpecific ? aim : { ...aim, status: 'wallBase' };
}

export function getMeasureAimPolicy(mode: MeasureMode): AimPolicy {
  return { isFloorLocked: false, resolveAim: mode === 'wall' ? aimAtWall : aimAtSurface };
}
