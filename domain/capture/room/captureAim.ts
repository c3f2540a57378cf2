import { getEdge } from '@/domain/geometry/polygon';
import { getNearestPoint } from '@/domain/geometry/segment';
import { aimAtFloor, type Aim } from '../tracking/aim';
import type { AnchoredPoint } from '../tracking/anchoredPoint';
import type { AimContext, AimPolicy } from '../tracking/trackedWorld';
import {
  convertToPlanPoint,
  convertToWorldPoint,
  getRayPoint,
  type CameraRay,
} from '../worldSpace';
import {
  addCorner,
  getPlanCorners,
  isAtFirstCorner,
  type CaptureResult,
  type CaptureState,
  type CornerLimits,
} from './captureState';
import { findWallHit, intersectWallPlane } from './wallHit';
import { addWallPoint, type RoomShell } from './wallMarks';

/** A ray that is aimed just short of a wall's base meets the wall's plane below the floor. */
const MAX_DEPTH_BELOW_FLOOR_M = 0.25;
const NO_WALL: Aim = { status: 'noWall', point: null };

function getRoomShell(state: CaptureState, context: AimContext): RoomShell | null {
  const { floor, anchorPositions } = context;
  if (!state.isClosed || !floor) return null;
  return { corners: getPlanCorners(state.corners, anchorPositions), floorHeightM: floor.heightM };
}

/** A requiredEdgeIndex confines the point to that wall. */
function aimAtRoomWall(ray: CameraRay, shell: RoomShell, requiredEdgeIndex?: number): Aim {
  const edgeIndex = requiredEdgeIndex ?? findWallHit(ray, shell.corners)?.edgeIndex;
  if (edgeIndex === undefined) return NO_WALL;
  const edge = getEdge(shell.corners, edgeIndex);
  const distanceM = intersectWallPlane(ray, edge);
  if (distanceM === null) return NO_WALL;

  const hitPoint = getRayPoint(ray, distanceM);
  if (hitPoint.y < shell.floorHeightM - MAX_DEPTH_BELOW_FLOOR_M) return NO_WALL;
  const position = getNearestPoint(edge, convertToPlanPoint(hitPoint));
  const heightM = Math.max(hitPoint.y, shell.floorHeightM);
  return { status: 'ready', point: convertToWorldPoint(position, heightM) };
}

function resolveCaptureAim(state: CaptureState, context: AimContext): Aim {
  const shell = getRoomShell(state, context);
  if (shell) return aimAtRoomWall(context.frame, shell, state.markStart?.edgeIndex);

  const aim = aimAtFloor(context.frame, context.floor);
  const isClosing = aim.point && isAtFirstCorner(state, aim.point, context.anchorPositions);
  return isClosing ? { ...aim, status: 'atFirstCorner' } : aim;
}

/** The user aims at the floor while the room is open, and at its walls after it is closed. */
export function getCaptureAimPolicy(state: CaptureState): AimPolicy {
  return {
    isFloorLocked: state.corners.length > 0,
    resolveAim: (context) => resolveCaptureAim(state, context),
  };
}

/** Adds point as a corner of an open room, or as a wall mark of a closed one. */
export function addCapturePoint(
  state: CaptureState,
  point: AnchoredPoint,
  context: AimContext,
  limits: CornerLimits,
): CaptureResult {
  const shell = getRoomShell(state, context);
  return shell
    ? addWallPoint(state, point, shell)
    : addCorner(state, point, context.anchorPositions, limits);
}
