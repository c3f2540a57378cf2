import { joinDetails } from '@/domain/text/joinDetails';
import { getProjectTotals, type AreaTotals } from '@/domain/plan/adjacency/levelTotals';
import { getDistanceFromLeftMm } from '@/domain/plan/edits/openingPosition';
import type { Opening, Plan, Project, Room } from '@/domain/plan/schema';
import { formatCount } from '@/domain/units/formatCount';
import { formatLength } from '@/domain/units/formatLength';
import { formatArea } from '@/domain/units/formatQuantity';
import { formatExactLength } from '@/domain/units/numericInput';
import type { Units } from '@/domain/units/units';

export const OPENING_KIND_LABELS: Record<Opening['kind'], string> = {
  door: 'Door',
  window: 'Window',
};

const AREA_PREFIXES: Record<Room['kind'], string> = {
  interior: '',
  outdoor: 'Outdoor ',
  buildingOutline: 'Outline ',
};

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function formatCornerName(cornerIndex: number): string {
  return `Corner ${cornerIndex + 1}`;
}

export function formatWallName(edgeIndex: number): string {
  return `Wall ${edgeIndex + 1}`;
}

export function formatRoomSize(room: Room, { units, roundingIncrementMm }: Project): string {
  const length = preventLineBreaks(formatLength(room.perimeterMm, units, roundingIncrementMm));
  if (!room.closed) return joinDetails(['Area —', `Length ${length}`]);
  const area = AREA_PREFIXES[room.kind] + preventLineBreaks(formatArea(room.areaMm2, units));
  return joinDetails([area, `Perimeter ${length}`]);
}

export function formatOpeningSize(opening: Opening, room: Room, project: Project): string {
  const [width, height, distance] = [
    opening.widthMm,
    opening.heightMm,
    getDistanceFromLeftMm(opening, room),
  ].map((lengthMm) => formatLength(lengthMm, project.units, project.roundingIncrementMm));
  return joinDetails([`${width} × ${height}`, `${distance} from left`].map(preventLineBreaks));
}

export function formatProjectTotal(plan: Plan): string {
  return `Total ${formatArea(getProjectTotals(plan).interiorAreaMm2, plan.project.units)}`;
}

/** Outdoor areas and building outlines follow the interior total when there are any. */
export function formatTotals(totals: AreaTotals, units: Units): string {
  const parts: string[] = [];
  if (totals.interiorRoomCount > 0) {
    parts.push(
      formatArea(totals.interiorAreaMm2, units),
      formatCount(totals.interiorRoomCount, 'room'),
    );
  }
  if (totals.outdoorAreaMm2 > 0) {
    parts.push(AREA_PREFIXES.outdoor + formatArea(totals.outdoorAreaMm2, units));
  }
  if (totals.buildingOutlineAreaMm2 > 0) {
    parts.push(AREA_PREFIXES.buildingOutline + formatArea(totals.buildingOutlineAreaMm2, units));
  }
  return parts.length > 0 ? joinDetails(parts.map(preventLineBreaks)) : 'No rooms';
}

interface WallAccuracy {
  isMeasured: boolean;
  /** The formatted ± estimate of a wall that only the camera has measured. */
  uncertainty?: string;
}

export function getWallAccuracy(room: Room, edgeIndex: number, units: Units): WallAccuracy {
  const isMeasured = room.measuredLengths.some((length) => length.edgeIndex === edgeIndex);
  const uncertaintyMm = room.capture?.edgeUncertaintyMm.at(edgeIndex);
  if (isMeasured || uncertaintyMm === undefined) return { isMeasured };
  // The lower bound prevents an estimate from being displayed as ±0.
  const estimate = formatExactLength(
    Math.max(Math.round(uncertaintyMm), 1),
    units === 'metric' ? 'mm' : 'in',
  );
  return { isMeasured, uncertainty: `±${estimate}` };
}
