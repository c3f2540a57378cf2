import { addPoints, arePointsEqual, subtractPoints, type Point } from '@/domain/geometry/point';
import { getNearestPoint } from '@/domain/geometry/segment';
import { findCorner, insertCorner, moveCorner } from '@/domain/plan/edits/corners';
import type { Room } from '@/domain/plan/schema';
import { snapPointToGrid } from '../snapping/grid';
import { snapCorner } from '../snapping/snapCorner';
import type { WallFace } from '../snapping/wallFaces';
import type { Drag, ToolContext } from '../tool';

export function createCornerDrag(
  context: ToolContext,
  startPoint: Point,
  room: Room,
  cornerIndex: number,
): Drag {
  const pointerOffset = subtractPoints(room.corners[cornerIndex], startPoint);
  const previous = findCorner(room, cornerIndex - 1);
  const next = findCorner(room, cornerIndex + 1);
  const adjacentCorners = [previous, next].filter((corner) => corner !== undefined);
  return {
    element: { kind: 'room', id: room.id },
    getStep(point) {
      const snap = snapCorner(context, addPoints(point, pointerOffset), room, adjacentCorners);
      const position = snap.point;
      return {
        edit: (plan) => moveCorner(plan, { roomId: room.id, cornerIndex, position }),
        state: { selection: { kind: 'room', id: room.id } },
        guides: snap.guides,
        focusPoint: position,
        attemptedPath: [previous ?? position, position, next ?? position],
      };
    },
  };
}

/** Inserts a corner on face. Moving the pointer before release moves it, in the same edit. */
export function createInsertedCornerDrag(
  context: ToolContext,
  startPoint: Point,
  face: WallFace,
): Drag {
  const { room, edgeIndex, start, end } = face;
  const pointOnEdge = getNearestPoint(face, snapPointToGrid(startPoint, context.plan.project));
  return {
    element: { kind: 'room', id: room.id },
    getStep(point) {
      const { point: position, guides } = arePointsEqual(point, startPoint)
        ? { point: pointOnEdge, guides: [] }
        : snapCorner(context, point, room, [start, end]);
      return {
        edit: (plan) =>
          insertCorner(plan, { roomId: room.id, edgeIndex, position }, context.createId),
        state: { selection: { kind: 'corner', id: room.id, cornerIndex: edgeIndex + 1 } },
        guides,
        focusPoint: position,
        attemptedPath: [start, position, end],
      };
    },
  };
}
