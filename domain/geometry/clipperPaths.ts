import { areaPaths, isPositive, type Path64, type Paths64 } from 'clipper2-ts';
import type { Point } from './point';

/** Clipper works on integers. A resolution of 0.1 mm is less than one point at the maximum zoom. */
export const CLIPPER_UNITS_PER_MM = 10;

/** The result has a positive orientation, for either winding of corners. */
export function convertToClipperPath(corners: readonly Point[]): Path64 {
  const path = corners.map(({ x, y }) => ({
    x: Math.round(x * CLIPPER_UNITS_PER_MM),
    y: Math.round(y * CLIPPER_UNITS_PER_MM),
  }));
  return isPositive(path) ? path : path.reverse();
}

export function convertFromClipperPath(path: Path64): Point[] {
  return path.map(({ x, y }) => ({ x: x / CLIPPER_UNITS_PER_MM, y: y / CLIPPER_UNITS_PER_MM }));
}

export function getClipperAreaMm2(paths: Paths64): number {
  return areaPaths(paths) / CLIPPER_UNITS_PER_MM ** 2;
}
