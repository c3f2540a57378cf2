import type { Point } from '@/domain/geometry/point';

// Positions and radii are in the coordinate space of the drawing, with y down: plan millimetres
// from buildDrawing, and points on a page or a screen. Stroke widths and font sizes are always
// output points, so they do not change with the scale.

export type DrawingLayer =
  'rooms' | 'walls' | 'doors' | 'windows' | 'dimensions' | 'notes' | 'page';

/** The dash and gap lengths of a stroke with isDashed. */
export const DASH_PATTERN_PT = [4, 3];
/** The distance from the middle of a line of text down to its baseline. */
export const BASELINE_OFFSET_EM = 0.36;

export interface Stroke {
  color: string;
  widthPt: number;
  isDashed?: boolean;
}

export interface Paint {
  fillColor?: string;
  stroke?: Stroke;
}

export interface Contour {
  points: Point[];
  isClosed: boolean;
}

/**
 * Contours are filled together with the nonzero rule: outer contours run clockwise and holes
 * counterclockwise. On paper they do not overlap, so the even-odd rule gives the same result.
 */
export interface PathPrimitive extends Paint {
  kind: 'path';
  layer: DrawingLayer;
  contours: Contour[];
  /** Set on the line, the arrowheads and the text of a dimension. */
  dimensionId?: string;
}

/** Angles run clockwise from the x axis. sweepRad is in (0, 2π]; 2π is a circle. */
export interface ArcPrimitive extends Paint {
  kind: 'arc';
  layer: DrawingLayer;
  center: Point;
  radius: number;
  startAngleRad: number;
  sweepRad: number;
}

/** One line of text. position is on the baseline; angleRad rotates clockwise about it. */
export interface TextPrimitive {
  kind: 'text';
  layer: DrawingLayer;
  text: string;
  position: Point;
  anchor: 'start' | 'middle' | 'end';
  angleRad: number;
  fontSizePt: number;
  isBold: boolean;
  color: string;
  dimensionId?: string;
  /** Identifies the text across drawings, so that a view retains its native element. */
  key?: string;
}

export type Primitive = PathPrimitive | ArcPrimitive | TextPrimitive;
