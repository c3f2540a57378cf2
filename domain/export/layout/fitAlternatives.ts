import { getBounds } from '@/domain/geometry/bounds';
import { getLevelRooms } from '@/domain/plan/adjacency/roomIndex';
import type { Orientation } from '@/domain/units/paper';
import { DRAWING_SCALES } from '@/domain/units/scales';
import { buildPaperDrawing } from '../buildPaperDrawing';
import type { ExportOptions } from '../exportOptions';
import { createPageFrame, type PageFrame } from './pageFrame';
import { doesSizeFit, getPrintedSize } from './planSize';

/** Each field is a single change with which every level fits one page, or null if there is none. */
export interface FitAlternatives {
  scaleDenominator: number | null;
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

export function findFitAlternatives(options: ExportOptions, frame: PageFrame): FitAlternatives {
  const smallerScale = DRAWING_SCALES[frame.plan.project.units].find(
    ({ denominator }) =>
      denominator > options.scaleDenominator &&
      doesPlanFit({ ...options, scaleDenominator: denominator }, frame),
  );
  const orientation = options.orientation === 'portrait' ? 'landscape' : 'portrait';
  const rotatedFrame = createPageFrame(frame.plan, { ...frame, orientation });
  return {
    scaleDenominator: smallerScale?.denominator ?? null,
    orientation: doesPlanFit(options, rotatedFrame) ? orientation : null,
  };
}
