import type { Level, Plan, Project } from '@/domain/plan/schema';
import { getNearestScaleDenominator } from '@/domain/units/counterparts';

export const EXPORT_FORMATS = ['pdf', 'eps', 'dxf', 'svg'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportContent {
  dimensions: boolean;
  roomFills: boolean;
  /** The notes on the plan, and the key notes that list them. */
  notes: boolean;
  /** With the saved quick measurements. */
  roomSchedule: boolean;
  takeoff: boolean;
}

export type PaperOptions = Pick<Project, 'paperSize' | 'orientation'>;

export interface ExportOptions extends PaperOptions {
  scaleDenominator: number;
  levelIds: string[];
  content: ExportContent;
}

/** Selects every level that has something on it, or the first level of an empty plan. */
export function getDefaultExportOptions(plan: Plan): ExportOptions {
  const { levels, paperSize, orientation, scaleDenominator, units } = plan.project;
  const records = [...plan.rooms, ...plan.dimensions, ...plan.notes];
  const usedLevelIds = [...new Set(records.map((record) => record.levelId))];
  return {
    paperSize,
    orientation,
    scaleDenominator: getNearestScaleDenominator(scaleDenominator, units),
    levelIds: usedLevelIds.length > 0 ? usedLevelIds : [levels[0].id],
    content: { dimensions: true, roomFills: true, notes: true, roomSchedule: true, takeoff: false },
  };
}

/** Returns the selected levels from the lowest to the highest. */
export function getExportedLevels(plan: Plan, { levelIds }: ExportOptions): Level[] {
  return plan.project.levels.filter((level) => levelIds.includes(level.id));
}
