import type { Plan, Room } from '../schema';
import { getRoomOverlap } from './overlaps';
import { hasWalls } from './roomGeometry';
import { getLevelRooms } from './roomIndex';

/** The area of each kind is that of the union of its rooms, level by level. */
export interface AreaTotals {
  interiorAreaMm2: number;
  outdoorAreaMm2: number;
  buildingOutlineAreaMm2: number;
  /** The sum of the interior rooms' areas minus interiorAreaMm2. */
  overlapAreaMm2: number;
  interiorRoomCount: number;
}

function sumRoomAreas(plan: Plan, rooms: Room[]): AreaTotals {
  const areasMm2: Record<Room['kind'], number> = { interior: 0, outdoor: 0, buildingOutline: 0 };
  let interiorOverlapMm2 = 0;
  for (const room of rooms) {
    const overlapMm2 = getRoomOverlap(plan, room)?.areaMm2 ?? 0;
    areasMm2[room.kind] += room.areaMm2 - overlapMm2;
    if (room.kind === 'interior') interiorOverlapMm2 += overlapMm2;
  }
  return {
    interiorAreaMm2: areasMm2.interior,
    outdoorAreaMm2: areasMm2.outdoor,
    buildingOutlineAreaMm2: areasMm2.buildingOutline,
    overlapAreaMm2: interiorOverlapMm2,
    interiorRoomCount: rooms.filter(hasWalls).length,
  };
}

export function getLevelTotals(plan: Plan, levelId: string): AreaTotals {
  return sumRoomAreas(plan, getLevelRooms(plan, levelId));
}

export function getProjectTotals(plan: Plan): AreaTotals {
  return sumRoomAreas(plan, plan.rooms);
}
