import { buildPlan } from '@/dev/samples/buildPlan';
import { generateStorey } from '@/dev/samples/generateStorey';
import { buildThumbnail, thumbnailSchema } from '@/domain/drawing/thumbnail';
import { ROOM } from '@/test/support/samplePlans';

describe('buildThumbnail', () => {
  it('scales and centers the rooms in a square', () => {
    expect(buildThumbnail(buildPlan([ROOM]))).toEqual([
      { fillColor: '#DBEAFE', pathData: 'M0 12L96 12L96 84L0 84Z' },
    ]);
  });

  it('is empty for an empty plan', () => {
    expect(buildThumbnail(buildPlan([]))).toEqual([]);
  });

  it('skips an empty lowest level', () => {
    const levels = [
      { id: 'level-0', name: 'Cellar' },
      { id: 'level-1', name: 'Ground floor' },
    ];

    expect(buildThumbnail(buildPlan([{ ...ROOM, levelId: 'level-1' }], { levels }))).toHaveLength(
      1,
    );
  });

  it('outlines an open chain of two corners', () => {
    const plan = buildPlan([
      {
        closed: false,
        cornersMm: [
          [0, 0],
          [4000, 0],
        ],
      },
    ]);

    expect(buildThumbnail(plan)).toEqual([{ fillColor: null, pathData: 'M0 48L96 48' }]);
  });

  it.each([116, 2000])('is valid JSON of at most 4 kB for %d rooms', (roomCount) => {
    const json = JSON.stringify(buildThumbnail(generateStorey(roomCount)));

    expect(json.length).toBeLessThanOrEqual(4000);
    expect(thumbnailSchema.parse(JSON.parse(json))).not.toEqual([]);
  });
});

describe('thumbnailSchema', () => {
  it('rejects malformed path data', () => {
    expect(thumbnailSchema.safeParse([{ fillColor: null, pathData: 'M0 0L5' }]).success).toBe(
      false,
    );
  });
});
