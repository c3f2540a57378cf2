import type { Region } from '@/domain/drawing/drawing';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import type { Segment } from '@/domain/geometry/segment';
import type { IdFactory, PlanEdit } from '@/domain/plan/edit';
import type { ElementRef } from '@/domain/plan/elementRef';
import type { Plan } from '@/domain/plan/schema';
import type { ToolState } from './toolState';

/** Everything that a pointer handler reads. All points are in plan millimetres. */
export interface ToolContext extends ToolState {
  plan: Plan;
  levelId: string;
  /** Converts a touch tolerance to plan millimetres. */
  mmPerPt: number;
  visibleBounds: Bounds;
  /** The hit regions on screen. Until the next render, one can name a deleted record. */
  regions: readonly Region[];
  createId: IdFactory;
}

/** A result that the user interface handles. */
export type ToolRequest =
  | { kind: 'editLength'; roomId: string; edgeIndex: number }
  | { kind: 'openProperties'; element: ElementRef }
  | { kind: 'createNote'; position: Point }
  | { kind: 'showWallHint' }
  | { kind: 'showRotationHint' };

export interface ToolResult {
  edit?: PlanEdit;
  /** Not applied when edit is rejected. */
  state?: Partial<ToolState>;
  request?: ToolRequest;
}

/** The result of releasing a drag at one position, and the feedback to draw until then. */
export interface DragStep extends ToolResult {
  /** One for each active snap. */
  guides?: Segment[];
  /** The center of the magnifier. */
  focusPoint?: Point;
  /** The corners of the shape that is being drawn. */
  draftPoints?: Point[];
  /** Distances to label with their length. */
  measurements?: Segment[];
  /** The polyline to draw in the error color when edit is rejected. */
  attemptedPath?: Point[];
}

export interface Drag {
  /** The existing element that the drag changes, or null when it creates one. */
  element: ElementRef | null;
  /** Depends only on point, so that steps can be skipped. */
  getStep(point: Point): DragStep;
}

export interface Tool {
  handleTap(context: ToolContext, point: Point): ToolResult;
  /** Null makes the gesture pan the canvas. */
  startDrag?(context: ToolContext, startPoint: Point): Drag | null;
  /** A drag returned here replaces that of startDrag and is shown before the pointer moves. */
  startLongPress?(context: ToolContext, startPoint: Point): Drag | null;
}
