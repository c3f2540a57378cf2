import { pressButton, pressControl } from './renderApp';

export async function openMenuItem(name) {
  await pressButton('Menu');
  await pressButton(name);
}

/** Opens the Room list from the editor and expands a room. */
export async function expandRoom(roomName = 'Room 1') {
  await openMenuItem('Room list');
  await pressButton(new RegExp(`^${roomName},`));
}

/** Selects a room in the editor without a canvas gesture. */
export async function selectRoom(roomName = 'Room 1') {
  await expandRoom(roomName);
  await pressButton('Show on plan');
}

export async function selectDrawTool() {
  await pressControl('tab', 'Add Room');
  await pressButton(/^Draw/);
}
