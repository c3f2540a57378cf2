import { getBounds } from '@/domain/geometry/bounds';
import {
  addPoints,
  getDotProduct,
  offsetPoint,
  rotatePoint,
  subtractPoints,
  ZERO_VECTOR,
  type Point,
} from '@/domain/geometry/point';
import type { Segment } from '@/domain/geometry/segment';
import { getRoomCenter } from '@/domain/plan/adjacency/roomGeometry';
import type { Project, Room } from '@/domain/plan/schema';
import { snapPointToGrid } from '../snapping/grid';
import { getSnapToleranceMm } from '../snapping/tolerances';
import {
  findNeighbors,
  getSignedDistance,
  getWallFaces,
  offsetAcrossWall,
  type WallFace,
} from '../snapping/wallFaces';
import type { ToolContext } from '../tool';
import { findContact, MIN_CONTACT_LENGTH_MM } from './findContact';
import { findSlide } from './findSlide';

/** A rotation about center, followed by a translation. */
interface RigidTransform {
  rotationRad: number;
  center: Point;
  translation: Point;
}

interface Assembly {
  transform: RigidTransform;
  guides: Segment[];
}

function createTranslation(translation: Point): RigidTransform {
  return { rotationRad: 0, center: ZERO_VECTOR, translation };
}

function transformFace(face: WallFace, transform: RigidTransform): WallFace {
  const { rotationRad, center, translation } = transform;
  return {
    ...face,
    start: addPoints(rotatePoint(face.start, rotationRad, center), translation),
    end: addPoints(rotatePoint(face.end, rotationRad, center), translation),
    direction: rotatePoint(face.direction, rotationRad),
    normal: rotatePoint(face.normal, rotationRad),
  };
}

function getAttachableFaces(room: Room): WallFace[] {
  if (!room.closed) return [];
  return getWallFaces(room).filter(({ lengthMm }) => lengthMm >= MIN_CONTACT_LENGTH_MM);
}

function getVectorToGrid(point: Point, project: Project): Point {
  return subtractPoints(snapPointToGrid(point, project), point);
}

/**
 * Returns the transform of a room dragged by translation. Near another room it turns parallel and
 * stops one wall thickness away; elsewhere its first corner snaps to the grid.
 */
export function assembleRoom(context: ToolContext, room: Room, translation: Point): Assembly {
  const { project } = context.plan;
  const corners = room.corners.map((corner) => addPoints(corner, translation));
  const faces = getAttachableFaces(room);
  const neighborFaces = findNeighbors(context, getBounds(corners), room).flatMap(
    getAttachableFaces,
  );
  const contact = findContact(
    faces.map((face) => transformFace(face, createTranslation(translation))),
    neighborFaces.map((face) => offsetAcrossWall(face, room, project)),
    getSnapToleranceMm('room', context.mmPerPt),
  );
  if (!contact) {
    const gridTranslation = subtractPoints(snapPointToGrid(corners[0], project), room.corners[0]);
    return { transform: createTranslation(gridTranslation), guides: [] };
  }

  const { target, point, rotationRad } = contact;
  // Rotating about its center keeps the room under the pointer.
  const center = getRoomCenter(room);
  const gapMm = getSignedDistance(
    target,
    rotatePoint(point, rotationRad, addPoints(center, translation)),
  );
  const transform = {
    rotationRad,
    center,
    translation: offsetPoint(translation, target.normal, -gapMm),
  };
  const face = transformFace(getWallFaces(room)[contact.face.edgeIndex], transform);
  const slide = findSlide(context, {
    face,
    target,
    faces: faces.map((ownFace) => transformFace(ownFace, transform)),
    neighborFaces,
  });
  const slideMm =
    slide?.distanceMm ?? getDotProduct(getVectorToGrid(face.start, project), target.direction);
  const wallGuide = { start: target.start, end: target.end };
  return {
    transform: {
      ...transform,
      translation: offsetPoint(transform.translation, target.direction, slideMm),
    },
    guides: slide ? [wallGuide, slide.guide] : [wallGuide],
  };
}
