import { MIN_EDGE_LENGTH_MM } from '@/domain/geometry/simpleOutline';
import {
  MAX_GRID_SPACING_MM,
  MAX_WALL_THICKNESS_MM,
  MIN_CORNER_DISTANCE_MM,
  MIN_GRID_SPACING_MM,
} from '@/domain/plan/limits';

const MAX_HEIGHT_MM = 50_000;
/** Low enough that the usual sizes in centimetres, such as `90`, are out of range as metres. */
const MAX_OPENING_SIZE_MM = 25_000;

/** Options for useLengthInput. */
export const INPUT_RANGES = {
  gridSpacing: { metricUnit: 'mm', minMm: MIN_GRID_SPACING_MM, maxMm: MAX_GRID_SPACING_MM },
  wallThickness: { metricUnit: 'mm', minMm: 10, maxMm: MAX_WALL_THICKNESS_MM },
  wallLength: { minMm: MIN_EDGE_LENGTH_MM },
  roomSide: { minMm: MIN_CORNER_DISTANCE_MM },
  ceilingHeight: { minMm: 500, maxMm: MAX_HEIGHT_MM },
  doorHeight: { minMm: 400, maxMm: MAX_OPENING_SIZE_MM },
  openingSize: { minMm: 200, maxMm: MAX_OPENING_SIZE_MM },
  sillHeight: { minMm: 0, maxMm: MAX_OPENING_SIZE_MM },
  distance: { minMm: 0 },
} as const;
