import type { Point } from '@/domain/geometry/point';
import type { EdgeRef, ElementRef } from '@/domain/plan/elementRef';

/** Identifies a sheet of the editor. An ElementRef requests that element's properties. */
export type EditorSheetRequest =
  | ElementRef
  | { kind: 'wallLength' | 'newOpening'; wall: EdgeRef }
  | { kind: 'moveRoom'; roomId: string }
  | { kind: 'moveCorner'; roomId: string; cornerIndex: number }
  | { kind: 'newNote'; position: Point }
  | { kind: 'menu' | 'addRoom' | 'rectangle' | 'project' | 'levels' | 'measurements' | 'export' };

export type OpenSheet = (request: EditorSheetRequest) => void;
