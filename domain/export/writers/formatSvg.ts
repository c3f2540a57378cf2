import { formatPathData } from '@/domain/drawing/pathData';
import {
  DASH_PATTERN_PT,
  type ArcPrimitive,
  type PathPrimitive,
  type Primitive,
  type TextPrimitive,
} from '@/domain/drawing/primitives';
import { convertToDegrees } from '@/domain/geometry/scalar';
import { replaceControlCharacters } from '@/domain/text/replaceControlCharacters';
import type { Typesetter } from '@/domain/text/typesetter';
import { PT_PER_MM } from '@/domain/units/units';
import { drawRectangle } from '../layout/pagePrimitives';
import type { Page, PageViewport } from '../page';
import { formatNumber, formatNumbers } from './formatNumber';

/** SVG anchors follow the text's direction; a primitive's `start` is always its left end. */
const RIGHT_TO_LEFT_ANCHORS = { start: 'end', middle: 'middle', end: 'start' };
/** Arial is narrower than Noto Sans, so a viewer that lacks the latter overflows no label. */
const FALLBACK_FONT_FAMILIES = 'Arial, Helvetica, sans-serif';

function escapeText(text: string): string {
  return replaceControlCharacters(text)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** Values must not contain text typed by the user. An undefined value is omitted. */
function formatAttributes(attributes: Record<string, string | undefined>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');
}

function formatShape(shape: PathPrimitive | ArcPrimitive): string {
  const { layer, fillColor, stroke } = shape;
  const attributes = formatAttributes({
    class: layer,
    d: formatPathData(shape),
    fill: fillColor ?? 'none',
    stroke: stroke?.color,
    'stroke-width': stroke && formatNumber(stroke.widthPt),
    'stroke-dasharray': stroke?.isDashed ? DASH_PATTERN_PT.join(' ') : undefined,
  });
  return `<path ${attributes}/>`;
}

function formatText(primitive: TextPrimitive, typesetter: Typesetter): string {
  const { text, position, anchor, angleRad, isBold } = primitive;
  const { glyphs, isRightToLeft } = typesetter.shapeLine(text, isBold);
  const faces = [...new Set(glyphs.map((glyph) => glyph.face))];
  const rotation = `rotate(${formatNumbers(convertToDegrees(angleRad), position.x, position.y)})`;
  const attributes = formatAttributes({
    class: primitive.layer,
    x: formatNumber(position.x),
    y: formatNumber(position.y),
    transform: angleRad === 0 ? undefined : rotation,
    fill: primitive.color,
    direction: isRightToLeft ? 'rtl' : undefined,
    'text-anchor': isRightToLeft ? RIGHT_TO_LEFT_ANCHORS[anchor] : anchor,
    'font-family': [...faces.map(({ font }) => font.familyName), FALLBACK_FONT_FAMILIES].join(', '),
    'font-size': formatNumber(primitive.fontSizePt),
    'font-weight': isBold ? 'bold' : undefined,
  });
  return `<text ${attributes}>${escapeText(text)}</text>`;
}

function formatPrimitives(primitives: Primitive[], typesetter: Typesetter): string[] {
  return primitives.map((primitive) =>
    primitive.kind === 'text' ? formatText(primitive, typesetter) : formatShape(primitive),
  );
}

function formatViewport({ bounds, primitives }: PageViewport, typesetter: Typesetter): string[] {
  return [
    `<clipPath id="viewport"><path d="${formatPathData(drawRectangle(bounds, {}))}"/></clipPath>`,
    '<g clip-path="url(#viewport)">',
    ...formatPrimitives(primitives, typesetter),
    '</g>',
  ];
}

/** The document has the paper's size in millimetres, and one user unit is one point. */
export function formatSvg(page: Page, typesetter: Typesetter): string {
  const attributes = formatAttributes({
    xmlns: 'http://www.w3.org/2000/svg',
    width: `${formatNumber(page.widthPt / PT_PER_MM)}mm`,
    height: `${formatNumber(page.heightPt / PT_PER_MM)}mm`,
    viewBox: formatNumbers(0, 0, page.widthPt, page.heightPt),
    'fill-rule': 'evenodd',
    'xml:space': 'preserve',
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg ${attributes}>`,
    '<rect width="100%" height="100%" fill="#FFFFFF"/>',
    ...(page.viewport ? formatViewport(page.viewport, typesetter) : []),
    ...formatPrimitives(page.primitives, typesetter),
    '</svg>\n',
  ].join('\n');
}
