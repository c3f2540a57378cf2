import { findAxeViolations, findControlFaults } from './support/audit/findFaults';
import { expect, test } from './support/fixtures';

const BUTTON = '<div role="button" style="width: 44px; height: 44px">Save</div>';
const SPACER = '<div style="height: 80px"></div>';

function setBody(page, html) {
  return page.setContent(`<html lang="en"><title>Audit</title>${html}</html>`);
}

const CONTROL_CASES = {
  'a control under 44 pt': {
    html: '<div role="button" style="width: 44px; height: 43px">Save</div>',
    expectedFault: 'button "Save" is only 44 × 43 pt',
  },
  'a control with only an icon glyph': {
    html: BUTTON.replace('Save', '\uf101'),
    expectedFault: 'button "\uf101" has no name',
  },
  'a control that its parent clips': {
    html: `<div style="height: 100px; overflow: hidden">${SPACER}${BUTTON}</div>`,
    expectedFault: 'button "Save" is clipped or covered',
  },
  'a control that is partly off screen': {
    html: `<div style="position: fixed; left: -10px">${BUTTON}</div>`,
    expectedFault: 'button "Save" is clipped or covered',
  },
  'a partly covered control': {
    html: `${BUTTON}<div style="position: relative; top: -4px">${SPACER}</div>`,
    expectedFault: 'button "Save" is clipped or covered',
  },
};

for (const [description, { html, expectedFault }] of Object.entries(CONTROL_CASES)) {
  test(`reports ${description}`, async ({ page }) => {
    await setBody(page, html);

    expect(await findControlFaults(page)).toEqual([expectedFault]);
  });
}

test('accepts a control that scrolls into view', async ({ page }) => {
  await setBody(page, `<div style="height: 100px; overflow: auto">${SPACER}${BUTTON}</div>`);

  expect(await findControlFaults(page)).toEqual([]);
});

test('reports a serious axe violation', async ({ page }) => {
  await setBody(page, '<p style="color: #ccc">Living room</p>');

  expect(await findAxeViolations(page)).toEqual([expect.stringMatching(/^color-contrast: /)]);
});
