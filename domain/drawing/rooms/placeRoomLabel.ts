import {
  createBox,
  getBoxPoint,
  overlapsAnyBox,
  type OrientedBox,
} from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/point';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import type { Room } from '@/domain/plan/schema';
import type { DrawingContext } from '../drawing';
import { COSTS, getSwingCost, isBlocked, type Obstacles } from '../labels/obstacles';
import { getLabelAnchor, type LabelOrientation } from './labelAnchor';
import { getLabelVariants, getTruncatedVariants, type LabelVariant } from './labelVariants';

/** Displacements from the anchor, as shares of the space around the label, nearest first. */
const SHIFTS: Point[] = [0, -0.45, 0.45, -0.9, 0.9]
  .flatMap((y) => [0, -0.7, 0.7].map((x) => ({ x, y })))
  .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));
/** A truncated name uses this share of the longest span, which leaves room for oblique walls. */
const TRUNCATED_SPAN_RATIO = 0.9;

export interface PlacedRoomLabel {
  room: Room;
  variant: LabelVariant;
  fontSizePt: number;
  box: OrientedBox;
}

interface Attempt {
  variants: LabelVariant[];
  fontSizesPt: number[];
  /** Further boxes to keep clear of. */
  reservedBoxes: OrientedBox[];
  maxCost: number;
}

function findPosition(
  room: Room,
  centeredBox: OrientedBox,
  { maxWidthMm, maxHeightMm }: LabelOrientation,
  isAcceptable: (box: OrientedBox) => boolean,
): OrientedBox | null {
  const { direction, halfWidth, halfHeight } = centeredBox;
  const slackXMm = maxWidthMm / 2 - halfWidth;
  const slackYMm = maxHeightMm / 2 - halfHeight;
  for (const shift of SHIFTS) {
    const center = getBoxPoint(centeredBox, shift.x * slackXMm, shift.y * slackYMm);
    const box = createBox(center, direction, 2 * halfWidth, 2 * halfHeight);
    if (isAcceptable(box) && isPointInPolygon(center, room.corners)) return box;
  }
  return null;
}

function runAttempt(
  { mmPerPt }: DrawingContext,
  room: Room,
  obstacles: Obstacles,
  { variants, fontSizesPt, reservedBoxes, maxCost }: Attempt,
): PlacedRoomLabel | null {
  const { center, orientations } = getLabelAnchor(room);
  const isAcceptable = (box: OrientedBox): boolean =>
    !overlapsAnyBox(box, reservedBoxes) &&
    getSwingCost(box, obstacles) <= maxCost &&
    !isBlocked(box, obstacles);

  for (const orientation of orientations) {
    for (const fontSizePt of fontSizesPt) {
      for (const variant of variants) {
        const widthMm = variant.widthEm * fontSizePt * mmPerPt;
        const heightMm = variant.heightEm * fontSizePt * mmPerPt;
        if (widthMm > orientation.maxWidthMm || heightMm > orientation.maxHeightMm) continue;
        const centeredBox = createBox(center, orientation.direction, widthMm, heightMm);
        const box = findPosition(room, centeredBox, orientation, isAcceptable);
        if (box) return { room, variant, fontSizePt, box };
      }
    }
  }
  return null;
}

/**
 * Fits the name and area inside the closed room: wrapped, reduced or rotated where necessary, and
 * clear of reservedBoxes if possible. Failing that it drops the area, and then shortens the name.
 */
export function placeRoomLabel(
  context: DrawingContext,
  room: Room,
  obstacles: Obstacles,
  reservedBoxes: OrientedBox[],
): PlacedRoomLabel | null {
  const { plan, style, mmPerPt, measureText } = context;
  const { withArea, nameOnly } = getLabelVariants(room, plan.project.units, measureText);
  const allSizesPt = style.roomNameFontSizesPt;
  const reducedSizesPt = allSizesPt.slice(1);
  const minSizePt = allSizesPt[allSizesPt.length - 1];
  const place = (
    variants: LabelVariant[],
    fontSizesPt: number[],
    maxCost: number,
    boxes: OrientedBox[] = [],
  ): PlacedRoomLabel | null =>
    runAttempt(context, room, obstacles, { variants, fontSizesPt, maxCost, reservedBoxes: boxes });
  const truncateName = (): LabelVariant[] => {
    const spansMm = getLabelAnchor(room).orientations.map(({ maxWidthMm }) => maxWidthMm);
    const maxWidthEm = (TRUNCATED_SPAN_RATIO * Math.max(...spansMm)) / (minSizePt * mmPerPt);
    return getTruncatedVariants(room, maxWidthEm, measureText);
  };

  return (
    place(withArea, allSizesPt, COSTS.insideSwing, reservedBoxes) ??
    place(withArea, reducedSizesPt, COSTS.insideSwing) ??
    place(withArea, [minSizePt], COSTS.crossesDoor) ??
    place(nameOnly, [minSizePt], COSTS.crossesDoor) ??
    place(truncateName(), [minSizePt], COSTS.crossesDoor)
  );
}
