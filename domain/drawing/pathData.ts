import { ZERO_VECTOR, type Point } from '@/domain/geometry/point';
import { RIGHT_ANGLE_RAD } from '@/domain/geometry/skew';
import type { ArcPrimitive, PathPrimitive } from './primitives';
import { getArcPoint } from './shapes';

/** Maps drawing coordinates to output points: (point - origin) / unitsPerPt. */
export interface OutputTransform {
  origin: Point;
  unitsPerPt: number;
}

const IDENTITY_TRANSFORM: OutputTransform = { origin: ZERO_VECTOR, unitsPerPt: 1 };
/** Coordinates are rounded to 0.01 pt. */
const STEPS_PER_PT = 100;

function formatPoint({ x, y }: Point, { origin, unitsPerPt }: OutputTransform): string {
  const stepsPerUnit = STEPS_PER_PT / unitsPerPt;
  const outputX = Math.round((x - origin.x) * stepsPerUnit) / STEPS_PER_PT;
  const outputY = Math.round((y - origin.y) * stepsPerUnit) / STEPS_PER_PT;
  return `${outputX} ${outputY}`;
}

function formatArc(arc: ArcPrimitive, transform: OutputTransform): string {
  const { radius, startAngleRad, sweepRad } = arc;
  const radiusPt = Math.round((radius / transform.unitsPerPt) * STEPS_PER_PT) / STEPS_PER_PT;
  // An SVG arc is defined by its end points, which is ill-conditioned near a half or full turn.
  const segmentCount = Math.ceil(sweepRad / RIGHT_ANGLE_RAD);
  let pathData = '';
  for (let index = 0; index <= segmentCount; index++) {
    const angleRad = startAngleRad + (sweepRad * index) / segmentCount;
    pathData += index === 0 ? 'M' : `A${radiusPt} ${radiusPt} 0 0 1 `;
    pathData += formatPoint(getArcPoint(arc, angleRad), transform);
  }
  return pathData;
}

/** Returns the value of the `d` attribute of an SVG path. */
export function formatPathData(
  primitive: PathPrimitive | ArcPrimitive,
  transform: OutputTransform = IDENTITY_TRANSFORM,
): string {
  if (primitive.kind === 'arc') return formatArc(primitive, transform);
  let pathData = '';
  for (const { points, isClosed } of primitive.contours) {
    for (let index = 0; index < points.length; index++) {
      pathData += (index === 0 ? 'M' : 'L') + formatPoint(points[index], transform);
    }
    if (isClosed) pathData += 'Z';
  }
  return pathData;
}
