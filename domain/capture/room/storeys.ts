import type { SavedRoom } from './savedRoom';

/** A smaller rise is a split level or a half landing of the same storey. */
const MIN_STOREY_HEIGHT_M = 1.9;
const TYPICAL_STOREY_HEIGHT_M = 3;

/**
 * Returns the index in levelIds, lowest first, of the storey whose floor is at floorHeightM, or null
 * before the first room. The index is out of range when the plan has no such level yet.
 */
export function findLevelIndex(
  floorHeightM: number,
  savedRooms: readonly Pick<SavedRoom, 'levelId' | 'floorHeightM'>[],
  levelIds: readonly string[],
): number | null {
  const nearestStorey = levelIds
    .flatMap((id, levelIndex) => {
      const firstRoom = savedRooms.find(({ levelId }) => levelId === id);
      return firstRoom ? [{ levelIndex, riseM: floorHeightM - firstRoom.floorHeightM }] : [];
    })
    .sort((a, b) => Math.abs(a.riseM) - Math.abs(b.riseM))
    .at(0);
  if (!nearestStorey) return null;

  const { levelIndex, riseM } = nearestStorey;
  if (Math.abs(riseM) < MIN_STOREY_HEIGHT_M) return levelIndex;
  return levelIndex + Math.round(riseM / TYPICAL_STOREY_HEIGHT_M);
}
