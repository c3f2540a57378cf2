import { buildDrawing } from '@/domain/drawing/buildDrawing';
import type { Region } from '@/domain/drawing/drawing';
import type { Primitive } from '@/domain/drawing/primitives';
import { createBoxContour } from '@/domain/drawing/shapes';
import { getPointBounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import type { Segment } from '@/domain/geometry/segment';
import { isRejected } from '@/domain/plan/edit';
import type { Plan, Project } from '@/domain/plan/schema';
import type { DragSession } from '../dragSession';
import { getSelectedElement } from '../selection';
import { cropScene } from './cropScene';
import { drawDraft, drawDraftEdges } from './drawDraft';
import { drawGrid } from './drawGrid';
import { drawHandles } from './drawHandles';
import type { Scene, SceneContent } from './scene';
import { drawCircle, drawLengthLabel, drawPolylines } from './shapes';

export const MAGNIFIER_SIZE_PT = 104;
const MAGNIFICATION = 2.5;
/** At low zoom the magnification increases, so that the magnifier still resolves a wall. */
const MAX_MAGNIFIED_MM_PER_PT = 15;
const GUIDE_MARKER_RADIUS_PT = 3.5;

interface DragLayer extends SceneContent {
  magnifiedView: SceneContent | null;
  snapCount: number;
}

function drawGuides(scene: Scene, guides: Segment[]): Primitive[] {
  const color = scene.style.guideColor;
  return guides.flatMap(({ start, end }) => [
    drawPolylines([[start, end]], { color, widthPt: 1.5, isDashed: true }),
    drawCircle(scene, start, GUIDE_MARKER_RADIUS_PT, { fillColor: color }),
  ]);
}

function drawMeasurements(scene: Scene, measurements: Segment[], project: Project): Primitive[] {
  const stroke = { color: scene.style.selectionColor, widthPt: 1.5 };
  return measurements.flatMap((segment) => [
    drawPolylines([[segment.start, segment.end]], stroke),
    ...drawLengthLabel(scene, segment, project),
  ]);
}

/** Hides the plan beneath each dimension's text. */
function drawLabelMasks({ style }: Scene, regions: Region[]): Primitive {
  const contours = regions
    .filter(({ kind }) => kind === 'dimensionLabel')
    .map(({ box }) => createBoxContour(box));
  return { kind: 'path', layer: 'page', contours, fillColor: style.backgroundColor };
}

function isGeometry({ kind, layer }: Primitive): boolean {
  return kind !== 'text' && layer !== 'dimensions' && layer !== 'notes';
}

/** Shows, without labels, the geometry around center, which the finger covers on the canvas. */
function buildMagnifiedView(
  canvasScene: Scene,
  center: Point,
  rest: Plan,
  draggedPrimitives: Primitive[],
): SceneContent {
  const mmPerPt = Math.min(canvasScene.mmPerPt / MAGNIFICATION, MAX_MAGNIFIED_MM_PER_PT);
  const visibleBounds = getPointBounds(center, (MAGNIFIER_SIZE_PT / 2) * mmPerPt);
  const scene = { ...canvasScene, mmPerPt, visibleBounds };
  const surroundings = buildDrawing(rest, {
    ...scene,
    content: { dimensions: false, roomLabels: false, notes: false },
  });
  const primitives = [
    drawGrid(scene, rest.project),
    ...surroundings.primitives,
    ...draggedPrimitives,
  ];
  return { scene, primitives: primitives.filter(isGeometry) };
}

/** Builds the preview of releasing the drag at point. Its cost is independent of plan size. */
export function buildDragLayer(scene: Scene, session: DragSession, point: Point): DragLayer {
  const { drag, dragged, rest } = session;
  const step = drag.getStep(point);
  const { guides = [], measurements = [], attemptedPath = [], draftPoints = [], focusPoint } = step;
  const result = step.edit?.(dragged) ?? dragged;
  const plan = isRejected(result) ? dragged : result;
  const selection = step.state?.selection ?? drag.element;

  // The labels of a room would collide with the measurements of its sliding opening.
  const hasLabels = measurements.length === 0;
  const drawing = buildDrawing(plan, {
    ...scene,
    content: { dimensions: hasLabels, roomLabels: hasLabels },
    selection: getSelectedElement(selection),
  });
  const magnifiedPrimitives = [drawDraftEdges(scene, draftPoints), ...drawing.primitives];
  const primitives = [
    drawLabelMasks(scene, drawing.regions),
    ...drawing.primitives,
    ...(isRejected(result)
      ? [drawPolylines([attemptedPath], { color: scene.style.errorColor, widthPt: 3 })]
      : drawGuides(scene, guides)),
    ...drawDraft(scene, draftPoints, plan.project),
    ...drawHandles(scene, plan, selection),
    ...drawMeasurements(scene, measurements, plan.project),
  ];
  return {
    scene: cropScene(scene, primitives),
    primitives,
    magnifiedView: focusPoint
      ? buildMagnifiedView(scene, focusPoint, rest, magnifiedPrimitives)
      : null,
    snapCount: guides.length,
  };
}
