const MOVE_STEP_COUNT = 12;

/** Puts one finger on each of startPoints, in page coordinates, and returns their controls. */
export async function startTouch(page, startPoints) {
  const client = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  async function dispatchTouch(type, points) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await dispatchTouch('touchStart', startPoints);
  return {
    async moveFingers(endPoints) {
      for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
        const fraction = stepIndex / MOVE_STEP_COUNT;
        const points = currentPoints.map(({ x, y }, index) => ({
          x: x + (endPoints[index].x - x) * fraction,
          y: y + (endPoints[index].y - y) * fraction,
        }));
        await dispatchTouch('touchMove', points);
      }
      currentPoints = endPoints;
    },
    async endTouch() {
      await dispatchTouch('touchEnd', []);
    },
  };
}

/** A drag with one finger, or a pinch or pan with two. */
export async function dragFingers(page, startPoints, endPoints) {
  const touch = await startTouch(page, startPoints);
  await touch.moveFingers(endPoints);
  await touch.endTouch();
}
