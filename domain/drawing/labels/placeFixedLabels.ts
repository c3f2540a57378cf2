import { doBoundsOverlap, expandBounds, type Bounds } from '@/domain/geometry/bounds';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import { createSpatialSearch } from '@/domain/geometry/spatialIndex';
import { getRoomGeometry } from '@/domain/plan/adjacency/roomGeometry';
import { findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import type { Room } from '@/domain/plan/schema';
import {
  getAutoLabels,
  getEmMm,
  getManualDimensions,
  type PlacedDimension,
} from '../dimensions/dimensionLayout';
import { placeBesideEdge } from '../dimensions/placeBesideEdge';
import { getManualLine, isTooSmallToShow, placeManualDimension } from '../dimensions/placeManual';
import type { DrawingContext } from '../drawing';
import { layoutNotes, type PlacedNote } from '../notes/layoutNotes';
import { separateNotes } from '../notes/separateNotes';
import { addDoorSwings, createObstacles, getWallBoxes, type Obstacles } from './obstacles';

/** The text of a manual dimension or of an open chain is within this distance of its line. */
const LABEL_EXTENT_EM = 4;

/** Returns a new Obstacles that holds the fixed labels and lines near bounds. */
export type ObstacleSearch = (bounds: Bounds) => Obstacles;

interface FixedLabels {
  notes: PlacedNote[];
  dimensions: PlacedDimension[];
  findObstacles: ObstacleSearch;
}

/** A note, a manual dimension or an open chain. */
interface FixedElement {
  bounds: Bounds;
  shapes: OrientedBox[];
  placeDimensions: (obstacles: Obstacles) => PlacedDimension[];
  /** Empty until the element has been placed. */
  placements: PlacedDimension[];
}

function createChainElement(context: DrawingContext, chain: Room, extentMm: number): FixedElement {
  const { plan, levelId } = context;
  const thicknessMm = plan.project.exteriorWallThicknessMm;
  const geometry = getRoomGeometry(chain);
  const bounds = expandBounds(geometry.bounds, extentMm);
  const placeDimensions = (obstacles: Obstacles): PlacedDimension[] => {
    const rooms = findRoomsInBounds(plan, levelId, expandBounds(bounds, thicknessMm));
    for (const room of rooms) obstacles.shapes.push(...getWallBoxes(room, thicknessMm));
    addDoorSwings(obstacles, plan, rooms, bounds);
    return getAutoLabels(context, chain)
      .map((label) => placeBesideEdge(context, chain, label, obstacles))
      .filter((placement) => placement !== null);
  };
  return { bounds, shapes: geometry.edgeBoxes, placeDimensions, placements: [] };
}

/**
 * Places what the user has positioned within bounds: notes, manual dimensions, and the dimensions
 * of open chains. The labels of closed rooms then avoid these.
 */
export function placeFixedLabels(context: DrawingContext, bounds: Bounds): FixedLabels {
  const { plan, levelId, content } = context;
  const extentMm = LABEL_EXTENT_EM * getEmMm(context);
  const searchBounds = expandBounds(bounds, extentMm);
  const notes = separateNotes(context, layoutNotes(context, searchBounds));
  const manualElements = (content.dimensions ? getManualDimensions(plan) : [])
    .filter((dimension) => dimension.levelId === levelId)
    .map((dimension) => getManualLine(dimension))
    .filter((line) => doBoundsOverlap(line.band, searchBounds) && !isTooSmallToShow(context, line))
    .map((line): FixedElement => ({
      bounds: expandBounds(line.lineBox, extentMm),
      shapes: [line.lineBox],
      placeDimensions: (obstacles) => [placeManualDimension(context, line, obstacles)],
      placements: [],
    }));
  const chainElements = findRoomsInBounds(plan, levelId, searchBounds)
    .filter((room) => !room.closed)
    .map((chain) => createChainElement(context, chain, extentMm));
  const elements = [...manualElements, ...chainElements];

  const searchNotes = createSpatialSearch(notes, ({ box }) => box);
  const searchElements = createSpatialSearch(elements, (element) => element.bounds);
  const findObstacles: ObstacleSearch = (obstacleBounds) => {
    const obstacles = createObstacles();
    for (const { box } of searchNotes(obstacleBounds)) obstacles.shapes.push(box);
    for (const { shapes, placements } of searchElements(obstacleBounds)) {
      obstacles.shapes.push(...shapes, ...placements.map(({ lineBox }) => lineBox));
      obstacles.labels.push(...placements.map(({ labelBox }) => labelBox));
    }
    return obstacles;
  };

  for (const element of elements) {
    element.placements = element.placeDimensions(findObstacles(element.bounds));
  }
  return { notes, dimensions: elements.flatMap(({ placements }) => placements), findObstacles };
}
