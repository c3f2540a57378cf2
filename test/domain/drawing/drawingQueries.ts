import { buildDrawing } from '@/domain/drawing/buildDrawing';
import { PAPER_STYLE } from '@/domain/drawing/styles';
import { getSignedArea, isPointInPolygon } from '@/domain/geometry/polygon';
import { sumValues } from '@/domain/geometry/scalar';

export function drawPlan(plan, options = {}) {
  return buildDrawing(plan, { levelId: 'level-1', mmPerPt: 20, style: PAPER_STYLE, ...options });
}

export function getPrimitives(drawing, layer, kind) {
  return drawing.primitives.filter(
    (primitive) => primitive.layer === layer && primitive.kind === kind,
  );
}

export function getTexts(drawing, layer) {
  return getPrimitives(drawing, layer, 'text').map(({ text }) => text);
}

export function findRegion(drawing, kind, id) {
  return drawing.regions.find((region) => region.kind === kind && region.id === id);
}

/** Returns the color of the topmost filled path at the point, by the nonzero rule. */
export function getFillColorAt(drawing, x, y) {
  const getWindingNumber = ({ contours }) =>
    sumValues(
      contours.map(({ points }) =>
        isPointInPolygon({ x, y }, points) ? Math.sign(getSignedArea(points)) : 0,
      ),
    );
  return drawing.primitives.findLast(
    (primitive) =>
      primitive.kind === 'path' && primitive.fillColor && getWindingNumber(primitive) !== 0,
  )?.fillColor;
}
