import type { Primitive, Stroke } from '@/domain/drawing/primitives';
import { expandBounds, getBoundsCenter, type Bounds } from '@/domain/geometry/bounds';
import { offsetPoint, subtractPoints, type Point } from '@/domain/geometry/point';
import type { PageFrame, Sheet } from './pageFrame';
import { drawLine, TEXT_STYLES } from './pagePrimitives';
import { getSize } from './planSize';
import { createPrimitiveSearch } from './primitiveSearch';
import { findOccupiedTiles, formatTileName, TILE_OVERLAP_PT } from './tileGrid';
import { transformPrimitives } from './transformPrimitives';

const MATCH_LINE_STROKE: Stroke = { color: '#1D4ED8', widthPt: 0.75, isDashed: true };

/** baselineOffsetPt centers the label in the padding between the content and the border. */
const SIDES = [
  { direction: { x: 0, y: -1 }, angleRad: 0, baselineOffsetPt: 3.5 },
  { direction: { x: -1, y: 0 }, angleRad: -Math.PI / 2, baselineOffsetPt: 3.5 },
  { direction: { x: 1, y: 0 }, angleRad: -Math.PI / 2, baselineOffsetPt: 8.5 },
  { direction: { x: 0, y: 1 }, angleRad: 0, baselineOffsetPt: 8.5 },
];

function drawMatchLine(
  { direction, angleRad, baselineOffsetPt }: (typeof SIDES)[number],
  neighborName: string,
  contentBounds: Bounds,
): Primitive[] {
  const { widthPt, heightPt } = getSize(contentBounds);
  const [depthPt, lengthPt] = direction.x === 0 ? [heightPt, widthPt] : [widthPt, heightPt];
  const edgeCenter = offsetPoint(getBoundsCenter(contentBounds), direction, depthPt / 2);
  const lineCenter = offsetPoint(edgeCenter, direction, -TILE_OVERLAP_PT);
  const tangent: Point = { x: direction.y, y: direction.x };
  return [
    drawLine(
      offsetPoint(lineCenter, tangent, -lengthPt / 2),
      offsetPoint(lineCenter, tangent, lengthPt / 2),
      MATCH_LINE_STROKE,
    ),
    {
      ...TEXT_STYLES.caption,
      kind: 'text',
      layer: 'page',
      text: `Match line: continues on part ${neighborName}`,
      position: offsetPoint(edgeCenter, direction, baselineOffsetPt),
      anchor: 'middle',
      angleRad,
      color: MATCH_LINE_STROKE.color,
    },
  ];
}

/** Splits a drawing over several sheets. primitives and bounds are in points, at any origin. */
export function layoutTileSheets(
  primitives: Primitive[],
  bounds: Bounds,
  { contentBounds, measureText }: PageFrame,
): Sheet[] {
  const tileSize = getSize(expandBounds(contentBounds, -TILE_OVERLAP_PT));
  const tiles = findOccupiedTiles(primitives, bounds, tileSize);
  const tileNames = new Set(tiles.map((tile) => formatTileName(tile.columnIndex, tile.rowIndex)));
  const findPrimitives = createPrimitiveSearch(primitives, measureText);

  return tiles.map((tile) => {
    const { columnIndex, rowIndex } = tile;
    const translation = subtractPoints(
      getBoundsCenter(contentBounds),
      getBoundsCenter(tile.bounds),
    );
    const visiblePrimitives = findPrimitives(expandBounds(tile.bounds, TILE_OVERLAP_PT));
    return {
      title: `Floor plan, part ${formatTileName(columnIndex, rowIndex)}`,
      viewport: {
        bounds: contentBounds,
        primitives: transformPrimitives(visiblePrimitives, translation),
      },
      primitives: SIDES.flatMap((side) => {
        const name = formatTileName(columnIndex + side.direction.x, rowIndex + side.direction.y);
        return tileNames.has(name) ? drawMatchLine(side, name, contentBounds) : [];
      }),
    };
  });
}
