import { createFloorPoint, createFrame, createPlane } from '@/dev/simulator/scriptedFrames';
import { selectFloor } from '@/domain/capture/tracking/floor';

const ON_TABLE = { planeId: 'table', heightM: -0.8 };
const ON_FLOOR = { planeId: 'floor', heightM: -1.4 };

function createPlaneAt(id, heightM, fields = {}) {
  return createPlane({ id, center: { x: 0, y: heightM, z: 0 }, ...fields });
}

function createFrameWith(...planes) {
  return createFrame(createFloorPoint(0, 0), { planes });
}

const table = createPlaneAt('table', -0.8);
const floor = createPlaneAt('floor', -1.4);

it('replaces a plane at -0.8 with a later one at -1.4', () => {
  const firstFloor = selectFloor(null, createFrameWith(table), false);

  expect(selectFloor(firstFloor, createFrameWith(table, floor), false)).toEqual(ON_FLOOR);
});

it('keeps a locked floor when a lower plane appears', () => {
  expect(selectFloor(ON_TABLE, createFrameWith(table, floor), true)).toEqual(ON_TABLE);
});

it('prefers a classified floor to a lower plane', () => {
  const frame = createFrameWith(createPlaneAt('reflection', -1.9), {
    ...floor,
    isClassifiedAsFloor: true,
  });

  expect(selectFloor(null, frame, false)).toEqual(ON_FLOOR);
});

it.each([
  ['a ceiling', createPlaneAt('ceiling', 1.1)],
  ['a worktop', createPlaneAt('worktop', -0.5)],
  ['a wall', createPlaneAt('wall', -1, { alignment: 'vertical' })],
  ['a stair tread', createPlaneAt('tread', -1.6, { areaM2: 0.2 })],
  ['the storey below', createPlaneAt('landing', -4.1)],
])('does not select %s', (_, plane) => {
  expect(selectFloor(null, createFrameWith(plane), false)).toBeNull();
});

it('follows the refined height of a locked floor', () => {
  const frame = createFrameWith(createPlaneAt('floor', -1.43));

  expect(selectFloor(ON_FLOOR, frame, true).heightM).toBe(-1.43);
});

it('follows a locked floor into the plane that it merged with', () => {
  const frame = createFrameWith(table, createPlaneAt('merged', -1.41));

  expect(selectFloor(ON_FLOOR, frame, true)).toEqual({ planeId: 'merged', heightM: -1.41 });
});

it('keeps the height of a locked floor whose plane is no longer listed', () => {
  expect(selectFloor(ON_FLOOR, createFrameWith(table), true)).toEqual(ON_FLOOR);
});
