import { getHorizontalDistance, type Vector3 } from '@/domain/geometry/vector3';
import type { ArFrame, ArPlane } from '../arFrame';
import { getRayPoint } from '../worldSpace';

/** Excludes stair treads and the fragments that reflections produce. */
const MIN_FLOOR_AREA_M2 = 0.3;
/** A smaller plane, such as a hearth, is selected only when there is no larger one. */
const MIN_ROOM_AREA_M2 = 1;
/** The bounding rectangle of a corner sofa that has merged with its coffee table. */
const MAX_FURNITURE_AREA_M2 = 10;

/** Excludes ceilings, and most tables and worktops. */
const MIN_CAMERA_HEIGHT_M = 0.7;
/** The usual range of a standing user's phone above the floor. */
const MIN_STANDING_HEIGHT_M = 1;
const MAX_STANDING_HEIGHT_M = 1.7;
/** Excludes the storey below. */
const MAX_CAMERA_HEIGHT_M = 2.2;
const MAX_STEP_HEIGHT_M = 0.24;

/** The point at this distance along the ray is above the floor between the user and the corner. */
const PROBE_DISTANCE_M = 1;
/** Further than this beyond a plane's extent, the floor may be at another height. */
const MAX_GAP_M = 2;
const HYSTERESIS_M = 0.5;
/** A user who stands beside a bed can hold the phone this far over it. */
const ARM_REACH_M = 0.4;

/** Frames carry no outlines, so a disc of equal area approximates plane. Negative is inside. */
function getGapM({ center, areaM2 }: ArPlane, point: Vector3): number {
  return getHorizontalDistance(center, point) - Math.sqrt(areaM2 / Math.PI);
}

/** A plane that is already known to be the floor remains one when the user crouches. */
function listPlanesBelow(frame: ArFrame, currentPlaneId: string | null): ArPlane[] {
  return frame.planes.filter(({ id, alignment, areaM2, center, isClassifiedAsFloor }) => {
    const cameraHeightM = frame.cameraPosition.y - center.y;
    const minHeightM = isClassifiedAsFloor || id === currentPlaneId ? 0 : MIN_CAMERA_HEIGHT_M;
    const isInHeightRange = cameraHeightM >= minHeightM && cameraHeightM <= MAX_CAMERA_HEIGHT_M;
    return alignment === 'horizontal' && areaM2 >= MIN_FLOOR_AREA_M2 && isInHeightRange;
  });
}

/** A plane over a step above the lowest is furniture, unless it is large or the user is on it. */
function isFurniture(plane: ArPlane, lowestHeightM: number, cameraPosition: Vector3): boolean {
  const { center, areaM2, isClassifiedAsFloor } = plane;
  if (isClassifiedAsFloor || center.y - lowestHeightM <= MAX_STEP_HEIGHT_M) return false;
  if (cameraPosition.y - center.y < MIN_STANDING_HEIGHT_M) return true;
  const isUserOnPlane =
    getGapM(plane, cameraPosition) < -ARM_REACH_M &&
    cameraPosition.y - lowestHeightM > MAX_STANDING_HEIGHT_M;
  return areaM2 <= MAX_FURNITURE_AREA_M2 && !isUserOnPlane;
}

/**
 * Returns the plane of the floor in front of the user. Where extents overlap, a classified plane
 * takes precedence, then the smaller, because the merged plane of a home also spans a raised room.
 */
export function findFloorPlane(frame: ArFrame, currentPlaneId: string | null): ArPlane | null {
  const planes = listPlanesBelow(frame, currentPlaneId);
  const lowestHeightM = Math.min(...planes.map(({ center }) => center.y));
  const probePoint = getRayPoint(frame, PROBE_DISTANCE_M);
  const rankedPlanes = planes
    .filter((plane) => !isFurniture(plane, lowestHeightM, frame.cameraPosition))
    .map((plane) => {
      const marginM = plane.id === currentPlaneId ? HYSTERESIS_M : 0;
      return { plane, gapM: Math.max(0, getGapM(plane, probePoint) - marginM) };
    })
    .filter(({ plane, gapM }) => gapM <= MAX_GAP_M || plane.id === frame.planeId)
    .sort(
      (a, b) =>
        a.gapM - b.gapM ||
        Number(b.plane.isClassifiedAsFloor) - Number(a.plane.isClassifiedAsFloor) ||
        a.plane.areaM2 - b.plane.areaM2,
    )
    .map(({ plane }) => plane);
  return rankedPlanes.find(({ areaM2 }) => areaM2 >= MIN_ROOM_AREA_M2) ?? rankedPlanes[0] ?? null;
}

/** True when the aimed plane is too near to be distinguished from a table. */
export function isCameraTooLow(frame: ArFrame): boolean {
  const { hitPoint, planeId, planeAlignment, cameraPosition } = frame;
  if (!hitPoint || planeId === null || planeAlignment !== 'horizontal') return false;
  const cameraHeightM = cameraPosition.y - hitPoint.y;
  return cameraHeightM > 0 && cameraHeightM < MIN_CAMERA_HEIGHT_M;
}
