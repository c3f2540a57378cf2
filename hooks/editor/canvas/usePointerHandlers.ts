import { useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { createDragSession, type DragSession } from '@/domain/editor/dragSession';
import type { Drag, ToolContext, ToolRequest, ToolResult } from '@/domain/editor/tool';
import { TOOLS } from '@/domain/editor/tools/tools';
import type { Point } from '@/domain/geometry/point';
import type { Plan } from '@/domain/plan/schema';
import { applyToolResult } from '@/store/editThunks';
import { useAppStore } from '@/store/hooks';
import { selectActiveLevel, selectOpenPlan } from '@/store/openProjectSlice';

/** Points are in plan millimetres. A boolean result is true when the touch drags an element. */
export interface PointerHandlers {
  handleTouchDown: (point: Point) => boolean;
  handleLongPress: (point: Point) => boolean;
  handleMove: (point: Point) => void;
  handleRelease: () => boolean;
  handleTap: (point: Point) => void;
  cancelDrag: () => void;
}

interface PointerOptions {
  view: Pick<ToolContext, 'mmPerPt' | 'visibleBounds' | 'regions'>;
  onRequest: (request: ToolRequest) => void;
  onSessionChange: (session: DragSession | null) => void;
  onPointerMove: (point: Point) => void;
}

interface DraggingTouch {
  drag: Drag;
  /** The plan from which drag was created. */
  plan: Plan;
  /** Null until the drag is shown. */
  lastPoint: Point | null;
}

/** Connects touches to the active tool. */
export function usePointerHandlers({
  view,
  onRequest,
  onSessionChange,
  onPointerMove,
}: PointerOptions): PointerHandlers {
  const store = useAppStore();
  const { system, createId } = useServices();
  const touchRef = useRef<DraggingTouch | null>(null);

  // The state is read for each event, because two taps can arrive between renders.
  function getContext(): ToolContext {
    const state = store.getState();
    const levelId = selectActiveLevel(state).id;
    return { ...state.editor, ...view, plan: selectOpenPlan(state), levelId, createId };
  }

  function applyResult(result: ToolResult): void {
    store.dispatch(applyToolResult(result));
    if (result.request) onRequest(result.request);
  }

  function cancelDrag(): void {
    if (touchRef.current?.lastPoint) onSessionChange(null);
    touchRef.current = null;
  }

  function handleTouchDown(point: Point): boolean {
    cancelDrag();
    const context = getContext();
    const drag = TOOLS[context.activeTool].startDrag?.(context, point);
    if (!drag) return false;
    touchRef.current = { drag, plan: context.plan, lastPoint: null };
    return true;
  }

  function handleMove(point: Point): void {
    const touch = touchRef.current;
    if (!touch) return;
    if (!touch.lastPoint) onSessionChange(createDragSession(touch.plan, touch.drag));
    touchRef.current = { ...touch, lastPoint: point };
    onPointerMove(point);
  }

  function handleLongPress(point: Point): boolean {
    const context = getContext();
    const drag = TOOLS[context.activeTool].startLongPress?.(context, point);
    if (!drag) return false;
    system.playHaptic('tap');
    touchRef.current = { drag, plan: context.plan, lastPoint: null };
    handleMove(point);
    return true;
  }

  function handleRelease(): boolean {
    if (!touchRef.current) return false;
    const { drag, plan, lastPoint } = touchRef.current;
    cancelDrag();
    // Another pointer can edit the plan through the panel during the drag.
    const isPlanUnchanged = plan === selectOpenPlan(store.getState());
    if (lastPoint && isPlanUnchanged) applyResult(drag.getStep(lastPoint));
    return true;
  }

  function handleTap(point: Point): void {
    // A long press that is released without movement also ends as a tap.
    if (touchRef.current?.lastPoint) {
      handleRelease();
      return;
    }
    const context = getContext();
    applyResult(TOOLS[context.activeTool].handleTap(context, point));
  }

  return { handleTouchDown, handleLongPress, handleMove, handleRelease, handleTap, cancelDrag };
}
