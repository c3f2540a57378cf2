import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { batchPaths } from '@/domain/drawing/batchPaths';
import type { OutputTransform } from '@/domain/drawing/pathData';
import { DASH_PATTERN_PT, type Primitive } from '@/domain/drawing/primitives';

export interface DrawingPathsProps extends OutputTransform {
  primitives: readonly Primitive[];
  /** Multiplies stroke widths and font sizes, for a page that is shown reduced. */
  ptScale?: number;
}

/** The paths and arcs of a drawing, as children for an Svg. */
export function DrawingPaths({
  primitives,
  origin,
  unitsPerPt,
  ptScale = 1,
}: DrawingPathsProps): ReactElement {
  const batches = batchPaths(primitives, { origin, unitsPerPt });
  const dashPattern = DASH_PATTERN_PT.map((lengthPt) => lengthPt * ptScale);
  return (
    <G>
      {batches.map(({ pathData, fillColor, stroke }, index) => (
        <Path
          key={index}
          d={pathData}
          fill={fillColor ?? 'none'}
          stroke={stroke?.color ?? 'none'}
          strokeWidth={(stroke?.widthPt ?? 0) * ptScale}
          strokeDasharray={stroke?.isDashed ? dashPattern : undefined}
        />
      ))}
    </G>
  );
}
