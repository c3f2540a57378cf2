import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { batchPaths } from '@/domain/drawing/batchPaths';
import type { OutputTransform } from '@/domain/drawing/pathData';
import { DASH_PATTERN_PT, type Primitive } from '@/domain/drawing/primitives';

export interface DrawingPathsProps extends OutputTransform {
  primitives: readonly Primitive[];
}

/** The paths and arcs of a drawing, as children for an Svg. */
export function DrawingPaths({ primitives, origin, unitsPerPt }: DrawingPathsProps): ReactElement {
  const batches = batchPaths(primitives, { origin, unitsPerPt });
  return (
    <G>
      {batches.map(({ pathData, fillColor, stroke }, index) => (
        <Path
          key={index}
          d={pathData}
          fill={fillColor ?? 'none'}
          stroke={stroke?.color ?? 'none'}
          strokeWidth={stroke?.widthPt ?? 0}
          strokeDasharray={stroke?.isDashed ? DASH_PATTERN_PT : undefined}
        />
      ))}
    </G>
  );
}
