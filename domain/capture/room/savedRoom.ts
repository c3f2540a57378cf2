import {
  addPoints,
  getCrossProduct,
  getDotProduct,
  getMeanPoint,
  rotatePoint,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import type { Vector3 } from '@/domain/geometry/vector3';
import type { CapturedRoom } from '../capturedRoom';
import type { AnchoredPoint, AnchorPositions } from '../tracking/anchoredPoint';
import { convertToPlanPoint, convertToWorldPoint } from '../worldSpace';
import { getPlanCorners } from './captureState';

/** A room that this session has already added to the plan. */
export interface SavedRoom {
  levelId: string;
  floorHeightM: number;
  /** The corners as its stored observations locate them. */
  corners: Point[];
  /** Each anchor costs tracking time, so those of all but the latest room are removed. */
  anchoredCorners: AnchoredPoint[];
}

export function createSavedRoom(
  { observations }: Pick<CapturedRoom, 'observations'>,
  levelId: string,
  anchoredCorners: AnchoredPoint[],
): SavedRoom {
  const corners = observations.map(({ hitPoint }) => convertToPlanPoint(hitPoint));
  return { levelId, floorHeightM: observations[0].hitPoint.y, corners, anchoredCorners };
}

/**
 * The tracker may shift and rotate its world after latestRoom is saved. This returns the inverse:
 * the least-squares rigid motion that takes that room's anchors back to its saved corners.
 */
export function createWorldCorrection(
  latestRoom: SavedRoom | undefined,
  anchorPositions: AnchorPositions,
): (point: Vector3) => Vector3 {
  if (!latestRoom) return (point) => point;

  const sources = getPlanCorners(latestRoom.anchoredCorners, anchorPositions);
  const targets = latestRoom.corners;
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
