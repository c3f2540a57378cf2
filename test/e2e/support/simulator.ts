import { getOrientationInRoom, getRotationBetween } from '@/dev/simulator/aimAssist';
import { DRAG_RAD_PER_PT } from '@/dev/simulator/simulatorStore';
import { tapButton, tapControl } from './fixtures';
import { dragFingers } from './touch';

/** Waits until the simulator's aim is steady on a target such as `corner 2` or `door corner`. */
export function waitForAim(page, targetName) {
  return page.getByRole('button', { name: 'Simulator' }).getByText(`, ${targetName}`).waitFor();
}

/** Chooses a room or a condition in the simulator's settings. */
export async function chooseSimulatorSetting(page, name) {
  await tapButton(page, 'Simulator');
  await tapControl(page, 'radio', name);
}

/** Corners are numbered from 1, and the simulator enters each room aimed at corner 1. */
export async function turnToCorner(page, cornerNumber) {
  if (cornerNumber > 1) await tapButton(page, 'Turn to next corner');
  await waitForAim(page, `corner ${cornerNumber}`);
}

export async function addCorners(page, cornerNumbers) {
  for (const cornerNumber of cornerNumbers) {
    await turnToCorner(page, cornerNumber);
    await tapButton(page, 'Add corner');
  }
}

/** On the Capture screen, captures the 4000 × 3000 living room and returns to the editor. */
export async function captureRoom(page) {
  await addCorners(page, [1, 2, 3, 4]);
  await tapButton(page, 'Close shape');
}

/** Drags the aim between two [xMm, yMm, heightMm] points of room, which are less than 80° apart. */
export async function dragAim(page, room, startMm, endMm) {
  const [start, end] = [startMm, endMm].map(([x, y, heightMm]) =>
    getOrientationInRoom(room, { x, y }, heightMm),
  );
  const { yawRad, pitchRad } = getRotationBetween(start, end);
  const { width, height } = page.viewportSize();
  const getTouchPoint = (fraction) => ({
    x: width / 2 - (yawRad / DRAG_RAD_PER_PT) * fraction,
    y: height * 0.45 + (pitchRad / DRAG_RAD_PER_PT) * fraction,
  });
  await dragFingers(page, [getTouchPoint(-0.5)], [getTouchPoint(0.5)]);
}
