import {
  getNearestGridSpacingMm,
  getNearestRoundingMm,
  getNearestScaleDenominator,
} from '@/domain/units/counterparts';
import type { Units } from '@/domain/units/units';
import { applyChanges, mapRecords } from '../recordLists';
import type { Plan, Project } from '../schema';

export type ProjectChanges = Partial<
  Omit<Project, 'id' | 'createdAt' | 'updatedAt' | 'levels' | 'nextNoteNumber'>
>;

function convertUnits(project: Project, units: Units): Project {
  if (units === project.units) return project;
  return {
    ...project,
    units,
    scaleDenominator: getNearestScaleDenominator(project.scaleDenominator, units),
    roundingIncrementMm: getNearestRoundingMm(project.roundingIncrementMm, units),
    gridSpacingMm: getNearestGridSpacingMm(project.gridSpacingMm, units),
  };
}

/**
 * A change of units moves the scale, rounding and grid to their nearest counterparts, unless
 * changes sets them too. A change of defaultDimStyle also restyles the auto dimensions.
 */
export function updateProject(plan: Plan, changes: ProjectChanges): Plan {
  const project = applyChanges(
    convertUnits(plan.project, changes.units ?? plan.project.units),
    changes,
  );
  if (project.defaultDimStyle === plan.project.defaultDimStyle) {
    return applyChanges(plan, { project });
  }
  const dimensions = mapRecords(plan.dimensions, (dimension) =>
    dimension.auto ? applyChanges(dimension, { style: project.defaultDimStyle }) : dimension,
  );
  return { ...plan, project, dimensions };
}
