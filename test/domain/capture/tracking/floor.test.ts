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

describe('in a second room', () => {
  const cameraPosition = { x: 3.5, y: 0, z: 0 };
  const firstFloor = createPlane({ center: { x: 1.5, y: -1.4, z: 0 } });

  function createRoomPlane(heightM, areaM2, xM = 4) {
    return createPlane({ id: 'room', center: { x: xM, y: heightM, z: 0 }, areaM2 });
  }

  /** The ray passes beyond every detected extent, as it usually does at a corner. */
  function selectRoomFloor(planes, cameraHeightM = 0) {
    const frame = createFrame(
      { x: 5.5, y: cameraHeightM - 1.4, z: 0 },
      { planes, planeId: null, cameraPosition: { ...cameraPosition, y: cameraHeightM } },
    );
    return selectFloor(ON_FLOOR, frame, false);
  }

  it.each([
    ['one step up', 0.18],
    ['one step down', -0.18],
    ['100 mm up', 0.1],
    ['three steps up', 0.54],
    ['a storey up', 2.8],
    ['a storey down', -2.8],
  ])('selects a floor that is %s', (_, riseM) => {
    expect(selectRoomFloor([firstFloor, createRoomPlane(riseM - 1.4, 3)], riseM).planeId).toBe(
      'room',
    );
  });

  it('selects a large floor two steps up with the phone 1.05 m above it', () => {
    expect(selectRoomFloor([firstFloor, createRoomPlane(-1.05, 14, 5)]).planeId).toBe('room');
  });

  it('selects a raised floor inside the extent of a merged plane', () => {
    const planes = [{ ...firstFloor, areaM2: 90 }, createRoomPlane(-1.22, 3)];

    expect(selectRoomFloor(planes, 0.18).planeId).toBe('room');
  });

  it.each([
    ['a bed', createRoomPlane(-0.9, 4, 4.5), 0],
    ['a bed under a raised phone', createRoomPlane(-0.9, 4, 4.5), 0.4],
    ['a corner sofa around a tall user', createRoomPlane(-0.98, 6.5), 0.2],
    ['a row of desks', createRoomPlane(-0.68, 12), 0.1],
    ['a hearth', createRoomPlane(-1.25, 0.6), 0],
  ])('keeps the first floor rather than %s', (_, plane, cameraHeightM) => {
    expect(selectRoomFloor([firstFloor, plane], cameraHeightM)).toEqual(ON_FLOOR);
  });

  it('has no floor upstairs until one is detected there', () => {
    expect(selectRoomFloor([firstFloor], 2.8)).toBeNull();
  });

  it('has no floor far from every detected plane', () => {
    expect(selectRoomFloor([{ ...floor, center: { x: -3, y: -1.4, z: 0 } }])).toBeNull();
  });

  it('keeps the floor under a crouching user, although a lower one is in range', () => {
    const planes = [
      { ...createRoomPlane(-1.4, 6), id: 'floor' },
      createPlaneAt('sunken lounge', -1.58),
    ];

    expect(selectRoomFloor(planes, -0.8)).toEqual(ON_FLOOR);
  });
});

it('selects a classified floor from 0.5 m above it', () => {
  const frame = createFrameWith(createPlaneAt('attic', -0.5, { isClassifiedAsFloor: true }));

  expect(selectFloor(null, frame, false)).toEqual({ planeId: 'attic', heightM: -0.5 });
});
