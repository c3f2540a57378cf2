/**
 * Waits until the layout is stable, then returns one message per fault of a visible control.
 * Playwright serializes this function into the page, so it cannot reference module scope.
 */
export async function inspectControls(excludedSelector) {
  const MIN_TARGET_SIZE_PT = 44;
  const HIT_TEST_INSET_PT = 2;
  const STABLE_FRAME_COUNT = 3;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  function listControls() {
    return [...document.querySelectorAll(CONTROL_SELECTOR)].filter(
      (control) =>
        control.checkVisibility() && !control.closest(`[aria-hidden=true], ${excludedSelector}`),
    );
  }

  async function waitForStableLayout() {
    let previousLayout = '';
    for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT;) {
      await new Promise(requestAnimationFrame);
      const layout = JSON.stringify(
        listControls().map((control) => control.getBoundingClientRect()),
      );
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      frameCount = layout === previousLayout && !isAnimating ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  }

  /** Tests the centre and the midpoint of each side; corners can be rounded. */
  function passesHitTest(control) {
    const { x, y, width, height } = control.getBoundingClientRect();
    const offsets = [
      [width / 2, height / 2],
      [width / 2, HIT_TEST_INSET_PT],
      [width / 2, height - HIT_TEST_INSET_PT],
      [HIT_TEST_INSET_PT, height / 2],
      [width - HIT_TEST_INSET_PT, height / 2],
    ];
    // react-native-web excludes a disabled control from hit testing.
    const { pointerEvents } = control.style;
    if (control.ariaDisabled) control.style.setProperty('pointer-events', 'auto', 'important');
    const hitElements = offsets.map(([dx, dy]) => document.elementFromPoint(x + dx, y + dy));
    control.style.pointerEvents = pointerEvents;
    return hitElements.every((element) => control.contains(element));
  }

  /** Unlike scrollIntoView, this skips an axis with overflow: hidden, which a user cannot scroll. */
  function centerInContainer(control, container) {
    const { overflowX, overflowY } = getComputedStyle(container);
    const inner = control.getBoundingClientRect();
    const outer = container.getBoundingClientRect();
    if (overflowX !== 'hidden')
      container.scrollLeft += (inner.left + inner.right - outer.left - outer.right) / 2;
    if (overflowY !== 'hidden')
      container.scrollTop += (inner.top + inner.bottom - outer.top - outer.bottom) / 2;
  }

  /** Scrolls container and then its ancestors as needed, and restores their scroll offsets. */
  function isReachable(control, container) {
    if (passesHitTest(control)) return true;
    if (container === document.body) return false;
    const { scrollLeft, scrollTop } = container;
    centerInContainer(control, container);
    const result = isReachable(control, container.parentElement);
    Object.assign(container, { scrollLeft, scrollTop });
    return result;
  }

  function listFaults(control) {
    const name = control.ariaLabel ?? control.innerText;
    const { offsetWidth, offsetHeight } = control;
    const faults = [];
    // An icon font's glyph is text, but neither a letter nor a digit.
    if (!/[\p{L}\p{N}]/u.test(name)) faults.push('has no name');
    if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE_PT)
      faults.push(`is only ${offsetWidth} × ${offsetHeight} pt`);
    if (!isReachable(control, control.parentElement)) faults.push('is clipped or covered');
    return faults.map((fault) => `${control.role ?? control.localName} "${name}" ${fault}`);
  }

  await document.fonts.ready;
  await waitForStableLayout();
  return listControls().flatMap(listFaults);
}
