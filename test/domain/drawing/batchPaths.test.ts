import { generateStorey } from '@/dev/samples/generateStorey';
import { batchPaths } from '@/domain/drawing/batchPaths';
import { LIGHT_SCREEN_STYLE } from '@/domain/drawing/styles';
import { drawPlan } from './drawingQueries';

const TRANSFORM = { origin: { x: 0, y: 0 }, unitsPerPt: 1 };
const BLACK_LINE = { stroke: { color: '#000000', widthPt: 1 } };
const RED_LINE = { stroke: { color: '#FF0000', widthPt: 1 } };

/** Each path is a single point whose x is its index in paints. */
function batchPaints(paints) {
  const paths = paints.map((paint, x) => ({
    kind: 'path',
    layer: 'page',
    contours: [{ points: [{ x, y: 0 }], isClosed: false }],
    ...paint,
  }));
  return batchPaths(paths, TRANSFORM).map(({ pathData }) => pathData);
}

describe('batchPaths', () => {
  it('merges lines of one stroke across other lines', () => {
    expect(batchPaints([BLACK_LINE, RED_LINE, BLACK_LINE])).toEqual(['M0 0M2 0', 'M1 0']);
  });

  it('does not move a line beneath a fill', () => {
    expect(batchPaints([BLACK_LINE, { fillColor: '#FFFFFF' }, BLACK_LINE])).toEqual([
      'M0 0',
      'M1 0',
      'M2 0',
    ]);
  });

  it('skips a path that has no paint', () => {
    expect(batchPaints([{}])).toEqual([]);
  });

  it('reduces a 116-room storey to fewer than 20 paths', () => {
    const { primitives } = drawPlan(generateStorey(116), { style: LIGHT_SCREEN_STYLE });

    expect(batchPaths(primitives, TRANSFORM).length).toBeLessThan(20);
  });
});
