import { getBounds } from '@/domain/geometry/bounds';
import { getDotProduct, getMidpoint, offsetPoint } from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import type { Segment } from '@/domain/geometry/segment';
import type { Project } from '@/domain/plan/schema';
import { findMinBy } from '@/domain/utils/findMinBy';
import type { ToolContext } from '../tool';
import { snapValueToGrid } from './grid';
import { getSnapToleranceMm } from './tolerances';
import {
  findNeighbors,
  getSignedDistance,
  getWallFaces,
  offsetAcrossWall,
  type WallFace,
} from './wallFaces';

const MIN_PARALLEL_COSINE = Math.cos(convertToRadians(2));

interface WallSnap {
  /** Along the outward normal of the wall. */
  distanceMm: number;
  guides: Segment[];
}

/** Returns the faces of rooms that face can adjoin, moved to the far side of their walls. */
export function findOpposingFaces(face: WallFace, faces: WallFace[], project: Project): WallFace[] {
  return faces
    .filter(({ normal }) => getDotProduct(normal, face.normal) < -MIN_PARALLEL_COSINE)
    .map((otherFace) => offsetAcrossWall(otherFace, face.room, project));
}

/** Returns the faces that face can continue in a straight line. */
export function findCodirectionalFaces(face: WallFace, faces: WallFace[]): WallFace[] {
  return faces.filter(({ normal }) => getDotProduct(normal, face.normal) > MIN_PARALLEL_COSINE);
}

/** A wall that is parallel to the grid snaps to a grid line; any other moves in grid steps. */
function snapDistanceToGrid(face: WallFace, distanceMm: number, project: Project): number {
  const isAxisAligned = Math.abs(face.normal.x * face.normal.y) < 1e-9;
  const positionMm = isAxisAligned ? getDotProduct(face.start, face.normal) : 0;
  return snapValueToGrid(positionMm + distanceMm, project) - positionMm;
}

/** Snaps a wall dragged outward by distanceMm to a parallel wall, else to the grid. */
export function snapWall(context: ToolContext, face: WallFace, distanceMm: number): WallSnap {
  const { project } = context.plan;
  const ends = [face.start, face.end].map((end) => offsetPoint(end, face.normal, distanceMm));
  const neighborFaces = findNeighbors(context, getBounds(ends), face.room).flatMap(getWallFaces);
  const ownFaces = getWallFaces(face.room).filter(({ edgeIndex }) => edgeIndex !== face.edgeIndex);
  const target = findMinBy(
    [
      ...findOpposingFaces(face, neighborFaces, project),
      ...findCodirectionalFaces(face, [...neighborFaces, ...ownFaces]),
    ].map(({ start, end }) => getMidpoint(start, end)),
    (midpoint) => Math.abs(getSignedDistance(face, midpoint) - distanceMm),
    getSnapToleranceMm('line', context.mmPerPt),
  );
  if (!target) return { distanceMm: snapDistanceToGrid(face, distanceMm, project), guides: [] };

  const snappedMm = getSignedDistance(face, target);
  const end = offsetPoint(getMidpoint(face.start, face.end), face.normal, snappedMm);
  return { distanceMm: snappedMm, guides: [{ start: target, end }] };
}
