import { getBoxCorners, getBoxPoint, type OrientedBox } from '@/domain/geometry/orientedBox';
import { getAngleRad, type Point } from '@/domain/geometry/point';
import { convertToRadians } from '@/domain/geometry/scalar';
import {
  BASELINE_OFFSET_EM,
  type ArcPrimitive,
  type Contour,
  type DrawingLayer,
  type Paint,
  type TextPrimitive,
} from './primitives';

/** Covers the ascent and descent of Noto Sans. */
export const LINE_HEIGHT_EM = 1.4;
const VERTICAL_TOLERANCE = Math.sin(convertToRadians(3));
const UPWARD: Point = { x: 0, y: -1 };

export function createPolyline(...points: Point[]): Contour {
  return { points, isClosed: false };
}

export function createBoxContour(box: OrientedBox): Contour {
  return { points: getBoxCorners(box), isClosed: true };
}

export function createCircle(
  layer: DrawingLayer,
  center: Point,
  radius: number,
  paint: Paint,
): ArcPrimitive {
  return { kind: 'arc', layer, center, radius, startAngleRad: 0, sweepRad: 2 * Math.PI, ...paint };
}

export function getArcPoint({ center, radius }: ArcPrimitive, angleRad: number): Point {
  return { x: center.x + radius * Math.cos(angleRad), y: center.y + radius * Math.sin(angleRad) };
}

/** Returns the direction of upright text along direction. Near-vertical text reads upward. */
export function getTextDirection(direction: Point): Point {
  if (Math.abs(direction.x) < VERTICAL_TOLERANCE) return UPWARD;
  return direction.x > 0 ? direction : { x: -direction.x, y: -direction.y };
}

/** Creates text along box. offset, in the frame of box, is the anchor on the middle of the line. */
export function createBoxText(
  box: OrientedBox,
  offset: Point,
  mmPerPt: number,
  fields: Omit<TextPrimitive, 'kind' | 'position' | 'angleRad'>,
): TextPrimitive {
  const baselineOffsetMm = BASELINE_OFFSET_EM * fields.fontSizePt * mmPerPt;
  return {
    kind: 'text',
    position: getBoxPoint(box, offset.x, offset.y + baselineOffsetMm),
    angleRad: getAngleRad(box.direction),
    ...fields,
  };
}
