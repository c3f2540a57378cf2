import { getBounds } from '@/domain/geometry/bounds';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import type { Orientation } from '@/domain/units/paper';
import { DRAWING_SCALES } from '@/domain/units/scales';
import { buildPaperDrawing } from '../buildPaperDrawing';
import type { ExportOptions } from '../exportOptions';
import { createPageFrame, type PageFrame } from './pageFrame';
import { doesSizeFit, getPrintedSize } from './planSize';

export interface FitAlternatives {
  /** The next smaller scale at which every level fits, or else the smallest. Null at the smallest. */
  scaleDenominator: number | null;
  /** The other orientation, if every level then fits at the current scale. */
  orientation: Orientation | null;
}

function doesLevelFit(levelId: string, options: ExportOptions, frame: PageFrame): boolean {
  const { plan, contentBounds, measureText } = frame;
  // The corners alone rule out most candidates without the cost of a drawing.
  const corners = getLevelRooms(plan, levelId).flatMap((room) => room.corners);
  const cornerBounds = corners.length > 0 ? getBounds(corners) : null;
  if (!doesSizeFit(getPrintedSize(cornerBounds, options.scaleDenominator), contentBounds)) {
    return false;
  }
  const { bounds } = buildPaperDrawing(plan, levelId, options, measureText);
  return doesSizeFit(getPrintedSize(bounds, options.scaleDenominator), contentBounds);
}

function doesPlanFit(options: ExportOptions, frame: PageFrame): boolean {
  return options.levelIds.every((levelId) => doesLevelFit(levelId, options, frame));
}

/** Returns the denominator of options, or of the next scale that fits, or else of the smallest. */
export function findFittingScale(options: ExportOptions, frame: PageFrame): number {
  const denominators = DRAWING_SCALES[frame.plan.project.units]
    .map((scale) => scale.denominator)
    .filter((denominator) => denominator >= options.scaleDenominator);
  const fittingDenominator = denominators
    .slice(0, -1)
    .find((scaleDenominator) => doesPlanFit({ ...options, scaleDenominator }, frame));
  return fittingDenominator ?? denominators[denominators.length - 1];
}

export function findFitAlternatives(options: ExportOptions, frame: PageFrame): FitAlternatives {
  const scaleDenominator = findFittingScale(options, frame);
  const orientation = options.orientation === 'portrait' ? 'landscape' : 'portrait';
  const rotatedFrame = createPageFrame(frame.plan, { ...frame, orientation });
  return {
    scaleDenominator: scaleDenominator === options.scaleDenominator ? null : scaleDenominator,
    orientation: doesPlanFit(options, rotatedFrame) ? orientation : null,
  };
}
