const ZOOM_STEP_DELTA = 100;
let pendingWheelDelta = 0;

/** A mouse cannot pinch, so the wheel presses the editor's zoom buttons. */
function zoomByWheel(event: WheelEvent): void {
  const canvas = (event.target as Element).closest('[data-testid=plan-canvas]');
  if (!canvas) return;
  event.preventDefault();
  pendingWheelDelta += event.deltaY;
  if (Math.abs(pendingWheelDelta) < ZOOM_STEP_DELTA) return;
  const label = pendingWheelDelta < 0 ? 'Zoom in' : 'Zoom out';
  canvas.querySelector<HTMLElement>(`[aria-label="${label}"]`)?.click();
  pendingWheelDelta = 0;
}

document.addEventListener('wheel', zoomByWheel, { passive: false });

/** A browser sends a click after each tap, which would hit the sheet that the tap has opened. */
function preventEmulatedClick(event: TouchEvent): void {
  const target = event.target as Element;
  const isOnPlan = target.closest('[data-testid=plan-canvas]') && !target.closest('button');
  if (isOnPlan && event.cancelable) event.preventDefault();
}

document.addEventListener('touchend', preventEmulatedClick);
