import { createBox } from '@/domain/geometry/orientedBox';
import { X_AXIS, ZERO_VECTOR, type Point } from '@/domain/geometry/point';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/notes/noteLabels';
import type { Note } from '@/domain/plan/schema';
import { getLegibleColor } from '../colors';
import type { DrawingOptions } from '../drawing';
import type { Primitive } from '../primitives';
import { createBoxText, createCircle, createPolyline } from '../shapes';

/** Relative to the style's noteFontSizePt. */
export const MARKER_RADIUS_EM = 0.9;
const OPEN_NUMBER_COLOR = '#FFFFFF';
/** The font size of a number of one, two, three, and four or more digits. */
const NUMBER_SIZES_EM = [1, 0.95, 0.75, 0.58];
/** The badge of a done note and its check mark, in marker radii. */
const BADGE_OFFSET = { x: 0.85, y: -0.85 };
const BADGE_RADIUS = 0.5;
const CHECK_MARK = [
  { x: -0.25, y: 0 },
  { x: -0.07, y: 0.18 },
  { x: 0.25, y: -0.17 },
];
/** The distance from the center of a marker to the far side of its badge. */
export const MARKER_EXTENT_EM = MARKER_RADIUS_EM * (BADGE_OFFSET.x + BADGE_RADIUS);

/** Draws the note's number in a disc: solid while open, hollow with a check mark when done. */
export function drawNoteMarker(
  note: Note,
  center: Point,
  { style, mmPerPt }: Pick<DrawingOptions, 'style' | 'mmPerPt'>,
): Primitive[] {
  const { noteFontSizePt, noteBackgroundColor, mediumLineWidthPt, thickLineWidthPt } = style;
  const radiusMm = MARKER_RADIUS_EM * noteFontSizePt * mmPerPt;
  const categoryColor = NOTE_CATEGORY_STYLES[note.category].color;
  const text = String(note.noteNumber);
  const sizeEm = NUMBER_SIZES_EM[Math.min(text.length, NUMBER_SIZES_EM.length) - 1];
  const createNumber = (color: string): Primitive =>
    createBoxText(createBox(center, X_AXIS, 0, 0), ZERO_VECTOR, mmPerPt, {
      layer: 'notes',
      key: note.id,
      text,
      anchor: 'middle',
      fontSizePt: noteFontSizePt * sizeEm,
      isBold: true,
      color,
    });

  if (note.status === 'open') {
    const stroke = { color: OPEN_NUMBER_COLOR, widthPt: thickLineWidthPt };
    return [
      createCircle('notes', center, radiusMm, { fillColor: categoryColor, stroke }),
      createNumber(OPEN_NUMBER_COLOR),
    ];
  }

  const color = getLegibleColor(categoryColor, noteBackgroundColor);
  const stroke = { color, widthPt: mediumLineWidthPt };
  const getBadgePoint = ({ x, y }: Point): Point => ({
    x: center.x + (BADGE_OFFSET.x + x) * radiusMm,
    y: center.y + (BADGE_OFFSET.y + y) * radiusMm,
  });
  return [
    createCircle('notes', center, radiusMm, { fillColor: noteBackgroundColor, stroke }),
    createCircle('notes', getBadgePoint(ZERO_VECTOR), BADGE_RADIUS * radiusMm, {
      fillColor: color,
    }),
    {
      kind: 'path',
      layer: 'notes',
      contours: [createPolyline(...CHECK_MARK.map(getBadgePoint))],
      stroke: { color: noteBackgroundColor, widthPt: (mediumLineWidthPt + thickLineWidthPt) / 2 },
    },
    createNumber(color),
  ];
}
