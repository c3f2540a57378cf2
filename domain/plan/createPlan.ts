import { DEFAULT_ROUNDING_MM } from '@/domain/units/rounding';
import { DEFAULT_SCALE_DENOMINATOR } from '@/domain/units/scales';
import { MM_PER_FOOT, MM_PER_INCH } from '@/domain/units/units';
import type { IdFactory } from './edit';
import type { Plan, Project } from './schema';

const DEFAULTS_BY_UNITS = {
  metric: {
    paperSize: 'A4',
    gridSpacingMm: 100,
    interiorWallThicknessMm: 100,
    exteriorWallThicknessMm: 200,
    ceilingHeightMm: 2400,
  },
  imperial: {
    paperSize: 'Letter',
    gridSpacingMm: 6 * MM_PER_INCH,
    interiorWallThicknessMm: 4.5 * MM_PER_INCH,
    exteriorWallThicknessMm: 8 * MM_PER_INCH,
    ceilingHeightMm: 8 * MM_PER_FOOT,
  },
} as const;

/** The imperial value is 400 ft² per US gallon. */
const PAINT_COVERAGE_M2_PER_LITRE = { metric: 10, imperial: 9.817 };

export type NewProjectFields = Pick<Project, 'name' | 'units' | 'createdAt'> & Partial<Project>;

/** Creates an empty plan with one level. Omitted fields take the defaults for fields.units. */
export function createPlan(fields: NewProjectFields, createId: IdFactory): Plan {
  const project: Project = {
    id: createId(),
    scaleDenominator: DEFAULT_SCALE_DENOMINATOR[fields.units],
    orientation: 'portrait',
    roundingIncrementMm: DEFAULT_ROUNDING_MM[fields.units],
    snapEnabled: true,
    defaultDimStyle: 'offset',
    updatedAt: fields.createdAt,
    levels: [{ id: createId(), name: 'Ground floor' }],
    nextNoteNumber: 1,
    address: '',
    clientName: '',
    preparedBy: '',
    takeoffSettings: {
      flooringWastePercent: 10,
      paintCoatCount: 2,
      paintCoverageM2PerLitre: PAINT_COVERAGE_M2_PER_LITRE[fields.units],
    },
    ...DEFAULTS_BY_UNITS[fields.units],
    ...fields,
  };
  return { project, rooms: [], dimensions: [], openings: [], notes: [], quickMeasurements: [] };
}
