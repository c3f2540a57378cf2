import {
  createBox,
  getBoxPoint,
  overlapsAnyBox,
  type OrientedBox,
} from '@/domain/geometry/orientedBox';
import { compareMagnitudes, type Point } from '@/domain/geometry/point';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import type { Room } from '@/domain/plan/schema';
import type { DrawingContext } from '../drawing';
import { isBlocked, type Obstacles } from '../labels/obstacles';
import { getLabelAnchor, type LabelOrientation } from './labelAnchor';
import { getLabelVariants, getTruncatedVariants, type LabelVariant } from './labelVariants';

/** Displacements from the anchor, as fractions of the space around the label, nearest first. */
const SHIFTS: Point[] = [0, -0.45, 0.45, -0.9, 0.9]
  .flatMap((y) => [0, -0.7, 0.7].map((x) => ({ x, y })))
  .sort(compareMagnitudes);
/** With less space than this on each side, shifting the label is skipped. */
const MIN_SLACK_PT = 4;
/** A truncated name uses this fraction of the longest span, which allows for oblique walls. */
const TRUNCATED_SPAN_RATIO = 0.9;

export interface PlacedRoomLabel {
  room: Room;
  variant: LabelVariant;
  fontSizePt: number;
  box: OrientedBox;
}

interface LabelSearch {
  room: Room;
  mmPerPt: number;
  isAcceptable: (box: OrientedBox) => boolean;
}

function placeVariant(
  { room, mmPerPt, isAcceptable }: LabelSearch,
  { direction, maxWidthMm, maxHeightMm }: LabelOrientation,
  variant: LabelVariant,
  fontSizePt: number,
): PlacedRoomLabel | null {
  const widthMm = variant.widthEm * fontSizePt * mmPerPt;
  const heightMm = variant.heightEm * fontSizePt * mmPerPt;
  if (widthMm > maxWidthMm || heightMm > maxHeightMm) return null;

  const centeredBox = createBox(getLabelAnchor(room).center, direction, widthMm, heightMm);
  const slackXMm = (maxWidthMm - widthMm) / 2;
  const slackYMm = (maxHeightMm - heightMm) / 2;
  const minSlackMm = MIN_SLACK_PT * mmPerPt;
  for (const { x, y } of SHIFTS) {
    if ((x !== 0 && slackXMm < minSlackMm) || (y !== 0 && slackYMm < minSlackMm)) continue;
    const center = getBoxPoint(centeredBox, x * slackXMm, y * slackYMm);
    const box = createBox(center, direction, widthMm, heightMm);
    if (isAcceptable(box)) return { room, variant, fontSizePt, box };
  }
  return null;
}

/** Tries the sizes from the smallest up, because a search that fails is the expensive case. */
function placeLargest(
  search: LabelSearch,
  variants: LabelVariant[],
  fontSizesPt: number[],
): PlacedRoomLabel | null {
  for (const orientation of getLabelAnchor(search.room).orientations) {
    let largestLabel: PlacedRoomLabel | null = null;
    for (const fontSizePt of fontSizesPt) {
      let label: PlacedRoomLabel | null = null;
      for (const variant of variants) {
        label ??= placeVariant(search, orientation, variant, fontSizePt);
      }
      if (!label) break;
      largestLabel = label;
    }
    if (largestLabel) return largestLabel;
  }
  return null;
}

/**
 * Fits the name and area inside the closed room: wrapped, reduced or rotated where necessary, and
 * clear of reservedBoxes if possible. Otherwise it omits the area, and then shortens the name.
 */
export function placeRoomLabel(
  context: DrawingContext,
  room: Room,
  obstacles: Obstacles,
  reservedBoxes: OrientedBox[],
): PlacedRoomLabel | null {
  const { plan, style, mmPerPt, measureText } = context;
  const { withArea, nameOnly } = getLabelVariants(room, plan.project.units, measureText);
  const { roomNameFontSizesPt, compactMmPerPt } = style;
  const fontSizesPt =
    mmPerPt > compactMmPerPt ? roomNameFontSizesPt.slice(0, -1) : roomNameFontSizesPt;
  const [minSizePt] = fontSizesPt;
  const createSearch = (avoidedBoxes: OrientedBox[]): LabelSearch => ({
    room,
    mmPerPt,
    isAcceptable: (box) =>
      !overlapsAnyBox(box, avoidedBoxes) &&
      !isBlocked(box, obstacles) &&
      isPointInPolygon(box.center, room.corners),
  });
  const truncateName = (): LabelVariant[] => {
    const spansMm = getLabelAnchor(room).orientations.map(({ maxWidthMm }) => maxWidthMm);
    const maxWidthEm = (TRUNCATED_SPAN_RATIO * Math.max(...spansMm)) / (minSizePt * mmPerPt);
    return getTruncatedVariants(room, maxWidthEm, plan.project.units, measureText);
  };

  const { swingLines } = obstacles;
  const relaxedSearch = createSearch([]);
  return (
    placeLargest(createSearch([...reservedBoxes, ...swingLines]), withArea, fontSizesPt) ??
    placeLargest(createSearch(swingLines), withArea, [minSizePt]) ??
    placeLargest(relaxedSearch, withArea, [minSizePt]) ??
    placeLargest(relaxedSearch, nameOnly, [minSizePt]) ??
    placeLargest(relaxedSearch, truncateName(), [minSizePt])
  );
}
