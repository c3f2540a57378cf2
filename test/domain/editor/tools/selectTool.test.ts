import { selectTool } from '@/domain/editor/tools/selectTool';
import { RECTANGLE_MM, ROOM } from '@/test/support/samplePlans';
import {
  applyResult,
  createContext,
  getCorners,
  getRegionCenter,
  selectRoom,
  startDrag,
  tapPoints,
} from '../toolHarness';

const ROOM_WITH_DOOR = { ...ROOM, openings: [{ kind: 'door', edgeIndex: 0, positionMm: 2500 }] };
const COUNTER = {
  cornersMm: [
    [500, 2400],
    [2500, 2400],
  ],
  closed: false,
};

describe('tap', () => {
  it.each([
    ['the floor', [800, 800], { kind: 'room', id: 'room-1' }],
    ['a wall', [-100, 800], { kind: 'room', id: 'room-1' }],
    ['a door', [2900, -50], { kind: 'opening', id: 'opening-1' }],
    ['an open chain inside a room', [700, 2420], { kind: 'room', id: 'room-2' }],
  ])('selects the element of %s', (_, point, expectedSelection) => {
    expect(tapPoints(createContext([ROOM_WITH_DOOR, COUNTER]), point).selection).toEqual(
      expectedSelection,
    );
  });

  it.each([
    ['a corner', [4100, 3100], { kind: 'corner', id: 'room-1', cornerIndex: 2 }],
    ['a wall', [4050, 800], { kind: 'edge', id: 'room-1', edgeIndex: 1 }],
    ['a door', [2900, 0], { kind: 'opening', id: 'opening-1' }],
    ['nothing', [9000, 9000], null],
  ])('selects %s while the room is selected', (_, point, expectedSelection) => {
    const context = createContext([ROOM_WITH_DOOR], selectRoom(1));

    expect(tapPoints(context, point).selection).toEqual(expectedSelection);
  });

  it("requests a side's length on a tap on its text", () => {
    const context = createContext([ROOM_WITH_DOOR]);

    const { request } = tapPoints(
      context,
      getRegionCenter(context, 'dimensionLabel', 'dimension-2'),
    );

    expect(request).toEqual({ kind: 'editLength', roomId: 'room-1', edgeIndex: 1 });
  });

  it('selects a dimension on a tap on its line', () => {
    const context = createContext([ROOM_WITH_DOOR]);
    const [lineX] = getRegionCenter(context, 'dimensionLine', 'dimension-2');

    expect(tapPoints(context, [lineX, 500]).selection).toEqual({
      kind: 'dimension',
      id: 'dimension-2',
    });
  });

  it('ignores the region of a dimension that was deleted after the last render', () => {
    const context = createContext([ROOM_WITH_DOOR]);
    const staleContext = { ...context, plan: { ...context.plan, dimensions: [] } };

    const { selection } = tapPoints(
      staleContext,
      getRegionCenter(context, 'dimensionLabel', 'dimension-2'),
    );

    expect(selection).toBeNull();
  });

  it('requests a hint on the rotation handle', () => {
    const { request } = tapPoints(createContext([ROOM_WITH_DOOR], selectRoom(1)), [-320, -320]);

    expect(request).toEqual({ kind: 'showRotationHint' });
  });

  it('requests the properties of the selected opening on a second tap', () => {
    const { request } = tapPoints(createContext([ROOM_WITH_DOOR]), [2900, 0], [2900, 0]);

    expect(request).toEqual({
      kind: 'openProperties',
      element: { kind: 'opening', id: 'opening-1' },
    });
  });
});

describe('one-finger pan', () => {
  const insideRoom = { minX: 500, minY: 500, maxX: 3500, maxY: 2500 };

  it.each([
    ['empty canvas', [9000, 9000], selectRoom(1)],
    ['the floor of an unselected room', [800, 800], {}],
    ['the wall of an unselected room', [0, 1500], {}],
    ['the corner of an unselected room that is small on screen', [0, 0], { mmPerPt: 100 }],
    [
      'a selected room that fills the canvas',
      [800, 800],
      { ...selectRoom(1), visibleBounds: insideRoom },
    ],
  ])('starts on %s', (_, point, fields) => {
    expect(startDrag(createContext([ROOM_WITH_DOOR], fields), point)).toBeNull();
  });
});

describe('long press', () => {
  const context = createContext([ROOM_WITH_DOOR]);
  const pointOnWall = { x: 1020, y: -120 };

  it('inserts a corner on the edge', () => {
    const step = selectTool.startLongPress(context, pointOnWall).getStep(pointOnWall);

    expect(getCorners(applyResult(context, step))).toEqual(RECTANGLE_MM.toSpliced(1, 0, [1000, 0]));
  });

  it('moves the inserted corner in the same edit', () => {
    const step = selectTool.startLongPress(context, pointOnWall).getStep({ x: 1000, y: -800 });

    expect(getCorners(applyResult(context, step))[1]).toEqual([1000, -800]);
  });

  it('inserts nothing in the middle of a room that is small on screen', () => {
    const distantContext = createContext([ROOM], { ...selectRoom(1), mmPerPt: 80 });

    expect(selectTool.startLongPress(distantContext, { x: 2000, y: 1500 })).toBeNull();
  });

  it.each([
    ['a corner', { x: 100, y: 0 }],
    ['a door', { x: 2900, y: 0 }],
    ['the floor', { x: 2000, y: 1500 }],
  ])('inserts nothing on %s', (_, point) => {
    expect(selectTool.startLongPress(context, point)).toBeNull();
  });
});
