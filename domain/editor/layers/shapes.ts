import { estimateTextWidth } from '@/domain/drawing/estimateTextWidth';
import type { ArcPrimitive, Paint, Primitive, Stroke } from '@/domain/drawing/primitives';
import { createBoxContour, createBoxText, createCircle } from '@/domain/drawing/shapes';
import { createBox } from '@/domain/geometry/orientedBox';
import { getMidpoint, X_AXIS, ZERO_VECTOR, type Point } from '@/domain/geometry/point';
import { getSegmentLength, type Segment } from '@/domain/geometry/segment';
import type { Project } from '@/domain/plan/schema';
import { formatLength } from '@/domain/units/formatLength';
import type { Scene } from './scene';

const LABEL_FONT_SIZE_PT = 12;
const LABEL_HEIGHT_PT = 22;

export function drawPolylines(polylines: Point[][], stroke: Stroke): Primitive {
  const contours = polylines.map((points) => ({ points, isClosed: false }));
  return { kind: 'path', layer: 'page', contours, stroke };
}

export function drawCircle(
  { mmPerPt }: Scene,
  center: Point,
  radiusPt: number,
  paint: Paint,
): ArcPrimitive {
  return createCircle('page', center, radiusPt * mmPerPt, paint);
}

/** Draws the length of segment on a capsule at its midpoint. */
export function drawLengthLabel(scene: Scene, segment: Segment, project: Project): Primitive[] {
  const { style, mmPerPt } = scene;
  const text = formatLength(getSegmentLength(segment), project.units, project.roundingIncrementMm);
  const center = getMidpoint(segment.start, segment.end);
  const straightWidthPt = estimateTextWidth(text, LABEL_FONT_SIZE_PT, true) - LABEL_HEIGHT_PT / 3;
  const box = createBox(center, X_AXIS, straightWidthPt * mmPerPt, LABEL_HEIGHT_PT * mmPerPt);
  const fillColor = style.labelFillColor;
  return [
    { kind: 'path', layer: 'page', contours: [createBoxContour(box)], fillColor },
    drawCircle(scene, { x: box.minX, y: center.y }, LABEL_HEIGHT_PT / 2, { fillColor }),
    drawCircle(scene, { x: box.maxX, y: center.y }, LABEL_HEIGHT_PT / 2, { fillColor }),
    createBoxText(box, ZERO_VECTOR, mmPerPt, {
      layer: 'page',
      text,
      anchor: 'middle',
      fontSizePt: LABEL_FONT_SIZE_PT,
      isBold: true,
      color: style.labelTextColor,
    }),
  ];
}
