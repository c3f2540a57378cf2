import { getAngleRad, subtractPoints, type Point } from '@/domain/geometry/point';
import { convertToDegrees, convertToRadians, roundToIncrement } from '@/domain/geometry/scalar';
import { getRoomCenter } from '@/domain/plan/adjacency/roomGeometry';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import type { Room } from '@/domain/plan/schema';
import { assembleRoom } from '../assembly/assembleRoom';
import { getRoomAxis } from '../snapping/wallFaces';
import type { Drag, ToolContext } from '../tool';

const ROTATION_SNAP_STEP_DEG = 45;
const ROTATION_SNAP_TOLERANCE_DEG = 5;

export function createRoomDrag(context: ToolContext, startPoint: Point, room: Room): Drag {
  return {
    element: { kind: 'room', id: room.id },
    getStep(point) {
      const { transform, guides } = assembleRoom(context, room, subtractPoints(point, startPoint));
      return { edit: (plan) => transformRoom(plan, { roomId: room.id, ...transform }), guides };
    },
  };
}

function getAngleDeg(vector: Point): number {
  return convertToDegrees(getAngleRad(vector));
}

/**
 * The angle of the room's axis snaps to a multiple of angleLockDeg. Without a constraint
 * it snaps to a near multiple of 45 degrees, else to a whole degree.
 */
export function createRotationDrag(context: ToolContext, startPoint: Point, room: Room): Drag {
  const { angleLockDeg } = context;
  const center = getRoomCenter(room);
  const startAxisDeg = getAngleDeg(getRoomAxis(room));
  const startPointerDeg = getAngleDeg(subtractPoints(startPoint, center));
  return {
    element: { kind: 'room', id: room.id },
    getStep(point) {
      const axisDeg = startAxisDeg + getAngleDeg(subtractPoints(point, center)) - startPointerDeg;
      const snappedDeg = roundToIncrement(axisDeg, angleLockDeg || ROTATION_SNAP_STEP_DEG);
      const isSnapped =
        angleLockDeg !== 0 || Math.abs(snappedDeg - axisDeg) <= ROTATION_SNAP_TOLERANCE_DEG;
      const rotationDeg = (isSnapped ? snappedDeg : Math.round(axisDeg)) - startAxisDeg;
      const rotationRad = convertToRadians(rotationDeg);
      return {
        edit: (plan) => transformRoom(plan, { roomId: room.id, rotationRad, center }),
        guides: isSnapped ? [{ start: center, end: point }] : [],
      };
    },
  };
}
