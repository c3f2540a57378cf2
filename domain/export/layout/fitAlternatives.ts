import type { Orientation } from '@/domain/units/paper';
import { DRAWING_SCALES } from '@/domain/units/scales';
import type { ExportOptions } from '../exportOptions';
import { buildFittingDrawing } from './buildFittingDrawing';
import { createPageFrame, type PageFrame } from './pageFrame';

export interface FitAlternatives {
  /** The next smaller scale at which every level fits, else the smallest. Null at the smallest. */
  scaleDenominator: number | null;
  /** The other orientation, if every level then fits at the current scale. */
  orientation: Orientation | null;
}

function doesPlanFit(options: ExportOptions, frame: PageFrame): boolean {
  return options.levelIds.every((levelId) => buildFittingDrawing(levelId, options, frame) !== null);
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
