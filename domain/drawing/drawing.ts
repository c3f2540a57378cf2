import type { Bounds } from '@/domain/geometry/bounds';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import type { ElementRef } from '@/domain/plan/elementRef';
import type { Plan } from '@/domain/plan/schema';
import type { TextMeasurer } from '@/domain/text/textMeasurer';
import type { Primitive } from './primitives';
import type { DrawingStyle } from './styles';

export interface DrawingContent {
  dimensions: boolean;
  roomLabels: boolean;
  /** When false, a paper drawing still has each room's contour, with neither fill nor stroke. */
  roomFills: boolean;
  notes: boolean;
  levelBelow: boolean;
}

export interface DrawingOptions {
  levelId: string;
  /** Plan millimetres per output point. */
  mmPerPt: number;
  style: DrawingStyle;
  /** Defaults to estimateTextWidth. Text layouts are cached on its identity. */
  measureText?: TextMeasurer;
  /** Defaults to everything except levelBelow. */
  content?: Partial<DrawingContent>;
  /** The drawing is complete only inside these bounds. Label positions do not depend on them. */
  visibleBounds?: Bounds;
  selection?: ElementRef | null;
}

/** DrawingOptions with their defaults applied. */
export interface DrawingContext extends DrawingOptions {
  plan: Plan;
  measureText: TextMeasurer;
  content: DrawingContent;
}

/** The area that a record occupies, in plan millimetres. id is that of the record. */
export type Region =
  | { kind: 'roomLabel' | 'opening' | 'note'; id: string; box: OrientedBox }
  | {
      kind: 'dimensionLabel' | 'dimensionLine';
      id: string;
      box: OrientedBox;
      /** The offset at which the line is drawn, with the sign convention of Dimension.offsetMm. */
      offsetMm: number;
    };

export interface Drawing {
  /** In plan millimetres and in paint order. */
  primitives: Primitive[];
  /** In paint order, so the last region that contains a point is the topmost. */
  regions: Region[];
  /** Encloses all that is drawn of the level, including text; null when there is nothing. */
  bounds: Bounds | null;
}

export function isSelected(
  { selection }: DrawingOptions,
  kind: ElementRef['kind'],
  id: string | null,
): boolean {
  return selection?.kind === kind && selection.id === id;
}
