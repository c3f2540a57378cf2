import type { Primitive } from '@/domain/drawing/primitives';
import type { Point } from '@/domain/geometry/point';
import { getEdges, MIN_CLOSED_CORNER_COUNT } from '@/domain/geometry/polygon';
import { getSegmentLength } from '@/domain/geometry/segment';
import type { Project } from '@/domain/plan/schema';
import { drawHandle } from './drawHandles';
import type { Scene } from './scene';
import { drawLengthLabel, drawPolylines } from './shapes';

/** A label on a shorter edge would cover its neighbors. The last edge always has one. */
const MIN_LABELED_EDGE_LENGTH_PT = 60;

export function drawDraftEdges({ style }: Scene, points: Point[]): Primitive {
  return drawPolylines([points], { color: style.selectionColor, widthPt: 3 });
}

/** From three points on, a dashed edge and a highlighted first point show how the shape closes. */
export function drawDraft(scene: Scene, points: Point[], project: Project): Primitive[] {
  if (points.length === 0) return [];
  const color = scene.style.selectionColor;
  const canClose = points.length >= MIN_CLOSED_CORNER_COUNT;
  const closingEdges = canClose ? [[points[points.length - 1], points[0]]] : [];
  const labeledEdges = getEdges(points, false).filter(
    (edge) =>
      edge.end === points.at(-1) ||
      getSegmentLength(edge) >= MIN_LABELED_EDGE_LENGTH_PT * scene.mmPerPt,
  );
  return [
    drawPolylines(closingEdges, { color, widthPt: 1.5, isDashed: true }),
    drawDraftEdges(scene, points),
    ...points.map((point, index) =>
      drawHandle(scene, point, { isActive: canClose && index === 0 }),
    ),
    ...labeledEdges.flatMap((edge) => drawLengthLabel(scene, edge, project)),
  ];
}
