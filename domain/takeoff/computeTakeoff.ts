import { getUnionArea, getUnionLength, type Rectangle } from '@/domain/geometry/interval';
import { sumValues } from '@/domain/geometry/scalar';
import { getRoomOverlap } from '@/domain/plan/adjacency/overlaps';
import { hasWalls } from '@/domain/plan/adjacency/roomGeometry';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import type { Level, Opening, Plan, Room, TakeoffSettings } from '@/domain/plan/schema';
import { convertQuantity } from '@/domain/units/formatQuantity';
import { groupByKey } from '@/domain/utils/groupByKey';
import { getCutoutsByRoom, type WallCutout } from './wallCutouts';

export interface Quantities {
  floorAreaMm2: number;
  perimeterMm: number;
  grossWallAreaMm2: number;
  netWallAreaMm2: number;
  skirtingLengthMm: number;
  volumeMm3: number;
  doorCount: number;
  windowCount: number;
  flooringAreaMm2: number;
  paintLitres: number;
}

interface RoomTakeoff {
  room: Room;
  ceilingHeightMm: number;
  quantities: Quantities;
}

interface LevelTakeoff {
  level: Level;
  rooms: RoomTakeoff[];
  total: Quantities;
}

export interface Takeoff {
  /** Only the levels that have a closed interior room. */
  levels: LevelTakeoff[];
  total: Quantities;
}

interface MeasuredRoom {
  room: Room;
  ceilingHeightMm: number;
  floorAreaMm2: number;
  cutouts: WallCutout[];
  wallDeductionMm2: number;
  skirtingDeductionMm: number;
}

function getCutoutRectangle(cutout: WallCutout, ceilingHeightMm: number): Rectangle {
  const { sillHeightMm, heightMm } = cutout.opening;
  return {
    horizontal: cutout,
    vertical: { startMm: sillHeightMm, endMm: Math.min(sillHeightMm + heightMm, ceilingHeightMm) },
  };
}

function interruptsSkirting({ opening }: WallCutout): boolean {
  return opening.kind === 'door' || opening.sillHeightMm === 0;
}

function measureRoom(plan: Plan, room: Room, cutouts: WallCutout[]): MeasuredRoom {
  const ceilingHeightMm = room.ceilingHeightMm ?? plan.project.ceilingHeightMm;
  let skirtingDeductionMm = 0;
  let wallDeductionMm2 = 0;
  for (const edgeCutouts of groupByKey(cutouts, (cutout) => cutout.edgeIndex).values()) {
    wallDeductionMm2 += getUnionArea(
      edgeCutouts.map((cutout) => getCutoutRectangle(cutout, ceilingHeightMm)),
    );
    skirtingDeductionMm += getUnionLength(edgeCutouts.filter(interruptsSkirting));
  }
  const floorAreaMm2 = room.areaMm2;
  return { room, ceilingHeightMm, floorAreaMm2, cutouts, wallDeductionMm2, skirtingDeductionMm };
}

function subtractOverlap(plan: Plan, measuredRoom: MeasuredRoom): MeasuredRoom {
  const overlapAreaMm2 = getRoomOverlap(plan, measuredRoom.room)?.areaMm2 ?? 0;
  return { ...measuredRoom, floorAreaMm2: measuredRoom.floorAreaMm2 - overlapAreaMm2 };
}

function countOpenings(rooms: MeasuredRoom[], kind: Opening['kind']): number {
  const cutouts = rooms
    .flatMap((room) => room.cutouts)
    .filter(({ opening }) => opening.kind === kind);
  return new Set(cutouts.map((cutout) => cutout.opening.id)).size;
}

function sumQuantities(rooms: MeasuredRoom[], settings: TakeoffSettings): Quantities {
  const sumRooms = (getValue: (room: MeasuredRoom) => number): number =>
    sumValues(rooms.map(getValue));
  const floorAreaMm2 = sumRooms((room) => room.floorAreaMm2);
  const perimeterMm = sumRooms(({ room }) => room.perimeterMm);
  const grossWallAreaMm2 = sumRooms(
    ({ room, ceilingHeightMm }) => room.perimeterMm * ceilingHeightMm,
  );
  const netWallAreaMm2 = grossWallAreaMm2 - sumRooms((room) => room.wallDeductionMm2);
  const paintedAreaM2 = convertQuantity(netWallAreaMm2, 'area', 'metric') * settings.paintCoatCount;
  return {
    floorAreaMm2,
    perimeterMm,
    grossWallAreaMm2,
    netWallAreaMm2,
    skirtingLengthMm: perimeterMm - sumRooms((room) => room.skirtingDeductionMm),
    volumeMm3: sumRooms((room) => room.floorAreaMm2 * room.ceilingHeightMm),
    doorCount: countOpenings(rooms, 'door'),
    windowCount: countOpenings(rooms, 'window'),
    flooringAreaMm2: floorAreaMm2 * (1 + settings.flooringWastePercent / 100),
    paintLitres: paintedAreaM2 / settings.paintCoverageM2PerLitre,
  };
}

/** A total counts overlapping floor, and an opening in a shared wall, only once. */
export function computeTakeoff(plan: Plan): Takeoff {
  const settings = plan.project.takeoffSettings;
  const cutoutsByRoom = getCutoutsByRoom(plan);
  const levels: LevelTakeoff[] = [];
  const projectRooms: MeasuredRoom[] = [];

  for (const level of plan.project.levels) {
    const measuredRooms = getLevelRooms(plan, level.id)
      .filter(hasWalls)
      .map((room) => measureRoom(plan, room, cutoutsByRoom.get(room) ?? []));
    if (measuredRooms.length === 0) continue;

    const disjointRooms = measuredRooms.map((measuredRoom) => subtractOverlap(plan, measuredRoom));
    projectRooms.push(...disjointRooms);
    levels.push({
      level,
      rooms: measuredRooms.map((measuredRoom) => ({
        room: measuredRoom.room,
        ceilingHeightMm: measuredRoom.ceilingHeightMm,
        quantities: sumQuantities([measuredRoom], settings),
      })),
      total: sumQuantities(disjointRooms, settings),
    });
  }
  return { levels, total: sumQuantities(projectRooms, settings) };
}
