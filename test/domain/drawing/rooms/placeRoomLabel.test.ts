import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { getLabelAnchor } from '@/domain/drawing/rooms/labelAnchor';
import { getBoxCorners } from '@/domain/geometry/orientedBox';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import { ROOM } from '@/test/support/samplePlans';
import { drawPlan, findRegion, getPrimitives, getTexts } from '../drawingQueries';

function drawRectangle(name, widthMm, heightMm) {
  return drawPlan(buildPlan([{ name, cornersMm: getRectangleCorners(0, 0, widthMm, heightMm) }]));
}

describe('room labels', () => {
  it.each([
    ['metric', '12.00 m²'],
    ['imperial', '129.17 ft²'],
  ])('shows the name and the %s area', (units, area) => {
    expect(getTexts(drawPlan(buildPlan([ROOM], { units })), 'rooms')).toEqual(['Room 1', area]);
  });

  it('centers the label of a rectangle', () => {
    expect(findRegion(drawPlan(buildPlan([ROOM])), 'roomLabel', 'room-1').box.center).toEqual({
      x: 2000,
      y: 1500,
    });
  });

  it('stays inside a concave room whose centroid is outside it', () => {
    const plan = buildPlan([
      {
        cornersMm: [
          [0, 0],
          [8000, 0],
          [8000, 1200],
          [1200, 1200],
          [1200, 8000],
          [0, 8000],
        ],
      },
    ]);

    const corners = getBoxCorners(findRegion(drawPlan(plan), 'roomLabel', 'room-1').box);

    expect(corners.filter((corner) => !isPointInPolygon(corner, plan.rooms[0].corners))).toEqual(
      [],
    );
  });

  it('wraps a name that is wider than the room', () => {
    expect(getTexts(drawRectangle('Guest bathroom', 1300, 1300), 'rooms')).toEqual([
      'Guest',
      'bathroom',
      '1.69 m²',
    ]);
  });

  it('reads upward in a narrow room', () => {
    const [name] = getPrimitives(drawRectangle('Corridor', 500, 4000), 'rooms', 'text');

    expect(name).toMatchObject({ text: 'Corridor', angleRad: -Math.PI / 2 });
  });

  it('has only the horizontal orientation in a wide room', () => {
    const { orientations } = getLabelAnchor(buildPlan([ROOM]).rooms[0]);

    expect(orientations).toMatchObject([{ direction: { x: 1, y: 0 } }]);
  });

  it('drops the area before the name', () => {
    expect(getTexts(drawRectangle('Shaft', 600, 250), 'rooms')).toEqual(['Shaft']);
  });

  it('shortens a name that fits in no other way', () => {
    expect(getTexts(drawRectangle('Hauswirtschaftsraum', 700, 250), 'rooms')).toEqual(['Hauswi…']);
  });

  it('keeps two lines of a very long name, and the area', () => {
    const name = 'Bedroom at the back of the house, with the balcony and the walk-in wardrobe';

    expect(getTexts(drawRectangle(name, 800, 600), 'rooms')).toEqual([
      'Bedroom',
      expect.stringMatching(/^at the.*…$/),
      '0.48 m²',
    ]);
  });

  it('is omitted from a room that is too small for any text', () => {
    expect(getTexts(drawRectangle('Shaft', 200, 200), 'rooms')).toEqual([]);
  });
});
