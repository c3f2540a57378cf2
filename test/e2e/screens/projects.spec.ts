import { buildPlan } from '@/dev/samples/buildPlan';
import { EMPTY_PLAN, FLAT_PLAN, LONG_NAME, LONG_TEXT_PLAN } from '../support/audit/samplePlans';
import { test } from '../support/audit/screenTest';
import { fillField, openApp, tapButton, tapControl } from '../support/fixtures';

const SCHEMA_VIOLATING_PLAN = buildPlan([], {
  id: 'damaged',
  name: 'Mill Lane',
  scaleDenominator: -1,
});

async function importInvalidBackup(page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Import backup'),
  ]);
  await fileChooser.setFiles('test/fixtures/photo.jpg');
}

function simulateFullStorage(page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}

test('Projects with no project', async ({ page, auditScreen }) => {
  await openApp(page);
  await auditScreen('projects-empty', 'No projects yet');

  await importInvalidBackup(page);
  await auditScreen('projects-import-error', 'Nothing was imported');
  await tapButton(page, 'Close');

  await tapButton(page, 'New Project');
  await tapButton(page, 'Save');
  await auditScreen('projects-new', 'Name required');
});

test('Projects with stored projects', async ({ page, auditScreen }) => {
  await openApp(page, [FLAT_PLAN, LONG_TEXT_PLAN, EMPTY_PLAN, SCHEMA_VIOLATING_PLAN]);
  await auditScreen('projects-list', 'Unit 4B');

  await tapButton(page, 'Select');
  await tapControl(page, 'checkbox', /^Unit 4B,/);
  await auditScreen('projects-select-mode', '1 selected');
  await tapButton(page, 'Cancel selection');

  await tapButton(page, 'Search');
  await fillField(page, 'Search projects', 'Cellar');
  await auditScreen('projects-no-match', 'No matching projects');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Backup menu');
  await auditScreen('projects-backup-menu', 'Backup and transfer');
  await tapButton(page, 'Back up all projects');
  await auditScreen('projects-backup', 'Save to Files');
  await tapButton(page, 'Close');

  await tapButton(page, 'Actions for Mill Lane');
  await auditScreen('projects-damaged', 'unless you delete it');
  await tapButton(page, 'Close');

  await tapButton(page, `Actions for ${LONG_NAME}`);
  await auditScreen('projects-actions', 'Duplicate');
  await tapButton(page, 'Rename or edit');
  await auditScreen('projects-edit', 'Edit Project');

  await simulateFullStorage(page);
  await fillField(page, 'Name', 'Warehouse');
  await tapButton(page, 'Save');
  await auditScreen('projects-save-error', "Couldn't save");
});
