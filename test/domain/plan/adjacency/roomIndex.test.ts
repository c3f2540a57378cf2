import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { findRoomAtPoint } from '@/domain/plan/adjacency/roomIndex';
import { RECTANGLE_MM, ROOM } from '@/test/support/samplePlans';

describe('findRoomAtPoint', () => {
  it('returns the smallest of nested rooms', () => {
    const plan = buildPlan([ROOM, { cornersMm: getRectangleCorners(1000, 1000, 1000, 1000) }]);

    expect(findRoomAtPoint(plan, 'level-1', { x: 1500, y: 1500 })?.id).toBe('room-2');
  });

  it('returns null inside the bounds of a room but outside its outline', () => {
    const plan = buildPlan([
      {
        cornersMm: [
          [0, 0],
          [4000, 0],
          [0, 3000],
        ],
      },
    ]);

    expect(findRoomAtPoint(plan, 'level-1', { x: 3500, y: 2500 })).toBeNull();
  });

  it('ignores an open chain', () => {
    const plan = buildPlan([{ cornersMm: RECTANGLE_MM, closed: false }]);

    expect(findRoomAtPoint(plan, 'level-1', { x: 1500, y: 1500 })).toBeNull();
  });
});
