import { buildPlan, getRectangleCorners } from '@/dev/samples/buildPlan';
import { expandRoom } from '@/test/support/editorActions';
import { matchPoint } from '@/test/support/matchers';
import {
  pressButton,
  pressControl,
  readSavedPlan,
  renderEditor,
  typeText,
} from '@/test/support/renderApp';

/** Returns the saved top left corner of the second room, which starts at (6000, 500). */
async function moveSecondRoom(fillSheet) {
  const services = await renderEditor(
    buildPlan([
      { cornersMm: getRectangleCorners(0, 0, 4000, 3000) },
      { cornersMm: getRectangleCorners(6000, 500, 2000, 2000) },
    ]),
  );
  await expandRoom('Room 2');
  await pressButton('Move room');
  await fillSheet();
  await pressButton('Save');
  return (await readSavedPlan(services)).rooms[1].corners[0];
}

it('moves a room by a typed distance', async () => {
  const corner = await moveSecondRoom(async () => {
    await pressControl('radio', 'Up');
    await typeText('Up by', '1.25');
  });

  expect(corner).toEqual(matchPoint(6000, -750));
});

it('moves a room to one wall thickness from another', async () => {
  const corner = await moveSecondRoom(async () => {
    await pressButton(/^Next to/);
    await pressControl('radio', 'Room 1');
    await pressControl('radio', 'Below');
  });

  expect(corner).toEqual(matchPoint(0, 3100));
});
