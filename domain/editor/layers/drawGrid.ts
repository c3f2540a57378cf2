import type { Primitive } from '@/domain/drawing/primitives';
import type { Project } from '@/domain/plan/schema';
import { getGridStepMm } from '../scaleSteps';
import type { Scene } from './scene';
import { drawPolylines } from './shapes';

function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const multipleCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: multipleCount }, (_, index) => (firstIndex + index) * step);
}

export function drawGrid({ style, mmPerPt, visibleBounds }: Scene, project: Project): Primitive {
  const { minX, minY, maxX, maxY } = visibleBounds;
  const stepMm = getGridStepMm(project.gridSpacingMm, 1 / mmPerPt, project.units);
  const columns = listMultiples(minX, maxX, stepMm).map((x) => [
    { x, y: minY },
    { x, y: maxY },
  ]);
  const rows = listMultiples(minY, maxY, stepMm).map((y) => [
    { x: minX, y },
    { x: maxX, y },
  ]);
  return drawPolylines([...columns, ...rows], { color: style.gridColor, widthPt: 0.6 });
}
