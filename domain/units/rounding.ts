import { MM_PER_INCH, type Units } from './units';

interface RoundingIncrement {
  incrementMm: number;
  label: string;
}

export const ROUNDING_INCREMENTS: Record<Units, RoundingIncrement[]> = {
  metric: [
    { incrementMm: 1, label: '1 mm' },
    { incrementMm: 5, label: '5 mm' },
    { incrementMm: 10, label: '10 mm' },
    { incrementMm: 50, label: '50 mm' },
  ],
  imperial: [
    { incrementMm: MM_PER_INCH / 16, label: '1/16"' },
    { incrementMm: MM_PER_INCH / 8, label: '1/8"' },
    { incrementMm: MM_PER_INCH / 4, label: '1/4"' },
    { incrementMm: MM_PER_INCH / 2, label: '1/2"' },
    { incrementMm: MM_PER_INCH, label: '1"' },
  ],
};

export const DEFAULT_ROUNDING_MM: Record<Units, number> = {
  metric: 10,
  imperial: MM_PER_INCH / 2,
};
