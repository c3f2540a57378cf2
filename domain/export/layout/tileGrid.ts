import type { ArcPrimitive, Contour, Primitive } from '@/domain/drawing/primitives';
import { getArcPoint } from '@/domain/drawing/shapes';
import { getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { getEdges } from '@/domain/geometry/polygon';
import { clampValue } from '@/domain/geometry/scalar';
import { getPointAlong, getSegmentLength, type Segment } from '@/domain/geometry/segment';
import { getSize, type Size } from './planSize';

/** How far each page repeats its neighbors, so that a label on a match line stays readable. */
export const TILE_OVERLAP_PT = 24;
const LETTER_COUNT = 26;

export interface Tile {
  columnIndex: number;
  rowIndex: number;
  /** Neighboring tiles share an edge, which is their match line. */
  bounds: Bounds;
}

function formatRowLetters(rowIndex: number): string {
  const prefix =
    rowIndex < LETTER_COUNT ? '' : formatRowLetters(Math.floor(rowIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (rowIndex % LETTER_COUNT));
}

/** Rows are lettered and columns are numbered, so `A2` is to the right of `A1`. */
export function formatTileName(columnIndex: number, rowIndex: number): string {
  return `${formatRowLetters(rowIndex)}${columnIndex + 1}`;
}

/** What lies between two samples is within the overlap of the tiles that hold those samples. */
function sampleSegment(segment: Segment): Point[] {
  const sampleCount = Math.ceil(getSegmentLength(segment) / TILE_OVERLAP_PT);
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    getPointAlong(segment, index * TILE_OVERLAP_PT),
  );
  return [...samples, segment.end];
}

function sampleArc(arc: ArcPrimitive): Point[] {
  const { radius, startAngleRad, sweepRad } = arc;

  const stepCount = Math.ceil((radius * sweepRad) / TILE_OVERLAP_PT);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getArcPoint(arc, startAngleRad + (sweepRad * index) / stepCount),
  );
}

/** Centers a grid on bounds, and returns in reading order the tiles that hold a line or a label. */
export function findOccupiedTiles(primitives: Primitive[], bounds: Bounds, tileSize: Size): Tile[] {
  const { widthPt, heightPt } = tileSize;
  const columnCount = Math.ceil(getSize(bounds).widthPt / widthPt) || 1;
  const rowCount = Math.ceil(getSize(bounds).heightPt / heightPt) || 1;
  const center = getBoundsCenter(bounds);
  const leftPt = center.x - (columnCount * widthPt) / 2;
  const topPt = center.y - (rowCount * heightPt) / 2;

  function getTileIndex({ x, y }: Point): number {
    const columnIndex = clampValue(Math.floor((x - leftPt) / widthPt), 0, columnCount - 1);
    const rowIndex = clampValue(Math.floor((y - topPt) / heightPt), 0, rowCount - 1);
    return rowIndex * columnCount + columnIndex;
  }

  /** Most contours lie within one tile, and need only one sample. */
  function sampleContour({ points, isClosed }: Contour): Point[] {
    const tileIndex = getTileIndex(points[0]);
    if (points.every((point) => getTileIndex(point) === tileIndex)) return [points[0]];
    return getEdges(points, isClosed).flatMap(sampleSegment);
  }

  function samplePrimitive(primitive: Primitive): Point[] {
    if (primitive.kind === 'text') return [primitive.position];
    if (primitive.kind === 'arc') return sampleArc(primitive);
    return primitive.contours.flatMap(sampleContour);
  }

  const tileIndexes = new Set(primitives.flatMap(samplePrimitive).map(getTileIndex));
  return [...tileIndexes]
    .sort((a, b) => a - b)
    .map((tileIndex) => {
      const columnIndex = tileIndex % columnCount;
      const rowIndex = Math.floor(tileIndex / columnCount);
      const minX = leftPt + columnIndex * widthPt;
      const minY = topPt + rowIndex * heightPt;
      const tileBounds = { minX, minY, maxX: minX + widthPt, maxY: minY + heightPt };
      return { columnIndex, rowIndex, bounds: tileBounds };
    });
}
