import {
  HatchBoundaryPaths,
  HatchPolylineBoundary,
  HatchPredefinedPatterns,
  LWPolylineFlags,
  TextHorizontalAlignment,
  type DxfBlock,
  type vec3_t,
} from '@tarikjabiri/dxf';
import type { ArcPrimitive, Contour, Primitive, TextPrimitive } from '@/domain/drawing/primitives';
import type { Point } from '@/domain/geometry/point';
import { getSignedArea, isPointInPolygon } from '@/domain/geometry/polygon';
import { convertToDegrees } from '@/domain/geometry/scalar';
import { replaceControlCharacters } from '@/domain/text/replaceControlCharacters';
import { findMinBy } from '@/domain/utils/findMinBy';
import { groupByKey } from '@/domain/utils/groupByKey';

const TEXT_ALIGNMENTS = {
  start: TextHorizontalAlignment.Left,
  middle: TextHorizontalAlignment.Center,
  end: TextHorizontalAlignment.Right,
};

/** DXF measures text by the height of a capital letter. */
const CAP_HEIGHT_EM = 0.714;
const STEPS_PER_UNIT = 10_000;
const GRAY_COLOR_INDEX = 8;

/** The plan millimetres in one drawing unit, and in one point of a font size. */
export interface DxfScale {
  mmPerUnit: number;
  mmPerPt: number;
}

function convertLength(lengthMm: number, { mmPerUnit }: DxfScale): number {
  return Math.round((lengthMm / mmPerUnit) * STEPS_PER_UNIT) / STEPS_PER_UNIT;
}

export function convertFontSize(fontSizePt: number, scale: DxfScale): number {
  return convertLength(fontSizePt * CAP_HEIGHT_EM * scale.mmPerPt, scale);
}

/** DXF has y up. */
export function convertPoint({ x, y }: Point, scale: DxfScale): vec3_t {
  return { x: convertLength(x, scale), y: convertLength(-y, scale), z: 0 };
}

/** DXF angles are degrees counterclockwise. */
function convertAngle(angleRad: number): number {
  return ((-convertToDegrees(angleRad) % 360) + 360) % 360;
}

/** In TEXT, `\U+` and `\M+` start a character code, `%%` a symbol and `^` a control code. */
function escapeText(text: string): string {
  return replaceControlCharacters(text)
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replace(/%{2,}/g, (percentSigns) => '%%%'.repeat(percentSigns.length))
    .replace(/\^/g, '^ ');
}

function addPolyline(block: DxfBlock, { points, isClosed }: Contour, scale: DxfScale): void {
  const vertices = points.map((point) => ({ point: convertPoint(point, scale) }));
  const flags = isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
  block.addLWPolyline(vertices, { flags });
}

function addArc(block: DxfBlock, arc: ArcPrimitive, scale: DxfScale): void {
  const center = convertPoint(arc.center, scale);
  const radius = convertLength(arc.radius, scale);
  if (arc.sweepRad >= 2 * Math.PI) {
    block.addCircle(center, radius);
    return;
  }
  const startAngleDeg = convertAngle(arc.startAngleRad + arc.sweepRad);
  block.addArc(center, radius, startAngleDeg, convertAngle(arc.startAngleRad));
}

function addText(block: DxfBlock, text: TextPrimitive, scale: DxfScale): void {
  const position = convertPoint(text.position, scale);
  block.addText(position, convertFontSize(text.fontSizePt, scale), escapeText(text.text), {
    rotation: convertAngle(text.angleRad),
    horizontalAlignment: TEXT_ALIGNMENTS[text.anchor],
    secondAlignmentPoint: position,
  });
}

/** Adds text, or the outline of a shape, on the layer of primitive. */
export function addPrimitive(block: DxfBlock, primitive: Primitive, scale: DxfScale): void {
  block.setLayerName(primitive.layer.toUpperCase());
  if (primitive.kind === 'text') addText(block, primitive, scale);
  else if (primitive.kind === 'arc') addArc(block, primitive, scale);
  else primitive.contours.forEach((contour) => addPolyline(block, contour, scale));
}

/** Returns each outer contour followed by its holes. */
function groupContours(contours: Contour[]): Contour[][] {
  const outerContours = contours.filter(({ points }) => getSignedArea(points) > 0);
  const findParent = (hole: Contour): Contour | undefined =>
    findMinBy(
      outerContours.filter(({ points }) => isPointInPolygon(hole.points[0], points)),
      ({ points }) => getSignedArea(points),
    );
  const holes = contours.filter(({ points }) => getSignedArea(points) < 0);
  const holesByParent = groupByKey(holes, findParent);
  return outerContours.map((contour) => [contour, ...(holesByParent.get(contour) ?? [])]);
}

/** Adds one hatch for each piece of wall, because a hatch does not fill an island inside a hole. */
export function addWallHatches(block: DxfBlock, contours: Contour[], scale: DxfScale): void {
  for (const group of groupContours(contours)) {
    const boundaries = new HatchBoundaryPaths();
    for (const { points } of group) {
      const vertices = points.map((point) => convertPoint(point, scale));
      boundaries.addPolylineBoundary(new HatchPolylineBoundary(vertices));
    }
    const options = { layerName: 'WALLS', colorNumber: GRAY_COLOR_INDEX };
    block.addHatch(boundaries, { name: HatchPredefinedPatterns.SOLID }, options);
  }
}
