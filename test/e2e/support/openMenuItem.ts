import { tapButton } from './fixtures';

/** Opens an item of the Editor screen's menu. */
export async function openMenuItem(page, name) {
  await tapButton(page, 'Menu');
  await tapButton(page, name);
}
