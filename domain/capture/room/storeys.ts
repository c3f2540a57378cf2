import { findMinBy } from '@/domain/utils/findMinBy';
import type { SavedRoom } from './savedRoom';

/** A smaller rise is a split level or a half landing of the same storey. */
const MIN_STOREY_HEIGHT_M = 1.9;
const TYPICAL_STOREY_HEIGHT_M = 3;

/**
 * Returns the index in levelIds, lowest first, of the storey whose floor is at floorHeightM, or
 * null before the first room. The index is out of range when the plan has no such level yet.
 */
export function findLevelIndex(
  floorHeightM: number,
  savedRooms: readonly Pick<SavedRoom, 'levelId' | 'floorHeightM'>[],
  levelIds: readonly string[],
): number | null {
  const storeys = levelIds.flatMap((id, levelIndex) => {
    const firstRoom = savedRooms.find(({ levelId }) => levelId === id);
    return firstRoom ? [{ levelIndex, riseM: floorHeightM - firstRoom.floorHeightM }] : [];
  });
  const nearestStorey = findMinBy(storeys, (storey) => Math.abs(storey.riseM));
  if (!nearestStorey) return null;

  const { levelIndex, riseM } = nearestStorey;
  if (Math.abs(riseM) < MIN_STOREY_HEIGHT_M) return levelIndex;
  return levelIndex + Math.round(riseM / TYPICAL_STOREY_HEIGHT_M);
}
