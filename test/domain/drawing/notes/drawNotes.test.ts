import { appendNotes, buildPlan } from '@/dev/samples/buildPlan';
import { LIGHT_SCREEN_STYLE } from '@/domain/drawing/styles';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import { getDistance } from '@/domain/geometry/point';
import { ROOM } from '@/test/support/samplePlans';
import { drawPlan, findRegion, getPrimitives, getTexts } from '../drawingQueries';

function drawNote(fields, options?) {
  const note = { noteNumber: 7, position: { x: 2000, y: 1500 }, text: 'Damp patch', ...fields };
  return drawPlan(appendNotes(buildPlan([ROOM]), [note]), options);
}

describe('notes', () => {
  it('shows the number and the lines of the text in a box', () => {
    expect(getTexts(drawNote({ text: 'Damp patch\nCall Ana' }), 'notes')).toEqual([
      '7',
      'Damp patch',
      'Call Ana',
    ]);
  });

  it('centers the box on the position', () => {
    expect(findRegion(drawNote({}), 'note', 'note-1').box.center).toEqual({ x: 2000, y: 1500 });
  });

  it('wraps Chinese text at one em per character', () => {
    expect(getTexts(drawNote({ text: '墙'.repeat(20) }), 'notes')).toEqual([
      '7',
      '墙'.repeat(13),
      '墙'.repeat(7),
    ]);
  });

  it('prints all of a text of the maximum length', () => {
    const text = 'crack '.repeat(166).trim();

    expect(getTexts(drawNote({ text }), 'notes').slice(1).join(' ')).toBe(text);
  });

  it('ends a long text with an ellipsis on a screen', () => {
    const drawing = drawNote({ text: 'a\nb\nc\nd\ne\nf\ng\nh\ni' }, { style: LIGHT_SCREEN_STYLE });

    expect(getTexts(drawing, 'notes').at(-1)).toBe('h…');
  });

  it.each([
    ['a marker', { displayMode: 'marker' }, {}],
    ['a box without text', { text: '' }, {}],
    ['a box at a low zoom', {}, { style: LIGHT_SCREEN_STYLE, mmPerPt: 200 }],
  ])('shows only the number of %s', (_, fields, options) => {
    expect(getTexts(drawNote(fields, options), 'notes')).toEqual(['7']);
  });

  it.each([
    ['open', { fillColor: '#DC2626' }],
    ['done', { fillColor: '#FFFFFF', stroke: { color: '#DC2626' } }],
  ])('paints the marker of a defect that is %s', (status, expectedPaint) => {
    const drawing = drawNote({ displayMode: 'marker', category: 'defect', status });

    expect(getPrimitives(drawing, 'notes', 'arc')[0]).toMatchObject(expectedPaint);
  });

  it('displaces the label of its room', () => {
    const drawing = drawNote({});

    expect(
      doBoundsOverlap(
        findRegion(drawing, 'roomLabel', 'room-1').box,
        findRegion(drawing, 'note', 'note-1').box,
      ),
    ).toBe(false);
  });

  describe('that overlap', () => {
    function drawRow(positionsX, fields, options?) {
      const notes = positionsX.map((x, index) => ({
        position: { x, y: 0 },
        text: `Damp patch ${index + 1}`,
        ...fields,
      }));
      return drawPlan(appendNotes(buildPlan([]), notes), options);
    }

    function drawPair(secondX, options?) {
      return drawRow([0, secondX], {}, options);
    }

    it('reduces a partly covered box to its marker on a screen', () => {
      expect(getTexts(drawPair(1800, { style: LIGHT_SCREEN_STYLE }), 'notes')).toEqual([
        '1',
        '2',
        'Damp patch 2',
      ]);
    });

    it('shows only the selected one of two notes at the same position on a screen', () => {
      const options = { style: LIGHT_SCREEN_STYLE, selection: { kind: 'note', id: 'note-1' } };

      expect(getTexts(drawPair(0, options), 'notes')).toEqual(['1', 'Damp patch 1']);
    });

    it('moves the later box clear on paper', () => {
      const [first, second] = drawPair(500).regions;

      expect(first.box.center).toEqual({ x: 0, y: 0 });
      expect(doBoundsOverlap(first.box, second.box)).toBe(false);
    });

    it.each([0, 60])('separates eight markers that are %d mm apart on paper', (distanceMm) => {
      const positionsX = Array.from({ length: 8 }, (_, index) => index * distanceMm);

      const numbers = getPrimitives(
        drawRow(positionsX, { displayMode: 'marker' }),
        'notes',
        'text',
      );

      const distancesMm = numbers.flatMap(({ position }, index) =>
        numbers.slice(index + 1).map((other) => getDistance(position, other.position)),
      );
      // A marker is 13.5 pt wide, at 20 mm per point.
      expect(Math.min(...distancesMm)).toBeGreaterThan(270);
    });

    it('ends a leader on the frame of its box', () => {
      const drawing = drawPair(500);

      const [leader] = getPrimitives(drawing, 'notes', 'path');

      expect(leader.contours[0].points[1]).toEqual({ x: 500, y: drawing.regions[1].box.minY });
    });

    it('draws a leader from the position of a moved box', () => {
      const [leader] = getPrimitives(drawPair(500), 'notes', 'path');

      expect(leader.contours[0].points[0]).toEqual({ x: 500, y: 0 });
    });
  });

  it('is not drawn on another level', () => {
    expect(getTexts(drawNote({ levelId: 'level-2' }), 'notes')).toEqual([]);
  });
});
