import { doBoundsOverlap, getPointBounds, type Bounds } from '@/domain/geometry/bounds';
import { createBox, getBoxPoint, type OrientedBox } from '@/domain/geometry/orientedBox';
import { compareMagnitudes, type Point } from '@/domain/geometry/point';
import { createSpatialSearch } from '@/domain/geometry/spatialIndex';
import type { DrawingContext } from '../drawing';
import { layoutMarker, type PlacedNote } from './layoutNotes';

const MAX_SHIFT = 2.2;
/** Displacements of a note in multiples of its own size, shortest first. */
const SHIFTS: Point[] = [0, 0.55, -0.55, 1.1, -1.1, 1.65, -1.65]
  .flatMap((x) =>
    [0, 0.55, -0.55, 1.1, -1.1, 1.65, -1.65, MAX_SHIFT, -MAX_SHIFT].map((y) => ({ x, y })),
  )
  .sort(compareMagnitudes);

/** Until the user zooms in, a covered box becomes a marker, and a covered marker is omitted. */
function collapseCoveredNotes(context: DrawingContext, notes: PlacedNote[]): PlacedNote[] {
  const searchIndexes = createSpatialSearch([...notes.keys()], (index) => notes[index].box);
  const shownNotes: (PlacedNote | null)[] = notes.map(() => null);
  const isCovered = (bounds: Bounds): boolean =>
    searchIndexes(bounds).some((index) => {
      const shownNote = shownNotes[index];
      return shownNote !== null && doBoundsOverlap(shownNote.box, bounds);
    });
  for (let index = notes.length - 1; index >= 0; index--) {
    const { note, box } = notes[index];
    if (isCovered(getPointBounds(note.position))) continue;
    shownNotes[index] = isCovered(box) ? layoutMarker(context, note) : notes[index];
  }
  return shownNotes.filter((shownNote) => shownNote !== null);
}

function shiftBox(box: OrientedBox, shift: Point): OrientedBox {
  const widthMm = 2 * box.halfWidth;
  const heightMm = 2 * box.halfHeight;
  const center = getBoxPoint(box, shift.x * widthMm, shift.y * heightMm);
  return createBox(center, box.direction, widthMm, heightMm);
}

/** Contains the box at each of SHIFTS. */
function getShiftBounds({ box }: PlacedNote): Bounds {
  const factor = 2 * (1 + 2 * MAX_SHIFT);
  return createBox(box.center, box.direction, factor * box.halfWidth, factor * box.halfHeight);
}

/** Moves each note that overlaps another to a free position nearby: boxes first, then markers. */
function displaceCoveredNotes(notes: PlacedNote[]): PlacedNote[] {
  const placedNotes = notes.map((note) => ({ ...note }));
  const searchNotes = createSpatialSearch(placedNotes, getShiftBounds);
  const markers = placedNotes.filter(({ lines }) => lines.length === 0);
  const boxes = placedNotes.filter(({ lines }) => lines.length > 0);
  for (const placed of [...markers, ...boxes].reverse()) {
    const others = searchNotes(getShiftBounds(placed)).filter((other) => other !== placed);
    const freeShift = SHIFTS.find((shift) => {
      const box = shiftBox(placed.box, shift);
      return !others.some((other) => doBoundsOverlap(box, other.box));
    });
    if (freeShift) placed.box = shiftBox(placed.box, freeShift);
  }
  return placedNotes;
}

/** Keeps notes from hiding each other's text. Later notes have priority on a screen. */
export function separateNotes(context: DrawingContext, notes: PlacedNote[]): PlacedNote[] {
  return context.style.medium === 'screen'
    ? collapseCoveredNotes(context, notes)
    : displaceCoveredNotes(notes);
}
