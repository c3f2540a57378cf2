import {
  addPoints,
  getDotProduct,
  scalePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import { getNearestPoint } from '@/domain/geometry/segment';
import { moveEdge } from '@/domain/plan/edits/moveEdge';
import { snapWall } from '../snapping/snapWall';
import type { WallFace } from '../snapping/wallFaces';
import type { Drag, ToolContext } from '../tool';

export function createWallDrag(context: ToolContext, startPoint: Point, face: WallFace): Drag {
  const { room, edgeIndex, normal } = face;
  return {
    element: { kind: 'room', id: room.id },
    getStep(point) {
      const snap = snapWall(
        context,
        face,
        getDotProduct(subtractPoints(point, startPoint), normal),
      );
      const translation = scalePoint(normal, snap.distanceMm);
      const start = addPoints(face.start, translation);
      const end = addPoints(face.end, translation);
      return {
        edit: (plan) => moveEdge(plan, { roomId: room.id, edgeIndex, translation }),
        state: { selection: { kind: 'room', id: room.id } },
        guides: snap.guides,
        focusPoint: getNearestPoint({ start, end }, point),
        attemptedPath: [start, end],
      };
    },
  };
}
