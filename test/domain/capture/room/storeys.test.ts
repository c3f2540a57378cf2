import { findLevelIndex } from '@/domain/capture/room/storeys';

const GROUND_ROOM = { levelId: 'ground', floorHeightM: 0 };

it('returns null before the first room', () => {
  expect(findLevelIndex(2.8, [], ['ground'])).toBeNull();
});

it.each([
  [0.18, 0],
  [1.4, 0],
  [2.4, 1],
  [4.2, 1],
  [5.6, 2],
  [-2.4, -1],
])('maps a floor %d m above the first to index %i', (floorHeightM, expectedIndex) => {
  expect(findLevelIndex(floorHeightM, [GROUND_ROOM], ['ground'])).toBe(expectedIndex);
});

it('measures the rise from the first room of a level, not from its half landing', () => {
  const savedRooms = [GROUND_ROOM, { levelId: 'ground', floorHeightM: 1.4 }];

  expect(findLevelIndex(2.8, savedRooms, ['ground'])).toBe(1);
});

it('returns the level of an earlier room at the same height', () => {
  const savedRooms = [GROUND_ROOM, { levelId: 'first', floorHeightM: 2.8 }];

  expect(findLevelIndex(0.05, savedRooms, ['basement', 'ground', 'first'])).toBe(1);
});
