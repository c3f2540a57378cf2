import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import {
  expect,
  fillField,
  openApp,
  tapAndDownload,
  tapButton,
  tapControl,
  test,
} from './support/fixtures';

const BACKUP_BYTES = readFileSync('test/fixtures/backups/readable/version1.zip');

function getRows(page) {
  return page.getByRole('button', { name: /^Open .*,/ });
}

async function importBackup(page, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Import backup'),
  ]);
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

async function exportBackup(page) {
  await tapButton(page, 'Actions for Café Zürich');
  await tapButton(page, 'Back up');
  return (await tapAndDownload(page, 'Share')).bytes;
}

/** Returns the entries of a backup without the project id, which each import replaces. */
function readBackupContents(bytes) {
  const entries = unzipSync(new Uint8Array(bytes));
  const text = strFromU8(entries['project-1/project.json']);
  const document = JSON.parse(text.replaceAll(JSON.parse(text).project.id, ''));
  return { ...entries, 'project-1/project.json': document };
}

test('creates, duplicates, renames, finds and deletes projects', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'New Project');
  await fillField(page, 'Name', 'Unit 4B');
  await tapControl(page, 'radio', 'Draw');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');

  await tapButton(page, 'Actions for Unit 4B');
  await tapButton(page, 'Duplicate');
  await tapButton(page, 'Actions for Unit 4B copy');
  await tapButton(page, 'Rename or edit');
  await fillField(page, 'Name', 'Café Zürich');
  await tapButton(page, 'Save');
  await expect(getRows(page)).toHaveCount(2);

  await tapButton(page, 'Search');
  await fillField(page, 'Search projects', 'cafe');
  await expect(getRows(page)).toHaveText([/Café Zürich/]);
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Select');
  await tapControl(page, 'checkbox', /^Unit 4B,/);
  await tapButton(page, 'Delete');
  await expect(getRows(page)).toHaveText([/Café Zürich/]);

  await page.reload();
  await expect(getRows(page)).toHaveText([/Café Zürich/]);
});

test('restores a deleted project from its backup, with every record and photo', async ({
  page,
}) => {
  await openApp(page);
  await importBackup(page, BACKUP_BYTES);
  const backupBytes = await exportBackup(page);
  await tapButton(page, 'Close');
  await tapButton(page, 'Actions for Café Zürich');
  await tapButton(page, 'Delete');

  await importBackup(page, backupBytes);

  expect(readBackupContents(await exportBackup(page))).toEqual(readBackupContents(BACKUP_BYTES));
});
