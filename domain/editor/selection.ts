import type { ElementRef } from '@/domain/plan/elementRef';

/** For a corner or an edge, id is that of its room. */
export type Selection =
  | ElementRef
  | { kind: 'corner'; id: string; cornerIndex: number }
  | { kind: 'edge'; id: string; edgeIndex: number };
