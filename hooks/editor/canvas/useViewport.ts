import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isRenderStale, type Viewport } from '@/domain/editor/viewport';
import type { Bounds } from '@/domain/geometry/bounds';
import { arePointsEqual } from '@/domain/geometry/point';

export interface ViewportControls {
  /** Follows the gesture on the UI thread. */
  liveViewport: SharedValue<Viewport>;
  /** A worklet. It causes a React render only when the rendered image has become stale. */
  moveViewport: (viewport: Viewport) => void;
  /** A worklet that renders the plan at liveViewport. */
  renderLiveViewport: () => void;
  /** Moves and renders at once; for the JavaScript thread. */
  showViewport: (viewport: Viewport) => void;
}

function areViewportsEqual(a: Viewport, b: Viewport): boolean {
  return a.ptPerMm === b.ptPerMm && arePointsEqual(a.offset, b.offset);
}

/** Returns the viewport that React renders, and the controls that change it. */
export function useViewport(
  getInitialViewport: () => Viewport,
  canvasBounds: Bounds,
): [Viewport, ViewportControls] {
  const [renderedViewport, setRenderedViewport] = useState(getInitialViewport);
  const liveViewport = useSharedValue(renderedViewport);
  // Null while a render is pending, so that a slow render does not queue further ones.
  const committedViewport = useSharedValue<Viewport | null>(renderedViewport);
  useEffect(() => committedViewport.set(renderedViewport), [committedViewport, renderedViewport]);

  const renderViewport = (viewport: Viewport): void => {
    setRenderedViewport((current) => (areViewportsEqual(current, viewport) ? current : viewport));
  };

  const moveViewport = (viewport: Viewport): void => {
    'worklet';
    liveViewport.set(viewport);
    const committed = committedViewport.get();
    if (committed && isRenderStale(committed, viewport, canvasBounds)) {
      committedViewport.set(null);
      scheduleOnRN(renderViewport, viewport);
    }
  };

  const renderLiveViewport = (): void => {
    'worklet';
    scheduleOnRN(renderViewport, liveViewport.get());
  };

  const showViewport = (viewport: Viewport): void => {
    liveViewport.set(viewport);
    renderViewport(viewport);
  };

  return [renderedViewport, { liveViewport, moveViewport, renderLiveViewport, showViewport }];
}
