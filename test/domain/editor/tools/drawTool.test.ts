import { finishDraft } from '@/domain/editor/draft';
import { RECTANGLE_MM } from '@/test/support/samplePlans';
import {
  applyResult,
  createContext,
  dragPointer,
  getCoordinates,
  getCorners,
  tapPoints,
} from '../toolHarness';

function startDrawing(rooms = [], fields = {}) {
  return createContext(rooms, { activeTool: 'draw', ...fields });
}

function getDraft({ draft }) {
  return getCoordinates(draft.points);
}

describe('placing corners', () => {
  it('snaps a corner to the grid', () => {
    expect(getDraft(tapPoints(startDrawing(), [1240, 560]))).toEqual([[1200, 600]]);
  });

  it('places a corner exactly when snapEnabled is false', () => {
    const context = startDrawing([], { project: { snapEnabled: false } });

    expect(getDraft(tapPoints(context, [1240, 560]))).toEqual([[1240, 560]]);
  });

  it('aligns a corner with an earlier one in preference to the grid', () => {
    expect(getDraft(tapPoints(startDrawing(), [0, 0], [4010, 70]))[1]).toEqual([4000, 0]);
  });

  it.each([
    [49, 1],
    [50, 2],
  ])('after a tap %d mm from the previous corner has %d corners', (distanceMm, expectedCount) => {
    const context = startDrawing([], { project: { snapEnabled: false } });

    expect(getDraft(tapPoints(context, [0, 0], [distanceMm, 0]))).toHaveLength(expectedCount);
  });

  it('applies the angle constraint to the new edge', () => {
    const context = startDrawing([], { angleLockDeg: 90 });

    expect(getDraft(tapPoints(context, [0, 0], [4000, 900]))[1]).toEqual([4000, 0]);
  });

  it('rejects a corner whose edge crosses an earlier edge', () => {
    const context = tapPoints(startDrawing(), [0, 0], [4000, 0], [4000, 3000], [2000, -1000]);

    expect(context.rejection).toBe('selfIntersection');
    expect(getDraft(context)).toHaveLength(3);
  });

  it('draws the first wall with one drag', () => {
    expect(getDraft(dragPointer(startDrawing(), [0, 0], [4000, 0]))).toEqual([
      [0, 0],
      [4000, 0],
    ]);
  });
});

describe('finishing a shape', () => {
  it('closes on a tap near the first corner, with no extra edge', () => {
    const context = tapPoints(startDrawing(), ...RECTANGLE_MM, [120, -90]);

    expect(getCorners(context)).toEqual(RECTANGLE_MM);
    expect(context.plan.rooms[0].closed).toBe(true);
  });

  it('selects the closed room', () => {
    const context = tapPoints(startDrawing(), ...RECTANGLE_MM, [0, 0]);

    expect(context).toMatchObject({
      activeTool: 'select',
      selection: { kind: 'room', id: 'new-1' },
    });
  });

  it('retains the draft when the closing edge would cross', () => {
    const context = tapPoints(startDrawing(), [0, 0], [4000, 0], [0, 3000], [4000, 3000], [0, 0]);

    expect(context.rejection).toBe('selfIntersection');
    expect(getDraft(context)).toHaveLength(4);
  });

  it('stores an open chain', () => {
    const context = tapPoints(startDrawing(), [0, 0], [4000, 0], [4000, 3000]);

    const { plan } = applyResult(context, finishDraft(context, { closed: false }));

    expect(plan.rooms[0]).toMatchObject({ closed: false, perimeterMm: 7000 });
  });
});

describe('continuing an open chain', () => {
  function closeChain(name = 'Detail 3') {
    const context = startDrawing([{ name, cornersMm: RECTANGLE_MM.slice(0, 3), closed: false }]);
    const draft = { points: context.plan.rooms[0].corners, roomId: 'room-1' };
    return tapPoints({ ...context, draft }, [0, 3000], [0, 0]).plan;
  }

  it('closes the same room', () => {
    expect(closeChain().rooms).toMatchObject([{ id: 'room-1', closed: true, areaMm2: 12_000_000 }]);
  });

  it.each([
    ['Detail 3', 'Room 1'],
    ['Pantry', 'Pantry'],
  ])('names the closed %j %j', (name, expectedName) => {
    expect(closeChain(name).rooms[0].name).toBe(expectedName);
  });

  it('adds a dimension for each new edge', () => {
    expect(closeChain().dimensions.map(({ edgeIndex }) => edgeIndex)).toEqual([0, 1, 2, 3]);
  });
});
