import { expandBounds } from '@/domain/geometry/bounds';
import { expandBox, overlapsAnyBox, type OrientedBox } from '@/domain/geometry/orientedBox';
import { isPointInPolygon } from '@/domain/geometry/polygon';
import {
  createBandBox,
  getRoomGeometry,
  hasFloor,
  hasWalls,
} from '@/domain/plan/adjacency/roomGeometry';
import { findRoomsInBounds } from '@/domain/plan/adjacency/roomIndex';
import { getSharedWalls } from '@/domain/plan/adjacency/sharedWalls';
import type { Room } from '@/domain/plan/schema';
import { memoizeByIdentity } from '@/domain/utils/memoizeByIdentity';
import type { DrawingContext } from '../drawing';
import { addDoorSwings, getLabelCost, LABEL_COSTS } from '../labels/obstacles';
import type { ObstacleSearch } from '../labels/placeFixedLabels';
import { LINE_HEIGHT_EM } from '../shapes';
import {
  createLabelBox,
  getAutoLabels,
  getEmMm,
  type DimensionLabel,
  type PlacedDimension,
} from './dimensionLayout';
import { LABEL_SHIFTS } from './placeBesideEdge';

/** The gap between a wall and its extension lines. */
const EXTENSION_GAP_EM = 0.35;

interface Candidate {
  placement: PlacedDimension;
  /** The band that contains the extension lines, the line and the text. */
  band: OrientedBox;
}

/** Returns the depth of the band of one outside dimension. */
function getBandDepthMm(context: DrawingContext): number {
  return context.style.dimensionGapPt * context.mmPerPt + LINE_HEIGHT_EM * getEmMm(context);
}

/** The overall dimensions of a building outline go beyond those of the rooms inside it. */
function getSecondRowStartMm(context: DrawingContext): number {
  const gapMm = EXTENSION_GAP_EM * getEmMm(context);
  return context.plan.project.exteriorWallThicknessMm + getBandDepthMm(context) + gapMm;
}

/** Returns the greatest distance from a room at which one of its dimensions is drawn. */
export function getOutsideExtentMm(context: DrawingContext): number {
  return getSecondRowStartMm(context) + getBandDepthMm(context);
}

function isClearOfRooms({ plan }: DrawingContext, box: OrientedBox, rooms: Room[]): boolean {
  const boxWithWall = expandBox(box, plan.project.exteriorWallThicknessMm);
  return rooms.every(
    (room) =>
      !overlapsAnyBox(hasWalls(room) ? boxWithWall : box, getRoomGeometry(room).edgeBoxes) &&
      !(hasFloor(room) && isPointInPolygon(box.center, room.corners)),
  );
}

function createCandidate(
  context: DrawingContext,
  room: Room,
  label: DimensionLabel,
  findObstacles: ObstacleSearch,
): Candidate | null {
  const { plan, style, mmPerPt } = context;
  const { exteriorWallThicknessMm } = plan.project;
  const emMm = getEmMm(context);
  const faceMm = hasWalls(room) ? exteriorWallThicknessMm : 0;
  const bandStartMm = room.kind === 'buildingOutline' ? getSecondRowStartMm(context) : faceMm;
  const lineOffsetMm = bandStartMm + style.dimensionGapPt * mmPerPt;
  const bandEndMm = label.textSide > 0 ? bandStartMm + getBandDepthMm(context) : lineOffsetMm;
  const band = createBandBox(label.edge, bandStartMm, bandEndMm);
  const lineBox = createBandBox(label.edge, lineOffsetMm, lineOffsetMm);

  const rooms = findRoomsInBounds(plan, room.levelId, expandBounds(band, exteriorWallThicknessMm));
  if (!isClearOfRooms(context, lineBox, rooms)) return null;
  const hasRoomInBand = rooms.some(
    (other) =>
      hasFloor(other) && overlapsAnyBox(expandBox(band, -1), getRoomGeometry(other).edgeBoxes),
  );
  if (hasRoomInBand) return null;
  const obstacles = findObstacles(band);
  if (overlapsAnyBox(lineBox, obstacles.labels)) return null;
  addDoorSwings(obstacles, plan, [room], band);

  for (const shift of LABEL_SHIFTS) {
    const labelBox = createLabelBox(label, emMm, lineOffsetMm, shift);
    if (getLabelCost(labelBox, obstacles) !== LABEL_COSTS.clear) continue;
    if (!isClearOfRooms(context, labelBox, rooms)) continue;
    const placement = {
      label,
      lineOffsetMm,
      extensionOffsetMm: faceMm + EXTENSION_GAP_EM * emMm,
      lineBox,
      labelBox,
      backdropRoom: null,
      needsMask: false,
    };
    return { placement, band };
  }
  return null;
}

/** True when the two candidates collide and other has priority, by length and then by id. */
function isDisplacedBy(candidate: Candidate, other: Candidate): boolean {
  const { label, labelBox } = candidate.placement;
  const otherLabel = other.placement.label;
  const excessMm = otherLabel.edge.lengthMm - label.edge.lengthMm;
  const hasPriority = excessMm === 0 ? otherLabel.dimension.id < label.dimension.id : excessMm > 0;
  return (
    hasPriority &&
    (overlapsAnyBox(labelBox, [other.band]) ||
      overlapsAnyBox(other.placement.labelBox, [candidate.band]))
  );
}

/**
 * Returns a function that places those auto dimensions of a closed room that are free to go outside
 * the building. Its result depends only on nearby rooms, and not on the order of the calls.
 */
export function createOutsidePlacer(
  context: DrawingContext,
  findObstacles: ObstacleSearch,
): (room: Room) => PlacedDimension[] {
  const { plan, levelId } = context;
  const extentMm = getOutsideExtentMm(context);

  const getCandidates = memoizeByIdentity((room: Room): Candidate[] => {
    const sharedWalls = getSharedWalls(plan, room);
    return getAutoLabels(context, room)
      .filter(
        ({ dimension }) => !sharedWalls.some((wall) => wall.edgeIndex === dimension.edgeIndex),
      )
      .map((label) => createCandidate(context, room, label, findObstacles))
      .filter((candidate) => candidate !== null);
  });
  const isDisplaced = (candidate: Candidate): boolean =>
    findRoomsInBounds(plan, levelId, expandBounds(candidate.band, extentMm)).some(
      (room) => room.closed && getCandidates(room).some((other) => isDisplacedBy(candidate, other)),
    );

  return (room) =>
    getCandidates(room)
      .filter((candidate) => !isDisplaced(candidate))
      .map(({ placement }) => placement);
}
