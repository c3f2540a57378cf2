import {
  getDotProduct,
  getMidpoint,
  getRotationBetween,
  offsetPoint,
  scalePoint,
  type Point,
} from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import { getDistanceAlong } from '@/domain/geometry/segment';
import { findMinBy } from '@/domain/utils/findMinBy';
import { getSignedDistance, type WallFace } from '../snapping/wallFaces';

/** Slightly more than 45 degrees, so that a rectangle can turn parallel from any angle. */
const MIN_FACING_COSINE = Math.cos(convertToRadians(46));
export const MIN_CONTACT_LENGTH_MM = 500;
/** In the ranking of contacts, this rotation counts as much as a gap of the full tolerance. */
const UNIT_COST_ROTATION_RAD = convertToRadians(10);

/** A wall of the dragged room that is near a wall of a neighbor. */
export interface Contact {
  face: WallFace;
  target: WallFace;
  /** The middle of the part of face that is opposite target. */
  point: Point;
  /** Turns face antiparallel to target. */
  rotationRad: number;
  gapMm: number;
  lengthMm: number;
}

function measureContact(face: WallFace, target: WallFace): Contact | null {
  if (-getDotProduct(face.normal, target.normal) < MIN_FACING_COSINE) return null;

  const startMm = getDistanceAlong(target, face.start);
  const endMm = getDistanceAlong(target, face.end);
  const minMm = Math.max(Math.min(startMm, endMm), 0);
  const maxMm = Math.min(Math.max(startMm, endMm), target.lengthMm);
  if (maxMm - minMm < MIN_CONTACT_LENGTH_MM) return null;

  const [first, last] = [minMm, maxMm].map((alongMm) =>
    offsetPoint(
      face.start,
      face.direction,
      (face.lengthMm * (alongMm - startMm)) / (endMm - startMm),
    ),
  );
  const firstGapMm = getSignedDistance(target, first);
  const lastGapMm = getSignedDistance(target, last);
  return {
    face,
    target,
    point: getMidpoint(first, last),
    rotationRad: getRotationBetween(face.normal, scalePoint(target.normal, -1)),
    gapMm: firstGapMm * lastGapMm < 0 ? 0 : Math.min(Math.abs(firstGapMm), Math.abs(lastGapMm)),
    lengthMm: maxMm - minMm,
  };
}

/** Among the contacts within toleranceMm, prefers a small rotation, a small gap and a long wall. */
export function findContact(
  faces: WallFace[],
  targets: WallFace[],
  toleranceMm: number,
): Contact | undefined {
  const contacts: Contact[] = [];
  for (const face of faces) {
    for (const target of targets) {
      const contact = measureContact(face, target);
      if (contact && contact.gapMm <= toleranceMm) contacts.push(contact);
    }
  }
  return findMinBy(
    contacts,
    ({ rotationRad, gapMm, lengthMm }) =>
      Math.abs(rotationRad) / UNIT_COST_ROTATION_RAD +
      gapMm / toleranceMm +
      MIN_CONTACT_LENGTH_MM / lengthMm,
  );
}
