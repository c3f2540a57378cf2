import {
  Colors,
  DxfWriter,
  LWPolylineFlags,
  TextHorizontalAlignment,
  Units as DxfUnits,
  type vec3_t,
} from '@tarikjabiri/dxf';
import type {
  ArcPrimitive,
  DrawingLayer,
  PathPrimitive,
  Primitive,
  TextPrimitive,
} from '@/domain/drawing/primitives';
import type { Point } from '@/domain/geometry/point';
import { convertToDegrees } from '@/domain/geometry/scalar';
import { replaceControlCharacters } from '@/domain/text/replaceControlCharacters';
import { MM_PER_INCH, type Units } from '@/domain/units/units';

const LAYER_COLORS: Partial<Record<DrawingLayer, Colors>> = {
  walls: Colors.White,
  rooms: Colors.Green,
  doors: Colors.Red,
  windows: Colors.Cyan,
  dimensions: Colors.White,
  notes: Colors.Magenta,
};

const UNIT_SETTINGS = {
  metric: { insertionUnits: DxfUnits.Millimeters, measurementCode: 1, mmPerUnit: 1 },
  imperial: { insertionUnits: DxfUnits.Inches, measurementCode: 0, mmPerUnit: MM_PER_INCH },
};

const TEXT_ALIGNMENTS = {
  start: TextHorizontalAlignment.Left,
  middle: TextHorizontalAlignment.Center,
  end: TextHorizontalAlignment.Right,
};

/** DXF measures text by the height of a capital letter. */
const CAP_HEIGHT_EM = 0.714;
const STEPS_PER_UNIT = 10_000;

interface DxfContext {
  writer: DxfWriter;
  mmPerUnit: number;
  mmPerPt: number;
}

/** In a TEXT entity, `\U+` and `\M+` start a character code, `%%` a symbol and `^` a control code. */
function escapeText(text: string): string {
  return replaceControlCharacters(text)
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/%{2,}/g, (percentSigns) => '%%%'.repeat(percentSigns.length))
    .replace(/\^/g, '^ ');
}

function convertLength(lengthMm: number, { mmPerUnit }: DxfContext): number {
  return Math.round((lengthMm / mmPerUnit) * STEPS_PER_UNIT) / STEPS_PER_UNIT;
}

/** DXF has y up. */
function convertPoint({ x, y }: Point, context: DxfContext): vec3_t {
  return { x: convertLength(x, context), y: convertLength(-y, context), z: 0 };
}

/** DXF angles are degrees counterclockwise. */
function convertAngle(angleRad: number): number {
  return ((-convertToDegrees(angleRad) % 360) + 360) % 360;
}

/** The fill behind a dimension's text would become a frame, because entities have no fill. */
function isTextBackground({ layer, stroke, contours }: PathPrimitive): boolean {
  return layer === 'dimensions' && !stroke && contours[0].points.length === 4;
}

function addPath({ contours }: PathPrimitive, context: DxfContext): void {
  for (const { points, isClosed } of contours) {
    const vertices = points.map((point) => ({ point: convertPoint(point, context) }));
    const flags = isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
    context.writer.addLWPolyline(vertices, { flags });
  }
}

function addArc(arc: ArcPrimitive, context: DxfContext): void {
  const center = convertPoint(arc.center, context);
  const radius = convertLength(arc.radius, context);
  if (arc.sweepRad >= 2 * Math.PI) {
    context.writer.addCircle(center, radius);
    return;
  }
  const startAngleDeg = convertAngle(arc.startAngleRad + arc.sweepRad);
  context.writer.addArc(center, radius, startAngleDeg, convertAngle(arc.startAngleRad));
}

function addText(text: TextPrimitive, context: DxfContext): void {
  const position = convertPoint(text.position, context);
  const height = convertLength(text.fontSizePt * CAP_HEIGHT_EM * context.mmPerPt, context);
  context.writer.addText(position, height, escapeText(text.text), {
    rotation: convertAngle(text.angleRad),
    horizontalAlignment: TEXT_ALIGNMENTS[text.anchor],
    secondAlignmentPoint: position,
  });
}

/** Writes primitives, in plan millimetres, at 1:1. mmPerPt sets only the height of text. */
export function formatDxf(primitives: Primitive[], units: Units, mmPerPt: number): string {
  const { insertionUnits, measurementCode, mmPerUnit } = UNIT_SETTINGS[units];
  const writer = new DxfWriter();
  writer.setUnits(insertionUnits);
  writer.setVariable('$MEASUREMENT', { 70: measurementCode });
  // The default `txt` shape font has few characters; CAD programs add fallbacks to a TrueType font.
  writer.document.styleStandard.fontFileName = 'arial.ttf';
  for (const [layer, color] of Object.entries(LAYER_COLORS)) {
    writer.addLayer(layer.toUpperCase(), color);
  }

  const context = { writer, mmPerUnit, mmPerPt };
  for (const primitive of primitives) {
    writer.setCurrentLayerName(primitive.layer.toUpperCase());
    if (primitive.kind === 'text') addText(primitive, context);
    else if (primitive.kind === 'arc') addArc(primitive, context);
    else if (!isTextBackground(primitive)) addPath(primitive, context);
  }
  return `${writer.stringify()}\n`;
}
