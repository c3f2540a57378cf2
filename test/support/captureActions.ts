import { act, screen } from '@testing-library/react-native';
import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { createFloorPoint } from '@/dev/simulator/scriptedFrames';
import { pressButton, pressControl, renderEditor } from './renderApp';

export const ROOM_CORNERS_MM = getRectangleCorners(0, 0, 4000, 3000);

/** Chooses the camera in the editor's Add Room sheet. */
export async function startCapture() {
  await pressControl('tab', 'Add Room');
  await pressButton(/^Camera/);
}

/** Opens an empty project, starts a capture and skips the tutorial. */
export async function renderCapture(options = {}) {
  const services = await renderEditor(buildPlan([]), options);
  await startCapture();
  await pressButton('Skip');
  return services;
}

export function aimCamera({ scriptedAr }, worldPoint, frameFields = {}) {
  return act(async () => scriptedAr.aimCamera(worldPoint, frameFields));
}

export async function addCorners(services, cornersMm) {
  await screen.findByRole('button', { name: 'Add corner' });
  for (const [xMm, yMm] of cornersMm) {
    await aimCamera(services, createFloorPoint(xMm, yMm));
    await pressButton('Add corner');
  }
}

/** On the Capture screen, captures a 4000 × 3000 room and returns to the editor. */
export async function captureRoom(services) {
  await addCorners(services, ROOM_CORNERS_MM);
  await pressButton('Close shape');
}

export async function renderThreeCorners() {
  const services = await renderCapture();
  await addCorners(services, ROOM_CORNERS_MM.slice(0, 3));
  return services;
}
