import type { Point } from '@/domain/geometry/point';
import type { Dimension } from '@/domain/plan/schema';
import type { Selection } from './selection';

export type ToolId = 'select' | 'draw' | 'dimension' | 'door' | 'window' | 'note';

export type AngleLockDeg = NonNullable<Dimension['angleLockDeg']>;

/** The points placed so far for a room or dimension that is not yet in the plan. */
export interface Draft {
  points: Point[];
  /** The open chain that points continues. Its stored corners are the first of points. */
  roomId: string | null;
}

export const EMPTY_DRAFT: Draft = { points: [], roomId: null };

/** The editor state that tools read and change. It is not saved and has no undo history. */
export interface ToolState {
  activeTool: ToolId;
  selection: Selection | null;
  draft: Draft;
  angleLockDeg: AngleLockDeg;
  /** The style of new dimensions. Null selects the project's defaultDimStyle. */
  dimensionStyle: Dimension['style'] | null;
}

export const INITIAL_TOOL_STATE: ToolState = {
  activeTool: 'select',
  selection: null,
  draft: EMPTY_DRAFT,
  angleLockDeg: 0,
  dimensionStyle: null,
};
