import { drawScaleBar } from '@/domain/export/layout/scaleBar';
import { getPageTexts } from '@/test/support/exportSamples';

it.each([
  [20, 'metric', '1 m', '50 mm', 141.73],
  [50, 'metric', '2 m', '40 mm', 113.39],
  [100, 'metric', '4 m', '40 mm', 113.39],
  [200, 'metric', '10 m', '50 mm', 141.73],
  [24, 'imperial', '4 ft', '2 in', 144],
  [48, 'imperial', '8 ft', '2 in', 144],
  [96, 'imperial', '16 ft', '2 in', 144],
] as const)(
  'at 1:%d %s draws %s as %s',
  (denominator, units, planLabel, printedLabel, expectedWidthPt) => {
    const primitives = drawScaleBar({ x: 0, y: 0 }, denominator, units);

    const outline = primitives
      .filter((primitive) => primitive.kind === 'path')
      .find((path) => path.stroke);
    expect(outline.contours[0].points[1].x).toBeCloseTo(expectedWidthPt);
    expect(getPageTexts({ primitives }).slice(-2)).toEqual([
      planLabel,
      `Printed at 100%, this bar is ${printedLabel}`,
    ]);
  },
);
