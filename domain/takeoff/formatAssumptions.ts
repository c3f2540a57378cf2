import type { Project } from '@/domain/plan/schema';
import { formatCount } from '@/domain/units/formatCount';
import { UNIT_SYMBOLS } from '@/domain/units/formatQuantity';
import type { Units } from '@/domain/units/units';
import { getCoverageFactor, PAINT_UNIT_SYMBOLS } from './paintUnits';

export const DEDUCTION_RULES = [
  'A door in a shared wall is deducted from both rooms and counted once in the total.',
  'Every side of a room counts as wall; add a full-size door to leave an open side out.',
];

export function formatCoverageUnit(units: Units): string {
  return `${UNIT_SYMBOLS[units].area}/${PAINT_UNIT_SYMBOLS[units]}`;
}

export function formatFlooringAssumption({ takeoffSettings }: Project): string {
  return `${takeoffSettings.flooringWastePercent}% waste`;
}

export function formatPaintAssumption({ takeoffSettings, units }: Project): string {
  const coverage = Number(
    (takeoffSettings.paintCoverageM2PerLitre * getCoverageFactor(units)).toFixed(1),
  );
  const coats = formatCount(takeoffSettings.paintCoatCount, 'coat');
  return `${coats} at ${coverage} ${formatCoverageUnit(units)}`;
}
