import { appendNotes, buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { splitPlan } from '@/domain/editor/splitPlan';
import { drawPlan, getPrimitives } from '@/test/domain/drawing/drawingQueries';
import { NEIGHBOR, ROOM } from '@/test/support/samplePlans';

const PLAN = buildPlan([
  { ...ROOM, openings: [{ kind: 'door', edgeIndex: 1, positionMm: 500 }] },
  { ...NEIGHBOR, openings: [{ kind: 'door', edgeIndex: 3, positionMm: 1600 }] },
]);

describe('splitPlan', () => {
  it.each([
    { kind: 'room', id: 'room-1' },
    { kind: 'opening', id: 'opening-1' },
  ])('separates one room and its records for a dragged $kind', (element) => {
    const { dragged, rest } = splitPlan(PLAN, element);

    expect(dragged).toMatchObject({
      rooms: [{ id: 'room-1' }],
      openings: [{ id: 'opening-1' }],
      dimensions: PLAN.dimensions.slice(0, 4),
    });
    expect(rest).toMatchObject({
      rooms: [{ id: 'room-2' }],
      openings: [{ id: 'opening-2' }],
      dimensions: PLAN.dimensions.slice(4),
    });
  });

  it('omits the note of a smaller room that lies inside the dragged one', () => {
    const outline = {
      kind: 'buildingOutline',
      cornersMm: getRectangleCorners(-200, -200, 9000, 9000),
    };
    const plan = appendNotes(buildPlan([outline, ROOM]), [
      { position: { x: 1000, y: 1000 } },
      { position: { x: 8000, y: 8000 } },
    ]);

    expect(splitPlan(plan, { kind: 'room', id: 'room-1' }).dragged.notes).toMatchObject([
      { id: 'note-2' },
    ]);
  });

  it('keeps the identity of rooms for a dragged dimension', () => {
    expect(splitPlan(PLAN, { kind: 'dimension', id: 'dimension-1' }).rest.rooms).toBe(PLAN.rooms);
  });

  it.each(['room-1', 'room-2'])('keeps the one arc of a shared door for a dragged %s', (id) => {
    const getArcs = (plan) => getPrimitives(drawPlan(plan), 'doors', 'arc');

    const { dragged, rest } = splitPlan(PLAN, { kind: 'room', id });

    expect([dragged, rest].flatMap(getArcs)).toEqual(getArcs(PLAN));
  });
});
