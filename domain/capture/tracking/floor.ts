import type { ArFrame, ArPlane } from '../arFrame';

/** Excludes stair treads and the fragments that reflections produce. */
const MIN_FLOOR_AREA_M2 = 0.3;
/** Excludes ceilings, and most tables and worktops. */
const MIN_CAMERA_HEIGHT_M = 0.7;
/** Excludes the storey below, which a stairwell reveals. */
const MAX_CAMERA_HEIGHT_M = 2.2;
/** Planes that differ in height by less than this are parts of the same floor. */
const SAME_FLOOR_TOLERANCE_M = 0.12;

/** The floor as an infinite horizontal plane. */
export interface Floor {
  planeId: string;
  heightM: number;
}

function createFloor(plane: ArPlane): Floor {
  return { planeId: plane.id, heightM: plane.center.y };
}

/** Returns the lowest plausible plane, preferring those that the platform classifies as floor. */
function findFloorPlane({ planes, cameraPosition }: ArFrame): ArPlane | undefined {
  const candidates = planes.filter(({ alignment, areaM2, center }) => {
    const cameraHeightM = cameraPosition.y - center.y;
    const isInHeightRange =
      cameraHeightM >= MIN_CAMERA_HEIGHT_M && cameraHeightM <= MAX_CAMERA_HEIGHT_M;
    return alignment === 'horizontal' && areaM2 >= MIN_FLOOR_AREA_M2 && isInHeightRange;
  });
  candidates.sort((a, b) => a.center.y - b.center.y);
  return candidates.find((plane) => plane.isClassifiedAsFloor) ?? candidates.at(0);
}

/** Updates floor from its plane or, after a merge removed that, from a plane at its height. */
function followFloor(floor: Floor, planes: readonly ArPlane[]): Floor {
  const plane =
    planes.find(({ id }) => id === floor.planeId) ??
    planes.find(
      ({ alignment, center }) =>
        alignment === 'horizontal' && Math.abs(center.y - floor.heightM) < SAME_FLOOR_TOLERANCE_M,
    );
  return plane ? createFloor(plane) : floor;
}

/**
 * The first plane is often a table, so a lower or a classified plane replaces previousFloor until
 * isLocked is true. The height follows the tracker's refinements either way.
 */
export function selectFloor(
  previousFloor: Floor | null,
  frame: ArFrame,
  isLocked: boolean,
): Floor | null {
  const floor = previousFloor && followFloor(previousFloor, frame.planes);
  if (floor && isLocked) return floor;

  const plane = findFloorPlane(frame);
  if (!plane) return floor;
  const isSameFloor = floor && Math.abs(plane.center.y - floor.heightM) < SAME_FLOOR_TOLERANCE_M;
  return isSameFloor ? floor : createFloor(plane);
}
