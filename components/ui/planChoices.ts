import type { Project, QuickMeasurement, Room } from '@/domain/plan/schema';
import { PAPER_SIZES, type Orientation, type PaperSize } from '@/domain/units/paper';
import { ROUNDING_INCREMENTS } from '@/domain/units/rounding';
import { DRAWING_SCALES } from '@/domain/units/scales';
import type { Units } from '@/domain/units/units';
import type { Choice } from './choices';

export const UNITS_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export const PAPER_CHOICES: Choice<PaperSize>[] = PAPER_SIZES.map((paperSize) => ({
  value: paperSize,
  label: paperSize,
}));

export const ORIENTATION_CHOICES: Choice<Orientation>[] = [
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
];

export const DIMENSION_STYLE_CHOICES: Choice<Project['defaultDimStyle']>[] = [
  { value: 'offset', label: 'Offset' },
  { value: 'arrow', label: 'Arrow' },
];

export const ROOM_KIND_CHOICES: Choice<Room['kind']>[] = [
  { value: 'interior', label: 'Room' },
  { value: 'outdoor', label: 'Outdoor' },
  { value: 'buildingOutline', label: 'Building outline' },
];

export const MEASUREMENT_KIND_CHOICES: Choice<QuickMeasurement['kind']>[] = [
  { value: 'line', label: 'Line' },
  { value: 'wall', label: 'Wall' },
];

export function getScaleChoices(units: Units): Choice<number>[] {
  return DRAWING_SCALES[units].map(({ denominator, label }) => ({ value: denominator, label }));
}

export function getRoundingChoices(units: Units): Choice<number>[] {
  return ROUNDING_INCREMENTS[units].map(({ incrementMm, label }) => ({
    value: incrementMm,
    label,
  }));
}
