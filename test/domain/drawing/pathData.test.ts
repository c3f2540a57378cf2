import { formatPathData } from '@/domain/drawing/pathData';

describe('formatPathData', () => {
  it('converts to output coordinates and rounds to 0.01 pt', () => {
    const points = [
      { x: 30_000, y: 20_000 },
      { x: 30_010, y: 20_000 },
      { x: 30_000, y: 19_997 },
    ];
    const path = { kind: 'path', layer: 'rooms', contours: [{ points, isClosed: true }] };

    expect(formatPathData(path, { origin: { x: 30_000, y: 20_000 }, unitsPerPt: 0.3 })).toBe(
      'M0 0L33.33 0L0 -10Z',
    );
  });

  it('writes a circle as four clockwise arcs', () => {
    const circle = {
      kind: 'arc',
      layer: 'notes',
      center: { x: 5, y: 5 },
      radius: 2,
      startAngleRad: 0,
      sweepRad: 2 * Math.PI,
    };

    expect(formatPathData(circle)).toBe(
      'M7 5A2 2 0 0 1 5 7A2 2 0 0 1 3 5A2 2 0 0 1 5 3A2 2 0 0 1 7 5',
    );
  });
});
