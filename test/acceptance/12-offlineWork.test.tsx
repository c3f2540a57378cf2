import { dragPlan, layoutCanvas } from '@/test/support/canvasGestures';
import { captureRoom, renderCapture } from '@/test/support/captureActions';
import { exportFile } from '@/test/support/exportActions';
import { findContourSizesMm, readPdf } from '@/test/support/readPdf';
import { pressButton } from '@/test/support/renderApp';

/** Replaces every network API with one mock that throws, and returns that mock. */
function disableNetwork() {
  const requestNetwork = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
  return requestNetwork;
}

it('captures, edits and saves a PDF to Files with no network', async () => {
  const requestNetwork = disableNetwork();
  const services = await renderCapture();

  await captureRoom(services);
  await layoutCanvas();
  await dragPlan([4000, 0], [5000, 0]);
  await pressButton('Export');
  const { bytes } = await exportFile('Save to Files', services);

  expect(findContourSizesMm(readPdf(bytes).pages[0])).toContain('100.00 × 60.00');
  expect(requestNetwork).not.toHaveBeenCalled();
});
