import type { Point } from '@/domain/geometry/point';
import { getEdge } from '@/domain/geometry/polygon';
import { getDistanceAlong } from '@/domain/geometry/segment';
import { subtractVectors } from '@/domain/geometry/vector3';
import { MM_PER_METRE } from '@/domain/units/units';
import type { CapturedOpening } from '../capturedRoom';
import type { AnchoredPoint } from '../tracking/anchoredPoint';
import { convertToPlanPoint } from '../worldSpace';
import type { CaptureResult, CaptureState } from './captureState';
import { findWallHit } from './wallHit';

const MIN_OPENING_WIDTH_MM = 150;
const MIN_CEILING_HEIGHT_MM = 1500;
/** Below these heights the user has marked only the two sides, so the default height applies. */
const MIN_OPENING_HEIGHTS_MM = { door: 1700, window: 300 };

type OpeningKind = CapturedOpening['kind'];
export type WallMarkKind = OpeningKind | 'ceiling';
export type OpeningDefaults = Record<
  OpeningKind,
  Pick<CapturedOpening, 'heightMm' | 'sillHeightMm'>
>;

export interface WallPoint extends AnchoredPoint {
  edgeIndex: number;
  /** Distance from corner edgeIndex. */
  positionMm: number;
  heightMm: number;
}

/** Opposite corners of an opening. For the ceiling, start and end are the same point. */
export interface WallMark {
  kind: WallMarkKind;
  start: WallPoint;
  end: WallPoint;
}

/** A closed room in the current world coordinates. */
export interface RoomShell {
  corners: Point[];
  floorHeightM: number;
}

function findEdgeIndex(
  { cameraPosition, hitPoint }: AnchoredPoint,
  shell: RoomShell,
): number | null {
  const ray = { cameraPosition, cameraDirection: subtractVectors(hitPoint, cameraPosition) };
  return findWallHit(ray, shell.corners)?.edgeIndex ?? null;
}

/** Adds a point of state.markKind. A second ceiling mark replaces the first. */
export function addWallPoint(
  state: CaptureState,
  point: AnchoredPoint,
  shell: RoomShell,
): CaptureResult {
  const { markKind: kind, markStart: start, marks } = state;
  const edgeIndex = start?.edgeIndex ?? findEdgeIndex(point, shell);
  if (edgeIndex === null) return { rejection: 'noWall' };
  const edge = getEdge(shell.corners, edgeIndex);
  const end: WallPoint = {
    ...point,
    edgeIndex,
    positionMm: getDistanceAlong(edge, convertToPlanPoint(point.hitPoint)),
    heightMm: Math.max(0, point.hitPoint.y - shell.floorHeightM) * MM_PER_METRE,
  };

  if (kind === 'ceiling') {
    if (end.heightMm < MIN_CEILING_HEIGHT_MM) return { rejection: 'ceilingTooLow' };
    const openingMarks = marks.filter((mark) => mark.kind !== 'ceiling');
    return { ...state, marks: [...openingMarks, { kind, start: end, end }] };
  }
  if (!start) return { ...state, markStart: end };
  if (Math.abs(end.positionMm - start.positionMm) < MIN_OPENING_WIDTH_MM) {
    return { rejection: 'openingTooNarrow' };
  }
  return { ...state, markStart: null, marks: [...marks, { kind, start, end }] };
}

export function getCeilingHeightMm(marks: readonly WallMark[]): number | null {
  return marks.find((mark) => mark.kind === 'ceiling')?.end.heightMm ?? null;
}

export function getMarkedOpenings(
  marks: readonly WallMark[],
  defaults: OpeningDefaults,
): CapturedOpening[] {
  return marks.flatMap(({ kind, start, end }) => {
    if (kind === 'ceiling') return [];
    const sillHeightMm = kind === 'door' ? 0 : Math.min(start.heightMm, end.heightMm);
    const heightMm = Math.max(start.heightMm, end.heightMm) - sillHeightMm;
    const heights =
      heightMm < MIN_OPENING_HEIGHTS_MM[kind] ? defaults[kind] : { heightMm, sillHeightMm };
    return {
      kind,
      edgeIndex: start.edgeIndex,
      positionMm: Math.min(start.positionMm, end.positionMm),
      widthMm: Math.abs(end.positionMm - start.positionMm),
      heightMm: heights.heightMm,
      sillHeightMm: heights.sillHeightMm,
    };
  });
}
