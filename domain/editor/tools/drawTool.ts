import { getDistance, type Point } from '@/domain/geometry/point';
import { MIN_CLOSED_CORNER_COUNT } from '@/domain/geometry/polygon';
import { validateOutline } from '@/domain/plan/edits/validateOutline';
import { MIN_CORNER_DISTANCE_MM } from '@/domain/plan/limits';
import { finishDraft } from '../draft';
import { TOUCH_RADIUS_PT } from '../hitTest';
import { clearNeighborWalls } from '../snapping/clearNeighborWalls';
import { snapNextPoint } from '../snapping/snapNextPoint';
import type { Drag, DragStep, Tool, ToolContext } from '../tool';

function isTooClose(corner: Point | undefined, point: Point): boolean {
  return corner !== undefined && getDistance(corner, point) < MIN_CORNER_DISTANCE_MM;
}

/** Appends a corner to the draft. On the first corner it closes the shape instead. */
function placeCorner(context: ToolContext, point: Point): DragStep {
  const { draft, mmPerPt } = context;
  const snap = snapNextPoint(context, point, draft.points);
  const points = clearNeighborWalls(context, [...draft.points, snap.point]);
  const corner = points[points.length - 1];
  const [first] = draft.points;
  const lastCorners = draft.points.slice(-1);
  const closesShape =
    draft.points.length >= MIN_CLOSED_CORNER_COUNT &&
    (getDistance(first, point) <= TOUCH_RADIUS_PT * mmPerPt || isTooClose(first, corner));
  if (closesShape) {
    return {
      ...finishDraft(context, { closed: true }),
      guides: [{ start: first, end: first }],
      focusPoint: first,
      attemptedPath: [...lastCorners, first],
    };
  }
  if ([point, corner].some((candidate) => isTooClose(draft.points.at(-1), candidate))) {
    return { focusPoint: corner };
  }

  const rejection = points.length > 1 ? validateOutline(points, false) : null;
  if (rejection) {
    return {
      edit: () => ({ rejection }),
      focusPoint: corner,
      attemptedPath: [...lastCorners, corner],
    };
  }
  return {
    state: { draft: { ...draft, points } },
    draftPoints: points,
    guides: snap.guides,
    focusPoint: corner,
  };
}

/** Places the next corner on release. A drag on an empty draft draws the first wall. */
function startDrag(context: ToolContext, startPoint: Point): Drag {
  const isEmpty = context.draft.points.length === 0;
  const dragContext = isEmpty ? { ...context, ...placeCorner(context, startPoint).state } : context;
  return {
    element: null,
    getStep: (point) => ({
      draftPoints: dragContext.draft.points,
      ...placeCorner(dragContext, point),
    }),
  };
}

export const drawTool = { handleTap: placeCorner, startDrag } satisfies Tool;
