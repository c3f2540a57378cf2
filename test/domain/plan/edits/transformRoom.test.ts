import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { unwrapPlan } from '@/dev/samples/unwrapPlan';
import { transformRoom } from '@/domain/plan/edits/transformRoom';
import { matchPoint } from '@/test/support/matchers';
import { appendNote, buildRectanglePlan, CAPTURE, ROOM } from '@/test/support/samplePlans';

const roomPlan = buildRectanglePlan({
  capture: CAPTURE,
  measuredLengths: [{ edgeIndex: 0, lengthMm: 4000 }],
  openings: [{ kind: 'door', edgeIndex: 0, positionMm: 2500 }],
});
const plan = appendNote(appendNote(roomPlan, 1000, 1000), 9000, 1000);
const movedPlan = unwrapPlan(
  transformRoom(plan, { roomId: 'room-1', translation: { x: 500, y: -200 } }),
);
const rotatedPlan = unwrapPlan(transformRoom(plan, { roomId: 'room-1', rotationRad: Math.PI / 2 }));

it('rotates clockwise about the center of the room', () => {
  expect(rotatedPlan.rooms[0].corners.slice(0, 2)).toEqual([
    matchPoint(3500, -500),
    matchPoint(3500, 3500),
  ]);
});

it('moves the dimensions', () => {
  expect(movedPlan.dimensions[0]).toMatchObject({
    start: { x: 500, y: -200 },
    end: { x: 4500, y: -200 },
  });
});

it('leaves the openings at their positions on the edges', () => {
  expect(rotatedPlan.openings).toBe(plan.openings);
});

it('rotates a note that lies in the room', () => {
  expect(rotatedPlan.notes[0].position).toEqual(matchPoint(2500, 500));
});

it('does not move a note outside the room', () => {
  expect(movedPlan.notes[1]).toBe(plan.notes[1]);
});

it('does not move a note that lies in a smaller room inside the moved one', () => {
  const nestedPlan = appendNote(
    buildPlan([
      { cornersMm: getRectangleCorners(0, 0, 9000, 9000), kind: 'buildingOutline' },
      { cornersMm: getRectangleCorners(500, 500, 2000, 2000) },
    ]),
    1000,
    1000,
  );

  const result = transformRoom(nestedPlan, { roomId: 'room-1', translation: { x: 100, y: 0 } });

  expect(unwrapPlan(result).notes).toBe(nestedPlan.notes);
});

it('retains the capture and the measured lengths', () => {
  expect(rotatedPlan.rooms[0]).toMatchObject({
    capture: CAPTURE,
    measuredLengths: [{ edgeIndex: 0, lengthMm: 4000 }],
  });
});

it('rejects a position beyond 1 km', () => {
  expect(transformRoom(plan, { roomId: 'room-1', translation: { x: 997_000, y: 0 } })).toEqual({
    rejection: 'coordinateLimit',
  });
});

describe('an open chain', () => {
  function moveRoomWithChain(chainCornersMm, otherRooms = []) {
    const rooms = [ROOM, { cornersMm: chainCornersMm, closed: false }, ...otherRooms];
    const transform = { roomId: 'room-1', translation: { x: 500, y: 0 } };
    return unwrapPlan(transformRoom(buildPlan(rooms), transform));
  }

  it.each([
    ['moves when it is inside the room', 1000, 1500],
    ['moves when it touches a wall', 3400, 3900],
    ['stays when it crosses a wall', 3500, 3500],
  ])('%s', (_, leftMm, expectedLeftMm) => {
    const { rooms } = moveRoomWithChain(getRectangleCorners(leftMm, 1000, 600, 600));

    expect(rooms[1].corners[0]).toEqual({ x: expectedLeftMm, y: 1000 });
  });

  it('moves with its dimensions', () => {
    const { dimensions } = moveRoomWithChain(getRectangleCorners(1000, 1000, 600, 600));

    expect(dimensions[4].start).toEqual({ x: 1500, y: 1000 });
  });

  it('stays when it lies in a smaller room inside the moved one', () => {
    const closet = { cornersMm: getRectangleCorners(500, 500, 2000, 2000) };

    const { rooms } = moveRoomWithChain(getRectangleCorners(1000, 1000, 600, 600), [closet]);

    expect(rooms[1].corners[0]).toEqual({ x: 1000, y: 1000 });
  });
});
