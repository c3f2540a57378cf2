import {
  addPoints,
  getCrossProduct,
  getDirection,
  subtractPoints,
  type Point,
} from '@/domain/geometry/point';
import { updateDimension } from '@/domain/plan/edits/dimensions';
import type { Dimension } from '@/domain/plan/schema';
import { snapNextPoint } from '../snapping/snapNextPoint';
import type { Drag, ToolContext } from '../tool';

/** An auto dimension is drawn at an offset that the drawing selects, and an edit must retain it. */
function getOnScreenOffsetMm({ regions }: ToolContext, dimension: Dimension): number {
  const region = regions.find(({ id }) => id === dimension.id);
  return region && 'offsetMm' in region ? region.offsetMm : dimension.offsetMm;
}

export function createDimensionEndDrag(
  context: ToolContext,
  startPoint: Point,
  dimension: Dimension,
  draggedEnd: 'start' | 'end',
): Drag {
  const fixedPoint = draggedEnd === 'start' ? dimension.end : dimension.start;
  const pointerOffset = subtractPoints(dimension[draggedEnd], startPoint);
  const offsetMm = getOnScreenOffsetMm(context, dimension);
  const { angleLockDeg } = context;
  return {
    element: { kind: 'dimension', id: dimension.id },
    getStep(point) {
      const snap = snapNextPoint(context, addPoints(point, pointerOffset), [fixedPoint]);
      const changes = { [draggedEnd]: snap.point, offsetMm, angleLockDeg };
      return {
        edit: (plan) => updateDimension(plan, dimension.id, changes),
        guides: snap.guides,
        focusPoint: snap.point,
      };
    },
  };
}

/** Changes offsetMm. A free arrow dimension has no offset, so both of its ends move instead. */
export function createDimensionLineDrag(
  context: ToolContext,
  startPoint: Point,
  dimension: Dimension,
): Drag {
  const { id, start, end } = dimension;
  const hasOffset = dimension.style === 'offset' || dimension.edgeIndex !== null;
  const startOffsetMm = getOnScreenOffsetMm(context, dimension);
  return {
    element: { kind: 'dimension', id },
    getStep(point) {
      const translation = subtractPoints(point, startPoint);
      const changes = hasOffset
        ? { offsetMm: startOffsetMm + getCrossProduct(translation, getDirection(start, end)) }
        : { start: addPoints(start, translation), end: addPoints(end, translation) };
      return { edit: (plan) => updateDimension(plan, id, changes) };
    },
  };
}
