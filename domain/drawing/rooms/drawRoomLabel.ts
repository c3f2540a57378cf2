import { getLegibleColor } from '../colors';
import type { DrawingContext } from '../drawing';
import type { TextPrimitive } from '../primitives';
import { createBoxText, LINE_HEIGHT_EM } from '../shapes';
import { getBackdropColor } from './drawRooms';
import type { PlacedRoomLabel } from './placeRoomLabel';

export function drawRoomLabel(
  context: DrawingContext,
  { room, variant, fontSizePt, box }: PlacedRoomLabel,
): TextPrimitive[] {
  const { style, mmPerPt } = context;
  const backdropColor = getBackdropColor(context, room);
  let lineTopMm = -box.halfHeight;
  return variant.lines.map(({ text, isName, sizeEm }, lineIndex) => {
    const lineHeightMm = sizeEm * fontSizePt * LINE_HEIGHT_EM * mmPerPt;
    const offset = { x: 0, y: lineTopMm + lineHeightMm / 2 };
    lineTopMm += lineHeightMm;
    return createBoxText(box, offset, mmPerPt, {
      layer: 'rooms',
      key: `${room.id} ${lineIndex}`,
      text,
      anchor: 'middle',
      fontSizePt: sizeEm * fontSizePt,
      isBold: isName,
      color: getLegibleColor(isName ? style.textColor : style.secondaryTextColor, backdropColor),
    });
  });
}
