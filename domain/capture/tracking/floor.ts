import { findMinBy } from '@/domain/utils/findMinBy';
import type { ArFrame, ArPlane } from '../arFrame';
import { findFloorPlane } from './floorPlane';

/** A merge changes the height of a plane by less than this. */
const MERGE_TOLERANCE_M = 0.12;

/** The floor as an infinite horizontal plane. */
export interface Floor {
  planeId: string;
  heightM: number;
}

function createFloor(plane: ArPlane): Floor {
  return { planeId: plane.id, heightM: plane.center.y };
}

/** Returns the plane of floor or, after a merge removed that, the plane nearest to its height. */
function findCurrentPlane(floor: Floor, planes: readonly ArPlane[]): ArPlane | undefined {
  const getOffsetM = ({ center }: ArPlane): number => Math.abs(center.y - floor.heightM);
  const coplanarPlanes = planes.filter(
    (plane) => plane.alignment === 'horizontal' && getOffsetM(plane) < MERGE_TOLERANCE_M,
  );
  return planes.find(({ id }) => id === floor.planeId) ?? findMinBy(coplanarPlanes, getOffsetM);
}

/**
 * The first plane is often a table, and the next room may be a step higher, so the floor is
 * selected again on each frame until isLocked is true. Its height follows the tracker's refinements
 * either way.
 */
export function selectFloor(
  previousFloor: Floor | null,
  frame: ArFrame,
  isLocked: boolean,
): Floor | null {
  const currentPlane = previousFloor && findCurrentPlane(previousFloor, frame.planes);
  if (previousFloor && isLocked) return currentPlane ? createFloor(currentPlane) : previousFloor;

  const plane = findFloorPlane(frame, currentPlane?.id ?? null);
  return plane && createFloor(plane);
}
