import { getBoxPoint } from '@/domain/geometry/orientedBox';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/noteCategories';
import { getLegibleColor } from '../colors';
import type { DrawingContext } from '../drawing';
import type { Primitive } from '../primitives';
import { createBoxContour, createBoxText, LINE_HEIGHT_EM } from '../shapes';
import { drawNoteMarker } from './drawNoteMarker';
import { FIRST_LINE_EM, TEXT_INDENT_EM, type PlacedNote } from './layoutNotes';

export function drawNote(context: DrawingContext, { note, box, lines }: PlacedNote): Primitive[] {
  if (lines.length === 0) return drawNoteMarker(note, note.position, context);

  const { style, mmPerPt } = context;
  const emMm = style.noteFontSizePt * mmPerPt;
  const isDone = note.status === 'done';
  const firstLineY = FIRST_LINE_EM * emMm - box.halfHeight;
  const markerCenter = getBoxPoint(box, FIRST_LINE_EM * emMm - box.halfWidth, firstLineY);
  const frame: Primitive = {
    kind: 'path',
    layer: 'notes',
    contours: [createBoxContour(box)],
    fillColor: style.noteBackgroundColor,
    stroke: {
      color: getLegibleColor(NOTE_CATEGORY_STYLES[note.category].color, style.noteBackgroundColor),
      widthPt: style.mediumLineWidthPt,
      isDashed: isDone,
    },
  };
  const texts = lines.map((text, lineIndex) => {
    const offset = {
      x: TEXT_INDENT_EM * emMm - box.halfWidth,
      y: firstLineY + lineIndex * LINE_HEIGHT_EM * emMm,
    };
    return createBoxText(box, offset, mmPerPt, {
      layer: 'notes',
      text,
      anchor: 'start',
      fontSizePt: style.noteFontSizePt,
      isBold: false,
      color: isDone ? style.secondaryTextColor : style.textColor,
    });
  });
  return [
    frame,
    ...drawNoteMarker(note, markerCenter, context),
    ...texts.filter(({ text }) => text !== ''),
  ];
}
