import { expandBounds, getBounds, type Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import type { ElementRef } from '@/domain/plan/elementRef';
import { getNoteLocation } from '@/domain/plan/notes/noteEntries';
import type { Plan } from '@/domain/plan/schema';
import { splitPlan } from './splitPlan';

/** Enough space to draw a first room. */
const EMPTY_PLAN_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 5000, maxY: 4000 };
/** Keeps the surroundings of a focused element in view. */
const FOCUS_MARGIN_MM = 500;

function getLevelPoints({ rooms, dimensions, notes }: Plan, levelId: string): Point[] {
  const isOnLevel = (record: { levelId: string }): boolean => record.levelId === levelId;
  const manualDimensions = dimensions.filter((dimension) => !dimension.auto);
  return [
    ...rooms.filter(isOnLevel).flatMap(({ corners }) => corners),
    ...manualDimensions.filter(isOnLevel).flatMap(({ start, end }) => [start, end]),
    ...notes.filter(isOnLevel).map(({ position }) => position),
  ];
}

/** An empty level takes the bounds of the other levels, so that the level below is in view. */
export function getLevelBounds(plan: Plan, levelId: string): Bounds {
  const levelPoints = getLevelPoints(plan, levelId);
  const points =
    levelPoints.length > 0 ? levelPoints : plan.rooms.flatMap(({ corners }) => corners);
  const bounds = points.length > 0 ? getBounds(points) : EMPTY_PLAN_BOUNDS;
  return expandBounds(bounds, plan.project.exteriorWallThicknessMm);
}

/** A note has no extent, so its room is fitted instead, if it is in one. */
function getFocusElement(plan: Plan, element: ElementRef): ElementRef {
  const note = element.kind === 'note' && plan.notes.find(({ id }) => id === element.id);
  const room = note && getNoteLocation(plan, note).room;
  return room ? { kind: 'room', id: room.id } : element;
}

/** Falls back to the bounds of the level when element is on another level. */
export function getFocusBounds(plan: Plan, levelId: string, element: ElementRef): Bounds {
  const points = getLevelPoints(splitPlan(plan, getFocusElement(plan, element)).dragged, levelId);
  if (points.length === 0) return getLevelBounds(plan, levelId);
  return expandBounds(getBounds(points), FOCUS_MARGIN_MM);
}
