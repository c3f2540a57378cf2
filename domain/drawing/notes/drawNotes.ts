import { getBoxPoint, getDistanceToBox } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/point';
import { clampValue } from '@/domain/geometry/scalar';
import { getPointAlong } from '@/domain/geometry/segment';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/notes/noteLabels';
import { getLegibleColor } from '../colors';
import type { DrawingContext } from '../drawing';
import type { Primitive } from '../primitives';
import {
  createBoxContour,
  createBoxText,
  createCircle,
  createPolyline,
  LINE_HEIGHT_EM,
} from '../shapes';
import { drawNoteMarker, MARKER_RADIUS_EM } from './drawNoteMarker';
import { FIRST_LINE_EM, TEXT_INDENT_EM, type PlacedNote } from './layoutNotes';

const LEADER_DOT_RADIUS_PT = 1.5;

function drawNote(context: DrawingContext, { note, box, lines }: PlacedNote): Primitive[] {
  if (lines.length === 0) return drawNoteMarker(note, box.center, context);

  const { style, mmPerPt } = context;
  const emMm = style.noteFontSizePt * mmPerPt;
  const isDone = note.status === 'done';
  const firstLineYMm = FIRST_LINE_EM * emMm - box.halfHeight;
  const markerCenter = getBoxPoint(box, FIRST_LINE_EM * emMm - box.halfWidth, firstLineYMm);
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
      y: firstLineYMm + lineIndex * LINE_HEIGHT_EM * emMm,
    };
    return createBoxText(box, offset, mmPerPt, {
      layer: 'notes',
      key: `${note.id} ${lineIndex}`,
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

/** Returns the point of the note's frame or disc that is nearest to its position. */
function getLeaderEnd({ style, mmPerPt }: DrawingContext, { note, box, lines }: PlacedNote): Point {
  if (lines.length === 0) {
    const radiusMm = MARKER_RADIUS_EM * style.noteFontSizePt * mmPerPt;
    return getPointAlong({ start: box.center, end: note.position }, radiusMm);
  }
  const { x, y } = note.position;
  return { x: clampValue(x, box.minX, box.maxX), y: clampValue(y, box.minY, box.maxY) };
}

/** Connects a box or marker that separateNotes has displaced to the position of its note. */
function drawLeader(context: DrawingContext, placedNote: PlacedNote): Primitive[] {
  const { style, mmPerPt } = context;
  const { note, box } = placedNote;
  if (getDistanceToBox(box, note.position) === 0) return [];
  const { color } = NOTE_CATEGORY_STYLES[note.category];
  const contours = [createPolyline(note.position, getLeaderEnd(context, placedNote))];
  return [
    { kind: 'path', layer: 'notes', contours, stroke: { color, widthPt: style.mediumLineWidthPt } },
    createCircle('notes', note.position, LEADER_DOT_RADIUS_PT * mmPerPt, { fillColor: color }),
  ];
}

export function drawNotes(context: DrawingContext, notes: PlacedNote[]): Primitive[] {
  return [
    ...notes.flatMap((note) => drawLeader(context, note)),
    ...notes.flatMap((note) => drawNote(context, note)),
  ];
}
