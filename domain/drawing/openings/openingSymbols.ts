import { createBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { getOpeningConnections } from '@/domain/plan/adjacency/openingConnections';
import { getEdgePoint, getRoomGeometry, hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import { getGapMm, getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import type { Opening, Plan, Room } from '@/domain/plan/schema';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { Contour } from '../primitives';
import { createBoxContour, createPolyline } from '../shapes';
import { getDoorLeaves, isSlidingDoor, type DoorLeaf } from './doorLeaves';

const MIN_GAP_DEPTH_MM = 50;
/** A shared wall that overlaps an opening by less than this does not affect it. */
const JAMB_TOLERANCE_MM = 1;

/** The geometry of a door or window, which does not depend on the scale or the style. */
export interface OpeningSymbol {
  opening: Opening;
  /** The part of the wall that the opening removes. */
  gap: OrientedBox;
  gapContour: Contour;
  /** False in an outline that has no wall, where the gap alone would be invisible. */
  isInWall: boolean;
  /** The glass of a window or the panels of a sliding door. */
  panels: Contour[];
  leaves: DoorLeaf[];
}

/** Returns the greatest thickness of the wall across the width of opening. */
function getThicknessAtOpeningMm(plan: Plan, room: Room, opening: Opening): number {
  const { exteriorWallThicknessMm } = plan.project;
  const edge = getRoomGeometry(room).edges[opening.edgeIndex];
  let thicknessMm = 0;
  let sharedWidthMm = 0;
  for (const wall of getSharedWalls(plan, room)) {
    if (wall.edgeIndex !== opening.edgeIndex) continue;
    const startMm = Math.max(wall.startMm, opening.positionMm);
    const endMm = Math.min(wall.endMm, opening.positionMm + opening.widthMm);
    if (endMm - startMm < JAMB_TOLERANCE_MM || !hasWalls(wall.neighbor)) continue;

    const facingEdge = getRoomGeometry(wall.neighbor).edges[wall.neighborEdgeIndex];
    thicknessMm = Math.max(
      thicknessMm,
      getGapMm(edge, startMm, facingEdge),
      getGapMm(edge, endMm, facingEdge),
    );
    sharedWidthMm += endMm - startMm;
  }
  const isExterior = hasWalls(room) && sharedWidthMm < opening.widthMm / 2;
  return isExterior ? Math.max(thicknessMm, exteriorWallThicknessMm) : thicknessMm;
}

/** innerFaceMm and outerFaceMm are the outward distances from the edge to the faces of the wall. */
const createSymbol = memoizeByIdentity(
  (opening: Opening, room: Room, innerFaceMm: number, outerFaceMm: number): OpeningSymbol => {
    const { kind, positionMm, widthMm } = opening;
    const edge = getRoomGeometry(room).edges[opening.edgeIndex];
    const middleMm = (innerFaceMm + outerFaceMm) / 2;
    const depthMm = Math.max(outerFaceMm - innerFaceMm, MIN_GAP_DEPTH_MM);
    const center = getEdgePoint(edge, positionMm + widthMm / 2, middleMm);
    const gap = createBox(center, edge.direction, widthMm, depthMm);
    const createPanel = (startRatio: number, endRatio: number, depthRatio: number): Contour =>
      createPolyline(
        getEdgePoint(edge, positionMm + widthMm * startRatio, middleMm + depthMm * depthRatio),
        getEdgePoint(edge, positionMm + widthMm * endRatio, middleMm + depthMm * depthRatio),
      );

    const panels = kind === 'window' ? [createPanel(0, 1, 0)] : [];
    if (isSlidingDoor(opening)) panels.push(createPanel(0, 0.55, -0.2), createPanel(0.45, 1, 0.2));
    const leaves = getDoorLeaves(opening, edge, opening.opensOutward ? outerFaceMm : innerFaceMm);
    const isInWall = outerFaceMm - innerFaceMm >= MIN_GAP_DEPTH_MM;
    return { opening, gap, gapContour: createBoxContour(gap), isInWall, panels, leaves };
  },
);

function createRoomSymbols(plan: Plan, room: Room): OpeningSymbol[] {
  return getOpeningConnections(plan, room)
    .filter(({ isDuplicate }) => !isDuplicate)
    .map(({ opening, sharedWall }) => {
      const outerFaceMm = getThicknessAtOpeningMm(plan, room, opening);
      // An outdoor area has no wall of its own; its opening cuts the neighbor's exterior wall.
      const cutsNeighborWall = !hasWalls(room) && sharedWall && hasWalls(sharedWall.neighbor);
      const innerFaceMm = cutsNeighborWall ? outerFaceMm - plan.project.exteriorWallThicknessMm : 0;
      return createSymbol(opening, room, innerFaceMm, outerFaceMm);
    });
}

const getSymbolLookup = memoizeByIdentity((plan: Plan) =>
  memoizeByIdentity((room: Room) => createRoomSymbols(plan, room)),
);

/** Returns a symbol for each opening of room that is not a duplicate of a neighbor's. */
export function getOpeningSymbols(plan: Plan, room: Room): OpeningSymbol[] {
  return getSymbolLookup(plan)(room);
}
