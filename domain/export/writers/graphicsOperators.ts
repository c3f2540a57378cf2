import {
  DASH_PATTERN_PT,
  type ArcPrimitive,
  type Contour,
  type PathPrimitive,
  type Primitive,
  type Stroke,
  type TextPrimitive,
} from '@/domain/drawing/primitives';
import { RIGHT_ANGLE_RAD } from '@/domain/geometry/skew';
import type { ShapedGlyph } from '@/domain/text/fontFace';
import type { Page, PageViewport } from '../page';
import { formatNumber, formatNumbers } from './formatNumber';

// These are PDF content stream operators. The EPS prolog defines the same names in PostScript.

/** SVG's default, so that sharp corners look the same in every format. */
const MITER_LIMIT = 4;

export type TextFormatter = (text: TextPrimitive) => string;

export function formatColor(hexColor: string): string {
  const rgb = parseInt(hexColor.slice(1, 7), 16);
  return formatNumbers((rgb >> 16) / 255, ((rgb >> 8) & 255) / 255, (rgb & 255) / 255);
}

function formatContour({ points, isClosed }: Contour): string {
  const segments = points.map(
    ({ x, y }, index) => `${formatNumber(x)} ${formatNumber(y)} ${index === 0 ? 'm' : 'l'}`,
  );
  return segments.join('\n') + (isClosed ? ' h' : '');
}

/** Approximates the arc with one cubic Bézier curve for each quarter turn. */
function formatArc({ center, radius, startAngleRad, sweepRad }: ArcPrimitive): string {
  const curveCount = Math.ceil(sweepRad / RIGHT_ANGLE_RAD);
  const stepRad = sweepRad / curveCount;
  const handleLength = (4 / 3) * Math.tan(stepRad / 4) * radius;
  const formatPoint = (angleRad: number, tangentOffset: number): string =>
    formatNumbers(
      center.x + radius * Math.cos(angleRad) - tangentOffset * Math.sin(angleRad),
      center.y + radius * Math.sin(angleRad) + tangentOffset * Math.cos(angleRad),
    );
  const curves = Array.from({ length: curveCount }, (_, index) => {
    const fromRad = startAngleRad + index * stepRad;
    const toRad = fromRad + stepRad;
    return `${formatPoint(fromRad, handleLength)} ${formatPoint(toRad, -handleLength)} ${formatPoint(toRad, 0)} c`;
  });
  return [`${formatPoint(startAngleRad, 0)} m`, ...curves].join('\n');
}

function formatStroke({ color, widthPt, isDashed }: Stroke): string {
  const dashPattern = isDashed ? DASH_PATTERN_PT.join(' ') : '';
  return `${formatColor(color)} RG ${formatNumber(widthPt)} w [${dashPattern}] 0 d`;
}

function formatShape(shape: PathPrimitive | ArcPrimitive): string {
  const { fillColor, stroke } = shape;
  const path =
    shape.kind === 'arc' ? formatArc(shape) : shape.contours.map(formatContour).join('\n');
  if (path === '') return '';
  if (fillColor && stroke) {
    return `${formatColor(fillColor)} rg ${formatStroke(stroke)}\n${path} B*`;
  }
  if (fillColor) return `${formatColor(fillColor)} rg\n${path} f*`;
  return stroke ? `${formatStroke(stroke)}\n${path} S` : '';
}

/** Fills the outline of a glyph, in font units. Returns '' for a blank glyph. */
export function formatGlyphOutline({ face, glyphId }: ShapedGlyph): string {
  let pen = [0, 0];
  const segments = face.font.getGlyph(glyphId).path.commands.map(({ command, args }) => {
    const [startX, startY] = pen;
    pen = args.slice(-2);
    if (command !== 'quadraticCurveTo') {
      const operator = { moveTo: 'm', lineTo: 'l', bezierCurveTo: 'c', closePath: 'h' }[command];
      return `${formatNumbers(...args)} ${operator}`;
    }
    const [controlX, controlY, endX, endY] = args;
    const formatHandle = (x: number, y: number): string =>
      formatNumbers(Math.round((x + 2 * controlX) / 3), Math.round((y + 2 * controlY) / 3));
    return `${formatHandle(startX, startY)} ${formatHandle(endX, endY)} ${formatNumbers(endX, endY)} c`;
  });
  return segments.length > 0 ? `${segments.join('\n')} f` : '';
}

function formatPrimitives(primitives: Primitive[], formatText: TextFormatter): string {
  return primitives
    .map((primitive) =>
      primitive.kind === 'text' ? formatText(primitive) : formatShape(primitive),
    )
    .join('\n');
}

function formatViewport({ bounds, primitives }: PageViewport, formatText: TextFormatter): string {
  const { minX, minY, maxX, maxY } = bounds;
  const clip = `${formatNumbers(minX, minY, maxX - minX, maxY - minY)} re W n`;
  return `q ${clip}\n${formatPrimitives(primitives, formatText)}\nQ`;
}

/** The first operator flips y, so the rest, imageOperators included, use page coordinates. */
export function formatPageOperators(
  page: Page,
  formatText: TextFormatter,
  imageOperators: string[] = [],
): string {
  return [
    `q 1 0 0 -1 0 ${formatNumber(page.heightPt)} cm ${MITER_LIMIT} M`,
    page.viewport ? formatViewport(page.viewport, formatText) : '',
    ...imageOperators,
    formatPrimitives(page.primitives, formatText),
    'Q',
  ].join('\n');
}
