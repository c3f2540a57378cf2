import { getMeanPoint } from '@/domain/geometry/edgeVectors';
import {
  addPoints,
  getCrossProduct,
  getDotProduct,
  rotatePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import type { Vector3 } from '@/domain/geometry/vector3';
import type { CapturedRoom } from '../capturedRoom';
import type { Observation } from '../observation';
import { locateSample, type AnchoredPoint, type AnchorPositions } from '../tracking/anchoredPoint';
import { convertToPlanPoint, convertToWorldPoint } from '../worldSpace';
import { getPlanCorners, type CaptureState, type PlacedCorner } from './captureState';
import { getCeilingHeightMm, getOpenings, type OpeningDefaults } from './wallMarks';

/** A corner of a room that this session has already added to the plan. */
export interface SavedCorner extends AnchoredPoint {
  /** The position in its stored observation. */
  savedPosition: Point;
}

interface RoomContext {
  savedRooms: readonly (readonly SavedCorner[])[];
  anchorPositions: AnchorPositions;
  openingDefaults: OpeningDefaults;
}

/**
 * The tracker may shift and rotate its world after a room is saved. This returns the inverse: the
 * least-squares rigid motion that takes the saved corners' anchors back to their saved positions.
 */
function createWorldCorrection(context: RoomContext): (point: Vector3) => Vector3 {
  const savedCorners = context.savedRooms.flat();
  if (savedCorners.length === 0) return (point) => point;

  const sources = getPlanCorners(savedCorners, context.anchorPositions);
  const targets = savedCorners.map(({ savedPosition }) => savedPosition);
  const sourceCenter = getMeanPoint(sources);
  const targetCenter = getMeanPoint(targets);
  let crossSum = 0;
  let dotSum = 0;
  sources.forEach((source, index) => {
    const sourceOffset = subtractPoints(source, sourceCenter);
    const targetOffset = subtractPoints(targets[index], targetCenter);
    crossSum += getCrossProduct(sourceOffset, targetOffset);
    dotSum += getDotProduct(sourceOffset, targetOffset);
  });
  const rotationRad = Math.atan2(crossSum, dotSum);

  return (point) => {
    const offset = subtractPoints(convertToPlanPoint(point), sourceCenter);
    return convertToWorldPoint(addPoints(targetCenter, rotatePoint(offset, rotationRad)), point.y);
  };
}

/** Returns the room in the same world coordinates as the rooms that were saved before it. */
export function resolveRoom(state: CaptureState, context: RoomContext): CapturedRoom {
  const correctPoint = createWorldCorrection(context);

  function resolveObservation(corner: PlacedCorner): Observation {
    const { cameraPosition, hitPoint } = locateSample(corner, context.anchorPositions);
    return {
      cameraPosition: correctPoint(cameraPosition),
      hitPoint: correctPoint(hitPoint),
      isOccluded: corner.isOccluded,
    };
  }

  return {
    observations: state.corners.map(resolveObservation),
    closingObservation: state.closingCorner && resolveObservation(state.closingCorner),
    isClosed: state.isClosed,
    openings: getOpenings(state.marks, context.openingDefaults),
    ceilingHeightMm: getCeilingHeightMm(state.marks),
  };
}

/** room is the result of resolveRoom for state. */
export function getSavedCorners(state: CaptureState, room: CapturedRoom): SavedCorner[] {
  return state.corners.map((corner, cornerIndex) => ({
    ...corner,
    savedPosition: convertToPlanPoint(room.observations[cornerIndex].hitPoint),
  }));
}
