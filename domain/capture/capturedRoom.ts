import type { Observation } from './observation';

export interface CapturedOpening {
  kind: 'door' | 'window';
  edgeIndex: number;
  /** Distance from the observed corner edgeIndex to the nearer side of the opening. */
  positionMm: number;
  widthMm: number;
  heightMm: number;
  sillHeightMm: number;
}

/** A room as the AR session observed it, before it is fitted and added to a plan. */
export interface CapturedRoom {
  observations: Observation[];
  closingObservation: Observation | null;
  /** False for an interrupted capture, which becomes an open chain. */
  isClosed: boolean;
  openings: CapturedOpening[];
  ceilingHeightMm: number | null;
}
